import { getUrgency, listFlags } from './attention';

const today = '2027-01-12';
const sale = {
  stage: 'proposal',
  openedAt: '2027-01-10T12:00:00.000Z',
  expectedClose: '2027-02-01',
  followUpDate: '2027-01-25',
};

test.each([
  [{ followUpDate: '2027-01-09' }, '3 days late'],
  [{ followUpDate: today, validUntil: today }, 'Due today'],
  [{ validUntil: '2027-01-13' }, 'Expires tomorrow'],
  [{ validUntil: '2027-01-20' }, undefined],
  [{ followUpDate: null }, 'No next step'],
  [{ followUpDate: null, nextActivityAt: '2027-01-14T09:00:00.000Z' }, undefined],
  [{ followUpDate: '2027-01-09', stage: 'won' }, undefined],
])('the urgency of %j is %s', (fields, expected) => {
  expect(getUrgency({ ...sale, ...fields }, today)?.label).toBe(expected);
});

test.each([
  [{}, []],
  [{ expectedClose: '2027-01-11' }, ['Close date passed']],
  [{ validUntil: '2027-01-11' }, ['Proposal expired']],
  [{ lastActivityAt: '2026-12-14T12:00:00.000Z' }, []],
  [{ lastActivityAt: '2026-12-13T12:00:00.000Z' }, ['No activity in 30 days']],
  [{ contactEndDate: today }, ['Contact has left']],
  [{ contactEndDate: '2027-02-28' }, ['Contact is leaving']],
  [{ contactEndDate: '2028-12-31' }, []],
  [{ expectedClose: '2027-01-11', stage: 'lost' }, []],
])('the flags of %j are %j', (fields, expected) => {
  expect(listFlags({ ...sale, ...fields }, today).map((flag) => flag.label)).toEqual(expected);
});

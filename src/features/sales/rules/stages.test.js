import { buildStageChange, listStagePeriods } from './stages';

const now = '2027-01-12T09:00:00.000Z';

test.each([
  ['won', 100],
  ['lost', 0],
  ['negotiation', 40],
])('moving a 40%% lead to %s gives it %i%%', (stage, expected) => {
  const actual = buildStageChange({ stage: 'lead', probability: 40 }, stage, { now });

  expect(actual.probability).toBe(expected);
});

test('a suggested probability follows the stage', () => {
  const actual = buildStageChange({ stage: 'lead', probability: 10 }, 'negotiation', { now });

  expect(actual.probability).toBe(75);
});

test('reopening restores the probability and clears the outcome', () => {
  const lead = { stage: 'lead', probability: 40, openProbability: 50 };
  const lost = buildStageChange(lead, 'lost', { now, lostReason: 'Price' });

  const actual = buildStageChange(lost, 'lead', { now });

  expect(actual).toMatchObject({ probability: 40, closedAt: null, lostReason: '' });
});

test('the stage history includes a move that has not synced', () => {
  const sale = {
    stage: 'proposal',
    stageChangedAt: '2027-01-09T09:00:00.000Z',
    stageHistory: [{ stage: 'lead', enteredAt: '2027-01-01T09:00:00.000Z' }],
  };

  expect(listStagePeriods(sale, now)).toMatchObject([
    { stage: 'lead', dayCount: 8 },
    { stage: 'proposal', dayCount: 3 },
  ]);
});

test('the last open stage ends on the closing date', () => {
  const sale = {
    stage: 'won',
    stageChangedAt: now,
    closedAt: '2027-01-05T09:00:00.000Z',
    stageHistory: [{ stage: 'lead', enteredAt: '2027-01-01T09:00:00.000Z' }],
  };

  expect(listStagePeriods(sale, now).map((period) => period.dayCount)).toEqual([4, null]);
});

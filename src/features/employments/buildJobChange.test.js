import { buildJobChange } from './buildJobChange';

const contact = {
  id: 'bo',
  firstName: 'Bo',
  lastName: 'Smit',
  email: 'bo@kade.example',
  otherEmails: [],
};
const kadeEmployment = { id: 'job', organizationId: 'kade', roleTitle: 'Buyer', isPrimary: true };

function buildChange(values) {
  return buildJobChange({
    contact,
    employments: [kadeEmployment],
    createUuid: () => 'new',
    values: {
      endedEmploymentId: 'job',
      endDate: '2027-01-31',
      organizationId: 'molen',
      roleTitle: 'Director',
      startDate: '2027-02-01',
      moveEmailToOther: false,
      newEmail: '',
      ...values,
    },
  });
}

function findCreatedEmployment({ effects }) {
  return effects.find(({ entity, type }) => entity === 'employments' && type === 'create').fields;
}

test('only ends the employment when the new organization is unknown', () => {
  expect(buildChange({ organizationId: null }).body).toEqual({
    endedEmployment: { id: 'job', endDate: '2027-01-31' },
    moveEmailToOther: false,
  });
});

test('shows the new employment as primary when the primary one ends', () => {
  expect(findCreatedEmployment(buildChange()).isPrimary).toBe(true);
});

test('leaves the primary employment alone when it continues', () => {
  expect(findCreatedEmployment(buildChange({ endedEmploymentId: null })).isPrimary).toBe(false);
});

test('moves the old address to the other e-mails', () => {
  const { effects } = buildChange({ moveEmailToOther: true, newEmail: 'bo@molen.example' });

  expect(effects[0].fields).toEqual({
    email: 'bo@molen.example',
    otherEmails: ['bo@kade.example'],
  });
});

test('gives the successor the old role from the end date', () => {
  expect(buildChange({ successorId: 'finn' }).body.successor).toEqual({
    employmentId: 'new',
    contactId: 'finn',
    roleTitle: 'Buyer',
    startDate: '2027-01-31',
  });
});

import { boolean, object, string } from 'yup';

import { createEmailSchema, createTextSchema } from '../../components';

const END_BEFORE_START_MESSAGE = "The end date can't be before the start date.";

// YYYY-MM-DD dates compare correctly as text.
export function isEndBeforeStart({ startDate, endDate }) {
  return Boolean(startDate && endDate) && endDate < startDate;
}

export const employmentSchema = object({
  contactId: string().nullable().required('Choose a contact.'),
  organizationId: string().nullable().required('Choose an organization.'),
  roleTitle: createTextSchema(200),
  startDate: string().nullable().required('Choose a start date.'),
  endDate: string()
    .nullable()
    .test('order', END_BEFORE_START_MESSAGE, (_endDate, { parent }) => !isEndBeforeStart(parent)),
  isPrimary: boolean(),
});

/** @param {object[]} openEmployments The employments that the contact can leave. */
export function createJobChangeSchema(openEmployments) {
  return object({
    endedEmploymentId: string().nullable(),
    endDate: string().test('order', END_BEFORE_START_MESSAGE, (endDate, { parent }) => {
      const employment = openEmployments.find(({ id }) => id === parent.endedEmploymentId);
      return !isEndBeforeStart({ startDate: employment?.startDate, endDate });
    }),
    organizationId: string()
      .nullable()
      .test('change', 'Choose the new organization.', (organizationId, { parent }) =>
        Boolean(organizationId || parent.endedEmploymentId),
      ),
    roleTitle: createTextSchema(200),
    startDate: string(),
    moveEmailToOther: boolean(),
    newEmail: createEmailSchema(),
    successorId: string().nullable(),
    plansCall: boolean(),
    callStartAt: string(),
  });
}

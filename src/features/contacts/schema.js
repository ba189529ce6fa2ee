import { array, boolean, object, string } from 'yup';

import {
  addressShape,
  createEmailSchema,
  createIntegerSchema,
  createTextSchema,
  EMPTY_ADDRESS,
  isEmailAddress,
  pickFormValues,
} from '../../components';
import { getToday } from '../../utils/format';

const MAX_OTHER_EMAILS = 50;

function splitEmails(text) {
  return text.split(/[\s,;]+/).filter(Boolean);
}

export const contactSchema = object({
  firstName: createTextSchema(200),
  lastName: createTextSchema(200).required('Enter a last name.'),
  email: createEmailSchema(),
  mobilePhone: createTextSchema(50),
  phone: createTextSchema(50),
  labels: array(string()),
  salutation: createTextSchema(100),
  otherEmails: string()
    .test('emails', 'Enter e-mail addresses, one on each line.', (text) =>
      splitEmails(text).every(isEmailAddress),
    )
    .test(
      'count',
      `Enter at most ${MAX_OTHER_EMAILS} addresses.`,
      (text) => splitEmails(text).length <= MAX_OTHER_EMAILS,
    ),
  ...addressShape,
  notes: createTextSchema(20000),
  ownerId: string().required('Choose an owner.'),
  attentionThresholdDays: createIntegerSchema(7, 365),
  optOut: boolean(),
  // A new contact's first employment.
  organizationId: string().nullable(),
  roleTitle: createTextSchema(200),
  startDate: string().nullable(),
});

const EMPTY_VALUES = {
  firstName: '',
  lastName: '',
  email: '',
  mobilePhone: '',
  phone: '',
  labels: [],
  salutation: '',
  otherEmails: [],
  ...EMPTY_ADDRESS,
  notes: '',
  socialUrls: {},
  attentionThresholdDays: '',
  optOut: false,
  organizationId: null,
  roleTitle: '',
};

/** @param {Partial<import('../../api/schema').components['schemas']['Contact']>} source */
export function toFormValues(source, userId) {
  const values = pickFormValues(
    { ...EMPTY_VALUES, ownerId: userId, startDate: getToday() },
    source,
  );
  return {
    ...values,
    otherEmails: values.otherEmails.join('\n'),
    attentionThresholdDays: String(values.attentionThresholdDays),
  };
}

/** Splits validated form values into the contact's fields and those of its first employment. */
export function toRecordFields({ organizationId, roleTitle, startDate, ...values }) {
  return {
    contactFields: { ...values, otherEmails: splitEmails(values.otherEmails) },
    employmentFields: organizationId
      ? { organizationId, roleTitle, startDate, isPrimary: true }
      : null,
  };
}

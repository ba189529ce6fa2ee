import { object, string } from 'yup';

import { createTextSchema } from '../../components';
import { parseDecimalInput } from '../../utils/moneyFormat';

const VALUE_PATTERN = /^\d{1,12}(\.\d{1,3})?$/;

export const favourSchema = object({
  contactId: string().nullable().required('Choose a contact.'),
  direction: string().required(),
  description: createTextSchema(500).required('Say what the favour was.'),
  date: string().required('Choose a date.'),
  value: string()
    .nullable()
    .transform((text) => (text?.trim() ? (parseDecimalInput(text) ?? text) : null))
    .matches(VALUE_PATTERN, 'Enter an amount of 0 or more, or leave this empty.'),
});

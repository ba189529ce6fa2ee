import Big from 'big.js';
import { array, boolean, object, string } from 'yup';

import { createIntegerSchema, createTextSchema } from '../../components';
import { getFractionDigits } from '../../utils/money';
import { parseDecimalInput } from '../../utils/moneyFormat';

export const MAX_PROPOSAL_LINES = 200;
const MAX_AMOUNT = '999999999999';
const PRICE_DECIMALS = 4;

/** Casts typed text to a decimal string from 0 to `maximum`, and empty text to `emptyValue`. */
function createDecimalSchema({ message, maximum = MAX_AMOUNT, decimals, isPositive, emptyValue }) {
  return string()
    .transform((text) => (text?.trim() === '' ? emptyValue : parseDecimalInput(text ?? '')))
    .required(message)
    .test('decimal', (value, { createError, parent }) => {
      if (!value) {
        return true;
      }
      const decimalCount = decimals ?? getFractionDigits(parent.currency);
      if (isPositive && Big(value).eq(0)) {
        return createError({ message });
      }
      if (Big(value).gt(maximum)) {
        return createError({ message: maximum === MAX_AMOUNT ? 'This is too large.' : message });
      }
      const precisionMessage =
        decimalCount === 0 ? 'Use no decimals.' : `Use at most ${decimalCount} decimals.`;
      return Big(value).round(decimalCount).eq(value) || createError({ message: precisionMessage });
    });
}

const amountSchema = createDecimalSchema({ message: 'Enter an amount of 0 or more.' });
const priceSchema = createDecimalSchema({ message: 'Enter a price.', decimals: PRICE_DECIMALS });
const percentSchema = createDecimalSchema({
  message: 'Enter 0 to 100.',
  maximum: 100,
  decimals: 3,
  emptyValue: '0',
});

export const saleSchema = object({
  title: createTextSchema(200).required('Enter a title.'),
  organizationId: string().nullable().required('Choose an organization.'),
  contactId: string().nullable(),
  amount: amountSchema,
  currency: string().required(),
  stage: string().required(),
  probability: createIntegerSchema(0, 100).required('Enter a whole number from 0 to 100.'),
  expectedClose: string().required('Choose a date.'),
  followUpDate: string().nullable(),
  closedOn: string().required('Choose a date.'),
  lostReason: string()
    .nullable()
    .when('stage', { is: 'lost', then: (schema) => schema.nonNullable('Choose a reason.') }),
  ownerId: string().required(),
  notes: createTextSchema(20000),
});

const itemShape = {
  name: createTextSchema(200).required('Enter a name.'),
  description: createTextSchema(500),
  unit: createTextSchema(20),
  unitPrice: priceSchema,
  taxRate: percentSchema,
};

export const productSchema = object(itemShape);

export const proposalLineSchema = object({
  ...itemShape,
  quantity: createDecimalSchema({
    message: 'Enter a quantity above 0.',
    decimals: PRICE_DECIMALS,
    isPositive: true,
  }),
  discountPercent: percentSchema,
});

export const proposalSchema = object({
  lines: array().min(1, 'Add at least one line.'),
  introduction: createTextSchema(5000),
  terms: createTextSchema(20000),
  validUntil: string().nullable(),
  currency: string().required(),
});

export const exchangeRateSchema = object({
  currency: string().nullable().required('Choose a currency.'),
  rate: createDecimalSchema({
    message: 'Enter a rate above 0.',
    maximum: 999999,
    decimals: 10,
    isPositive: true,
  }),
});

export const targetSchema = object({
  amount: amountSchema,
  currency: string(),
  appliesToRestOfYear: boolean(),
});

export function createLostReasonSchema(takenNames) {
  return object({
    name: createTextSchema(200)
      .required('Enter a reason.')
      .test(
        'unique',
        'This reason is already on the list.',
        (name) => !takenNames.some((takenName) => takenName.toLowerCase() === name.toLowerCase()),
      ),
  });
}

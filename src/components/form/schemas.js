import { number, string } from 'yup';

const EMAIL_PATTERN = /^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/;

export function isEmailAddress(text) {
  return EMAIL_PATTERN.test(text);
}

/** Optional text, trimmed. Add `.required(message)` to make it mandatory. */
export function createTextSchema(maxLength) {
  return string().trim().max(maxLength, `Use at most ${maxLength} characters.`);
}

export function createEmailSchema() {
  return createTextSchema(254).matches(EMAIL_PATTERN, {
    message: 'Enter an e-mail address like name@example.com.',
    excludeEmptyString: true,
  });
}

/** A whole number from `minimum` to `maximum`; empty text becomes null. */
export function createIntegerSchema(minimum, maximum) {
  const message = `Enter a whole number from ${minimum} to ${maximum}.`;
  return number()
    .transform((value, text) => (String(text ?? '').trim() === '' ? null : value))
    .nullable()
    .typeError(message)
    .integer(message)
    .min(minimum, message)
    .max(maximum, message);
}

export const addressShape = {
  address: createTextSchema(500),
  postcode: createTextSchema(20),
  city: createTextSchema(200),
  region: createTextSchema(200),
  country: string(),
};

export const EMPTY_ADDRESS = { address: '', postcode: '', city: '', region: '', country: '' };

const NETWORK_MESSAGE = "Can't reach the server. Check your connection and try again.";
const SERVER_MESSAGE = 'Something went wrong on the server. Try again in a moment.';

/** A failed request. `message` is in the user's words; `status` is null without a response. */
export class ApiError extends Error {
  /** @param {import('./schema').components['schemas']['Error']} [body] */
  constructor(status, body) {
    const isExplained = typeof body?.code === 'string' && typeof body.message === 'string';
    // A gateway answers 502 to 504 in its own words when it cannot reach the server.
    const isNetworkError = status === null || (!isExplained && status >= 502 && status <= 504);
    super(isExplained ? body.message : getFallbackMessage(isNetworkError));
    this.name = 'ApiError';
    this.status = status;
    this.isNetworkError = isNetworkError;
    this.body = isExplained ? body : {};
    this.code = this.body.code ?? null;
    this.fieldErrors = this.body.fieldErrors ?? {};
  }
}

function getFallbackMessage(isNetworkError) {
  return isNetworkError ? NETWORK_MESSAGE : SERVER_MESSAGE;
}

/** Returns a text for the user about any caught error, without technical detail. */
export function getErrorMessage(error) {
  const isForUser = error?.name === 'ApiError' || error?.name === 'UserError';
  return isForUser ? error.message : 'Something went wrong. Try again.';
}

/** Returns the serializable form of an error, for Redux and the outbox. */
export function serializeError(error) {
  const { name, status, code, isNetworkError, fieldErrors, body } = error;
  return {
    name,
    message: getErrorMessage(error),
    status: status ?? null,
    code: code ?? null,
    isNetworkError: isNetworkError ?? false,
    fieldErrors: fieldErrors ?? {},
    existingRecordId: body?.existingRecordId ?? null,
  };
}

/** An error raised in the app whose message is meant for the user. */
export class UserError extends Error {
  name = 'UserError';
}

export { ApiError, getErrorMessage, UserError } from './ApiError';
export { createHttpClient } from './createHttpClient';

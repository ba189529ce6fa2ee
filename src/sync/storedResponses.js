import { readLocalValue, writeLocalValue } from '../database';

export const STORED_RESPONSE_PREFIX = 'response:';

function getResponseKey(request) {
  return STORED_RESPONSE_PREFIX + JSON.stringify(request);
}

/** Returns `{body, storedAt}` of the last response to `request`, or null. */
export function readStoredResponse(database, request) {
  return readLocalValue(database, getResponseKey(request));
}

export function storeResponse(database, request, body) {
  const storedAt = new Date().toISOString();
  return writeLocalValue(database, getResponseKey(request), { body, storedAt });
}

export function removeStoredResponse(database, request) {
  return writeLocalValue(database, getResponseKey(request), null);
}

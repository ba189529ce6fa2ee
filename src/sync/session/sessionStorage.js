/**
 * @typedef {object} StoredSession
 * @property {string} serverUrl
 * @property {import('../../api/schema').components['schemas']['User']} user
 * @property {?{accessToken: string, refreshToken: string}} tokens Null once it has expired.
 * @property {string} [expiredRefreshToken] Grants no access; the server tells by it whether the
 *   expired session has been revoked since.
 */

const SESSION_KEY = 'session';
const SERVER_URL_KEY = 'serverUrl';

/** @returns {Promise<?StoredSession>} */
export async function readSession(secureStorage) {
  return JSON.parse(await secureStorage.getItem(SESSION_KEY));
}

export function writeSession(secureStorage, session) {
  return secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
}

export function removeSession(secureStorage) {
  return secureStorage.removeItem(SESSION_KEY);
}

export function readServerUrl(secureStorage) {
  return secureStorage.getItem(SERVER_URL_KEY);
}

export function writeServerUrl(secureStorage, serverUrl) {
  return secureStorage.setItem(SERVER_URL_KEY, serverUrl);
}

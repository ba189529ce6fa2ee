// The key of src/sync/session/sessionStorage.js, as the preview's secure storage prefixes it.
const SESSION_STORAGE_KEY = 'secureStorage.session';

/** Returns the browser storage that the app would hold after signing in with this session. */
export function createStorageState(settings, { user, accessToken, refreshToken }) {
  const session = { serverUrl: settings.serverUrl, user, tokens: { accessToken, refreshToken } };
  const localStorage = [{ name: SESSION_STORAGE_KEY, value: JSON.stringify(session) }];
  return { cookies: [], origins: [{ origin: settings.previewUrl, localStorage }] };
}

import { waitFor } from '@testing-library/react-native';

import { TEST_TOKENS } from '../../testing/createTestDevice';
import { openTestAccount } from '../../testing/openTestAccount';
import { buildRecord, TEST_COLLEAGUE, TEST_USER } from '../../testing/records';
import { readSession } from './sessionStorage';

const contact = buildRecord('contacts', { lastName: 'Smit' });
const NEW_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };
const UNAUTHENTICATED = { status: 401, body: { code: 'unauthenticated', message: 'Sign in.' } };

/** Returns a device with one queued create, whose first access token the server refuses. */
async function openDeviceWithExpiredToken(refreshResponse) {
  const device = await openTestAccount({ records: { contacts: [contact] } });
  device.setOnline(false);
  await device.getWriter().createRecord('contacts', { lastName: 'Vos' });
  const refuseFirstToken = ({ headers }, respondByDefault) =>
    headers.Authorization === `Bearer ${TEST_TOKENS.accessToken}`
      ? UNAUTHENTICATED
      : respondByDefault();
  device.network.respondTo('POST', '/contacts', refuseFirstToken);
  device.network.respondTo('GET', '/sync/status', refuseFirstToken);
  device.network.respondTo('POST', '/auth/refresh', refreshResponse);
  device.network.respondTo('POST', '/auth/logout', { status: 204 });
  device.setOnline(true);
  return device;
}

async function openDeviceWithEndedSession(code) {
  const device = await openDeviceWithExpiredToken({
    status: 401,
    body: { code, message: 'Ended.' },
  });
  await waitFor(() => expect(device.getSession().status).toBe('signedOut'));
  return device;
}

function signIn(device, user) {
  const serverUrl = device.platform.config.defaultServerUrl;
  return device.sessionManager.startSession({ serverUrl, user, ...NEW_TOKENS });
}

test('refreshes once for concurrent 401 responses and stores the new tokens', async () => {
  const device = await openDeviceWithExpiredToken({ body: NEW_TOKENS });

  await device.synchronize();

  expect(device.network.listRequests('POST', '/auth/refresh')).toHaveLength(1);
  expect((await readSession(device.platform.secureStorage)).tokens).toEqual(NEW_TOKENS);
  expect(device.getOutbox()).toEqual([]);
});

test('stays signed in when the refresh gets no answer', async () => {
  const device = await openDeviceWithExpiredToken(null);

  await expect(device.getAccount().apiClient.get('/sync/status')).rejects.toMatchObject({
    isNetworkError: true,
  });

  expect(device.getSession().status).toBe('signedIn');
});

test('sends the edits of an expired session after the same user signs in', async () => {
  const device = await openDeviceWithEndedSession('session_expired');

  await signIn(device, TEST_USER);
  await device.synchronize();

  expect(device.network.listRecords('contacts').map(({ lastName }) => lastName)).toEqual([
    'Smit',
    'Vos',
  ]);
});

test('does not send the edits of an expired session as another user', async () => {
  const device = await openDeviceWithEndedSession('session_expired');

  await signIn(device, TEST_COLLEAGUE);
  await device.synchronize();

  expect(device.network.listRecords('contacts').map(({ lastName }) => lastName)).toEqual(['Smit']);
});

test('opens the saved data of an expired session read-only', async () => {
  const device = await openDeviceWithEndedSession('session_expired');

  await device.sessionManager.openSavedData();

  expect(await device.readRecord('contacts', contact.id)).toMatchObject({ lastName: 'Smit' });
  await expect(device.getWriter().createRecord('contacts', {})).rejects.toThrow('read-only');
});

test('deletes the saved data and reminders of a revoked session', async () => {
  const device = await openDeviceWithEndedSession('session_revoked');
  device.setOnline(false);

  await signIn(device, TEST_USER);

  expect(await device.readRecord('contacts', contact.id)).toBeNull();
  expect(device.platform.notifications.cancelAll).toHaveBeenCalled();
});

test('deletes the saved data of an expired session that has been revoked since', async () => {
  const device = await openDeviceWithEndedSession('session_expired');
  const body = { code: 'session_revoked', message: 'Ended.' };
  device.network.respondTo('POST', '/auth/refresh', { status: 401, body });

  await device.sessionManager.restoreSession();
  await waitFor(() => expect(device.getSession().endReason).toBe('revoked'));
  device.setOnline(false);
  await signIn(device, TEST_USER);

  expect(await device.readRecord('contacts', contact.id)).toBeNull();
});

test('signs an expired session out on the server after a new sign-in', async () => {
  const device = await openDeviceWithEndedSession('session_expired');

  await signIn(device, TEST_USER);

  await waitFor(() =>
    expect(device.network.listRequests('POST', '/auth/logout')).toMatchObject([
      { body: { refreshToken: 'refresh-1' } },
    ]),
  );
});

test('deletes the session and its data on sign-out, and tells the server', async () => {
  const device = await openTestAccount({ records: { contacts: [contact] } });
  device.network.respondTo('POST', '/auth/logout', { status: 204 });
  device.setOnline(false);

  await device.sessionManager.signOut();
  const storedSession = await readSession(device.platform.secureStorage);
  await signIn(device, TEST_USER);

  expect(storedSession).toBeNull();
  expect(await device.readRecord('contacts', contact.id)).toBeNull();
  expect(device.network.listRequests('POST', '/auth/logout')).toMatchObject([
    { body: { refreshToken: 'refresh-1' } },
  ]);
});

import { act, screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../../testing/interactions';
import { TEST_USER } from '../../testing/records';
import { renderApp } from '../../testing/renderApp';

const SESSION = { body: { accessToken: 'access', refreshToken: 'refresh', user: TEST_USER } };

const findMoreTab = () => screen.findByRole('tab', { name: 'More' });
const refuse = (code, message) => ({ status: 401, body: { code, message } });

async function renderSignIn(prepare) {
  const app = await renderApp({ isSignedIn: false, prepare });
  await screen.findByRole('button', { name: 'Sign in' });
  return app;
}

async function submitPassword() {
  await fillField('E-mail', TEST_USER.email);
  await fillField('Password', 'correct horse battery');
  await pressButton('Sign in');
}

async function openCodeScreen(codeResponse) {
  const app = await renderSignIn();
  app.network.respondTo('POST', '/auth/code/request', { status: 202 });
  app.network.respondTo('POST', '/auth/code', codeResponse);
  await fillField('E-mail', TEST_USER.email);
  await pressButton('E-mail me a code');
  return app;
}

/** Starts the app with a session that the server ends with `code`. */
async function renderEndedSession(code) {
  const app = await renderApp();
  app.network.respondTo('GET', '/sync/status', refuse('unauthorized', 'Sign in.'));
  app.network.respondTo('POST', '/auth/refresh', refuse(code, 'Ended.'));
  await app.synchronize();
  return app;
}

test('opens the app after a correct password', async () => {
  const { network } = await renderSignIn();
  network.respondTo('POST', '/auth/login', SESSION);

  await submitPassword();

  expect(await findMoreTab()).toBeOnTheScreen();
});

test('shows the refusal of a wrong password and keeps the address', async () => {
  const { network } = await renderSignIn();
  network.respondTo('POST', '/auth/login', refuse('invalid_credentials', 'That is wrong.'));

  await submitPassword();

  expect(await screen.findByText('That is wrong.')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(TEST_USER.email);
});

test('asks for the address before it requests a code', async () => {
  const { network } = await renderSignIn();

  await pressButton('E-mail me a code');

  expect(await screen.findByText('Enter your e-mail address.')).toBeOnTheScreen();
  expect(network.listRequests('POST', '/auth/code/request')).toEqual([]);
});

test('signs in as soon as six digits are pasted', async () => {
  const { network } = await openCodeScreen(SESSION);

  await fillField('Six-digit code', '123 456');

  await findMoreTab();
  expect(network.listRequests('POST', '/auth/code')[0].body).toMatchObject({ code: '123456' });
});

test('shows the refusal of a wrong code', async () => {
  await openCodeScreen(refuse('invalid_code', 'This code is wrong.'));

  await fillField('Six-digit code', '000000');

  expect(await screen.findByText('This code is wrong.')).toBeOnTheScreen();
});

test('says that signing in needs a connection while offline', async () => {
  const { setOnline } = await renderSignIn();

  await setOnline(false);

  expect(screen.getByText(/Signing in needs a connection/)).toBeOnTheScreen();
  expect(screen.queryByText('View saved data')).not.toBeOnTheScreen();
});

test('offers the saved data read-only after the session has expired', async () => {
  await renderEndedSession('session_expired');

  await pressButton(/View saved data/);

  expect(await screen.findByText('Saved data, read-only.')).toBeOnTheScreen();
});

test('offers no saved data after the session was revoked', async () => {
  await renderEndedSession('session_revoked');

  expect(await screen.findByText(/its saved data has been removed/)).toBeOnTheScreen();
  expect(screen.queryByText('View saved data')).not.toBeOnTheScreen();
});

test('switches to a server that answers', async () => {
  const { network } = await renderSignIn();
  network.respondTo('GET', '/health', { status: 200 });
  await pressButton('Change server');

  await fillField('Server address', 'crm.kade.example');
  await pressButton('Use this server');

  expect(await screen.findByText('crm.kade.example ·')).toBeOnTheScreen();
});

test('keeps the server when the new address does not answer', async () => {
  await renderSignIn();
  await pressButton('Change server');

  await fillField('Server address', 'www.kade.example');
  await pressButton('Use this server');

  expect(await screen.findByText(/No Entente server answers here/)).toBeOnTheScreen();
  expect(screen.getByText('crm.example ·')).toBeOnTheScreen();
});

test('asks for a server first in a build that has none', async () => {
  await renderSignIn(({ platform }) => {
    platform.config.defaultServerUrl = '';
  });

  await pressButton('Sign in');

  expect(await screen.findByLabelText('Server address')).toBeOnTheScreen();
});

test('names the server of an invitation link before it contacts it', async () => {
  const { platform, network } = await renderSignIn();

  await act(async () =>
    platform.links.emit('entente://invitation?code=AAAA&server=https%3A%2F%2Fcrm.kade.example'),
  );

  expect(await screen.findByText('This invitation is for crm.kade.example.')).toBeOnTheScreen();
  expect(network.listRequests('POST', '/auth/invitation')).toEqual([]);
});

import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { fillField, pressButton } from '../../testing/interactions';
import { TEST_USER } from '../../testing/records';
import { renderApp } from '../../testing/renderApp';

const PREFERENCES_PATH = `/preferences/${TEST_USER.id}`;

function renderPasswordScreen(hasPassword, options) {
  return renderApp({
    route: ['Password'],
    prepare: ({ network }) => network.respondTo('GET', '/auth/password', { body: { hasPassword } }),
    ...options,
  });
}

test('saves the attention threshold as a number', async () => {
  const { network } = await renderApp({ route: ['AttentionThreshold'] });

  await userEvent.press(await screen.findByRole('radio', { name: '1 month' }));
  await pressButton('Save');

  await waitFor(() => expect(network.listRequests('PATCH', PREFERENCES_PATH)).toHaveLength(1));
  expect(network.listRecords('preferences')[0].attentionThresholdDays).toBe(30);
});

test('refuses an attention threshold below seven days', async () => {
  await renderApp({ route: ['AttentionThreshold'] });

  await fillField('Days without contact', '6');
  await pressButton('Save');

  expect(await screen.findByText('Enter a whole number from 7 to 365.')).toBeOnTheScreen();
});

test('shows a wrong current password under its field', async () => {
  const { network } = await renderPasswordScreen(true);
  const fieldErrors = { currentPassword: 'Not your password.' };
  const body = { code: 'validation_failed', message: 'Invalid.', fieldErrors };
  network.respondTo('POST', '/auth/password', { status: 422, body });

  await fillField('Current password', 'wrong');
  await fillField('New password', 'another long password');
  await pressButton('Save');

  expect(await screen.findByText('Not your password.')).toBeOnTheScreen();
});

test('asks a user without a password only for a new one', async () => {
  await renderPasswordScreen(false);

  expect(await screen.findByText(/You sign in with an e-mailed code/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Current password')).not.toBeOnTheScreen();
});

test('says that changing the password needs a connection while offline', async () => {
  await renderPasswordScreen(true, { isOnline: false });

  expect(await screen.findByText('Changing your password needs a connection.')).toBeOnTheScreen();
});

test('warns about unsynced edits before signing out', async () => {
  const app = await renderApp({ route: ['Settings'], isOnline: false });
  await act(() => app.getAccount().recordWriter.createRecord('contacts', { lastName: 'Berg' }));

  await pressButton('Sign out');

  expect(await screen.findByText('Sign out and lose 1 change?')).toBeOnTheScreen();
});

test('shows Admin in More only to an admin', async () => {
  await renderApp({ role: 'manager', route: ['Main', { screen: 'More' }] });

  expect(await screen.findByRole('button', { name: /Settings/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Admin/ })).not.toBeOnTheScreen();
});

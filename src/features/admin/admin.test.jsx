import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { fillField, pressButton } from '../../testing/interactions';
import { buildRecord, TEST_COLLEAGUE, TEST_USER } from '../../testing/records';
import { renderApp } from '../../testing/renderApp';

const choose = async (name) => userEvent.press(await screen.findByRole('radio', { name }));
const renderAsAdmin = (route, options) => renderApp({ role: 'admin', route, ...options });

test('closes an admin screen to other roles', async () => {
  await renderApp({ role: 'manager', route: ['Users'] });

  expect(await screen.findByText('For administrators')).toBeOnTheScreen();
});

test('marks an invitation that has expired', async () => {
  const invitation = {
    id: 'invitation-1',
    email: 'bo@kade.example',
    name: '',
    role: 'sales',
    sentAt: '2021-03-01T09:00:00Z',
    expiresAt: '2021-03-08T09:00:00Z',
  };
  await renderAsAdmin(['Users'], {
    prepare: ({ network }) =>
      network.respondTo('GET', '/invitations', { body: { items: [invitation] } }),
  });

  expect(await screen.findByText('Expired')).toBeOnTheScreen();
});

test('disables inviting while offline', async () => {
  await renderAsAdmin(['InviteUser'], { isOnline: false });

  expect(await screen.findByRole('button', { name: 'Send invitation' })).toBeDisabled();
});

test('changes the role of a colleague', async () => {
  const { network } = await renderAsAdmin(['User', { id: TEST_COLLEAGUE.id }]);

  await choose(/^Marketer/);

  expect(await screen.findByRole('radio', { name: /^Marketer/, checked: true })).toBeOnTheScreen();
  expect(network.listRecords('users').at(-1).role).toBe('marketing');
});

test('keeps the role and shows why when the last admin steps down', async () => {
  const { network } = await renderAsAdmin(['User', { id: TEST_USER.id }]);
  const body = { code: 'last_admin', message: 'A workspace needs an administrator.' };
  network.respondTo('PATCH', `/users/${TEST_USER.id}`, { status: 422, body });

  await choose(/^Marketer/);
  await pressButton('Change my role');

  expect(await screen.findByText(body.message)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^Administrator/ })).toBeChecked();
});

test('requires a successor to deactivate a user', async () => {
  await renderAsAdmin(['DeactivateUser', { id: TEST_COLLEAGUE.id }]);

  await pressButton('Deactivate and hand over');

  expect(await screen.findByText('Choose who takes over.')).toBeOnTheScreen();
});

test('counts the relations that have a label', async () => {
  const label = buildRecord('labels', { name: 'Customer' });
  const contact = buildRecord('contacts', { lastName: 'Berg', labels: [label.id] });
  await renderAsAdmin(['RecordLabels'], { records: { labels: [label], contacts: [contact] } });

  expect(await screen.findByText('1 contact')).toBeOnTheScreen();
});

test('refuses a second label with the same name', async () => {
  const labels = [buildRecord('labels', { name: 'Customer' })];
  await renderAsAdmin(['LabelEditor'], { records: { labels } });

  await fillField('Name', ' customer ');
  await pressButton('Save');

  expect(await screen.findByText('There is already a label with this name.')).toBeOnTheScreen();
});

test('creates an activity type with the chosen icon', async () => {
  const { network } = await renderAsAdmin(['ActivityTypeEditor']);

  await fillField('Name', 'Lunch');
  await choose('Meal');
  await pressButton('Save');

  await waitFor(() =>
    expect(network.listRecords('activity-types')).toMatchObject([
      { name: 'Lunch', icon: 'silverware-fork-knife' },
    ]),
  );
});

test('locks the base currency once a product has a price', async () => {
  const workspace = buildRecord('workspaces', { name: 'Kade', currency: 'EUR', timeZone: 'UTC' });
  const product = buildRecord('products', { name: 'Sensor', unitPrice: '120' });
  await renderAsAdmin(['WorkspaceEditor', { id: workspace.id }], {
    records: { workspaces: [workspace], products: [product] },
  });

  expect(await screen.findByText(/It can’t change/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Base currency/ })).toBeDisabled();
});

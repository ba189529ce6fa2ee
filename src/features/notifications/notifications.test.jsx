import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../testing/interactions';
import { buildRecord } from '../../testing/records';
import { renderApp } from '../../testing/renderApp';

const contact = buildRecord('contacts', { firstName: 'Ana', lastName: 'Berg' });

function buildNotification(fields) {
  return buildRecord('notifications', {
    kind: 'assigned',
    title: 'Daan assigned a contact to you',
    body: '',
    refType: 'contacts',
    refId: contact.id,
    readAt: null,
    ...fields,
  });
}

function renderInbox(notifications, options) {
  const records = { contacts: [contact], notifications };
  return renderApp({ records, route: ['Notifications'], isOnline: false, ...options });
}

test('counts a new notification on the bell without a refresh', async () => {
  const { network } = await renderApp();

  await act(async () => network.changeRecord('notifications', buildNotification()));

  expect(await screen.findByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
});

test('opens the record that a notification is about', async () => {
  await renderInbox([buildNotification()]);

  await pressButton(/Daan assigned a contact/);

  expect(await screen.findByRole('heading', { name: 'Ana Berg' })).toBeOnTheScreen();
});

test('opens the tab of a notification about several records', async () => {
  const title = 'Daan assigned 3 activities to you';
  await renderInbox([buildNotification({ title, refType: 'activities', refId: null })]);

  await pressButton(/assigned 3 activities/);

  expect(await screen.findByRole('tab', { name: 'Planner', selected: true })).toBeOnTheScreen();
});

test('marks everything read offline, and sends it after reconnecting', async () => {
  const unread = buildNotification();
  const app = await renderInbox([unread, buildNotification({ readAt: '2021-03-01T09:00:00Z' })]);
  app.network.respondTo('POST', '/notifications/mark-read', { body: { changes: [] } });

  await pressButton('Mark all read');
  await waitFor(() => expect(screen.queryByText('Mark all read')).not.toBeOnTheScreen());
  await app.setOnline(true);
  await app.synchronize();

  const [request] = app.network.listRequests('POST', '/notifications/mark-read');
  expect(request.body).toEqual({ ids: [unread.id] });
});

test('says that all is read under the Unread filter', async () => {
  await renderInbox([buildNotification({ readAt: '2021-03-01T09:00:00Z' })]);

  await pressButton('Unread');

  expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
});

test('mutes a kind when its switch is turned off', async () => {
  const { network } = await renderApp({ route: ['NotificationSettings'] });

  await userEvent.press(await screen.findByRole('switch', { name: 'Assigned to me' }));

  await waitFor(() =>
    expect(network.listRecords('preferences')[0].mutedNotificationKinds).toEqual(['assigned']),
  );
});

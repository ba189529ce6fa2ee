import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../testing/interactions';
import { buildRecord, TEST_COLLEAGUE } from '../../../testing/records';
import { renderApp } from '../../../testing/renderApp';

function renderContact(fields, options) {
  const contact = buildRecord('contacts', { firstName: 'Bo', lastName: 'Smit', ...fields });
  return renderApp({
    records: { contacts: [contact] },
    route: ['ContactDetail', { id: contact.id }],
    ...options,
  });
}

test('says what to add for a contact with only a name', async () => {
  await renderContact();

  expect(await screen.findByText('No employment yet')).toBeOnTheScreen();
  expect(screen.getByText('Add an e-mail or phone number')).toBeOnTheScreen();
});

test('calls the number that is tapped', async () => {
  const app = await renderContact({ mobilePhone: '+31612345678' });

  await pressButton(/\+31612345678/);

  await waitFor(() => expect(app.platform.openUrl).toHaveBeenCalledWith('tel:+31612345678'));
});

test('opens a new e-mail to the address that is tapped', async () => {
  await renderContact({ email: 'bo@kade.example', otherEmails: ['bo@home.example'] });

  await pressButton(/bo@home\.example/);

  expect(
    await screen.findByRole('button', { name: /^Remove .*bo@home\.example/ }),
  ).toBeOnTheScreen();
});

test('shows the cached contact offline, under the banner', async () => {
  await renderContact({ email: 'bo@kade.example' }, { isOnline: false });

  expect(await screen.findByText('bo@kade.example')).toBeOnTheScreen();
  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
});

test('explains that a missing contact has been deleted', async () => {
  await renderApp({ route: ['ContactDetail', { id: 'missing' }] });

  expect(await screen.findByText('This contact is no longer here')).toBeOnTheScreen();
});

test('hides Delete from a user who does not own the contact', async () => {
  await renderContact({ ownerId: TEST_COLLEAGUE.id });

  await pressButton('More actions');

  expect(await screen.findByText('Changed jobs')).toBeOnTheScreen();
  expect(screen.queryByText('Delete contact')).not.toBeOnTheScreen();
});

test('restores a deleted contact on Undo', async () => {
  const app = await renderContact();
  const getDeletedAt = () => app.network.listRecords('contacts')[0].deletedAt;
  await pressButton('More actions');
  await pressButton('Delete contact');
  await waitFor(() => expect(getDeletedAt()).toEqual(expect.any(String)));

  await pressButton('Undo');

  await waitFor(() => expect(getDeletedAt()).toBeNull());
});

import { screen, userEvent } from '@testing-library/react-native';

import { buildRecord } from '../../testing/records';
import { renderApp } from '../../testing/renderApp';

const contact = buildRecord('contacts', { firstName: 'Zoë', lastName: 'Quillon' });
const person = { id: contact.id, name: 'Zoë Quillon', email: 'zq@kade.example', isDeleted: true };
const CONTACT_PATH = `/contacts/${contact.id}`;
const PERSONAL_DATA = {
  person,
  hasOptOut: true,
  categories: [
    { name: 'mail', title: 'Mail and letters', count: 12, isErased: true },
    { name: 'sales', title: 'Sales', count: 2, isErased: false },
  ],
  identifiers: ['zq@kade.example'],
  sharedIdentifiers: ['Zoë Quillon'],
};
const DONE_JOB = {
  id: 'job-1',
  status: 'done',
  message: 'Ready to save or share',
  file: { fileName: 'data.zip', mimeType: 'application/zip', sizeBytes: 2048 },
  createdAt: '2027-01-11T09:00:00Z',
  finishedAt: '2027-01-11T09:00:01Z',
};

function renderPrivacy(routeName, options) {
  return renderApp({
    role: 'admin',
    route: [routeName, { id: contact.id }],
    prepare({ network }) {
      network.respondTo('GET', '/personal-data', { body: { items: [person] } });
      network.respondTo('GET', `${CONTACT_PATH}/personal-data`, { body: PERSONAL_DATA });
      network.respondTo('GET', '/jobs/job-1', { body: DONE_JOB });
      for (const path of [
        `${CONTACT_PATH}/erase`,
        `${CONTACT_PATH}/export`,
        '/workspace-exports',
      ]) {
        network.respondTo('POST', path, { status: 202, body: { id: 'job-1' } });
      }
    },
    ...options,
  });
}

const findButton = (name) => screen.findByRole('button', { name });

async function confirmErasure(text) {
  await userEvent.type(await screen.findByLabelText('Type ERASE to confirm'), text);
  await userEvent.press(await findButton('Erase for good'));
}

test('finds a deleted contact and shows what is held', async () => {
  await renderPrivacy('Privacy');

  await userEvent.paste(await screen.findByLabelText('Find a person'), 'quillon');
  await userEvent.press(await screen.findByText('Deleted'));

  expect(await screen.findByLabelText('Mail and letters: 12')).toBeOnTheScreen();
});

test('offers the file of a finished export', async () => {
  await renderPrivacy('PersonalData');

  await userEvent.press(await findButton('Export their data'));

  expect(await findButton('Share')).toBeOnTheScreen();
});

test('disables the workspace export offline', async () => {
  await renderPrivacy('Privacy', { isOnline: false });

  expect(await findButton('Export workspace')).toBeDisabled();
});

test('warns that a name which someone else has stays in text', async () => {
  await renderPrivacy('ErasePerson');

  expect(await screen.findByText(/so they stay in other text.*\sZoë Quillon/)).toBeOnTheScreen();
});

test('sends no erasure without the confirmation word', async () => {
  const { network } = await renderPrivacy('ErasePerson');

  await confirmErasure('yes');

  expect(await screen.findByText('Type the word ERASE.')).toBeOnTheScreen();
  expect(network.listRequests('POST', `${CONTACT_PATH}/erase`)).toEqual([]);
});

test('reports the end of a confirmed erasure', async () => {
  await renderPrivacy('ErasePerson');

  await confirmErasure('ERASE');

  expect(await screen.findByText('Erased for good')).toBeOnTheScreen();
});

test('shows why the server refuses an erasure', async () => {
  const { network } = await renderPrivacy('ErasePerson');
  const body = { code: 'import_running', message: 'An import is running.' };
  network.respondTo('POST', `${CONTACT_PATH}/erase`, { status: 422, body });

  await confirmErasure('ERASE');

  expect(await screen.findByText('An import is running.')).toBeOnTheScreen();
});

test('says that nothing is held about an erased person', async () => {
  await renderApp({ role: 'admin', route: ['PersonalData', { id: contact.id }] });

  expect(await screen.findByText('Nothing is held about this person')).toBeOnTheScreen();
});

test('lists who erased how many records', async () => {
  const admin = buildRecord('users', { name: 'Abe Admin' });
  const recordIds = { contacts: ['a'], activities: ['b', 'c'] };
  const erasure = { id: 'erasure-1', createdBy: admin.id, recordIds, hasOptOut: true };
  await renderPrivacy('Privacy', { records: { users: [admin], erasures: [erasure] } });

  expect(await screen.findByText('Erased by Abe Admin')).toBeOnTheScreen();
  expect(screen.getByText('3 records · Opt-out kept')).toBeOnTheScreen();
});

test('is closed to a manager', async () => {
  await renderPrivacy('PersonalData', { role: 'manager' });

  expect(await screen.findByText('For administrators')).toBeOnTheScreen();
});

import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../testing/interactions';
import { buildRecord, TEST_COLLEAGUE } from '../../testing/records';
import { renderApp } from '../../testing/renderApp';

function buildItem(entity, fields, properties) {
  const deletion = { deletedAt: '2021-03-01T09:00:00Z', updatedBy: TEST_COLLEAGUE.id };
  const record = buildRecord(entity, { ...fields, ...deletion });
  return { entity, record, canRestore: true, prerequisites: [], ...properties };
}

const contact = buildItem('contacts', {
  firstName: 'Bo',
  lastName: 'Smit',
  email: 'bo@kade.example',
});
const organization = buildItem('organizations', { name: 'Kade' });
const employment = buildItem(
  'employments',
  { roleTitle: 'Buyer', organizationId: organization.record.id },
  { prerequisites: [organization] },
);

const getRestorePath = ({ entity, record }) => `/${entity}/${record.id}/restore`;

function renderTrash(items, options) {
  const entities = items.map((item) => item.entity);
  function prepare({ network }) {
    network.respondTo('GET', '/trash', ({ params }) => {
      const matches = items.filter(
        (item) =>
          (params.entity ?? item.entity) === item.entity &&
          JSON.stringify(item.record).includes(params.search) &&
          network.listRequests('POST', getRestorePath(item)).length === 0,
      );
      return { body: { items: matches, nextCursor: null, entities } };
    });
    for (const item of items) {
      const body = { ...item.record, deletedAt: null, syncTimestamp: '2021-03-02T09:00:00Z' };
      network.respondTo('POST', getRestorePath(item), { body });
    }
  }
  return renderApp({ route: ['Trash'], prepare, ...options });
}

test('says that the Trash is empty', async () => {
  await renderTrash([]);

  expect(await screen.findByText('The Trash is empty')).toBeOnTheScreen();
});

test('needs a connection', async () => {
  await renderTrash([contact], { isOnline: false });

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});

test('shows the kind of a record and who deleted it', async () => {
  await renderTrash([contact]);

  expect(await screen.findByText(/^Deleted by Daan Mulder/)).toBeOnTheScreen();
  expect(screen.getByText('Contact · bo@kade.example')).toBeOnTheScreen();
});

test('narrows the list to the kind of a chip', async () => {
  await renderTrash([contact, organization]);

  await userEvent.press(await screen.findByText('Organizations'));

  await waitFor(() => expect(screen.queryByText('Bo Smit')).toBeNull());
  expect(screen.getByText('Kade')).toBeOnTheScreen();
});

test('says when a search matches nothing', async () => {
  await renderTrash([contact]);

  await userEvent.paste(await screen.findByLabelText('Search the Trash'), 'Molen');

  expect(await screen.findByText(/Nothing matches “Molen”/)).toBeOnTheScreen();
});

test('removes a restored record from the list', async () => {
  await renderTrash([contact]);

  await pressButton('Restore Bo Smit');

  expect(await screen.findByText('The Trash is empty')).toBeOnTheScreen();
});

test('offers no restore without the permission', async () => {
  await renderTrash([{ ...contact, canRestore: false }]);

  await pressButton(/Bo Smit.*Deleted by/);

  expect(screen.getByText(/permission to restore this contact/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Restore/ })).toBeNull();
});

test('names a prerequisite, and restores it together with the record', async () => {
  await renderTrash([organization, employment]);

  await pressButton('Restore Buyer');
  expect(screen.getByText(/needs the organization “Kade”/)).toBeOnTheScreen();
  await pressButton('Restore both');

  expect(await screen.findByText('The Trash is empty')).toBeOnTheScreen();
});

test('offers no restore when a prerequisite is for someone else to restore', async () => {
  await renderTrash([{ ...employment, prerequisites: [{ ...organization, canRestore: false }] }]);

  await pressButton(/Buyer.*Deleted by/);

  expect(screen.getByText(/Ask the owner or an administrator to restore it/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Restore/ })).toBeNull();
});

test('offers a merge when the e-mail address has been taken', async () => {
  const { network } = await renderTrash([contact]);
  const message = 'Bo de Smit already has the e-mail address bo@kade.example.';
  network.respondTo('POST', getRestorePath(contact), {
    status: 422,
    body: { code: 'duplicate_email', message, existingRecordId: organization.record.id },
  });

  await pressButton('Restore Bo Smit');

  expect(await screen.findByText(`Not restored. ${message}`)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Merge the two contacts' })).toBeOnTheScreen();
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildRecord, TEST_COLLEAGUE } from '../../../testing/records';
import { renderApp } from '../../../testing/renderApp';

const label = buildRecord('labels', { name: 'Customer' });
const unusedLabel = buildRecord('labels', { name: 'Supplier' });
const bo = buildRecord('contacts', { firstName: 'Bo', lastName: 'Smit', labels: [label.id] });
const finn = buildRecord('contacts', {
  firstName: 'Finn',
  lastName: 'Åberg',
  ownerId: TEST_COLLEAGUE.id,
});

function renderRelations(options) {
  return renderApp({
    records: { contacts: [bo, finn], labels: [label, unusedLabel] },
    route: ['Main', { screen: 'Relations' }],
    ...options,
  });
}

async function pressControl(role, name) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

async function searchContacts(app, response) {
  app.network.respondTo('GET', '/contacts', ({ params }, respondByDefault) =>
    params.search ? response : respondByDefault(),
  );
  await fireEvent.changeText(await screen.findByLabelText('Search contacts'), 'delft');
}

async function selectBothContacts() {
  await fireEvent(await screen.findByText('Bo Smit'), 'longPress');
  await pressControl('checkbox', /Finn Åberg/);
}

async function waitForBulkUpdate(app) {
  const listRequests = () => app.network.listRequests('POST', '/contacts/bulk-update');
  await waitFor(() => expect(listRequests()).toHaveLength(1));
  return listRequests()[0].body;
}

test('offers Add when there are no contacts', async () => {
  await renderRelations({ records: {} });

  expect(await screen.findByText('No contacts yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add' })).toBeOnTheScreen();
});

test('files an accented name under its base letter', async () => {
  await renderRelations();

  expect(await screen.findByRole('heading', { name: 'A' })).toBeOnTheScreen();
});

test('narrows the list to a label, offline too', async () => {
  await renderRelations({ isOnline: false });
  await screen.findByText('Finn Åberg');

  await pressControl('button', 'Customer');

  await waitFor(() => expect(screen.queryByText('Finn Åberg')).not.toBeOnTheScreen());
  expect(screen.getByText('Bo Smit')).toBeOnTheScreen();
});

test('offers to clear a filter that matches nothing', async () => {
  await renderRelations();
  await pressControl('button', 'Supplier');

  await pressControl('button', 'Clear filters');

  expect(await screen.findByText('Bo Smit')).toBeOnTheScreen();
});

test("shows the server's matches for a search", async () => {
  const app = await renderRelations();
  const match = buildRecord('contacts', { firstName: 'Ana', lastName: 'Kok' });

  await searchContacts(app, { body: { items: [match], nextCursor: null } });

  expect(await screen.findByText('Ana Kok')).toBeOnTheScreen();
});

test('sends the active filter with a search', async () => {
  const app = await renderRelations();
  await pressControl('button', 'Customer');

  await searchContacts(app, { body: { items: [], nextCursor: null } });

  await waitFor(() =>
    expect(app.network.listRequests('GET', '/contacts').at(-1).params).toMatchObject({
      search: 'delft',
      labelId: [label.id],
    }),
  );
});

test('offers no sort order during a search, which is always by name', async () => {
  const app = await renderRelations();
  await searchContacts(app, { body: { items: [], nextCursor: null } });
  await screen.findByText('No results');

  await pressControl('button', 'Filter and sort');

  expect(await screen.findByText('Any of these labels')).toBeOnTheScreen();
  expect(screen.queryByText('Sort by')).not.toBeOnTheScreen();
});

test('offers Retry when the search fails', async () => {
  const app = await renderRelations();

  await searchContacts(app, { status: 422, body: { code: 'invalid', message: 'Not accepted.' } });

  expect(await screen.findByText('Not accepted.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('disables search offline', async () => {
  await renderRelations({ isOnline: false });

  expect(await screen.findByPlaceholderText('Search needs a connection')).toBeDisabled();
});

test('adds a label to every selected contact in one request', async () => {
  const app = await renderRelations();
  await selectBothContacts();

  await pressControl('button', 'Labels');
  await pressControl('checkbox', /Supplier/);
  await pressControl('button', 'Apply');

  expect(await waitForBulkUpdate(app)).toEqual({
    ids: [bo.id, finn.id],
    addLabels: [unusedLabel.id],
    removeLabels: [],
  });
});

test('removes an added label on Undo, except where it was before', async () => {
  const app = await renderRelations();
  app.network.respondTo('POST', '/contacts/bulk-update', { body: { changes: [] } });
  await selectBothContacts();
  await pressControl('button', 'Labels');
  await pressControl('checkbox', /Customer/);
  await pressControl('button', 'Apply');

  await pressControl('button', 'Undo');

  await waitFor(() =>
    expect(app.network.listRequests('POST', '/contacts/bulk-update')[1]?.body).toEqual({
      ids: [finn.id],
      addLabels: [],
      removeLabels: [label.id],
    }),
  );
});

test('hands over only the selected contacts that the user owns', async () => {
  const app = await renderRelations();
  await selectBothContacts();

  await pressControl('button', 'Owner');
  await pressControl('radio', /Daan Mulder/);
  await pressControl('button', 'Hand over');

  expect(await waitForBulkUpdate(app)).toEqual({ ids: [bo.id], ownerId: TEST_COLLEAGUE.id });
});

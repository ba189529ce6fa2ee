import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../testing/interactions';
import { buildRecord } from '../../testing/records';
import { renderApp } from '../../testing/renderApp';

const OPENED_AT = '2020-01-01T00:00:00.000Z';
const buildContact = (fields) =>
  buildRecord('contacts', { createdAt: OPENED_AT, updatedAt: OPENED_AT, ...fields });
const kept = buildContact({ firstName: 'Bo', lastName: 'Smit', phone: '020 111' });
const merged = buildContact({
  firstName: 'Bob',
  lastName: 'Smit',
  phone: '020 222',
  notes: 'Sails',
});
const preview = {
  kept,
  merged,
  choices: ['firstName', 'phone'],
  additions: ['notes'],
  moveCounts: { activities: 2 },
  refusal: '',
};
const tombstone = { id: merged.id, deletedAt: OPENED_AT, mergedIntoId: kept.id };
const mergePath = `/contacts/${kept.id}/merge`;

function renderMerge({ previewFields, ...options } = {}) {
  return renderApp({
    records: { contacts: [kept, merged] },
    route: ['Merge', { entity: 'contacts', keptId: kept.id, mergedId: merged.id }],
    prepare({ network }) {
      network.respondTo('GET', `${mergePath}-preview`, { body: { ...preview, ...previewFields } });
      network.respondTo('GET', `/contacts/${merged.id}/merge-preview`, {
        body: { ...preview, kept: merged, merged: kept, additions: [] },
      });
      network.respondTo('POST', mergePath, { body: { changes: [] } });
    },
    ...options,
  });
}

async function confirmMerge() {
  await pressButton('Merge');
  await pressButton('Merge contacts');
}

test('shows what is added and what moves', async () => {
  await renderMerge();

  expect(await screen.findByText('2 activities')).toBeOnTheScreen();
  expect(screen.getByText('Sails')).toBeOnTheScreen();
});

test('sends the chosen fields with the versions that were shown', async () => {
  const { network } = await renderMerge();
  await userEvent.press(await screen.findByRole('radio', { name: /^020 222/ }));

  await confirmMerge();

  await screen.findByText('Merged into one contact');
  expect(network.listRequests('POST', mergePath)[0].body).toEqual({
    mergedId: merged.id,
    keptUpdatedAt: OPENED_AT,
    mergedUpdatedAt: OPENED_AT,
    takenFields: ['phone'],
  });
});

test('keeps a choice when the two are swapped', async () => {
  await renderMerge();
  await userEvent.press(await screen.findByRole('radio', { name: /^020 111/ }));

  await pressButton('Keep the other one');

  await waitFor(() => expect(screen.getByRole('radio', { name: /^Bob/ })).toBeChecked());
  expect(screen.getByRole('radio', { name: /^020 111/ })).toBeChecked();
});

test('omits a chosen owner that the user may not change after a swap', async () => {
  const choices = ['ownerId'];
  const otherContact = { ...merged, ownerId: 'colleague' };
  const swappedPath = `/contacts/${merged.id}/merge`;
  const { network } = await renderMerge({
    role: 'sales',
    previewFields: { choices, merged: otherContact },
  });
  network.respondTo('GET', `${swappedPath}-preview`, {
    body: { ...preview, choices, kept: otherContact, merged: kept },
  });
  network.respondTo('POST', swappedPath, { body: { changes: [] } });
  await userEvent.press((await screen.findAllByRole('radio'))[0]);
  await pressButton('Keep the other one');
  await waitFor(() => expect(screen.queryAllByRole('radio')).toEqual([]));

  await confirmMerge();

  await screen.findByText('Merged into one contact');
  expect(network.listRequests('POST', swappedPath)[0].body.takenFields).toEqual([]);
});

test('merges two organizations with the chosen address', async () => {
  const [kade, kadeBv] = [
    { name: 'Kade', city: 'Delft' },
    { name: 'Kade B.V.', city: 'Gent' },
  ].map((fields) => buildRecord('organizations', { createdAt: OPENED_AT, ...fields }));
  const path = `/organizations/${kade.id}/merge`;
  const app = await renderApp({
    records: { organizations: [kade, kadeBv] },
    route: ['Merge', { entity: 'organizations', keptId: kade.id, mergedId: kadeBv.id }],
    prepare({ network }) {
      network.respondTo('GET', `${path}-preview`, {
        body: { ...preview, kept: kade, merged: kadeBv, choices: ['address'], additions: [] },
      });
      network.respondTo('POST', path, { body: { changes: [] } });
    },
  });
  await userEvent.press(await screen.findByRole('radio', { name: /Gent/ }));

  await pressButton('Merge');
  await pressButton('Merge organizations');

  await screen.findByText('Merged into one organization');
  expect(app.network.listRequests('POST', path)[0].body.takenFields).toEqual(['address']);
});

test("shows a colleague's edit instead of merging over it", async () => {
  const { network } = await renderMerge();
  await screen.findByText('2 activities');
  const edited = { ...kept, phone: '020 333', updatedAt: '2020-01-02T00:00:00.000Z' };
  network.respondTo('GET', `${mergePath}-preview`, { body: { ...preview, kept: edited } });
  network.respondTo('POST', mergePath, {
    status: 409,
    body: { code: 'conflict', message: 'Changed.' },
  });

  await confirmMerge();

  expect(await screen.findByRole('radio', { name: /^020 333/ })).toBeOnTheScreen();
  expect(screen.getByText(/has just been changed/)).toBeOnTheScreen();
});

test('explains why the user cannot merge', async () => {
  await renderMerge({ previewFields: { refusal: 'Only the owner can.' } });

  expect(await screen.findByText('Only the owner can.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Merge' })).toBeDisabled();
});

test('offers no swap with a deleted contact', async () => {
  await renderMerge({
    records: { contacts: [kept] },
    previewFields: { merged: { ...merged, deletedAt: OPENED_AT } },
  });

  expect(await screen.findByText('Deleted')).toBeOnTheScreen();
  expect(screen.queryByText('Keep the other one')).toBeNull();
});

test('says offline that merging needs a connection', async () => {
  await renderMerge({ isOnline: false });

  expect(await screen.findByText('Merging needs a connection.')).toBeOnTheScreen();
});

test('waits for an unsynced edit of either contact', async () => {
  const { getAccount } = await renderMerge({ isOnline: false });

  await act(() => getAccount().recordWriter.updateRecord('contacts', merged, { city: 'Delft' }));

  expect(await screen.findByText('Waiting for your changes')).toBeOnTheScreen();
});

test('turns the open screen of a merged contact into that of the kept one', async () => {
  const { network, synchronize } = await renderMerge({
    route: ['ContactDetail', { id: merged.id }],
  });
  await screen.findByText('020 222');

  network.changeRecord('contacts', tombstone);
  await synchronize();

  expect(await screen.findByText('020 111')).toBeOnTheScreen();
});

test('offers to apply a queued edit of the merged contact to the kept one', async () => {
  const { network, getAccount, setOnline } = await renderMerge({ route: null, isOnline: false });
  await act(() => getAccount().recordWriter.updateRecord('contacts', merged, { city: 'Delft' }));
  network.respondTo('PATCH', `/contacts/${merged.id}`, {
    status: 409,
    body: {
      code: 'conflict',
      message: 'Changed.',
      currentRecord: network.listRecords('contacts')[0],
    },
  });
  await setOnline(true);
  await screen.findByText(/“Bob Smit” was merged into “Bo Smit”/);

  await pressButton('Keep mine');

  await waitFor(() =>
    expect(network.listRequests('PATCH', `/contacts/${kept.id}`)).toMatchObject([
      { body: { city: 'Delft', updatedAt: OPENED_AT } },
    ]),
  );
});

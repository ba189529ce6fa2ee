import { screen, userEvent } from '@testing-library/react-native';

import { buildRecord, TEST_COLLEAGUE, TEST_USER } from '../../testing/records';
import { renderApp } from '../../testing/renderApp';

const label = buildRecord('labels', { name: 'Customer' });
const contact = buildRecord('contacts', { firstName: 'Bo', lastName: 'Smit' });
const kade = buildRecord('organizations', { name: 'Kade' });
const employment = buildRecord('employments', {
  contactId: contact.id,
  organizationId: kade.id,
  roleTitle: 'Buyer',
});
const records = { labels: [label], contacts: [contact], organizations: [kade] };

/** Returns an update of `record`. `changes` holds `[old, new]` by field name. */
function buildEntry(entity, record, changes, properties) {
  const entries = Object.entries(changes);
  return {
    id: Object.keys(changes).join(),
    entity,
    action: 'update',
    changedBy: TEST_COLLEAGUE.id,
    changedAt: '2021-03-01T09:00:00Z',
    fields: Object.fromEntries(
      entries.map(([name, pair]) => [name, { old: pair[0], new: pair[1] }]),
    ),
    record: { ...record, ...Object.fromEntries(entries.map(([name, pair]) => [name, pair[1]])) },
    ...properties,
  };
}

function renderHistory(items, options) {
  return renderApp({
    records,
    route: ['History', { entity: 'contacts', id: contact.id }],
    prepare: ({ network }) =>
      network.respondTo('GET', '/history', { body: { items, nextCursor: null } }),
    ...options,
  });
}

test.each([
  ['ownerId', [TEST_USER.id, TEST_COLLEAGUE.id], 'Sanne Visser', '→ Daan Mulder'],
  ['labels', [[label.id, kade.id], []], 'Customer, A deleted label', '→ None'],
  ['country', ['NL', 'DE'], 'Netherlands', '→ Germany'],
  ['optOut', [false, true], 'No', '→ Yes'],
])('shows a change of %s in the user’s words', async (name, values, expectedOld, expectedNew) => {
  await renderHistory([buildEntry('contacts', contact, { [name]: values })]);

  expect(await screen.findByText(expectedOld)).toBeOnTheScreen();
  expect(await screen.findByText(expectedNew)).toBeOnTheScreen();
});

test('shows each amount in the currency that it had', async () => {
  const changes = { amount: ['100', '120'], currency: ['EUR', 'GBP'] };

  await renderHistory([buildEntry('sales', { id: 'sale' }, changes)]);

  expect(await screen.findByText('€100')).toBeOnTheScreen();
  expect(screen.getByText('→ £120')).toBeOnTheScreen();
});

test('names the employer and the role of an employment that ended', async () => {
  await renderHistory([buildEntry('employments', employment, { endDate: [null, '2021-02-28'] })]);

  expect(await screen.findByText('Kade · Buyer')).toBeOnTheScreen();
  expect(screen.getByText('Ended an employment')).toBeOnTheScreen();
});

test('names the record that was merged in', async () => {
  await renderHistory([
    buildEntry('contacts', contact, { mergedRecord: ['B. Smit', null] }, { action: 'merge' }),
  ]);

  expect(await screen.findByText('Merged “B. Smit” into this contact')).toBeOnTheScreen();
});

test('leaves out a change of only fields that users never see', async () => {
  await renderHistory([buildEntry('sales', { id: 'sale' }, { openProbability: [10, 50] })]);

  expect(await screen.findByText('No changes yet')).toBeOnTheScreen();
});

test('opens from the menu of a contact', async () => {
  await renderHistory([buildEntry('contacts', contact, {}, { action: 'create' })], {
    route: ['ContactDetail', { id: contact.id }],
  });

  await userEvent.press(await screen.findByRole('button', { name: 'More actions' }));
  await userEvent.press(screen.getByRole('button', { name: /Who changed what/ }));

  expect(await screen.findByText('Added this contact')).toBeOnTheScreen();
});

test('needs a connection', async () => {
  await renderHistory([], { isOnline: false });

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});

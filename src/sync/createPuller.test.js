import { createTestDevice } from '../testing/createTestDevice';
import { openTestAccount, startApp } from '../testing/openTestAccount';
import { buildRecord } from '../testing/records';

const contact = buildRecord('contacts', { firstName: 'Bo', lastName: 'Smit' });
const records = { contacts: [contact] };
const DELETED_AT = '2021-01-01T00:00:00Z';

test("stores a colleague's change", async () => {
  const device = await openTestAccount({ records });
  device.network.changeRecord('contacts', { id: contact.id, city: 'Gent' });

  await device.synchronize();

  expect(await device.readRecord('contacts', contact.id)).toMatchObject({ city: 'Gent' });
});

test('requests no page of an entity without changes', async () => {
  const device = await openTestAccount({ records });

  await device.synchronize();

  expect(device.network.listRequests('GET', '/contacts')).toHaveLength(1);
});

test('removes a record when its tombstone arrives', async () => {
  const device = await openTestAccount({ records });
  device.network.changeRecord('contacts', { id: contact.id, deletedAt: DELETED_AT });

  await device.synchronize();

  expect(await device.readRecord('contacts', contact.id)).toBeNull();
});

test('does not bring a deleted record back with an older version', async () => {
  const device = await openTestAccount({ records });
  const olderVersion = await device.readRecord('contacts', contact.id);
  device.network.changeRecord('contacts', { id: contact.id, deletedAt: DELETED_AT });
  await device.synchronize();

  await device.getAccount().storeRecords('contacts', [olderVersion]);

  expect(await device.readRecord('contacts', contact.id)).toBeNull();
});

test('shows a pending edit on top of a pulled change and keeps its base', async () => {
  const device = await openTestAccount({ records });
  const openedContact = await device.readRecord('contacts', contact.id);
  device.network.respondTo('PATCH', `/contacts/${contact.id}`, { status: 429 });
  await device.getWriter().updateRecord('contacts', openedContact, { phone: '123' });
  device.network.changeRecord('contacts', { id: contact.id, city: 'Gent', phone: '456' });

  await device.synchronize();

  expect(await device.readRecord('contacts', contact.id)).toMatchObject({
    city: 'Gent',
    phone: '123',
  });
  expect(device.getOutbox()).toMatchObject([{ baseUpdatedAt: openedContact.updatedAt }]);
});

test('resumes an interrupted pull at its cursor after a restart', async () => {
  const { platform, network } = await createTestDevice({ records });
  const firstPage = { body: { items: network.listRecords('contacts'), nextCursor: 'page-2' } };
  network.changeRecord('contacts', buildRecord('contacts', { lastName: 'Vos' }));
  network.respondTo('GET', '/contacts', ({ params }) =>
    params.cursor ? { status: 429 } : firstPage,
  );
  const app = await startApp(platform);
  await app.synchronize();
  await app.sessionManager.closeAccount();
  const requestCount = network.listRequests('GET', '/contacts').length;

  await (await startApp(platform)).synchronize();

  expect(network.listRequests('GET', '/contacts')[requestCount].params.cursor).toBe('page-2');
});

test("prefetches every page of this week's activities", async () => {
  const activities = ['First', 'Second'].map((subject) => buildRecord('activities', { subject }));
  const { platform, network } = await createTestDevice({ records: { activities } });
  const [first, second] = network.listRecords('activities');
  network.respondTo('GET', '/activities', ({ params }) => {
    const page = params.cursor ? { items: [second] } : { items: [first], nextCursor: 'page-2' };
    return params.startFrom ? { body: page } : { status: 429 };
  });
  const app = await startApp(platform);

  await app.synchronize();

  expect(await app.readRecord('activities', second.id)).toMatchObject({ subject: 'Second' });
});

test('clears the cache and keeps the outbox when the sync epoch changes', async () => {
  const device = await openTestAccount({ records });
  device.network.respondTo('POST', '/contacts', { status: 429 });
  const pendingContact = await device.getWriter().createRecord('contacts', { lastName: 'Vos' });
  device.network.resetRecords();

  await device.synchronize();

  expect(await device.readRecord('contacts', contact.id)).toBeNull();
  expect(await device.readRecord('contacts', pendingContact.id)).toMatchObject({ lastName: 'Vos' });
  expect(device.getOutbox()).toHaveLength(1);
});

test('polls while the socket is down', async () => {
  jest.useFakeTimers();
  const { platform, network } = await createTestDevice({ records });
  platform.network = { ...network, createWebSocket: () => ({ close() {} }) };
  const app = await startApp(platform);
  await app.synchronize();
  network.changeRecord('contacts', { id: contact.id, city: 'Gent' });

  await jest.advanceTimersByTimeAsync(15_000);
  jest.useRealTimers();

  expect(await app.readRecord('contacts', contact.id)).toMatchObject({ city: 'Gent' });
});

test('keeps the later version of a record that one transaction stores twice', async () => {
  const device = await openTestAccount({ records });
  const buildVersion = (record, city, year) => ({
    ...record,
    city,
    syncTimestamp: `${year}-01-01T00:00:00Z`,
  });
  const otherContacts = Array.from({ length: 1000 }, () =>
    buildVersion(buildRecord('contacts', { lastName: 'Vos' }), 'Delft', 2101),
  );

  await device
    .getAccount()
    .storeRecords('contacts', [
      buildVersion(contact, 'Gent', 2100),
      ...otherContacts,
      buildVersion(contact, 'Lyon', 2102),
    ]);

  expect(await device.readRecord('contacts', contact.id)).toMatchObject({ city: 'Lyon' });
});

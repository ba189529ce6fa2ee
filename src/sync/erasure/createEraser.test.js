import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { Database } from 'node-sqlite3-wasm';

import { readLocalValue, writeLocalValue } from '../../database';
import { createTestDevice } from '../../testing/createTestDevice';
import { openTestAccount, startApp } from '../../testing/openTestAccount';
import { buildRecord } from '../../testing/records';
import { readStoredResponse, storeResponse } from '../storedResponses';

const zoe = buildRecord('contacts', {
  firstName: 'Zoë',
  lastName: 'Quillon',
  email: 'zq@kade.example',
});
const finn = buildRecord('contacts', { firstName: 'Finn', lastName: 'Berg' });
const call = buildRecord('activities', { subject: 'Call Quillon', contactId: zoe.id });
const records = { contacts: [zoe, finn], activities: [call] };
const erasure = { id: 'erasure-1', recordIds: { contacts: [zoe.id], activities: [call.id] } };
const NOT_FOUND = { status: 404, body: { code: 'not_found', message: 'Gone.' } };

async function eraseZoe(device) {
  device.network.changeRecord('erasures', erasure);
  await device.synchronize();
}

/** Queues edits that the server does not answer before the erasure arrives. */
async function openDeviceWithoutWrites() {
  const device = await openTestAccount({ records });
  for (const url of ['/activities', '/contacts/bulk-update']) {
    device.network.respondTo('POST', url, NOT_FOUND);
  }
  device.network.respondTo('PATCH', `/contacts/${zoe.id}`, NOT_FOUND);
  return device;
}

test('removes the erased records and keeps the others', async () => {
  const device = await openTestAccount({ records });

  await eraseZoe(device);

  expect(await device.readRecord('contacts', zoe.id)).toBeNull();
  expect(await device.readRecord('activities', call.id)).toBeNull();
  expect(await device.readRecord('contacts', finn.id)).toMatchObject({ lastName: 'Berg' });
});

test('does not store an erased record from a late response', async () => {
  const device = await openTestAccount({ records });
  const earlierVersion = await device.readRecord('contacts', zoe.id);
  await eraseZoe(device);

  await device.getAccount().storeRecords('contacts', [earlierVersion]);

  expect(await device.readRecord('contacts', zoe.id)).toBeNull();
});

test('drops queued edits of the person and new records about them', async () => {
  const device = await openDeviceWithoutWrites();
  const writer = device.getWriter();
  await writer.updateRecord('contacts', await device.readRecord('contacts', zoe.id), {
    city: 'Gent',
  });
  const visit = await writer.createRecord('activities', { ...call, id: undefined });
  await writer.updateRecord('activities', visit, { subject: 'Visit' });

  await eraseZoe(device);

  expect(device.getOutbox()).toEqual([]);
  expect(await device.readRecord('contacts', zoe.id)).toBeNull();
  expect(await device.readRecord('activities', visit.id)).toBeNull();
});

test('keeps a queued meeting that has another attendee', async () => {
  const device = await openDeviceWithoutWrites();
  await device
    .getWriter()
    .createRecord('activities', { ...call, id: undefined, attendeeIds: [finn.id] });

  await eraseZoe(device);

  expect(device.getOutbox()).toHaveLength(1);
});

test('keeps a queued action on several contacts without showing the erased one', async () => {
  const device = await openDeviceWithoutWrites();
  const ids = [zoe.id, finn.id];
  const effects = ids.map((id) => ({
    entity: 'contacts',
    id,
    type: 'update',
    fields: { labels: ['a'] },
  }));
  await device
    .getWriter()
    .runAction({ title: 'Label', path: '/contacts/bulk-update', body: { ids }, effects });

  await eraseZoe(device);

  expect(await device.readRecord('contacts', zoe.id)).toBeNull();
  expect(await device.readRecord('contacts', finn.id)).toMatchObject({ labels: ['a'] });
});

test('removes the drafts about the person and keeps the others', async () => {
  const device = await openTestAccount({ records });
  const { database } = device.getAccount();
  const draftKeys = [zoe, finn].map(({ id }) => `draft:ContactEditor:{"id":"${id}"}`);
  for (const key of draftKeys) {
    await writeLocalValue(database, key, { values: { notes: 'Typed' } });
  }
  const otherMail = { id: 'b', to: ['jo.zq@kade.example'] };
  await writeLocalValue(database, 'mailDrafts', {
    a: { id: 'a', to: ['ZQ@kade.example'] },
    b: otherMail,
  });

  await eraseZoe(device);

  expect(await readLocalValue(database, draftKeys[0])).toBeNull();
  expect(await readLocalValue(database, draftKeys[1])).toEqual({ values: { notes: 'Typed' } });
  expect(await readLocalValue(database, 'mailDrafts')).toEqual({ b: otherMail });
});

/** Returns the mail drafts that are left of one with `fields` after Zoë is erased. */
async function eraseWithMailDraft(fields, storedRecords = records) {
  const device = await openTestAccount({ records: storedRecords });
  const { database } = device.getAccount();
  await writeLocalValue(database, 'mailDrafts', { a: { id: 'a', ...fields } });
  await eraseZoe(device);
  return Object.values(await readLocalValue(database, 'mailDrafts'));
}

test.each([
  ['contacts', buildRecord('contacts', { lastName: 'Vos', otherEmails: [zoe.email] })],
  ['organizations', buildRecord('organizations', { name: 'Kade', email: zoe.email })],
])('keeps a draft to an address that is still used in %s', async (entity, holder) => {
  const storedRecords = { ...records, [entity]: [...(records[entity] ?? []), holder] };

  expect(await eraseWithMailDraft({ to: [zoe.email] }, storedRecords)).toHaveLength(1);
});

test('keeps a draft to an address that differs before an apostrophe', async () => {
  expect(await eraseWithMailDraft({ to: [`o'${zoe.email}`] })).toHaveLength(1);
});

test.each([`Write to ${zoe.email}.`, `Write to\n${zoe.email}`, `Write to '${zoe.email}'`])(
  'removes a draft with the text %j',
  async (body) => {
    expect(await eraseWithMailDraft({ body })).toEqual([]);
  },
);

test('removes stored responses and downloaded files', async () => {
  const device = await openTestAccount({ records });
  const { database } = device.getAccount();
  await storeResponse(database, { url: '/reports/top' }, { name: 'Quillon' });
  await writeLocalValue(database, 'file:/documents/1', { name: 'Quillon.pdf' });

  await eraseZoe(device);

  expect(await readStoredResponse(database, { url: '/reports/top' })).toBeNull();
  expect(await readLocalValue(database, 'file:/documents/1')).toBeNull();
  expect(device.platform.files.clearCache).toHaveBeenCalledTimes(1);
});

test('finishes an interrupted erasure after a restart', async () => {
  const device = await openTestAccount({ records });
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  device.platform.files.clearCache.mockRejectedValue(new Error('interrupted'));
  await eraseZoe(device);
  await device.sessionManager.closeAccount();
  logError.mockRestore();
  device.platform.files.clearCache.mockReset();

  await (await startApp(device.platform)).synchronize();

  expect(device.platform.files.clearCache).toHaveBeenCalledTimes(1);
});

test('does nothing for an erasure from before the first pull', async () => {
  const device = await openTestAccount({ records: { erasures: [erasure] } });

  expect(device.platform.files.clearCache).not.toHaveBeenCalled();
});

function createFileSqlite(filePath) {
  const file = new Database(filePath);
  const connection = {
    executeSql: async (sql, parameters) => file.all(sql, parameters),
    executeBatch: async (statements) => statements.forEach((statement) => file.all(...statement)),
    close: async () => file.close(),
  };
  return { openDatabase: async () => connection };
}

test('leaves the name in no byte of the database file', async () => {
  const directory = mkdtempSync(join(tmpdir(), 'entente-'));
  const filePath = join(directory, 'phone.sqlite');
  const containsName = () => /quillon/i.test(readFileSync(filePath, 'latin1'));
  const { platform, network } = await createTestDevice({ records });
  const app = await startApp({ ...platform, sqlite: createFileSqlite(filePath) });
  await app.synchronize();
  expect(containsName()).toBe(true);

  await eraseZoe({ ...app, network });

  expect(containsName()).toBe(false);
  await app.sessionManager.closeAccount();
  rmSync(directory, { recursive: true });
});

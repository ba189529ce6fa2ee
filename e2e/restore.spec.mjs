import { readFileSync } from 'node:fs';
import { createUserClient, signIn } from '../dev/client/accounts.mjs';
import { createRandom } from '../dev/seed/createRandom.mjs';
import { TEST_PASSWORD } from '../dev/seed/logins.mjs';
import { createSimulatedDevice } from './simulation/createSimulatedDevice.js';
import { createUnreliableNetwork } from './simulation/createUnreliableNetwork.js';
import { createInstallation } from './support/createInstallation.mjs';
import { expect, test as baseTest } from './support/fixtures.mjs';

const LOGIN = { email: 'admin@kade.example', password: TEST_PASSWORD };

/** Returns the first shell block under a heading of the operator's manual. */
function readDocumentedScript(heading) {
  const manual = readFileSync('docs/reference/running-the-server.md', 'utf8');
  return manual.split(`\n### ${heading}\n`)[1].match(/```sh\n([^`]+)```/)[1];
}

const test = baseTest.extend({
  // No browser takes part, so the shared server needs no workspace.
  storageState: ({}, use) => use(undefined),

  installation: async ({ settings }, use) => {
    const installation = await createInstallation(settings);
    await installation.runScript(
      `entente create-tenant --name Kade --admin-name Ada --admin-email ${LOGIN.email}`,
      { ADMIN_PASSWORD: LOGIN.password },
    );
    await installation.startServer();
    await use(installation);
    await installation.remove();
  },

  api: async ({ installation }, use) =>
    use(createUserClient(installation, await signIn(installation, LOGIN))),

  /** Returns a phone with a new session, which has pulled everything. */
  signInPhone: async ({ installation }, use) => {
    const phones = [];
    await use(async () => {
      const phone = await createSimulatedDevice({
        network: createUnreliableNetwork({ random: createRandom(1), faults: { rate: 0 } }),
        signIn: { ...(await signIn(installation, LOGIN)), serverUrl: installation.serverUrl },
      });
      phones.push(phone);
      await phone.getAccount().synchronize();
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.stop()));
  },
});

function createBackup(installation) {
  return installation.runScript(readDocumentedScript('Backup'));
}

async function restoreBackup(installation) {
  await installation.stopServer();
  await installation.deleteData();
  await installation.runScript(readDocumentedScript('Restore'));
  await installation.startServer();
}

const sortById = (records) => records.toSorted((first, second) => (first.id < second.id ? -1 : 1));
const listLastNames = (contacts) => contacts.map(({ lastName }) => lastName).sort();

async function expectPhoneToEqualServer(phone, api) {
  await phone.getAccount().synchronize();
  expect(await phone.listRecords('contacts')).toEqual(sortById(await api.listRecords('contacts')));
}

test('the documented backup and restore bring back records and files', async ({
  api,
  installation,
}) => {
  const contact = await api.createRecord('contacts', { lastName: 'Brûlé' });
  const link = { linkedType: 'contact', linkedId: contact.id };
  const document = await api.uploadFile('/documents', link, new File(['The plan'], 'plan.txt'));
  await createBackup(installation);
  await api.createRecord('contacts', { lastName: 'Later' });

  await restoreBackup(installation);

  expect((await api.get('/contacts?search=brule')).items).toEqual([contact]);
  expect(await api.listRecords('contacts')).toEqual([contact]);
  const { url } = await api.get(`/documents/${document.id}/download-url`);
  expect(await (await fetch(url)).text()).toBe('The plan');
});

test('a phone that had synced past the backup keeps its outbox and ends equal to the server', async ({
  api,
  installation,
  signInPhone,
}) => {
  const createContact = (lastName) => api.createRecord('contacts', { lastName });
  const unchanged = await createContact('Unchanged');
  const reverted = await createContact('Reverted');
  const undeleted = await createContact('Undeleted');
  const phone = await signInPhone();
  await createBackup(installation);
  const removed = await createContact('Removed');
  await createContact('Removed too');
  const laterVersion = await api.updateRecord('contacts', reverted, { city: 'Delft' });
  await api.deleteRecord('contacts', undeleted);
  await expectPhoneToEqualServer(phone, api);
  phone.setOnline(false);
  const { recordWriter, outboxResolver } = phone.getAccount();
  await recordWriter.updateRecord('contacts', removed, { notes: 'On the removed contact' });
  await recordWriter.updateRecord('contacts', laterVersion, { notes: 'On the lost version' });
  await recordWriter.updateRecord('contacts', unchanged, { notes: 'On the kept version' });
  await recordWriter.createRecord('contacts', { lastName: 'Offline' });

  await restoreBackup(installation);
  phone.setOnline(true);
  await phone.getAccount().synchronize();

  expect(phone.getOutbox()).toMatchObject([
    { status: 'rejected', recordId: removed.id, fields: { notes: 'On the removed contact' } },
    { status: 'conflict', recordId: reverted.id, fields: { notes: 'On the lost version' } },
  ]);
  const [rejection, conflict] = phone.getOutbox();
  await outboxResolver.discardMutation(rejection.key);
  await outboxResolver.keepLocalVersion(conflict.key);
  await expectPhoneToEqualServer(phone, api);
  const contacts = await api.listRecords('contacts');
  expect(Object.fromEntries(contacts.map(({ lastName, notes }) => [lastName, notes]))).toEqual({
    Offline: '',
    Reverted: 'On the lost version',
    Unchanged: 'On the kept version',
    Undeleted: '',
  });
});

test('a session that the restore removed expires, and its outbox is sent after sign-in', async ({
  api,
  installation,
  signInPhone,
}) => {
  await api.createRecord('contacts', { lastName: 'Kept' });
  await createBackup(installation);
  await api.createRecord('contacts', { lastName: 'Removed' });
  const phone = await signInPhone();
  phone.setOnline(false);
  await phone.getAccount().recordWriter.createRecord('contacts', { lastName: 'Offline' });

  await restoreBackup(installation);
  phone.setOnline(true);

  await expect.poll(() => phone.getState().session.endReason).toBe('expired');
  await phone.signIn(await signIn(installation, LOGIN));
  await expectPhoneToEqualServer(phone, api);
  expect(listLastNames(await api.listRecords('contacts'))).toEqual(['Kept', 'Offline']);
});

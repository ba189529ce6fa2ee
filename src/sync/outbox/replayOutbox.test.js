import { openTestAccount, startApp } from '../../testing/openTestAccount';
import { buildRecord } from '../../testing/records';

const contact = buildRecord('contacts', { firstName: 'Bo', lastName: 'Smit' });
const contactPath = `/contacts/${contact.id}`;
const REFUSAL = { status: 422, body: { code: 'invalid', message: 'That organization is gone.' } };

async function openOfflineDevice(records = { contacts: [contact] }) {
  const device = await openTestAccount({ records });
  device.setOnline(false);
  return { ...device, openedContact: await device.readRecord('contacts', contact.id) };
}

function reconnect(device) {
  device.setOnline(true);
  return device.synchronize();
}

test('shows an offline edit at once and sends nothing', async () => {
  const device = await openOfflineDevice();

  await device.getWriter().updateRecord('contacts', device.openedContact, { lastName: 'Ås' });

  expect(await device.readRecord('contacts', contact.id)).toMatchObject({ sortKey: 'as bo' });
  expect(device.network.listRequests('PATCH', contactPath)).toEqual([]);
});

test('sends only the changed fields, with the updatedAt that the user saw', async () => {
  const device = await openOfflineDevice();
  const values = { firstName: 'Bo', lastName: 'Smid', phone: '' };
  await device.getWriter().updateRecord('contacts', device.openedContact, values);

  await reconnect(device);

  expect(device.network.listRequests('PATCH', contactPath).map(({ body }) => body)).toEqual([
    { lastName: 'Smid', updatedAt: device.openedContact.updatedAt },
  ]);
});

test('keeps the outbox across a restart', async () => {
  const device = await openOfflineDevice();
  await device.getWriter().updateRecord('contacts', device.openedContact, { lastName: 'Smid' });
  await device.sessionManager.closeAccount();

  const restartedApp = await startApp(device.platform);
  device.setOnline(true);
  await restartedApp.synchronize();

  expect(device.network.listRecords('contacts')[0].lastName).toBe('Smid');
});

test('repeats a request whose response was lost with the same key and body', async () => {
  const device = await openOfflineDevice();
  device.network.respondTo('POST', '/activities', (_request, respondByDefault) =>
    device.network.listRequests('POST', '/activities').length === 1 ? null : respondByDefault(),
  );
  await device.getWriter().createRecord('activities', { subject: 'Call', type: 'call' });

  await reconnect(device);

  const [first, second] = device.network.listRequests('POST', '/activities');
  expect(second).toEqual(first);
  expect(first.headers['Idempotency-Key']).toHaveLength(36);
  expect(device.getOutbox()).toEqual([]);
});

test('bases the second offline edit of a record on the response to the first', async () => {
  const device = await openOfflineDevice();
  const responses = [];
  device.network.respondTo('PATCH', contactPath, (_request, respondByDefault) => {
    responses.push(respondByDefault());
    return responses.at(-1);
  });
  await device.getWriter().updateRecord('contacts', device.openedContact, { lastName: 'Smid' });
  await device.getWriter().updateRecord('contacts', device.openedContact, { city: 'Delft' });

  await reconnect(device);

  const [, second] = device.network.listRequests('PATCH', contactPath);
  expect(second.body).toEqual({ city: 'Delft', updatedAt: responses[0].body.updatedAt });
});

test('bases a form that stayed open on the edit that was sent meanwhile', async () => {
  const device = await openOfflineDevice();
  await device.getWriter().updateRecord('contacts', device.openedContact, { lastName: 'Smid' });
  await reconnect(device);
  const [{ updatedAt: expectedUpdatedAt }] = device.network.listRecords('contacts');

  await device.getWriter().updateRecord('contacts', device.openedContact, { city: 'Delft' });
  await device.synchronize();

  const [, second] = device.network.listRequests('PATCH', contactPath);
  expect(second.body.updatedAt).toBe(expectedUpdatedAt);
});

test("does not rebase an edit over a colleague's change that an action skipped", async () => {
  const device = await openOfflineDevice();
  const colleagueVersion = device.network.changeRecord('contacts', {
    id: contact.id,
    city: 'Gent',
  });
  device.network.respondTo('POST', '/contacts/bulk-update', () => {
    const record = device.network.changeRecord('contacts', { id: contact.id, labels: ['a'] });
    const previousUpdatedAt = colleagueVersion.updatedAt;
    return { body: { changes: [{ entity: 'contacts', record, previousUpdatedAt }] } };
  });
  await device.getWriter().runAction({
    title: 'Label 1 contact',
    path: '/contacts/bulk-update',
    body: { ids: [contact.id] },
    effects: [{ entity: 'contacts', id: contact.id, type: 'update', fields: { labels: ['a'] } }],
  });
  await device.getWriter().updateRecord('contacts', device.openedContact, { city: 'Delft' });

  await reconnect(device);

  const [request] = device.network.listRequests('PATCH', contactPath);
  expect(request.body.updatedAt).toBe(device.openedContact.updatedAt);
});

test('keeps a refused employment with its input and reason, and sends the other', async () => {
  const device = await openOfflineDevice();
  device.network.respondTo('POST', '/employments', ({ body }, respondByDefault) =>
    body.roleTitle === 'At B' ? REFUSAL : respondByDefault(),
  );
  await device.getWriter().createRecord('employments', { roleTitle: 'At B' });
  await device.getWriter().createRecord('employments', { roleTitle: 'At A' });

  await reconnect(device);

  expect(device.network.listRecords('employments')).toMatchObject([{ roleTitle: 'At A' }]);
  expect(device.getOutbox()).toMatchObject([
    { status: 'rejected', fields: { roleTitle: 'At B' }, error: { message: REFUSAL.body.message } },
  ]);
});

test('holds back an edit that refers to a rejected create', async () => {
  const device = await openOfflineDevice();
  device.network.respondTo('POST', '/contacts', REFUSAL);
  const { id } = await device.getWriter().createRecord('contacts', { lastName: 'Vos' });
  await device.getWriter().createRecord('employments', { contactId: id });

  await reconnect(device);

  expect(device.network.listRequests('POST', '/employments')).toEqual([]);
});

test('sends a corrected create under a new key, then the edits that waited for it', async () => {
  const device = await openOfflineDevice();
  device.network.respondTo('POST', '/contacts', ({ body }, respondByDefault) =>
    body.email === 'taken@kade.example' ? REFUSAL : respondByDefault(),
  );
  const fields = { lastName: 'Vos', email: 'taken@kade.example' };
  const created = await device.getWriter().createRecord('contacts', fields);
  await device.getWriter().createRecord('employments', { contactId: created.id });
  await reconnect(device);

  await device.getWriter().updateRecord('contacts', created, { email: 'vos@kade.example' });
  await device.synchronize();

  const [first, second] = device.network.listRequests('POST', '/contacts');
  expect(second.body).toEqual({ id: created.id, lastName: 'Vos', email: 'vos@kade.example' });
  expect(second.headers['Idempotency-Key']).not.toBe(first.headers['Idempotency-Key']);
  expect(device.network.listRecords('employments')).toHaveLength(1);
});

test('removes a discarded create together with its later edits', async () => {
  const device = await openOfflineDevice();
  const created = await device.getWriter().createRecord('contacts', { lastName: 'Vos' });
  await device.getWriter().updateRecord('contacts', created, { city: 'Delft' });

  await device.getAccount().outboxResolver.discardMutation(device.getOutbox()[0].key);

  expect(device.getOutbox()).toEqual([]);
  expect(await device.readRecord('contacts', created.id)).toBeNull();
});

test.each([408, 429])('keeps an edit queued after status %i', async (status) => {
  const device = await openOfflineDevice();
  device.network.respondTo('PATCH', contactPath, { status });
  await device.getWriter().updateRecord('contacts', device.openedContact, { city: 'Delft' });

  await reconnect(device);

  expect(device.getOutbox()).toMatchObject([{ status: 'queued' }]);
});

test('rejects an edit on the fifth 500', async () => {
  const device = await openOfflineDevice();
  device.network.respondTo('PATCH', contactPath, { status: 500 });
  await device.getWriter().updateRecord('contacts', device.openedContact, { city: 'Delft' });
  device.setOnline(true);

  for (let attempt = 0; attempt < 6; attempt += 1) {
    await device.synchronize();
  }

  expect(device.network.listRequests('PATCH', contactPath)).toHaveLength(5);
  expect(device.getOutbox()).toMatchObject([{ status: 'rejected' }]);
});

test("keeps a delete queued when a captive portal's page answers it", async () => {
  const device = await openOfflineDevice();
  device.network.respondTo('DELETE', contactPath, { headers: { 'content-type': 'text/html' } });
  await device.getWriter().deleteRecord('contacts', device.openedContact);

  await reconnect(device);

  expect(device.getOutbox()).toMatchObject([{ type: 'delete', status: 'queued' }]);
});

test('sends nothing for a delete that is undone before it is sent', async () => {
  const device = await openOfflineDevice();
  await device.getWriter().deleteRecord('contacts', device.openedContact);

  await device.getWriter().restoreRecord('contacts', device.openedContact);

  expect(device.getOutbox()).toEqual([]);
  expect(await device.readRecord('contacts', contact.id)).toEqual(device.openedContact);
});

test('restores a record whose delete was sent', async () => {
  const device = await openOfflineDevice();
  await device.getWriter().deleteRecord('contacts', device.openedContact);
  await reconnect(device);

  await device.getWriter().restoreRecord('contacts', device.openedContact);
  await device.synchronize();

  expect(device.network.listRequests('POST', `${contactPath}/restore`)).toHaveLength(1);
  expect(await device.readRecord('contacts', contact.id)).toMatchObject({ lastName: 'Smit' });
});

test("moves a contact's lastActivityAt for a done activity that is still pending", async () => {
  const device = await openOfflineDevice();
  const fields = { subject: 'Call', contactId: contact.id, startAt: '2021-03-01T09:00:00.000Z' };

  await device.getWriter().createRecord('activities', { ...fields, done: true });

  const { lastActivityAt } = await device.readRecord('contacts', contact.id);
  expect(lastActivityAt).toBe('2021-03-01T09:00:00.000Z');
});

test('takes lastActivityAt back when the pending activity is undone', async () => {
  const device = await openOfflineDevice();
  const fields = { subject: 'Call', contactId: contact.id, startAt: '2021-03-01T09:00:00.000Z' };
  const activity = await device.getWriter().createRecord('activities', { ...fields, done: true });

  await device.getWriter().updateRecord('activities', activity, { done: false });

  expect((await device.readRecord('contacts', contact.id)).lastActivityAt).toBeNull();
});

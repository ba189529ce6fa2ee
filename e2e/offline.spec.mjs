import { openLink, pickDate } from './support/device.js';
import { expect, goOffline, goOnline, test } from './support/fixtures.mjs';

const OFFLINE_MESSAGE = "You're offline. Changes will sync later.";

function createMeeting(api, fields) {
  const startAt = new Date().toISOString();
  const meeting = { type: 'meeting', subject: 'Contract review', startAt, durationMin: 60 };
  return api.createRecord('activities', { ...meeting, ...fields });
}

async function openActivity(page, activity) {
  await page.getByRole('tab', { name: 'Home' }).waitFor();
  await openLink(page, `entente://activities/${activity.id}`);
  await expect(page.getByRole('heading', { name: activity.subject })).toBeVisible();
}

async function editRecord(page, changeFields) {
  await page.getByRole('button', { name: /^Edit( contact)?$/ }).click();
  await changeFields();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Save' })).toBeHidden();
}

function editSubject(page, subject) {
  return editRecord(page, () => page.getByLabel('Subject').fill(subject));
}

function editDuration(page, duration) {
  return editRecord(page, async () => {
    await page.getByRole('button', { name: /^Duration/ }).click();
    await page.getByRole('radio', { name: duration, exact: true }).click();
  });
}

test('shows an activity edited offline on a second device after reconnecting', async ({
  page,
  api,
  openDevice,
}) => {
  const activity = await createMeeting(api);
  const secondPage = await openDevice('sales');
  await openActivity(secondPage, activity);
  await page.goto('/');
  await openActivity(page, activity);
  await goOffline(page);
  await expect(page.getByText(OFFLINE_MESSAGE).filter({ visible: true })).toBeVisible();

  await editSubject(page, 'Renewal talk');

  await expect(page.getByRole('heading', { name: 'Renewal talk' })).toBeVisible();
  expect((await api.getRecord('activities', activity.id)).subject).toBe('Contract review');
  await goOnline(page);
  await expect(secondPage.getByRole('heading', { name: 'Renewal talk' })).toBeVisible();
});

test('applies two offline edits of one record without a conflict', async ({ page, api }) => {
  const activity = await createMeeting(api);
  await page.goto('/');
  await openActivity(page, activity);
  await goOffline(page);
  await editSubject(page, 'Renewal talk');
  await editDuration(page, '30 min');

  await goOnline(page);

  await expect
    .poll(() => api.getRecord('activities', activity.id))
    .toMatchObject({ subject: 'Renewal talk', durationMin: 30 });
});

test("offers one choice for queued edits, and Keep mine spares a colleague's other change", async ({
  page,
  api,
  workspace,
}) => {
  const activity = await createMeeting(api);
  await page.goto('/');
  await openActivity(page, activity);
  await goOffline(page);
  await editSubject(page, 'Renewal talk');
  await editDuration(page, '30 min');
  const colleague = await workspace.getClient('sales');
  await colleague.updateRecord('activities', activity, { durationMin: 45, notes: 'Room 2' });

  await goOnline(page);

  await expect(page.getByRole('radio', { name: /Mine.*Renewal talk.*30 min/ })).toBeChecked();
  await expect(page.getByRole('radio', { name: /Theirs.*Contract review.*45 min/ })).toBeVisible();
  await page.getByRole('button', { name: 'Keep mine' }).click();
  await expect
    .poll(() => api.getRecord('activities', activity.id))
    .toMatchObject({ subject: 'Renewal talk', durationMin: 30, notes: 'Room 2' });
});

test('has no conflict when a colleague logs a call with the contact being edited', async ({
  page,
  api,
  workspace,
}) => {
  const contact = await api.createRecord('contacts', { firstName: 'Mira', lastName: 'Okafor' });
  await page.goto('/');
  await expect(page.getByText('Mira Okafor')).toBeVisible();
  await openLink(page, `entente://contacts/${contact.id}`);
  await goOffline(page);
  await editRecord(page, () => page.getByLabel('First name').fill('Miriam'));
  const colleague = await workspace.getClient('sales');
  await createMeeting(colleague, { type: 'call', contactId: contact.id, done: true });

  await goOnline(page);

  await expect
    .poll(() => api.getRecord('contacts', contact.id))
    .toMatchObject({ firstName: 'Miriam' });
});

test('keeps an edit in Pending changes, across a restart, when its record was deleted', async ({
  page,
  api,
}) => {
  const activity = await createMeeting(api);
  await page.goto('/');
  await openActivity(page, activity);
  await goOffline(page);
  await editSubject(page, 'Renewal talk');
  await api.deleteRecord('activities', activity);
  await goOnline(page);

  await page.goto('/');
  await page.getByRole('button', { name: 'Review' }).click();
  await page.getByRole('button', { name: /Renewal talk.*Refused/ }).click();

  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('activity');
  await expect(page.getByRole('dialog')).toContainText('SubjectRenewal talk');
});

test('syncs one offline employment and holds the one whose organization was deleted', async ({
  page,
  api,
}) => {
  const kade = await api.createRecord('organizations', { name: 'Kade' });
  const molen = await api.createRecord('organizations', { name: 'Molen' });
  const contact = await api.createRecord('contacts', { firstName: 'Mira', lastName: 'Okafor' });
  await page.goto('/');
  await expect(page.getByText('Mira Okafor')).toBeVisible();
  await openLink(page, `entente://contacts/${contact.id}`);
  await goOffline(page);
  for (const { name } of [molen, kade]) {
    await page.getByRole('button', { name: 'Add employment' }).click();
    await page.getByRole('button', { name: /^Organization/ }).click();
    await page.getByRole('dialog').getByText(name, { exact: true }).click();
    await page.getByLabel('Role').fill(`Buyer at ${name}`);
    await page.getByRole('button', { name: /^Start date/ }).click();
    await pickDate(page, '2020-03-01');
    await page.getByRole('button', { name: 'Save' }).click();
  }
  await expect(page.getByText('Buyer at Kade')).toBeVisible();
  await api.deleteRecord('organizations', molen);

  await goOnline(page);

  await expect
    .poll(() => api.listRecords('employments'))
    .toMatchObject([{ organizationId: kade.id }]);
  await openLink(page, 'entente://pending-changes');
  await page.getByRole('button', { name: /Buyer at Molen.*organization.*Refused/ }).click();
  await expect(page.getByRole('dialog')).toContainText('1 Mar 2020');
});

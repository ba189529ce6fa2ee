import { openLink } from '../../../e2e/support/device.js';
import { expect, goOffline, goOnline, startApp, test } from '../fixtures.mjs';

const PAST_START = '2020-01-14T10:00:00Z';

async function editSubject(page, activity, subject) {
  await openLink(page, `entente://activities/${activity.id}`);
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await page.getByLabel('Subject').fill(subject);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('heading', { name: subject })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
}

test('pending changes', async ({ page, api, workspace, capture }) => {
  const createMeeting = (subject) =>
    api.createRecord('activities', { type: 'meeting', subject, startAt: PAST_START, done: true });
  const changedMeeting = await createMeeting('Budget review');
  const deletedMeeting = await createMeeting('Site visit');
  await startApp(page);
  await openLink(page, `entente://activities/${deletedMeeting.id}`);
  await expect(page.getByRole('heading', { name: 'Site visit' })).toBeVisible();
  await openLink(page, 'entente://pending-changes');
  await capture('empty');

  await goOffline(page);
  await editSubject(page, changedMeeting, 'Budget review with finance');
  await editSubject(page, deletedMeeting, 'Site visit in Vlissingen');
  await capture('offline');

  const colleague = await workspace.getClient('daan');
  await colleague.updateRecord('activities', changedMeeting, { subject: 'Budget and scope' });
  await api.deleteRecord('activities', deletedMeeting);
  await goOnline(page);
  await expect(page.getByRole('button', { name: 'Keep mine' })).toBeVisible();
  await capture('conflict');

  await page.getByRole('button', { name: 'Decide later' }).click();
  await capture('needs-attention');
  await page.getByRole('button', { name: /Refused/ }).click();
  await capture('refused');
});

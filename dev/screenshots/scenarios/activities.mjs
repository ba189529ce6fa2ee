import { getOpenedUrl, openLink } from '../../../e2e/support/device.js';
import { getInstant } from '../../seed/dates.mjs';
import { expect, goOffline, startApp, test } from '../fixtures.mjs';

async function openHome(page) {
  await page.clock.setSystemTime(getInstant(0, '09:20'));
  await startApp(page);
  await expect(page.getByText(/^Last contact/).first()).toBeVisible();
}

test('detail, brief and editor', async ({ page, capture }) => {
  await openHome(page);
  await page.getByRole('button', { name: /Contract review/ }).click();
  await expect(page.getByText('Last conversations')).toBeVisible();
  await capture('detail');
  await page.getByText('Linked to').scrollIntoViewIfNeeded();
  await capture('brief');

  await page.getByRole('button', { name: 'Reschedule' }).click();
  await capture('reschedule');
  await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 20, y: 100 } });
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await capture('editor');
  await page.getByRole('button', { name: 'More details' }).click();
  await page.getByRole('button', { name: /^Owner/ }).scrollIntoViewIfNeeded();
  await capture('editor-details');

  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: /Mira Okafor Head/ }).click();
  await page.getByRole('tab', { name: 'Timeline' }).click();
  await capture('timeline');
});

test('logging and the next step', async ({ page, api, capture }) => {
  const activities = await api.listRecords('activities');
  const contact = (await api.listRecords('contacts')).find(
    ({ id, phone, mobilePhone }) =>
      phone && mobilePhone && activities.every(({ contactId, done }) => done || contactId !== id),
  );
  await openHome(page);
  // Offline, the scenario's edits stay out of the shared seed.
  await goOffline(page);
  await openLink(page, `entente://contacts/${contact.id}`);

  await page.getByRole('button', { name: 'Call', exact: true }).click();
  await capture('choose-number');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Mobile/ })
    .click();
  await expect(page.getByText('Log this call?')).toBeVisible();
  await expect(getOpenedUrl(page)).toBeHidden();
  await page.getByRole('radio', { name: '1 week' }).click();
  await capture('log-call');
  await page.getByRole('button', { name: 'Don’t log' }).click();

  await page.getByRole('button', { name: 'Log', exact: true }).click();
  await capture('editor-log');
  await page.getByLabel('Subject').fill('Caught up at the trade fair');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('What’s the next step?')).toBeVisible();
  await capture('next-step');
  await page.getByRole('button', { name: 'Not now' }).click();

  await page.getByRole('tab', { name: 'Timeline' }).click();
  await page.getByRole('button', { name: /Caught up at the trade fair/ }).click();
  await capture('detail-done');
});

import { getOpenedUrl, openLink } from './support/device.js';
import { expect, goOffline, goOnline, test } from './support/fixtures.mjs';

test('logs a call and plans a follow-up in three taps while offline', async ({ page, api }) => {
  const contact = await api.createRecord('contacts', {
    firstName: 'Mira',
    lastName: 'Okafor',
    mobilePhone: '+31 6 5550 0142',
  });
  await page.goto('/');
  await expect(page.getByText('Mira Okafor')).toBeVisible();
  await openLink(page, `entente://contacts/${contact.id}`);
  await goOffline(page);

  await page.getByRole('button', { name: 'Call', exact: true }).click();
  await expect(getOpenedUrl(page)).toHaveText('tel:+31655500142');
  await page.getByRole('radio', { name: '1 week' }).click();
  await page.getByRole('button', { name: 'Log call and plan follow-up' }).click();

  await expect(page.getByText('Call logged and follow-up planned')).toBeVisible();
  await goOnline(page);
  await expect
    .poll(() => api.listRecords('activities'))
    .toMatchObject([
      { subject: 'Call with Mira Okafor', contactId: contact.id, done: true },
      { subject: 'Follow up with Mira Okafor', contactId: contact.id, done: false },
    ]);
});

test('opens an activity from the notification of its 15-minute reminder', async ({ page }) => {
  await page.clock.install({ time: '2027-03-22T13:05:00Z' });
  await page.goto('/');
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByRole('button', { name: /Plan an activity/ }).click();
  await page.getByLabel('Subject').fill('Contract review');
  await page.getByRole('button', { name: /^Reminder/ }).click();
  await page.getByRole('radio', { name: '15 min before' }).click();
  await page.getByRole('button', { name: 'Allow' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect
    .poll(() => page.evaluate(() => JSON.parse(localStorage.getItem('notifications.scheduled'))))
    .toMatchObject([{ timestamp: Date.parse('2027-03-22T13:15:00Z') }]);

  await page.clock.fastForward('10:00');
  await page.getByRole('button', { name: 'Notification: Contract review' }).click();

  await expect(page.getByRole('heading', { name: 'Contract review' })).toBeVisible();
  await expect(page.getByText('13:30 – 13:45')).toBeVisible();
});

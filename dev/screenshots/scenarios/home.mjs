import { getInstant } from '../../seed/dates.mjs';
import { expect, goOffline, startApp, test } from '../fixtures.mjs';

test('Home and its lists', async ({ page, capture }) => {
  await page.clock.setSystemTime(getInstant(0, '09:20'));
  await startApp(page);
  await expect(page.getByText(/^Last contact/).first()).toBeVisible();
  await capture('home');

  await page.getByRole('tab', { name: 'Everyone' }).click();
  await page.mouse.wheel(0, 2000);
  await capture('everyone-scrolled');

  await page.getByRole('button', { name: 'See all contacts who are out of touch' }).click();
  await capture('out-of-touch');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'See all overdue activities' }).click();
  await capture('overdue');
  await page.getByRole('button', { name: 'Back' }).click();

  await goOffline(page);
  await page.getByRole('tab', { name: 'Mine' }).click();
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await capture('add-offline');
});

test('a due reminder without permission to notify', async ({ page, api, capture }) => {
  const activity = (await api.listRecords('activities')).find(
    ({ ownerId, reminderMin }) => ownerId === api.user.id && reminderMin !== null,
  );
  await page.clock.setSystemTime(Date.parse(activity.startAt) - 5 * 60_000);
  await startApp(page);
  await expect(page.getByRole('heading', { name: 'Reminders' })).toBeVisible();
  await capture('due-reminder');
});

test('first sync', async ({ page, capture }) => {
  // A request that is never answered keeps the first pull running.
  await page.route('**/activities?*updatedSince*', () => {});
  await page.goto('/');
  await expect(page.getByText('Getting your workspace')).toBeVisible();
  await capture('first-sync');
});

test.describe('in an empty workspace', () => {
  test.use({ role: 'empty' });

  test('Home', async ({ page, capture }) => {
    await startApp(page);
    await expect(page.getByText('Get started')).toBeVisible();
    await capture('empty');
  });
});

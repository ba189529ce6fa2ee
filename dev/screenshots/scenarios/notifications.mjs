import { expect, startApp, test } from '../fixtures.mjs';

test('inbox', async ({ page, capture }) => {
  await startApp(page);
  await page.getByRole('button', { name: /^Notifications, \d+ unread/ }).click();
  await expect(page.getByRole('button', { name: 'Mark all read' })).toBeVisible();
  await capture('inbox');
});

test.describe('empty workspace', () => {
  test.use({ role: 'empty' });

  test('empty', async ({ page, capture }) => {
    await startApp(page);
    await page.getByRole('button', { name: 'Notifications' }).click();
    await expect(page.getByText('No notifications yet')).toBeVisible();
    await capture('empty');
  });
});

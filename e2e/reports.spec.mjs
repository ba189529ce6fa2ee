import { receiveFile } from './support/device.js';
import { expect, test } from './support/fixtures.mjs';

test.beforeEach(async ({ page, api }) => {
  const startAt = new Date().toISOString();
  await api.createRecord('activities', { type: 'call', subject: 'Prices', startAt, done: true });
  await page.goto('/');
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Reports/ }).click();
});

test('a chart opens its records', async ({ page }) => {
  await page.getByRole('button', { name: 'Call: 1 · 100%' }).click();

  await expect(page.getByRole('button', { name: 'Prices', exact: true })).toBeVisible();
});

test('a chart is shared as an image and as a workbook', async ({ page }) => {
  const imageButton = page.getByRole('button', { name: 'Share Activities per user as an image' });
  const image = await receiveFile(page, imageButton);
  await page.getByRole('button', { name: 'Export Activities per user to Excel' }).click();
  const workbook = await receiveFile(
    page,
    page.getByRole('button', { name: 'Share', exact: true }),
  );

  expect(image.name).toBe('Activities per user.png');
  expect(workbook.name).toMatch(/^Activities per user.*\.xlsx$/);
});

import { expect, startApp, test } from '../fixtures.mjs';

test.use({ role: 'empty' });

test('getting started and about', async ({ page, capture }) => {
  await startApp(page);
  await expect(page.getByText('Get started')).toBeVisible();
  await capture('getting-started');
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'About Entente' }).click();
  await capture('about');
  await page.getByRole('button', { name: /^Open-source licences/ }).click();
  await capture('licences');
  await page.getByRole('button', { name: /^Space Grotesk/ }).click();
  await capture('licence');
});

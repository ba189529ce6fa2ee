import { expect, test } from './support/fixtures.mjs';

test('removes a sheet that closes before it has started to open', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByRole('button', { name: /Plan an activity/ }).click();
  // Presses the option in the frame in which it is mounted.
  await page.evaluate(() => {
    new MutationObserver((_records, observer) => {
      const option = document.querySelectorAll('[aria-label="Duration"] [role="radio"]')[1];
      if (option) {
        observer.disconnect();
        option.click();
      }
    }).observe(document.body, { childList: true, subtree: true });
  });

  await page.getByRole('button', { name: /^Duration/ }).click();

  await expect(page.getByRole('button', { name: 'Duration, 30 min' })).toBeVisible();
  await expect(page.getByRole('dialog', { name: 'Duration' })).not.toBeAttached();
});

test('pushes a screen from inside a sheet', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Add', exact: true }).click();

  await page.getByRole('button', { name: /Write an e-mail/ }).click();

  await expect(page.getByLabel('Subject')).toBeVisible();
});

import { expect, startApp, test } from '../fixtures.mjs';

const getButton = (page, name) => page.getByRole('button', { name });

async function openPrinting(page) {
  await startApp(page);
  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, /^Labels and letters/).click();
}

test('labels and letters', async ({ page, capture }) => {
  await openPrinting(page);
  await expect(getButton(page, /^Make \d+ labels/)).toBeEnabled();
  await getButton(page, /Start at/).click();
  await page.getByRole('radio', { name: 'Label 5', exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('labels');

  await getButton(page, /Start at/).click();
  await capture('start-position');
  await page.getByRole('radio', { name: 'Label 5', exact: true }).click();

  await getButton(page, /^Make \d+ labels/).click();
  await expect(getButton(page, 'Share')).toBeVisible();
  await capture('labels-ready');
  await getButton(page, 'Done').click();

  await page.getByRole('tab', { name: 'Letters' }).click();
  await page.getByRole('switch', { name: /Otherwise/ }).click();
  await expect(getButton(page, /skipped/)).toBeVisible();
  await capture('letters');

  await getButton(page, /skipped/).click();
  await expect(page.getByText('No complete address').first()).toBeVisible();
  await capture('skipped');
});

test.describe('an empty workspace', () => {
  test.use({ role: 'empty' });

  test('nothing to print', async ({ page, capture }) => {
    await openPrinting(page);
    await expect(page.getByText('0 labels')).toBeVisible();
    await capture('labels-empty');

    await page.getByRole('tab', { name: 'Letters' }).click();
    await expect(page.getByText('Thank-you letter')).toBeVisible();
    await capture('letters-empty');
  });
});

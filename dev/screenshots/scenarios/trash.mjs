import { openLink } from '../../../e2e/support/device.js';
import { expect, test } from '../fixtures.mjs';

const press = (page, name) => page.getByRole('button', { name }).click();

async function openTrash(page) {
  await page.goto('/');
  await page.getByRole('tab', { name: 'More' }).click();
  await press(page, /^Trash/);
}

test('trash', async ({ page, capture }) => {
  const dismissSheet = () => page.getByLabel('Dismiss').click({ position: { x: 10, y: 10 } });
  await openTrash(page);
  await expect(page.getByText(/Jonas Weber · Halden Marine/)).toBeVisible();
  await capture('trash');

  await press(page, 'Restore Tess Hoekstra');
  await expect(page.getByText(/^Not restored/)).toBeVisible();
  await capture('trash-address-taken');
  await dismissSheet();

  await press(page, /^Cold chain pilot/);
  await capture('trash-prerequisite');
  await dismissSheet();

  await page.getByLabel('Search the Trash').fill('rutger');
  await press(page, /^Rutger Blom/);
  await capture('trash-no-permission');
});

test('history', async ({ page, api, capture }) => {
  const [contact] = (await api.get('/contacts?search=Mira Okafor')).items;
  const [sale] = (await api.get('/sales?search=Fleet sensors')).items;
  await page.goto('/');
  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();

  for (const [name, path] of [
    ['history-contact', `contacts/${contact.id}`],
    ['history-sale', `sales/${sale.id}`],
  ]) {
    await openLink(page, `entente://${path}`);
    await press(page, 'More actions');
    await press(page, /^History/);
    await expect(page.getByText(/^Changed this/).first()).toBeVisible();
    // A name that is still loading shows as an ellipsis.
    await expect(page.getByText(/(^|\s)…/)).toHaveCount(0);
    await capture(name);
    await press(page, 'Back');
  }
});

test.describe('empty workspace', () => {
  test.use({ role: 'empty' });

  test('empty trash', async ({ page, capture }) => {
    await openTrash(page);
    await expect(page.getByText('The Trash is empty')).toBeVisible();
    await capture('trash-empty');
  });
});

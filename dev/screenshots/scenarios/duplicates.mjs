import { openLink } from '../../../e2e/support/device.js';
import { expect, startApp, test } from '../fixtures.mjs';

test.use({ role: 'admin' });

test('duplicates and merge', async ({ page, api, capture }) => {
  const press = (name) => page.getByRole('button', { name }).first().click();
  await startApp(page);
  await page.getByRole('tab', { name: 'More' }).click();
  await press(/^Duplicates/);
  await expect(page.getByRole('button', { name: /^Pria Banerjee/ })).toBeVisible();
  await capture('contacts');
  await page.getByRole('tab', { name: 'Organizations' }).click();
  await expect(page.getByText('Same website').first()).toBeVisible();
  await capture('organizations');

  const [contact] = (await api.get('/contacts?search=Priya Banerjee')).items;
  await openLink(page, `entente://contacts/${contact.id}`);
  await press('More actions');
  await press('Merge with…');
  await page.getByLabel('Search contacts').fill('Pria');
  await press(/^Pria Banerjee/);
  await expect(page.getByText('Choose what to keep')).toBeVisible();
  await capture('merge');
  await page.getByText('1 favour').last().scrollIntoViewIfNeeded();
  await capture('merge-moves');
  await press(/^Merge$/);
  await capture('merge-confirm');
  await press('Cancel');
  await press('Back');

  await press('Edit contact');
  await page.getByLabel('First name').fill('Mira');
  await page.getByLabel('Last name').fill('Okafor');
  await expect(page.getByText('You may already have this contact')).toBeVisible();
  await capture('warning');
});

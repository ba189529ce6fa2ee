import { openLink, pickDate } from '../../../e2e/support/device.js';
import { expect, startApp, test } from '../fixtures.mjs';

const LONG_LAST_NAME = 'van Heemskerck-Düsterwald tot Oldenbarneveld';

async function openRecord(page, api, entity, searchText) {
  const { items } = await api.get(`/${entity}?search=${encodeURIComponent(searchText)}`);
  await startApp(page);
  await openLink(page, `entente://${entity}/${items[0].id}`);
  await expect(page.getByRole('tab', { name: 'Info' })).toBeVisible();
}

async function scrollDown(page) {
  await page.mouse.move(180, 560);
  await page.mouse.wheel(0, 420);
}

test('contact detail', async ({ page, api, capture }) => {
  await openRecord(page, api, 'contacts', 'Mira Okafor');
  await expect(page.getByText('Ended', { exact: true })).toBeVisible();
  await capture('contact');
  await scrollDown(page);
  await capture('contact-scrolled');
  await page.getByRole('tab', { name: 'Timeline' }).click();
  await capture('contact-tab-while-collapsed');
  await page.getByRole('button', { name: 'More actions' }).click();
  await capture('contact-menu');
  await page.getByRole('button', { name: /Changed jobs/ }).click();
  await capture('changed-jobs');
  await page.getByRole('button', { name: /^Organization,/ }).click();
  await capture('organization-picker');
  await page.getByRole('searchbox').fill('Nov');
  await capture('organization-picker-narrowed');
});

test('employment editor', async ({ page, api, capture }) => {
  await openRecord(page, api, 'contacts', 'Mira Okafor');
  await page.getByRole('button', { name: /Ended/ }).click();
  await capture('employment-menu');
  await page.getByRole('button', { name: 'Edit employment' }).click();
  await page.getByRole('button', { name: /^End date/ }).click();
  await pickDate(page, '2001-02-28');
  await capture('employment-invalid');
  await page.getByRole('button', { name: 'Back' }).click();
  await capture('discard');
});

test('contact editor', async ({ page, api, capture }) => {
  const { items } = await api.get('/contacts?search=Mira%20Okafor');
  await startApp(page);
  await page.getByRole('tab', { name: 'Relations' }).click();
  await page.getByRole('button', { name: 'Add contact' }).click();
  await capture('contact-editor');
  await page.getByRole('textbox', { name: 'Last name' }).fill('Okafor');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(items[0].email);
  await page.getByRole('button', { name: 'Save' }).click();
  await capture('contact-editor-duplicate');
  await page.getByRole('button', { name: 'More details' }).click();
  await page.getByRole('switch', { name: 'No mailings' }).click();
  await capture('contact-editor-more');
  await page.getByRole('button', { name: /^Country/ }).click();
  await capture('country-picker');
});

test('long name', async ({ page, api, capture }) => {
  const contact = await api.createRecord('contacts', {
    firstName: 'Maximiliane-Theodora',
    lastName: LONG_LAST_NAME,
  });
  await openRecord(page, api, 'contacts', 'Heemskerck');
  await capture('contact-long-name');
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Delete contact' }).click();
  await capture('contact-deleted-toast');
  await openLink(page, `entente://contacts/${contact.id}`);
  await capture('contact-deleted');
});

test('organization detail', async ({ page, api, capture }) => {
  await openRecord(page, api, 'organizations', 'Halden Marine');
  await expect(page.getByRole('button', { name: 'Links' })).toBeVisible();
  await capture('organization');
  await page.getByRole('tab', { name: 'Contacts' }).click();
  await expect(page.getByRole('button', { name: /Carmen Åberg/ })).toBeVisible();
  await capture('organization-contacts');
  await page.getByRole('tab', { name: 'On a date' }).click();
  await scrollDown(page);
  await capture('organization-contacts-on-date');
  await page.getByRole('button', { name: 'Edit organization' }).click();
  await capture('organization-editor');
});

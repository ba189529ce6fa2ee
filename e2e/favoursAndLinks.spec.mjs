import { getBackOfficeUrl } from '../dev/services/backOffice.mjs';
import { openLink } from './support/device.js';
import { expect, goOffline, goOnline, test } from './support/fixtures.mjs';

async function openContact(page, api) {
  const fields = { firstName: 'Zoë', lastName: 'Berg & Co' };
  const contact = await api.createRecord('contacts', fields);
  await page.goto('/');
  await expect(page.getByText('Zoë Berg & Co')).toBeVisible();
  await openLink(page, `entente://contacts/${contact.id}`);
}

test('logs a favour offline and shows it in the balance', async ({ page, api }) => {
  await openContact(page, api);
  await page.getByRole('tab', { name: 'Favours' }).click();
  await expect(page.getByText('No favours yet')).toBeVisible();
  await goOffline(page);

  await page.getByRole('button', { name: 'Add favour' }).click();
  await page.getByLabel('What was it?').fill('Concert tickets');
  await page.getByLabel('Value in EUR').fill('80.50');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Balance: 1 more given · €80.50 more given')).toBeVisible();
  await goOnline(page);
  await expect.poll(() => api.listRecords('favours')).toMatchObject([{ value: '80.5' }]);
});

test("opens an external link with the record's values", async ({ page, api, settings }) => {
  const urlTemplate = `${getBackOfficeUrl(settings)}/tickets?from={{lastName}}`;
  await api.createRecord('external-links', { name: 'Tickets', appliesTo: 'contact', urlTemplate });
  await openContact(page, api);

  await page.getByRole('button', { name: 'Links' }).click();
  await page.getByRole('button', { name: /^Tickets/ }).click();

  await expect(page.frameLocator('iframe').getByText('from: Berg & Co')).toBeVisible();
});

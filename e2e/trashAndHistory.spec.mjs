import { openLink } from './support/device.js';
import { expect, goOffline, goOnline, test } from './support/fixtures.mjs';

const BO = { firstName: 'Bo', lastName: 'Smit', email: 'bo@kade.example' };

const press = (page, name) => page.getByRole('button', { name }).click();

async function createEmployee(api) {
  const contact = await api.createRecord('contacts', BO);
  const organization = await api.createRecord('organizations', { name: 'Kade' });
  const employment = await api.createRecord('employments', {
    contactId: contact.id,
    organizationId: organization.id,
    roleTitle: 'Buyer',
    startDate: '2020-01-01',
  });
  return { contact, employment };
}

async function openTrash(page) {
  await page.goto('/');
  await page.getByRole('tab', { name: 'More' }).click();
  await press(page, /^Trash/);
}

async function openContact(page, contact) {
  await page.goto('/');
  await expect(page.getByText('Bo Smit')).toBeVisible();
  await openLink(page, `entente://contacts/${contact.id}`);
}

test('restores a contact with their employment', async ({ page, api }) => {
  const { contact } = await createEmployee(api);
  await api.deleteRecord('contacts', contact);
  await openTrash(page);

  await press(page, 'Restore Bo Smit');
  await expect(page.getByText('The Trash is empty')).toBeVisible();
  await press(page, /^Open$/);

  await expect(page.getByRole('button', { name: /^Buyer.*Kade/ })).toBeVisible();
});

test('merges a deleted contact whose e-mail address has been taken', async ({ page, api }) => {
  await api.deleteRecord('contacts', await api.createRecord('contacts', { ...BO, city: 'Delft' }));
  await api.createRecord('contacts', { ...BO, lastName: 'de Smit' });
  await openTrash(page);

  await press(page, 'Restore Bo Smit');
  await expect(page.getByText(/Bo de Smit already has the e-mail address/)).toBeVisible();
  await press(page, 'Merge the two contacts');
  await press(page, /^Merge$/);
  await press(page, 'Merge contacts');

  await expect(page.getByText('The Trash is empty')).toBeVisible();
  expect(await api.listRecords('contacts')).toMatchObject([{ lastName: 'de Smit', city: 'Delft' }]);
});

test('restores a contact that was deleted during an offline edit', async ({ page, api }) => {
  const contact = await api.createRecord('contacts', BO);
  await openContact(page, contact);
  await goOffline(page);
  await press(page, /^Edit/);
  await page.getByLabel('First name').fill('Bob');
  await press(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Bob Smit' })).toBeVisible();
  await api.deleteRecord('contacts', contact);
  await goOnline(page);

  await openLink(page, 'entente://pending-changes');
  await press(page, /^Bob Smit.*Refused/);
  await press(page, 'Restore the contact and apply');

  await expect(page.getByText('Everything is synced')).toBeVisible();
  expect(await api.getRecord('contacts', contact.id)).toMatchObject({ firstName: 'Bob' });
});

test("shows a colleague's changes in a contact's history", async ({ page, api, workspace }) => {
  const { contact, employment } = await createEmployee(api);
  const colleague = await workspace.getClient('sales');
  await colleague.updateRecord('employments', employment, { endDate: '2024-06-30' });
  await openContact(page, contact);

  await press(page, 'More actions');
  await press(page, /^History/);
  await expect(page.getByText('Ended an employment')).toBeVisible();
  await colleague.updateRecord('contacts', contact, { lastName: 'de Smit' });

  await expect(page.getByText('→ de Smit')).toBeVisible();
});

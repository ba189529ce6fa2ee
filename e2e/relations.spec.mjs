import { pickDate } from './support/device.js';
import { expect, goOffline, goOnline, test } from './support/fixtures.mjs';

async function openRelations(page, listName) {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Relations' }).click();
  await page.getByRole('tab', { name: listName }).click();
}

async function openEmployedContact(page, api) {
  const organization = await api.createRecord('organizations', { name: 'Kade' });
  await api.createRecord('organizations', { name: 'Molen' });
  const contact = await api.createRecord('contacts', {
    firstName: 'Bo',
    lastName: 'Smit',
    email: 'bo@kade.example',
  });
  await api.createRecord('employments', {
    contactId: contact.id,
    organizationId: organization.id,
    roleTitle: 'Buyer',
    startDate: '2018-06-01',
    isPrimary: true,
  });
  await openRelations(page, 'Contacts');
  await page.getByRole('button', { name: /Bo Smit/ }).click();
  return contact;
}

async function editEndDate(page, endDate) {
  await page.getByRole('button', { name: /^Buyer Kade/ }).click();
  await page.getByRole('button', { name: 'Edit employment' }).click();
  await page.getByRole('button', { name: /^End date/ }).click();
  await pickDate(page, endDate);
}

async function chooseOrganization(page, name) {
  await page.getByRole('button', { name: /^Organization,/ }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

test('a new workspace shows no organizations, with Add and Import', async ({ page }) => {
  await openRelations(page, 'Organizations');

  await expect(page.getByText('No organizations yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import', exact: true })).toBeVisible();
});

test('an ended employment stays greyed with its dates under the new one', async ({ page, api }) => {
  await openEmployedContact(page, api);
  await editEndDate(page, '2025-02-28');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Ended', { exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Add employment' }).click();
  await chooseOrganization(page, 'Molen');
  await page.getByRole('textbox', { name: 'Role' }).fill('Director');
  await page.getByRole('button', { name: /^Start date/ }).click();
  await pickDate(page, '2025-03-01');
  await page.getByRole('button', { name: 'Save' }).click();

  const currentRow = page.getByRole('button', { name: /^Director Molen Since Mar 2025.*Primary/ });
  const pastRow = page.getByRole('button', { name: /^Buyer Kade Jun 2018 – Feb 2025.*Ended/ });
  await expect(currentRow.getByText('Director')).toHaveCSS('color', 'rgb(20, 18, 28)');
  await expect(pastRow.getByText('Buyer')).toHaveCSS('color', 'rgb(110, 105, 130)');
  await expect
    .poll(() => api.listRecords('employments'))
    .toMatchObject([
      { roleTitle: 'Buyer', endDate: '2025-02-28', isPrimary: false },
      { roleTitle: 'Director', endDate: null, isPrimary: true },
    ]);
});

test('an end date before the start date blocks Save', async ({ page, api }) => {
  await openEmployedContact(page, api);
  await editEndDate(page, '2017-02-28');

  await expect(page.getByText("The end date can't be before the start date.")).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a job change made offline reaches the server as a whole', async ({ page, api }) => {
  const contact = await openEmployedContact(page, api);
  await page.getByRole('button', { name: /^Buyer Kade/ }).click();
  await goOffline(page);
  await page.getByRole('button', { name: /^Changed jobs/ }).click();
  await page.getByRole('button', { name: /^Successor/ }).click();
  await page.getByRole('searchbox', { name: 'Search contacts' }).last().fill('Finn Berg');
  await page.getByRole('button', { name: 'Create “Finn Berg”' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await chooseOrganization(page, 'Molen');
  await page.getByRole('textbox', { name: 'Role' }).fill('Director');
  await page.getByRole('textbox', { name: 'New e-mail' }).fill('bo@molen.example');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: /^Director Molen/ })).toBeVisible();

  await goOnline(page);

  await expect
    .poll(() => api.getRecord('contacts', contact.id))
    .toMatchObject({ email: 'bo@molen.example', otherEmails: ['bo@kade.example'] });
  expect(await api.listRecords('employments')).toHaveLength(3);
  expect(await api.listRecords('activities')).toMatchObject([
    { type: 'call', contactId: contact.id },
  ]);
});

test('an unsaved form is restored after a restart', async ({ page }) => {
  await openRelations(page, 'Contacts');
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByRole('textbox', { name: 'Last name' }).fill('Smit');
  // Backgrounding stores the draft at once; the next query proves that the write has ended.
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await page.getByRole('button', { name: /^Organization,/ }).click();
  await expect(page.getByText('Type a name to add the first one.')).toBeVisible();

  await openRelations(page, 'Contacts');
  await page.getByRole('button', { name: 'Add', exact: true }).click();

  await expect(page.getByRole('textbox', { name: 'Last name' })).toHaveValue('Smit');
});

test('the index jumps to a letter, and the list scrolls back to the start', async ({
  page,
  api,
}) => {
  const names = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'].flatMap((letter) =>
    [1, 2, 3, 4, 5, 6].map((number) => `${letter}-company ${number}`),
  );
  await Promise.all(names.map((name) => api.createRecord('organizations', { name })));
  await openRelations(page, 'Organizations');
  await expect(page.getByPlaceholder('Search 156 organizations')).toBeVisible();
  const index = page.getByRole('slider', { name: 'Jump to letter' });
  const { height } = await index.boundingBox();

  await index.click({ position: { x: 15, y: (height * 19.5) / 26 } });

  await expect(page.getByRole('button', { name: 'T-company 1' })).toBeInViewport();
  await page.getByRole('button', { name: 'T-company 1' }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(page.getByRole('button', { name: 'A-company 1' })).toBeInViewport({
      timeout: 200,
    });
  }).toPass({ intervals: [100] });
});

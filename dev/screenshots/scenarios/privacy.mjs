import { expect, goOffline, test } from '../fixtures.mjs';

const getButton = (page, name) => page.getByRole('button', { name });

async function openPrivacy(page) {
  await page.goto('/');
  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, /^Admin/).click();
  await getButton(page, /^Privacy and data/).click();
  await expect(getButton(page, 'Export workspace')).toBeVisible();
}

async function findPerson(page, name) {
  await page.getByRole('searchbox', { name: 'Find a person' }).fill(name);
  await expect(getButton(page, new RegExp(name))).toBeVisible();
}

test.use({ role: 'admin' });

test('personal data', async ({ page, capture }) => {
  await openPrivacy(page);
  await expect(page.getByText(/^(No one has been erased|Erased by)/).first()).toBeVisible();
  await capture('privacy');
  await findPerson(page, 'Mira Okafor');
  await capture('search');
  await getButton(page, /Mira Okafor/).click();
  await expect(page.getByText('What is held')).toBeVisible();
  await capture('personal-data');
  await getButton(page, 'Export their data').click();
  await expect(getButton(page, 'Share')).toBeVisible();
  await capture('exported');
  await getButton(page, 'Erase this person').click();
  await expect(page.getByText('What goes')).toBeVisible();
  await capture('erase');
  await getButton(page, 'Erase for good').click();
  await page.getByText('Type the word ERASE.').scrollIntoViewIfNeeded();
  await capture('erase-confirmation');
});

test('erasure', async ({ page, api, capture }) => {
  const contact = await api.createRecord('contacts', {
    firstName: 'Zoë',
    lastName: 'Quillon',
    optOut: true,
  });
  await api.delete(`/contacts/${contact.id}`);
  await openPrivacy(page);
  await findPerson(page, 'Zoë Quillon');
  await getButton(page, /Zoë Quillon/).click();
  await getButton(page, 'Erase this person').click();
  await page.getByRole('textbox', { name: 'Type ERASE to confirm' }).fill('ERASE');
  await capture('erase-deleted-contact');
  await getButton(page, 'Erase for good').click();
  await expect(page.getByText('Erased for good')).toBeVisible();
  await capture('erased');
  await getButton(page, 'Done').click();
  await expect(page.getByText(/^Erased by/).first()).toBeVisible();
  await capture('erasures');
  await getButton(page, 'Clear search').click();
  await goOffline(page);
  await expect(page.getByText('Exporting and erasing need a connection.')).toBeVisible();
  await capture('offline');
});

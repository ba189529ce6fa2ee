import { openLink, receiveFile } from './support/device.js';
import { expect, goOffline, goOnline, test } from './support/fixtures.mjs';

const getButton = (page, name) => page.getByRole('button', { name });
const createPerson = (api) =>
  api.createRecord('contacts', { firstName: 'Zoë', lastName: 'Quillon' });

async function openPrivacy(page) {
  await page.goto('/');
  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, /^Admin/).click();
  await getButton(page, /^Privacy and data/).click();
}

async function openContact(page, contact) {
  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
  await openLink(page, `entente://contacts/${contact.id}`);
  await expect(page.getByRole('heading', { name: 'Zoë Quillon' })).toBeVisible();
}

test('exports the data of a deleted contact', async ({ page, api }) => {
  await api.delete(`/contacts/${(await createPerson(api)).id}`);
  await openPrivacy(page);

  await page.getByRole('searchbox', { name: 'Find a person' }).fill('quillon');
  await getButton(page, /Zoë Quillon/).click();
  await getButton(page, 'Export their data').click();
  const file = await receiveFile(page, getButton(page, 'Share'));

  expect(file.name).toBe('Personal data of Zoë Quillon.zip');
  expect(file.buffer.includes('index.html')).toBe(true);
});

test('exports the workspace', async ({ page }) => {
  await openPrivacy(page);

  await getButton(page, 'Export workspace').click();
  const file = await receiveFile(page, getButton(page, 'Share'));

  expect(file.buffer.includes('data/contacts.jsonl')).toBe(true);
});

test('erases a person from their menu and lists the erasure', async ({ page, api }) => {
  const contact = await createPerson(api);
  await page.goto('/');
  await openContact(page, contact);

  await getButton(page, 'More actions').click();
  await getButton(page, 'Export or erase personal data').click();
  await getButton(page, 'Erase this person').click();
  await page.getByRole('textbox', { name: 'Type ERASE to confirm' }).fill('ERASE');
  await getButton(page, 'Erase for good').click();
  await getButton(page, 'Done').click();

  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, /^Admin/).click();
  await getButton(page, /^Privacy and data/).click();
  await expect(page.getByText(`Erased by ${api.user.name}`)).toBeVisible();
});

test('a phone that edited the person offline drops them and the edit', async ({ page, api }) => {
  const contact = await createPerson(api);
  await page.goto('/');
  await openContact(page, contact);
  await goOffline(page);
  await getButton(page, 'Edit contact').click();
  await page.getByRole('textbox', { name: 'First name' }).fill('Zoey');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Zoey Quillon' })).toBeVisible();
  await api.post(`/contacts/${contact.id}/erase`, { confirmation: 'erase' });
  await expect.poll(async () => (await api.get('/erasures')).items).toHaveLength(1);

  await goOnline(page);

  await expect(page.getByText('This contact is no longer here')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByText(/needs your attention|Couldn't load/)).toBeHidden();
  expect((await api.get('/contacts')).items).toEqual([]);
});

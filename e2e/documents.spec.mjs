import { openLink, pickFile, receiveFile } from './support/device.js';
import { expect, goOffline, goOnline, test } from './support/fixtures.mjs';

const getButton = (page, name) => page.getByRole('button', { name });
const createFile = (name, text) => ({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });

async function openRecord(page, path) {
  await page.goto('/');
  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
  await openLink(page, `entente://${path}`);
}

async function uploadDocument(api) {
  const organization = await api.createRecord('organizations', { name: 'Kade' });
  const fields = { title: 'Terms', linkedType: 'org', linkedId: organization.id };
  return api.uploadFile('/documents', fields, new File(['first'], 'terms.txt'));
}

test('uploads a document to an organization and opens it', async ({ page, api }) => {
  const organization = await api.createRecord('organizations', { name: 'Kade' });
  await openRecord(page, `organizations/${organization.id}`);
  await page.getByRole('tab', { name: 'Documents' }).click();

  await pickFile(page, getButton(page, 'Upload'), createFile('Lease_terms.txt', 'Three years'));
  await getButton(page, 'Contract').click();
  await getButton(page, 'Upload').click();
  const actual = await receiveFile(page, getButton(page, /^Lease terms\s*Contract/));

  expect(actual).toEqual({ name: 'Lease_terms.txt', buffer: Buffer.from('Three years') });
});

test('keeps the earlier version after uploading a new one', async ({ page, api }) => {
  await openRecord(page, `documents/${(await uploadDocument(api)).id}`);

  await pickFile(page, getButton(page, 'Upload a new version'), createFile('final.txt', 'second'));
  await expect(getButton(page, /^Version 2/)).toBeVisible();

  expect(String((await receiveFile(page, getButton(page, 'Share'))).buffer)).toBe('second');
  expect(String((await receiveFile(page, getButton(page, /^Version 1/))).buffer)).toBe('first');
});

test('renames a document offline and syncs it later', async ({ page, api }) => {
  const { id } = await uploadDocument(api);
  await openRecord(page, `documents/${id}`);
  await getButton(page, 'Rename or move').click();
  await goOffline(page);

  await page.getByRole('textbox', { name: 'Title' }).fill('Signed terms');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Signed terms' })).toBeVisible();
  await goOnline(page);

  await expect.poll(async () => (await api.getRecord('documents', id)).title).toBe('Signed terms');
});

import { openLink, pickFile } from '../../../e2e/support/device.js';
import { expect, startApp, test } from '../fixtures.mjs';

const FILE = {
  name: 'Service_level_agreement.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.alloc(2_400_000),
};

const getButton = (page, name) => page.getByRole('button', { name });

async function openDocuments(page) {
  await startApp(page);
  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, /^Documents/).click();
}

test('list and detail', async ({ page, capture }) => {
  await openDocuments(page);
  await expect(page.getByText('Framework agreement')).toBeVisible();
  await capture('list');
  await page.getByRole('searchbox').fill('zebra');
  await capture('no-results');
  await page.getByRole('searchbox').fill('framework');
  await getButton(page, 'Actions for Framework agreement').click();
  await capture('menu');
  await getButton(page, 'Details and versions').click();
  await capture('detail');
  await getButton(page, 'Rename or move').last().click();
  await capture('editor');
});

test('tab and upload', async ({ page, api, capture }) => {
  const { items } = await api.get('/organizations?search=Halden%20Marine');
  await startApp(page);
  await openLink(page, `entente://organizations/${items[0].id}`);
  await page.getByRole('tab', { name: 'Documents' }).click();
  await expect(page.getByText('Fleet pricing')).toBeVisible();
  await capture('organization-tab');

  await pickFile(page, getButton(page, 'Upload'), FILE);
  await getButton(page, 'Contract').click();
  await capture('upload');
  // The request is left unanswered, so that the upload stays in progress.
  await page.route('**/documents', () => {});
  await getButton(page, 'Upload').click();
  await capture('uploading');
});

test.describe('empty workspace', () => {
  test.use({ role: 'empty' });

  test('empty', async ({ page, capture }) => {
    await openDocuments(page);
    await expect(page.getByText('No documents yet')).toBeVisible();
    await capture('empty');
    await pickFile(page, getButton(page, 'Upload'), FILE);
    await capture('upload-with-link');
  });
});

import { openLink, shareFileToApp } from '../../../e2e/support/device.js';
import { expect, startApp, test } from '../fixtures.mjs';

const getButton = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' }).last();
const goBack = (page) => getButton(page, 'Back').click();

async function openMail(page) {
  await startApp(page);
  await openLink(page, 'entente://mail');
  await expect(page.getByText(/^Pilot results$|^No mail yet$/)).toBeVisible({ timeout: 60_000 });
}

async function openContact(page, api, name) {
  const { items } = await api.get(`/contacts?search=${encodeURIComponent(name)}`);
  await openLink(page, `entente://contacts/${items[0].id}`);
}

test('reading mail', async ({ page, api, capture }) => {
  await openMail(page);
  await capture('mail');
  await getButton(page, /northern fleet/).click();
  await expect(page.getByText('Docking dates.csv')).toBeVisible();
  await capture('thread');
  await getButton(page, 'Message actions').click();
  await capture('message-menu');
  await getButton(page, /^Change links Contacts/).click();
  await capture('links');
  await goBack(page);
  await goBack(page);
  await getButton(page, /^Pilot results/).click();
  await getButton(page, 'Full view').click();
  await capture('full-view');
  await goBack(page);
  await goBack(page);
  await getButton(page, /^To review/).click();
  await capture('review');
  await goBack(page);
  await page.getByRole('searchbox', { name: 'Search mail' }).fill('tugs');
  await expect(getButton(page, /^Pilot results/)).toBeHidden();
  await capture('search');
  await openContact(page, api, 'Mira Okafor');
  await page.getByRole('tab', { name: 'Mail' }).click();
  await capture('contact-mail');
  await getButton(page, /^Show mailings/).click();
  await capture('contact-mailings');
  await goBack(page);
  await openContact(page, api, 'Elena Costa');
  await page.getByRole('tab', { name: 'Info' }).last().click();
  await expect(page.getByText('Has Elena left?')).toBeVisible();
  await capture('bounce');
  await shareFileToApp(page, { name: 'Notes.eml', buffer: Buffer.from('No headers here') });
  await expect(page.getByText('This file can’t be archived')).toBeVisible();
  await capture('refused-file');
});

test('writing mail', async ({ page, capture }) => {
  await openMail(page);
  await getButton(page, 'Add mail').click();
  await capture('add-mail');
  await getButton(page, 'Write an e-mail').click();
  await page.getByRole('textbox', { name: 'To', exact: true }).fill('mi');
  await capture('compose-suggestions');
  await page.getByRole('textbox', { name: 'To', exact: true }).fill('mira ok');
  await getButton(page, /Mira Okafor mira/).click();
  await getButton(page, 'Use a template').click();
  await capture('template-picker');
  await getButton(page, /^Introduction/).click();
  await getButton(page, 'Attach a file').click();
  await getButton(page, 'From Documents').click();
  await capture('document-picker');
  await getButton(page, /KB|bytes/).click();
  await capture('compose');
  await getButton(page, 'Close').click();
  await getButton(page, /^Drafts/).click();
  await capture('drafts');
  await goBack(page);
  await getButton(page, /^Pilot results/).click();
  await getButton(page, 'Reply all').click();
  await page.context().setOffline(true);
  await capture('reply-offline');
  await page.context().setOffline(false);
  await getButton(page, 'Close').click();
  await goBack(page);
  await getButton(page, 'Add mail').click();
  await getButton(page, /^Register a letter/).click();
  await capture('letter');
});

test('mail settings and templates', async ({ page, capture }) => {
  await openMail(page);
  await getButton(page, 'Mail settings').click();
  await expect(page.getByText(/^archive\+/)).toBeVisible();
  await capture('mail-settings');
  await getButton(page, /Last checked/).click();
  await capture('mailbox');
  await goBack(page);
  await getButton(page, /^Signature/).click();
  await capture('signature');
  await goBack(page);
  await getButton(page, /^Templates/).click();
  await capture('templates');
  await getButton(page, /^After a meeting/).click();
  await expect(page.getByText('Thank you for your time').last()).toBeVisible();
  await capture('template-preview');
  await getButton(page, 'Make my own copy').click();
  await capture('template-editor');
  await getButton(page, 'Insert a field').click();
  await capture('merge-fields');
});

test.describe('in a new workspace', () => {
  test.use({ role: 'empty' });

  test('no mail', async ({ page, capture }) => {
    await openMail(page);
    await capture('mail-empty');
    await getButton(page, 'Connect').click();
    await expect(page.getByText('Connect an archive mailbox')).toBeVisible();
    await capture('mail-settings-empty');
  });
});

import { openLink } from '../../../e2e/support/device.js';
import { expect, startApp, test } from '../fixtures.mjs';

test.use({ role: 'admin' });

test('favours and external links', async ({ page, api, capture }) => {
  const press = (name) => page.getByRole('button', { name }).click();
  const [contact] = (await api.get('/contacts?search=Mira Okafor')).items;
  await startApp(page);
  await page.getByRole('tab', { name: 'More' }).click();
  await press(/^Favours/);
  await expect(page.getByText(/^Balance/)).toBeVisible();
  await capture('favours-year');
  await press('Back');

  await press(/^Admin/);
  await press(/^Links to other systems/);
  await expect(page.getByText('Invoices')).toBeVisible();
  await capture('links');
  await press(/^Service tickets/);
  await capture('link-editor');

  await openLink(page, `entente://contacts/${contact.id}`);
  await page.getByRole('tab', { name: 'Favours' }).click();
  await capture('favours-contact');
  await press('Links');
  await capture('links-sheet');
  await press(/^Support history/);
  await capture('web-page');
  await page
    .getByRole('button', { name: /^(Back|Close)$/ })
    .last()
    .click();
  await press(/^Two tickets/);
  await capture('favour-editor');
});

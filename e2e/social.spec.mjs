import { once } from 'node:events';
import { createServer } from 'node:http';

import { buildConnectionsCsv } from '../dev/seed/data/linkedIn.mjs';
import { getOpenedUrl, openLink, pickFile, shareTextToApp } from './support/device.js';
import { expect, goOffline, test } from './support/fixtures.mjs';

const getButton = (page, name) => page.getByRole('button', { name });

async function openSocial(page) {
  await page.goto('/');
  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, /^Social/).click();
}

async function uploadExport(page, company) {
  const csv = buildConnectionsCsv([
    ['Ana', 'Berg', 'ana@home.example', company, 'Buyer', '27 Mar 2021'],
    ['Bo', 'Smit', '', 'Kade', 'Planner', '01 Oct 2019'],
  ]);
  await getButton(page, 'Add to Social').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Import from LinkedIn/ })
    .click();
  const file = { name: 'Connections.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) };
  await pickFile(page, getButton(page, 'Choose the file'), file);
}

async function confirmImport(page) {
  await getButton(page, 'Continue with 2 people').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Import', exact: true }).click();
}

async function importAsNewContacts(page) {
  await uploadExport(page, 'Kade');
  await getButton(page, 'Select all').click();
  await confirmImport(page);
  await getButton(page, 'Done').click();
}

test('a changed company in a second import becomes the current employment', async ({
  page,
  api,
}) => {
  await openSocial(page);
  await importAsNewContacts(page);
  await uploadExport(page, 'Molen');
  await confirmImport(page);
  await getButton(page, 'Done').click();

  await getButton(page, 'Accept the job change of Ana Berg').click();
  await getButton(page, 'Add this organization').click();
  await getButton(page, 'Save').click();

  await expect
    .poll(() => api.listRecords('job-suggestions'))
    .toMatchObject([{ status: 'accepted' }]);
  const { items } = await api.get('/contacts?search=Berg');
  await openLink(page, `entente://contacts/${items[0].id}`);
  await expect(getButton(page, /^Buyer Molen/)).toContainText('Primary');
  await expect(getButton(page, /^Buyer Kade/)).toContainText('Ended');
});

test('a second identical import creates nothing', async ({ page, api }) => {
  await openSocial(page);
  await importAsNewContacts(page);
  const expected = await api.get('/sync/status');

  await uploadExport(page, 'Kade');
  await confirmImport(page);

  await expect(page.getByText('Everything was up to date')).toBeVisible();
  expect(await api.get('/sync/status')).toEqual(expected);
});

test('a shared profile link is attached to the contact whom it names', async ({ page, api }) => {
  const contact = await api.createRecord('contacts', { firstName: 'Ana', lastName: 'Berg' });
  await openSocial(page);

  await shareTextToApp(page, 'Meet Ana: https://nl.linkedin.com/in/Ana-Berg-1b2?utm_source=share');
  await getButton(page, /^Ana Berg.*Attach/).click();

  await expect(getButton(page, 'Message on LinkedIn')).toBeVisible();
  await expect
    .poll(() => api.getRecord('contacts', contact.id))
    .toMatchObject({ socialUrls: { linkedin: 'https://www.linkedin.com/in/ana-berg-1b2' } });
});

test('the posts of a followed feed can be read offline', async ({ page, api }) => {
  const site = createServer((_request, response) =>
    response.end(
      '<rss version="2.0"><channel><item><title>New quay opens</title><link>/quay</link></item></channel></rss>',
    ),
  );
  await once(site.listen(0, '127.0.0.1').unref(), 'listening');
  const siteUrl = `http://127.0.0.1:${site.address().port}`;
  await api.createRecord('organizations', { name: 'Kade', website: siteUrl });
  await openSocial(page);

  await getButton(page, 'Set up').click();
  await page.getByRole('switch', { name: /Fetch news and posts/ }).click();
  await getButton(page, 'Follow a feed').click();
  await getButton(page, 'An organization').click();
  await page.getByRole('dialog').getByRole('button', { name: /Kade/ }).click();
  await page.getByRole('button', { name: 'Follow', exact: true }).click();
  await expect(getButton(page, /Kade.*Active/)).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByText('New quay opens')).toBeVisible();
  await goOffline(page);
  await page.getByRole('article').getByRole('button', { name: 'Open' }).click();

  await expect(getOpenedUrl(page)).toHaveAttribute('href', `${siteUrl}/quay`);
  site.close();
});

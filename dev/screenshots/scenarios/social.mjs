import { openLink, pickFile, shareTextToApp } from '../../../e2e/support/device.js';
import { buildConnectionsCsv, SAMPLE_CONNECTIONS } from '../../seed/data/linkedIn.mjs';
import { expect, startApp, test } from '../fixtures.mjs';

const getButton = (page, name) => page.getByRole('button', { name });

async function openSocial(page) {
  await startApp(page);
  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, /^Social/).click();
}

async function openRecord(page, api, entity, name) {
  const { items } = await api.get(`/${entity}?search=${encodeURIComponent(name)}`);
  await openLink(page, `entente://${entity}/${items[0].id}`);
}

async function scrollToSection(page, name) {
  await page
    .getByRole('heading', { name })
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
}

async function closeSheet(page) {
  await getButton(page, 'Dismiss')
    .last()
    .click({ position: { x: 20, y: 20 } });
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function reviewExport(page, rows) {
  const buffer = Buffer.from(buildConnectionsCsv(rows));
  await pickFile(page, getButton(page, 'Choose the file'), {
    name: 'Connections.csv',
    mimeType: 'text/csv',
    buffer,
  });
  await expect(page.getByText('Review connections')).toBeVisible();
}

test('stream, feeds and import', async ({ page, capture }) => {
  await openSocial(page);
  await expect(page.getByText('Latest posts')).toBeVisible();
  await capture('social');
  await getButton(page, 'See all job changes').last().click();
  await capture('job-changes');
  await getButton(page, 'Back').click();
  await page
    .getByRole('heading', { name: 'Latest posts' })
    .evaluate((heading) => heading.scrollIntoView());
  await capture('posts');
  await getButton(page, 'Followed feeds').click();
  await capture('feeds');
  await getButton(page, /Tessel Energy/).click();
  await capture('stopped-feed');
  await closeSheet(page);
  await getButton(page, 'Back').click();

  await getButton(page, 'Add to Social').click();
  await getButton(page, /Import from LinkedIn/).click();
  await capture('import-instructions');
  await reviewExport(page, SAMPLE_CONNECTIONS);
  await capture('review-matched');
  await page.getByRole('tab', { name: /Possible/ }).click();
  await capture('review-possible');
  await getButton(page, /Elena Costa/).click();
  await capture('review-choice');
  await page.getByRole('radio', { name: /Link to/ }).click();
  await page.getByRole('tab', { name: /New/ }).click();
  await page.getByRole('checkbox', { name: /Saskia/ }).click();
  await capture('review-new');
  await getButton(page, /Continue with/).click();
  await capture('review-confirm');
});

test('on records', async ({ page, api, capture }) => {
  await openSocial(page);
  await expect(page.getByText('Latest posts')).toBeVisible();
  await openRecord(page, api, 'contacts', 'Lotte de Wit');
  await expect(page.getByText('Changed jobs?')).toBeVisible();
  await capture('contact-job-change');
  await getButton(page, 'Back').click();

  await openRecord(page, api, 'contacts', 'Mira Okafor');
  await page.getByRole('button', { name: 'Social', exact: true }).click();
  await capture('contact-sheet');
  await page.getByRole('dialog').getByRole('button', { name: 'Find on…' }).click();
  await capture('find-on');
  await closeSheet(page);
  await scrollToSection(page, 'Known by');
  await capture('contact-profiles');
  await getButton(page, 'Add a colleague who knows them').click();
  await capture('known-by-editor');
  await getButton(page, 'Back').click();
  await getButton(page, 'Add a profile').click();
  await page.getByLabel('Link or handle').fill('@mira_okafor');
  await page.getByRole('radio', { name: 'Telegram' }).click();
  await capture('profile-editor');
  await page.getByLabel('Link or handle').fill('');

  await openRecord(page, api, 'organizations', 'Halden Marine');
  await scrollToSection(page, 'Who knows someone here');
  await capture('organization');
  await getButton(page, 'See all posts and feeds').click();
  await capture('organization-posts');
  await getButton(page, 'Follow a feed').click();
  await capture('feed-editor');

  await shareTextToApp(page, 'https://www.linkedin.com/in/elena-costa-000000');
  await expect(page.getByText('Is it one of these?')).toBeVisible();
  await capture('shared-link');
});

test.describe('empty workspace', () => {
  test.use({ role: 'empty' });

  test('empty', async ({ page, capture }) => {
    await openSocial(page);
    await expect(page.getByText('News and posts are off')).toBeVisible();
    await capture('empty');
    await getButton(page, 'Set up').click();
    await capture('feeds-off');
    await getButton(page, 'Back').click();

    await getButton(page, /Import from LinkedIn/).click();
    await reviewExport(page, SAMPLE_CONNECTIONS);
    await getButton(page, 'Select all').click();
    await getButton(page, /Continue with/).click();
    // Other scenarios need this workspace to stay empty.
    const json = {
      acquaintanceCount: 12,
      contactCount: 12,
      organizationCount: 12,
      suggestionCount: 0,
      skippedCount: 0,
    };
    await page.route('**/linkedin/import', (route) => route.fulfill({ json }));
    await page.getByRole('button', { name: 'Import', exact: true }).click();
    await expect(page.getByText('Import finished')).toBeVisible();
    await capture('import-result');
  });
});

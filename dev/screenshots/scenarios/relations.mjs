import { expect, goOffline, startApp, test } from '../fixtures.mjs';

async function openRelations(page, listName) {
  await startApp(page);
  await page.getByRole('tab', { name: 'Relations' }).click();
  await page.getByRole('tab', { name: listName }).click();
}

function getFirstRow(page) {
  return page.getByRole('button', { name: / · / }).first();
}

test('contact list', async ({ page, capture }) => {
  await openRelations(page, 'Contacts');
  await expect(getFirstRow(page)).toBeVisible();
  await capture('contacts');

  const index = page.getByRole('slider', { name: 'Jump to letter' });
  const { height } = await index.boundingBox();
  await index.click({ position: { x: 15, y: (height * 12.5) / 26 } });
  await expect(page.getByRole('heading', { name: 'M', exact: true })).toBeInViewport();
  await capture('contacts-at-letter');

  await page.getByRole('button', { name: 'Filter and sort' }).click();
  await expect(page.getByRole('button', { name: 'Done', exact: true })).toBeInViewport();
  await capture('filter');
  await page.getByRole('checkbox', { name: 'Customer' }).click();
  await page.getByRole('button', { name: 'Done', exact: true }).click();

  await page.getByRole('searchbox').fill('okafor');
  await expect(page.getByRole('button', { name: /Mira Okafor/ })).toBeVisible();
  await capture('contacts-search');
  await page.getByRole('searchbox').fill('qqqq');
  await expect(page.getByText('No results')).toBeVisible();
  await capture('contacts-no-results');
});

test('swipe and selection', async ({ page, capture }) => {
  await openRelations(page, 'Contacts');
  await expect(getFirstRow(page)).toBeVisible();
  const row = await page.getByRole('button', { name: / · / }).nth(1).boundingBox();
  await page.mouse.move(row.x + row.width - 20, row.y + 30);
  await page.mouse.down();
  await page.mouse.move(row.x + 40, row.y + 30, { steps: 12 });
  await page.mouse.up();
  await expect(page.getByRole('button', { name: 'Plan', exact: true })).toBeVisible();
  await capture('swipe');

  await getFirstRow(page).click({ delay: 900 });
  await page.getByRole('checkbox').nth(2).click();
  await capture('selection');
  await page.getByRole('button', { name: 'Labels', exact: true }).click();
  await capture('bulk-labels');
});

test('organization list', async ({ page, capture }) => {
  await openRelations(page, 'Organizations');
  await expect(page.getByRole('slider', { name: 'Jump to letter' })).toBeVisible();
  await capture('organizations');
  await goOffline(page);
  await capture('organizations-offline');
});

test.describe('in an empty workspace', () => {
  test.use({ role: 'empty' });

  test('empty lists', async ({ page, capture }) => {
    await openRelations(page, 'Organizations');
    await expect(page.getByText('No organizations yet')).toBeVisible();
    await capture('organizations-empty');
    await page.getByRole('tab', { name: 'Contacts' }).click();
    await capture('contacts-empty');
  });
});

test('global search', async ({ page, capture }) => {
  await startApp(page);
  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await capture('search-start');
  await page.getByRole('searchbox').fill('halden');
  await expect(page.getByRole('heading', { name: 'Organizations' })).toBeVisible();
  await capture('search-results');
  await goOffline(page);
  await capture('search-offline');
});

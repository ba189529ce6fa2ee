import { expect, startApp, test } from '../fixtures.mjs';

const TITLES_BY_TAB = {
  Sales: 'Sales per month',
  'New relations': 'New relations',
  'Contacts per organization': 'Contacts per organization',
  'Job changes': 'Job changes',
  Favours: 'Favours',
  Campaigns: 'Campaign results',
  Queries: 'All contacts',
};

test('reports', async ({ page, capture }) => {
  await startApp(page);
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Reports/ }).click();
  await expect(page.getByRole('heading', { name: 'Activities per user' })).toBeVisible();
  await capture('activities');

  await page.getByRole('button', { name: /^Sanne.*: \d+/ }).click();
  await expect(page.getByRole('heading', { name: /^\d+ \w+ \d{4}$/ }).first()).toBeVisible();
  await capture('records');
  await page.getByRole('button', { name: 'Back' }).last().click();

  for (const [tabName, title] of Object.entries(TITLES_BY_TAB)) {
    await page.getByRole('tab', { name: tabName }).last().click();
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await capture(tabName.toLowerCase().replaceAll(' ', '-'));
  }
});

test('chart of a query', async ({ page, capture }) => {
  await startApp(page);
  await page.getByRole('tab', { name: 'More' }).click();
  for (const name of [/^Queries/, /^Newsletter readers/, 'Use for…', /chart/i]) {
    await page.getByRole('button', { name }).click();
  }
  await expect(page.getByRole('button', { name: /: \d+/ }).first()).toBeVisible();
  await capture('query-chart');
});

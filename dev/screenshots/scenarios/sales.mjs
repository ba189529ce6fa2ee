import { openLink } from '../../../e2e/support/device.js';
import { expect, goOffline, startApp, test } from '../fixtures.mjs';

const getButton = (page, name) => page.getByRole('button', { name }).last();

async function openSales(page, view) {
  await startApp(page);
  await page.getByRole('tab', { name: 'Sales' }).click();
  await page.getByRole('tab', { name: view }).click();
}

async function openSale(page, api, title) {
  const { items } = await api.get(`/sales?search=${encodeURIComponent(title)}`);
  await openSales(page, 'List');
  await expect(page.getByText(/^\d+ sales$/)).toBeVisible();
  await openLink(page, `entente://sales/${items[0].id}`);
  await expect(page.getByRole('tab', { name: 'Overview' })).toBeVisible();
}

async function openFromMenu(page, name) {
  await getButton(page, 'Reports and lists').click();
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.99 });
  await page.getByRole('dialog').getByRole('button', { name }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function scrollDown(page, distance = 560) {
  await page.mouse.move(180, 560);
  await page.mouse.wheel(0, distance);
}

test.describe('as a sales lead', () => {
  test.use({ role: 'manager' });

  test('cockpit', async ({ page, capture }) => {
    await openSales(page, 'Cockpit');
    await expect(page.getByText('Pipeline by stage')).toBeVisible();
    await capture('cockpit');
    await getButton(page, /^Period:/).click();
    await capture('cockpit-period');
    await page.getByRole('radio', { name: 'This year' }).click();
    await expect(getButton(page, /^Dec \d+:/)).toBeVisible();
    await capture('cockpit-year');
    await scrollDown(page, 700);
    await capture('cockpit-targets');
    await getButton(page, /^Weighted forecast:/).click();
    await expect(page.getByText(/^Each sale counts/)).toBeVisible();
    await capture('breakdown');
  });

  test('reports', async ({ page, capture }) => {
    await openSales(page, 'Monitor');
    await openFromMenu(page, 'Pipeline movement');
    await expect(page.getByText('From start to end')).toBeVisible();
    await capture('movement');
    await getButton(page, 'Back').click();
    await openFromMenu(page, 'Statistics');
    await expect(page.getByText('Sales per month')).toBeVisible();
    await capture('statistics');
    await scrollDown(page, 620);
    await capture('statistics-funnel');
    await scrollDown(page, 2000);
    await capture('statistics-rankings');
  });

  test('lists', async ({ page, capture }) => {
    await openSales(page, 'Monitor');
    await openFromMenu(page, 'Targets');
    await expect(page.getByText(/the sum of its members/)).toBeVisible();
    await capture('targets');
    await getButton(page, /^Team/).click();
    await capture('target-editor');
    await openSales(page, 'Monitor');
    await openFromMenu(page, 'Exchange rates');
    await capture('exchange-rates');
    await getButton(page, 'Back').click();
    await openFromMenu(page, 'Products');
    await capture('products');
    await getButton(page, /^Hull sensor kit/).click();
    await capture('product-editor');
  });
});

test('board', async ({ page, capture }) => {
  await openSales(page, 'Pipeline');
  await getButton(page, 'Show Proposal').click();
  const card = getButton(page, /^Fleet sensors/);
  await expect(card).toBeInViewport({ ratio: 1 });
  await capture('pipeline');
  await card.hover();
  await page.mouse.down();
  await expect(getButton(page, 'Add a sale')).toBeHidden();
  const { width, height } = page.viewportSize();
  await page.mouse.move(width * 0.9, height - 125, { steps: 5 });
  await capture('pipeline-drag');
  await page.mouse.up();
  await capture('lost-sheet');
});

test('monitor and list', async ({ page, capture }) => {
  await openSales(page, 'Monitor');
  await expect(page.getByRole('button', { name: 'Snooze: Fleet sensors' })).toBeVisible();
  await capture('monitor');
  await getButton(page, 'Date: Fleet sensors').click();
  await capture('follow-up-sheet');
  await getButton(page, 'Dismiss').click({ position: { x: 20, y: 20 } });
  await page.getByRole('tab', { name: 'List' }).click();
  await expect(page.getByText(/^\d+ sales$/)).toBeVisible();
  await capture('list');
  await getButton(page, /^Fleet sensors/).click({ delay: 700 });
  await capture('list-selection');
});

test('sale', async ({ page, api, capture }) => {
  await openSale(page, api, 'Fleet sensors');
  await capture('sale');
  await scrollDown(page);
  await capture('sale-people');
  await scrollDown(page, 2000);
  await capture('sale-history');
  await getButton(page, 'Edit').click();
  await capture('sale-editor');
  await openSale(page, api, 'Gateway replacement');
  await capture('sale-flags');
});

test('proposal', async ({ page, api, capture }) => {
  await openSale(page, api, 'Fleet sensors');
  await page.getByRole('tab', { name: 'Proposal' }).click();
  await capture('proposals');
  await getButton(page, /^Proposal \d/).click();
  await capture('proposal');
  await getButton(page, 'New version').click();
  await capture('proposal-editor');
  await getButton(page, /^Currency/).scrollIntoViewIfNeeded();
  await capture('proposal-currency');
  await getButton(page, /^Hull sensor kit/).click();
  await capture('proposal-line');
  await openSale(page, api, 'Data audit');
  await page.getByRole('tab', { name: 'Proposal' }).click();
  await getButton(page, /^Proposal \d/).click();
  await capture('proposal-draft');
});

test('elsewhere in the app', async ({ page, api, capture }) => {
  await startApp(page);
  await page.getByText('Proposals to follow up').scrollIntoViewIfNeeded();
  await capture('home');
  const { items } = await api.get('/organizations?search=Halden Marine');
  await openLink(page, `entente://organizations/${items[0].id}`);
  await page.getByRole('tab', { name: 'Sales' }).last().click();
  await capture('organization-sales');
});

test('offline', async ({ page, capture }) => {
  await openSales(page, 'Cockpit');
  await expect(page.getByText('Pipeline by stage')).toBeVisible();
  await page.getByRole('tab', { name: 'List' }).click();
  await goOffline(page);
  await page.getByRole('tab', { name: 'Cockpit' }).click();
  await expect(page.getByText(/^Saved figures/)).toBeVisible();
  await capture('cockpit-offline');
});

test.describe('in a new workspace', () => {
  test.use({ role: 'empty' });

  test('empty', async ({ page, capture }) => {
    await openSales(page, 'Cockpit');
    await expect(page.getByText('No sales yet')).toBeVisible();
    await capture('empty');
    await getButton(page, 'Add a sale').click();
    await getButton(page, 'Save').click();
    await capture('sale-editor-errors');
  });
});

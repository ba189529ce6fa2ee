import { openLink } from '../../../e2e/support/device.js';
import { expect, startApp, test } from '../fixtures.mjs';

const getButton = (page, name) => page.getByRole('button', { name }).last();
const getTab = (page, name) => page.getByRole('tab', { name });

async function openRecord(page, api, entity, name) {
  const { items } = await api.get(`/${entity}?search=${encodeURIComponent(name)}`);
  await openLink(page, `entente://${entity}/${items[0].id}`);
  await expect(page.getByRole('heading', { name }).first()).toBeVisible();
}

test.use({
  role: 'admin',
  permissions: ['geolocation'],
  geolocation: { latitude: 52.0, longitude: 4.42 },
});

test.beforeEach(async ({ page }) => {
  await startApp(page);
});

test('graph', async ({ page, api, capture }) => {
  await openRecord(page, api, 'contacts', 'Mira Okafor');
  await getTab(page, 'Connections').click();
  await expect(getButton(page, 'Edit connection with Amir Rahimi')).toBeVisible();
  await capture('connections');
  await getButton(page, 'Edit connection with Amir Rahimi').click();
  await capture('editor');
  await getButton(page, 'Back').click();
  await getButton(page, /Network/).click();
  await getButton(page, /^Brightwell$/).click();
  await capture('graph-contact');
  await page.getByRole('button', { name: 'Halden Marine', exact: true }).click();
  await getButton(page, 'Centre here').click();
  await expect(page.getByText(/^Tap anyone/)).toBeVisible();
  await capture('graph-organization');
  await getButton(page, 'Show as a list').click();
  await capture('list');
});

test('introductions and concern', async ({ page, api, capture }) => {
  await getTab(page, 'More').click();
  await getButton(page, /^Introductions/).click();
  await capture('introductions-start');

  await openRecord(page, api, 'contacts', 'Lotte de Wit');
  await getButton(page, 'More actions').click();
  await getButton(page, 'Who can introduce me?').click();
  await expect(page.getByText(/^Through/).first()).toBeVisible();
  await capture('introductions');

  await openRecord(page, api, 'organizations', 'Halden Marine');
  await getTab(page, 'Concern tree').click();
  await expect(page.getByText('Open in group')).toBeVisible();
  await capture('concern');
  await getButton(page, 'Arrange Halden Marine').click();
  await capture('concern-menu');
});

test('map', async ({ page, capture }) => {
  await getTab(page, 'Relations').click();
  await getButton(page, 'Map').click();
  await getButton(page, 'Organizations').click();
  await expect(page.getByText(/^\d+ on the map/)).toBeVisible();
  await getButton(page, /^\d\d relations/).click();
  await capture('map');
  await getButton(page, 'Filter').click();
  await page.getByRole('checkbox', { name: 'Supplier' }).click();
  await getButton(page, 'Done').click();
  await page
    .getByRole('button', { name: /^1 relation/ })
    .first()
    .dispatchEvent('click');
  await expect(getButton(page, 'Route')).toBeVisible();
  await capture('map-card');
  await getButton(page, 'Near me').click();
  await expect(page.getByText(/\d km/).first()).toBeVisible();
  await capture('near-me');
  await getButton(page, /Deltaflow/).click();
  await capture('near-me-card');
  await getButton(page, /^Open$/).click();
  await getButton(page, /Centre of/).scrollIntoViewIfNeeded();
  await capture('location');
  await getButton(page, /Centre of/).click();
  await capture('pin-editor');
});

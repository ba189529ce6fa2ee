import { openLink } from './support/device.js';
import { expect, goOffline, goOnline, test } from './support/fixtures.mjs';

const getButton = (page, name) => page.getByRole('button', { name }).last();

async function openOrganization(page, { id, name }, tabName) {
  await page.goto('/');
  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
  await openLink(page, `entente://organizations/${id}`);
  await expect(page.getByRole('heading', { name })).toBeVisible();
  await page.getByRole('tab', { name: tabName }).click();
}

test('refuses to make a subsidiary the parent of its own parent', async ({ page, api }) => {
  const parent = await api.createRecord('organizations', { name: 'Kade' });
  await api.createRecord('organizations', { name: 'Molen', parentId: parent.id });
  await openOrganization(page, parent, 'Concern tree');

  await getButton(page, 'Arrange Kade').click();
  await getButton(page, 'Move under another').click();
  await page.getByRole('dialog', { name: 'Parent of Kade' }).getByText('Molen').click();

  await expect(page.getByText('Kade can’t be placed under Molen')).toBeVisible();
  expect((await api.getRecord('organizations', parent.id)).parentId).toBeNull();
});

test('draws a connection made offline, and sends it later', async ({ page, api }) => {
  const kade = await api.createRecord('organizations', { name: 'Kade' });
  const molen = await api.createRecord('organizations', { name: 'Molen' });
  await openOrganization(page, kade, 'Connections');
  await getButton(page, 'Add connection').click();
  await goOffline(page);

  await getButton(page, /^Organization/).click();
  await getButton(page, 'Molen').click();
  await getButton(page, /^Kind of connection/).click();
  await page.getByRole('radio', { name: 'Customer of' }).click();
  await getButton(page, 'Save').click();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Show network').click();
  await getButton(page, /^Molen$/).click();

  await expect(page.getByText('Is a supplier of Kade', { exact: true })).toBeVisible();
  await goOnline(page);
  await expect
    .poll(() => api.listRecords('connections'))
    .toMatchObject([{ fromId: molen.id, toId: kade.id, kind: 'supplier' }]);
});

test('moves a geocoded pin by hand', async ({ page, api }) => {
  const kade = await api.createRecord('organizations', { name: 'Kade', city: 'Den Haag' });
  await openOrganization(page, kade, 'Info');

  await getButton(page, /Centre of Den Haag/).click();
  await page.getByRole('group', { name: 'Map for the pin' }).click({ position: { x: 60, y: 60 } });
  await getButton(page, 'Save').click();

  await expect
    .poll(async () => (await api.getRecord('organizations', kade.id)).hasManualPin)
    .toBe(true);
  const { lat, lng } = await api.getRecord('organizations', kade.id);
  expect([lat > kade.lat, lng < kade.lng]).toEqual([true, true]);
});

test('pans the graph with a drag', async ({ page, api }) => {
  const parent = await api.createRecord('organizations', { name: 'Kade' });
  await api.createRecord('organizations', { name: 'Molen', parentId: parent.id });
  await openOrganization(page, parent, 'Connections');
  await getButton(page, /Network/).click();
  const node = getButton(page, /^Molen$/);
  await node.click();
  const start = await node.boundingBox();

  await page.mouse.move(30, start.y);
  await page.mouse.down();
  await page.mouse.move(130, start.y, { steps: 10 });
  await page.mouse.up();

  await expect.poll(async () => (await node.boundingBox()).x - start.x).toBeGreaterThan(30);
});

import { getDate } from '../dev/seed/dates.mjs';
import { receiveFile } from './support/device.js';
import { expect, goOffline, goOnline, test } from './support/fixtures.mjs';

test.use({ role: 'sales' });

const getButton = (page, name) => page.getByRole('button', { name });

async function createSale(api, fields) {
  const organization = await api.createRecord('organizations', { name: 'Molen' });
  const defaults = { title: 'Sensors', organizationId: organization.id, amount: '1000' };
  return api.createRecord('sales', { ...defaults, ...fields });
}

async function openSales(page, view) {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Sales' }).click();
  await page.getByRole('tab', { name: view }).click();
}

/** Waits until the sheet has slid in, since a click on a moving one scrolls the page. */
async function pressInSheet(page, name) {
  const button = page.getByRole('dialog').getByRole('button', { name, exact: true });
  await expect(button).toBeInViewport({ ratio: 1 });
  await button.click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('the cockpit shows the weighted forecast and opens its sales', async ({ page, api }) => {
  const expectedClose = getDate(0);
  await createSale(api, { title: 'Pumps', amount: '10000', probability: 50, expectedClose });
  await createSale(api, { title: 'Valves', amount: '4000', probability: 25, expectedClose });
  await openSales(page, 'Cockpit');

  await getButton(page, 'Weighted forecast: €6,000').click();

  await expect(getButton(page, /^Pumps/)).toContainText('€5,000');
  await expect(getButton(page, /^Valves/)).toContainText('€1,000');
});

test('a won sale gets 100% and leaves the monitor', async ({ page, api }) => {
  const sale = await createSale(api, { stage: 'proposal', probability: 40 });
  await openSales(page, 'Monitor');

  await getButton(page, /^Sensors/).click();
  await getButton(page, /^Won$/).click();
  await pressInSheet(page, 'Mark as won');
  await getButton(page, 'Back').click();

  await expect(page.getByText('Nothing to follow up')).toBeVisible();
  await expect
    .poll(() => api.getRecord('sales', sale.id))
    .toMatchObject({ stage: 'won', probability: 100 });
});

test('a card dragged offline changes stage after reconnecting', async ({ page, api }) => {
  const sale = await createSale(api);
  await openSales(page, 'Pipeline');
  await getButton(page, /^Sensors/).hover();
  await goOffline(page);
  await expect(page.getByText(/Changes will sync later/).last()).toBeVisible();

  await getButton(page, /^Sensors/).hover();
  await page.mouse.down();
  await expect(getButton(page, 'Add a sale')).toBeHidden();
  await page.getByText('Negotiation', { exact: true }).last().hover({ force: true });
  await page.mouse.up();

  await expect(page.getByRole('heading', { name: 'Negotiation · 1' })).toBeAttached();
  await goOnline(page);
  await expect.poll(() => api.getRecord('sales', sale.id)).toMatchObject({ stage: 'negotiation' });
});

test('a proposal is written, shared as a PDF, sent and accepted', async ({ page, api }) => {
  const sale = await createSale(api);
  await openSales(page, 'List');
  await getButton(page, /^Sensors/).click();
  await page.getByRole('tab', { name: 'Proposal' }).click();
  await getButton(page, 'Write a proposal').click();
  await getButton(page, 'Add a line').click();
  await expect(page.getByLabel('Tax %')).toBeInViewport();
  await page.getByLabel('Item').fill('Sensor');
  await page.getByLabel('Quantity').fill('2.5');
  await page.getByLabel('Price (EUR)').fill('10.01');
  await pressInSheet(page, 'Add');
  await getButton(page, 'Save draft').click();

  const file = await receiveFile(page, getButton(page, /^Share$/));
  await getButton(page, 'Mark as sent').click();
  await pressInSheet(page, 'Mark as sent');
  await getButton(page, /^Accepted$/).click();
  await pressInSheet(page, 'Mark as won');

  expect(file.name).toMatch(/^Proposal \d{4}-0001\.pdf$/);
  await expect
    .poll(() => api.getRecord('sales', sale.id))
    .toMatchObject({ stage: 'won', amount: '25.03' });
  await expect.poll(() => api.listRecords('documents')).toMatchObject([{ linkedId: sale.id }]);
});

test('mailing a draft attaches its PDF and marks it as sent', async ({
  page,
  api,
  workspace,
  mailSink,
}) => {
  const email = `bo@${workspace.domain}`;
  const contact = await api.createRecord('contacts', { firstName: 'Bo', lastName: 'Berg', email });
  const sale = await createSale(api, { contactId: contact.id });
  const lines = [{ name: 'Sensor', quantity: '1', unitPrice: '10' }];
  const draft = await api.createRecord('proposals', { saleId: sale.id, lines });
  await openSales(page, 'List');
  await getButton(page, /^Sensors/).click();
  await page.getByRole('tab', { name: 'Proposal' }).click();
  await getButton(page, /^Proposal \d/).click();

  await getButton(page, 'Send by e-mail').click();
  await getButton(page, /^Send$/).click();

  const message = await mailSink.waitForMessage({ to: email });
  expect(message.text).toContain('Dear Bo,');
  expect(message.attachments).toMatchObject([{ contentType: 'application/pdf' }]);
  await expect.poll(() => api.getRecord('proposals', draft.id)).toMatchObject({ status: 'sent' });
});

test.describe('in Auckland', () => {
  test.use({ timezoneId: 'Pacific/Auckland' });

  test('a follow-up is due on the local date, on Home and in the monitor', async ({
    page,
    api,
  }) => {
    await createSale(api, { followUpDate: '2027-02-01', expectedClose: '2027-03-01' });
    await page.clock.setSystemTime('2027-02-01T08:00:00+13:00');
    await page.goto('/');
    await expect(getButton(page, /^Sensors/)).toContainText('Due today');

    await getButton(page, 'See all proposals to follow up').click();

    await expect(getButton(page, 'Snooze: Sensors')).toBeVisible();
    await expect(getButton(page, /^Sensors/)).toContainText('Due today');
  });
});

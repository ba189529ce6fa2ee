import { screen } from '@testing-library/react-native';

import { fillField } from '../../../testing/interactions';
import { buildRecord, TEST_COLLEAGUE } from '../../../testing/records';
import { renderApp } from '../../../testing/renderApp';
import {
  buildSale,
  buildSalesRecord,
  completeCreatedRecords,
  getDate,
  organization,
  pressElement,
  waitForRequestBody,
} from '../../../testing/sales';

function renderSale(sale, { routeName = 'SaleDetail', records, ...options } = {}) {
  return renderApp({
    records: { organizations: [organization], sales: [sale], ...records },
    route: [routeName, { id: sale.id }],
    ...options,
  });
}

describe('the editor', () => {
  const renderNewSale = (initialValues) =>
    renderApp({
      records: { organizations: [organization] },
      route: ['SaleEditor', { initialValues }],
      prepare: ({ network }) => completeCreatedRecords(network, 'sales'),
    });

  test('marks every required or invalid field', async () => {
    await renderNewSale();

    await fillField('Probability (%)', '101');
    await pressElement('button', 'Save');

    expect(await screen.findByText('Enter a title.')).toBeOnTheScreen();
    expect(screen.getByText('Choose an organization.')).toBeOnTheScreen();
    expect(screen.getByText('Enter an amount of 0 or more.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a whole number from 0 to 100.')).toBeOnTheScreen();
  });

  test('sends a typed amount as an exact decimal in the base currency', async () => {
    const app = await renderNewSale({ title: 'Pumps', organizationId: organization.id });

    await fillField('Amount', '1.250,75');
    await pressElement('button', 'Save');

    const actual = await waitForRequestBody(app, 'POST', '/sales');
    expect(actual).toMatchObject({
      amount: '1250.75',
      currency: 'EUR',
      stage: 'lead',
      probability: 10,
    });
  });

  test('forces the probability of a won sale to 100', async () => {
    const sale = buildSale();
    const app = await renderSale(sale, { routeName: 'SaleEditor' });

    await pressElement('button', 'Stage, Lead');
    await pressElement('radio', /Won/);
    await pressElement('button', 'Save');

    const actual = await waitForRequestBody(app, 'PATCH', `/sales/${sale.id}`);
    expect(actual).toMatchObject({ stage: 'won', probability: 100, openProbability: 40 });
  });

  test('refuses an account manager a colleague’s sale', async () => {
    await renderSale(buildSale({ ownerId: TEST_COLLEAGUE.id }), { routeName: 'SaleEditor' });

    expect(await screen.findByText('You can’t change this')).toBeOnTheScreen();
  });
});

describe('the detail', () => {
  const records = { 'lost-reasons': [buildSalesRecord('lost-reasons', { name: 'Price' })] };

  test('asks for a reason before a sale is lost', async () => {
    await renderSale(buildSale(), { records });

    await pressElement('button', 'Lost');
    await pressElement('button', 'Mark as lost');

    expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
  });

  test('shows the reason of a sale that was lost offline', async () => {
    await renderSale(buildSale(), { records, isOnline: false });

    await pressElement('button', 'Lost');
    await pressElement('radio', 'Price');
    await pressElement('button', 'Mark as lost');

    expect(await screen.findByText(/^Lost on .* · Price$/)).toBeOnTheScreen();
  });

  test('restores the probability when a sale is won and reopened offline', async () => {
    await renderSale(buildSale(), { isOnline: false });

    await pressElement('button', 'Won');
    await pressElement('button', 'Mark as won');
    await pressElement('button', 'Reopen');

    expect(await screen.findByText(/^40% likely/)).toBeOnTheScreen();
  });

  test('warns that the contact has left the organization', async () => {
    const contact = buildRecord('contacts', { firstName: 'Bo', lastName: 'Berg' });
    const job = { contactId: contact.id, organizationId: organization.id, endDate: getDate(-2) };

    await renderSale(buildSale({ contactId: contact.id }), {
      records: { contacts: [contact], employments: [buildRecord('employments', job)] },
    });

    expect(await screen.findByText(/^Bo Berg left Molen on /)).toBeOnTheScreen();
  });

  test('stores the role of a person involved', async () => {
    const contact = buildRecord('contacts', { firstName: 'Bo', lastName: 'Berg' });
    const sale = buildSale({ contactId: contact.id });
    const app = await renderSale(sale, { records: { contacts: [contact] } });

    await pressElement('button', 'Role of Bo Berg');
    await pressElement('radio', /^Champion/);

    const actual = await waitForRequestBody(app, 'POST', '/sale-participants');
    expect(actual).toMatchObject({ saleId: sale.id, contactId: contact.id, role: 'champion' });
  });

  test('offers a marketing user no way to change the sale', async () => {
    await renderSale(buildSale(), { role: 'marketing' });

    expect(await screen.findByText('Stage history')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Edit|Won|Lost|Follow up)$/ })).toBeNull();
  });
});

test('choosing a sale in the activity editor fills in its organization', async () => {
  await renderApp({
    records: { organizations: [organization], sales: [buildSale()] },
    route: ['ActivityEditor', {}],
  });

  await pressElement('button', 'Sale, Choose');
  await pressElement('button', /Sensors/);

  expect(await screen.findByRole('button', { name: 'Organization, Molen' })).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { fillField } from '../../../testing/interactions';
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

const sale = buildSale();
const line = {
  name: 'Sensor',
  description: '',
  unit: '',
  quantity: '2.5',
  unitPrice: '10.01',
  discountPercent: '0',
  taxRate: '21',
};

function buildProposal(fields) {
  const values = {
    saleId: sale.id,
    number: '2027-0001',
    version: 1,
    currency: 'EUR',
    lines: [line],
  };
  return buildSalesRecord('proposals', { ...values, ...fields });
}

const sentProposal = buildProposal({
  status: 'sent',
  sentAt: sale.openedAt,
  validUntil: getDate(30),
});

function renderRoute(route, records, options) {
  return renderApp({
    records: { organizations: [organization], sales: [sale], ...records },
    route,
    prepare: ({ network }) => completeCreatedRecords(network, 'proposals'),
    ...options,
  });
}

test('a proposal needs a line', async () => {
  await renderRoute(['ProposalEditor', { saleId: sale.id }]);

  await pressElement('button', 'Save draft');

  expect(await screen.findByText('Add at least one line.')).toBeOnTheScreen();
});

test('the first line starts with the title and amount of the sale', async () => {
  const app = await renderRoute(['ProposalEditor', { saleId: sale.id }]);

  await pressElement('button', /Add a line/);
  await pressElement('button', 'Add');
  await screen.findByText('Total before tax');
  await pressElement('button', 'Save draft');

  const { lines } = await waitForRequestBody(app, 'POST', '/proposals');
  expect(lines).toMatchObject([{ name: 'Sensors', quantity: '1', unitPrice: '1000' }]);
});

test('saving a draft makes its total before tax the amount of the sale', async () => {
  const products = [
    buildSalesRecord('products', { name: 'Sensor', unitPrice: '10.01', taxRate: '21' }),
  ];
  const app = await renderRoute(['ProposalEditor', { saleId: sale.id }], { products });

  await pressElement('button', 'Add a product');
  await pressElement('radio', /Sensor/);
  await fillField('Quantity', '2.5');
  await pressElement('button', 'Add');
  await screen.findByText('€30.29');
  await pressElement('button', 'Save draft');

  expect((await waitForRequestBody(app, 'POST', '/proposals')).lines).toEqual([line]);
  expect((await waitForRequestBody(app, 'PATCH', `/sales/${sale.id}`)).amount).toBe('25.03');
});

test('a product’s price is converted to the currency of the sale', async () => {
  await renderRoute(['ProposalEditor', { saleId: sale.id }], {
    sales: [{ ...sale, currency: 'USD' }],
    products: [buildSalesRecord('products', { name: 'Sensor', unitPrice: '90' })],
    'exchange-rates': [buildSalesRecord('exchange-rates', { currency: 'USD', rate: '0.9' })],
  });

  await pressElement('button', 'Add a product');
  await pressElement('radio', /Sensor/);

  expect(await screen.findByLabelText('Price (USD)')).toHaveDisplayValue('100');
});

test('marking a draft as sent offline moves its sale to Proposal', async () => {
  const draft = buildProposal();
  const app = await renderRoute(
    ['ProposalDetail', { id: draft.id }],
    { proposals: [draft] },
    { isOnline: false },
  );

  await pressElement('button', 'Mark as sent');
  await pressElement('button', 'Mark as sent');
  await screen.findByText('Sent');
  await app.navigate('SaleDetail', { id: sale.id });

  expect(await screen.findByRole('radio', { name: 'Proposal', checked: true })).toBeOnTheScreen();
});

test('the PDF of a draft is unavailable offline', async () => {
  const draft = buildProposal();

  await renderRoute(
    ['ProposalDetail', { id: draft.id }],
    { proposals: [draft] },
    { isOnline: false },
  );

  expect(await screen.findByRole('button', { name: 'View PDF' })).toBeDisabled();
});

test('a new version starts from the lines of the sent one', async () => {
  const app = await renderRoute(['ProposalDetail', { id: sentProposal.id }], {
    proposals: [sentProposal],
  });

  await pressElement('button', 'New version');
  await pressElement('button', 'Save draft');

  expect(await waitForRequestBody(app, 'POST', '/proposals')).toMatchObject({
    lines: [line],
    validUntil: null,
  });
});

test('a new version keeps the currency of its prices after the sale’s has changed', async () => {
  const app = await renderRoute(['ProposalEditor', { saleId: sale.id }], {
    sales: [{ ...sale, currency: 'JPY' }],
    proposals: [sentProposal],
  });

  await pressElement('button', 'Save draft');

  expect((await waitForRequestBody(app, 'POST', '/proposals')).currency).toBe('EUR');
});

test('a sent version cannot be edited', async () => {
  await renderRoute(['ProposalEditor', { id: sentProposal.id }], { proposals: [sentProposal] });

  expect(await screen.findByText('You can’t change this')).toBeOnTheScreen();
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillField } from '../../../testing/interactions';
import { renderApp } from '../../../testing/renderApp';
import { buildSalesRecord, pressElement, waitForRequestBody } from '../../../testing/sales';

test('a team target can be set for every month until December', async () => {
  const app = await renderApp({ role: 'manager', route: ['SalesTargets'] });
  for (let month = new Date().getMonth(); month > 0; month -= 1) {
    await pressElement('button', 'Previous month');
  }

  await pressElement('button', /Team/);
  await fillField('Target (EUR)', '5000');
  await pressElement('switch', 'Each month until December');
  await pressElement('button', 'Save');

  await waitFor(() => expect(app.network.listRecords('sales-targets')).toHaveLength(12));
  expect(app.network.listRecords('sales-targets').at(-1)).toMatchObject({
    month: `${new Date().getFullYear()}-12-01`,
    userId: null,
    amount: '5000',
  });
});

test('an account manager cannot open the targets', async () => {
  await renderApp({ route: ['SalesTargets'] });

  expect(await screen.findByText('Sales leads and administrators set targets.')).toBeOnTheScreen();
});

test('changing an exchange rate sends only the rate', async () => {
  const rate = buildSalesRecord('exchange-rates', { currency: 'USD', rate: '0.9' });
  const app = await renderApp({
    role: 'manager',
    records: { 'exchange-rates': [rate] },
    route: ['ExchangeRates'],
  });

  await pressElement('button', /1 USD/);
  await fillField('EUR for 1 USD', '0,9137');
  await pressElement('button', 'Save');

  const actual = await waitForRequestBody(app, 'PATCH', `/exchange-rates/${rate.id}`);
  expect(actual).toEqual({ rate: '0.9137', updatedAt: expect.any(String) });
});

test('a lost reason cannot be added twice', async () => {
  const records = { 'lost-reasons': [buildSalesRecord('lost-reasons', { name: 'Price' })] };
  await renderApp({ role: 'admin', records, route: ['LostReasons'] });
  await screen.findByText('Price');

  await pressElement('button', 'Add a reason');
  await fillField('Reason', 'price');
  await pressElement('button', 'Save');

  expect(await screen.findByText('This reason is already on the list.')).toBeOnTheScreen();
});

test('a form in a sheet keeps its text when the user decides not to discard it', async () => {
  await renderApp({ role: 'admin', route: ['LostReasons'] });
  await pressElement('button', 'Add a reason');
  await fillField('Reason', 'Too far');

  await fireEvent(screen.getByLabelText('Reason'), 'dismiss');
  await pressElement('button', 'Keep editing');

  expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('Too far');
});

test('a product without a tax rate is saved at 0%', async () => {
  const app = await renderApp({ role: 'manager', route: ['ProductEditor'] });

  await fillField('Name', 'Sensor');
  await fillField('Price before tax (EUR)', '10.01');
  await pressElement('button', 'Save');

  expect(await waitForRequestBody(app, 'POST', '/products')).toMatchObject({
    unitPrice: '10.01',
    taxRate: '0',
  });
});

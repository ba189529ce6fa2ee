import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillField } from '../../../testing/interactions';
import { TEST_COLLEAGUE } from '../../../testing/records';
import { renderApp } from '../../../testing/renderApp';
import { getToday } from '../../../utils/format';
import {
  buildSale,
  getDate,
  organization,
  pressElement,
  waitForRequestBody,
} from '../../../testing/sales';

const COCKPIT_PATH = '/reports/sales-cockpit';
const NO_SALES = { count: 0, amount: '0.00' };
const cockpit = {
  currency: 'EUR',
  weightedForecast: '500.00',
  won: NO_SALES,
  lost: NO_SALES,
  winRate: null,
  target: null,
  pipeline: { count: 1, amount: '1000.00' },
  overdue: NO_SALES,
  months: [
    {
      from: '2027-01-01',
      to: '2027-01-31',
      isInPeriod: true,
      weightedForecast: '500.00',
      won: NO_SALES,
    },
  ],
  stages: [{ stage: 'lead', total: { count: 1, amount: '1000.00' } }],
  owners: [],
  unconverted: [
    {
      currency: 'JPY',
      weightedForecast: '50000',
      pipeline: NO_SALES,
      won: NO_SALES,
      lost: NO_SALES,
    },
  ],
};

function renderView(view, sales, { response = { body: cockpit }, ...options } = {}) {
  return renderApp({
    records: { organizations: [organization], sales },
    route: ['Main', { screen: 'Sales', params: { view } }],
    prepare: ({ network }) => network.respondTo('GET', COCKPIT_PATH, response),
    ...options,
  });
}

test('a workspace without sales offers to add one', async () => {
  await renderView('cockpit', []);

  expect(await screen.findByText('No sales yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add a sale' })).toBeOnTheScreen();
});

describe('the cockpit', () => {
  const sales = [buildSale()];

  test('shows a currency without a rate as its own total', async () => {
    await renderView('cockpit', sales);

    expect(
      await screen.findByRole('button', { name: 'Weighted forecast: €500' }),
    ).toBeOnTheScreen();
    expect(screen.getByText(/¥50,000$/)).toBeOnTheScreen();
  });

  test('opens the sales behind a stage', async () => {
    const app = await renderView('cockpit', sales);

    await pressElement('button', /^Lead · 1/);

    const listRequests = () => app.network.listRequests('GET', '/reports/sales-breakdown');
    await waitFor(() =>
      expect(listRequests()[0]?.params).toMatchObject({ figure: 'pipeline', stage: 'lead' }),
    );
  });

  test('opens the sales behind a stage offline', async () => {
    const app = await renderView('cockpit', sales);
    await screen.findByText('Pipeline by stage');
    await app.setOnline(false);

    await pressElement('button', /^Lead · 1/);

    expect(await screen.findByText('Molen · Lead')).toBeOnTheScreen();
  });

  test('shares a chart as an image', async () => {
    const { platform } = await renderView('cockpit', sales);
    const file = { uri: 'file:///chart.png', name: 'Pipeline by stage.png' };
    platform.viewCapture.captureView.mockResolvedValue(file);

    await pressElement('button', 'Share Pipeline by stage as an image');

    await waitFor(() => expect(platform.share.shareFile).toHaveBeenCalledWith(file));
  });

  test('shows its last figures offline, with their time', async () => {
    const app = await renderView('cockpit', sales);
    await screen.findByText('Pipeline by stage');
    await pressElement('tab', 'Monitor');
    await app.setOnline(false);

    await pressElement('tab', 'Cockpit');

    expect(await screen.findByText(/^Saved figures: Today/)).toBeOnTheScreen();
  });

  test('offers Retry when the report fails', async () => {
    const response = {
      status: 422,
      body: { code: 'refused', message: 'Choose a shorter period.' },
    };

    await renderView('cockpit', sales, { response });

    expect(await screen.findByText('Choose a shorter period.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

test('the board moves a card through its accessibility action', async () => {
  await renderView('pipeline', [buildSale()], { isOnline: false });

  await fireEvent(await screen.findByRole('button', { name: /Sensors/ }), 'accessibilityAction');
  await pressElement('radio', /Proposal/);

  expect(await screen.findByText('Proposal · 1')).toBeOnTheScreen();
});

describe('the monitor', () => {
  test('snoozes an overdue follow-up to a day after today', async () => {
    const sale = buildSale({ followUpDate: getDate(-5) });
    const app = await renderView('monitor', [sale]);

    await pressElement('button', 'Snooze: Sensors');

    const { followUpDate } = await waitForRequestBody(app, 'PATCH', `/sales/${sale.id}`);
    expect(followUpDate > getToday() && followUpDate <= getDate(3)).toBe(true);
  });

  test('calls the organization of a sale without a contact', async () => {
    const { platform } = await renderView('monitor', [], {
      records: {
        organizations: [{ ...organization, phone: '+31 10 555 0142' }],
        sales: [buildSale()],
      },
    });

    await pressElement('button', 'Call: Sensors');

    await waitFor(() => expect(platform.openUrl).toHaveBeenCalledWith('tel:+31105550142'));
  });
});

describe('the list', () => {
  const sales = [buildSale({ title: 'Pumps', amount: '250.5' }), buildSale({ title: 'Valves' })];

  test('totals its sales', async () => {
    await renderView('list', sales);

    expect(await screen.findByText('€1,250.50')).toBeOnTheScreen();
  });

  test('says when a search finds nothing', async () => {
    await renderView('list', sales);

    await fillField('Search sales', 'turbine');

    expect(await screen.findByText('No results')).toBeOnTheScreen();
  });

  test('hands the selected sales over in one request', async () => {
    const app = await renderView('list', sales, { role: 'manager' });
    app.network.respondTo('POST', '/sales/reassign', { body: { changes: [] } });

    await fireEvent(await screen.findByRole('button', { name: /Pumps/ }), 'longPress');
    await pressElement('button', 'Select all shown');
    await pressElement('button', 'Hand over');
    await pressElement('radio', new RegExp(TEST_COLLEAGUE.name));

    const { ids, ownerId } = await waitForRequestBody(app, 'POST', '/sales/reassign');
    expect(ids.sort()).toEqual(sales.map((sale) => sale.id).sort());
    expect(ownerId).toBe(TEST_COLLEAGUE.id);
  });
});

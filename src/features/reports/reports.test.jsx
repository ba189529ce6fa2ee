import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../testing/renderApp';

const OWNER_ID = 'user-2';

function buildSummary(cells) {
  const totalCount = cells.reduce((sum, { count }) => sum + count, 0);
  return {
    cells: cells.map((cell) => ({ series: '', amount: '0', ...cell })),
    cellCount: cells.length,
    totalCount,
  };
}

const activitySummary = buildSummary([
  { group: OWNER_ID, series: 'call', count: 3 },
  { group: OWNER_ID, series: 'meeting', count: 1 },
]);

function renderReports(response, records) {
  return renderApp({
    records,
    route: ['Reports'],
    prepare: ({ network }) => {
      network.respondTo('GET', '/reports/summary', response);
      network.respondTo('GET', '/reports/records', { body: { items: [], nextCursor: null } });
      network.respondTo('POST', '/reports/query-summary', {
        body: buildSummary([{ group: '', count: 2 }]),
      });
    },
  });
}

test('opens the activities behind a slice', async () => {
  const { network } = await renderReports({ body: activitySummary });

  await fireEvent.press(await screen.findByRole('button', { name: 'Call: 3 · 75%' }));

  await screen.findByText('Nothing here');
  expect(network.listRequests('GET', '/reports/records')[0].params).toMatchObject({
    subject: 'activities',
    series: 'call',
  });
});

test('says so when the period has no activities', async () => {
  await renderReports({ body: buildSummary([]) });

  expect(await screen.findByText('No activity was done in this period.')).toBeOnTheScreen();
});

test('asks for a connection when no figures are stored', async () => {
  await renderReports(null);

  expect(await screen.findByText(/needs a connection the first time/)).toBeOnTheScreen();
});

test('names the group of records without a value', async () => {
  await renderReports({ body: activitySummary });

  await fireEvent.press(await screen.findByRole('tab', { name: 'Queries' }));

  expect(await screen.findByRole('button', { name: 'None: 2' })).toBeOnTheScreen();
});

test('shows the response rate of started campaigns only', async () => {
  const campaign = {
    startDate: new Date().toISOString().slice(0, 'YYYY-MM-'.length) + '15',
    launchedAt: '2020-01-01T00:00:00.000Z',
    counts: { total: 4, mailed: 4, sent: 3, responded: 1 },
  };
  await renderReports(null, {
    campaigns: [
      { ...campaign, id: 'campaign-1', name: 'Open day', status: 'active' },
      { ...campaign, id: 'campaign-2', name: 'Unfinished', status: 'draft' },
    ],
  });

  await fireEvent.press(await screen.findByRole('tab', { name: 'Campaigns' }));

  expect(await screen.findByRole('button', { name: 'Open day: 25% responded' })).toBeOnTheScreen();
  expect(screen.queryByText('Unfinished')).toBeNull();
});

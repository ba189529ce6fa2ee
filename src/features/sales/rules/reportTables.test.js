import { buildCockpitTable, buildStatisticsTable } from './reportTables';

const won = { count: 2, amount: '9000.00' };
const getUserName = () => 'Bo Berg';

test('the cockpit’s table keeps a currency without a rate on a row of its own', () => {
  const cockpit = {
    currency: 'EUR',
    weightedForecast: '500.00',
    won,
    target: null,
    months: [],
    owners: [],
    stages: [],
    unconverted: [{ currency: 'JPY', weightedForecast: '50000', won: { count: 0, amount: '0' } }],
  };

  expect(buildCockpitTable(cockpit, getUserName).rows).toEqual([
    ['Period', 'Total', 'EUR', '500.00', '9000.00', '', ''],
    ['Without a rate', 'JPY', 'JPY', '50000', '0', '', ''],
  ]);
});

test('the statistics’ table gives the win rate as a percentage', () => {
  const result = { won, winRate: 2 / 3, averageAmount: '4500.00', averageCycleDays: 41.25 };
  const lists = {
    months: [],
    owners: [],
    topCustomers: [],
    unconverted: [],
    lostReasons: [],
    funnel: [],
  };

  const actual = buildStatisticsTable({ currency: 'EUR', result, ...lists }, getUserName);

  expect(actual.rows).toEqual([['Won', 'Total', '2', 'EUR', '9000.00', '66.7', '4500.00', '41.3']]);
});

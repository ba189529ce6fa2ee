// The figures of each report as an ExportTable of the API, in which every cell is a string.
import { formatMonthYear } from '../../../utils/format';
import { STAGE_DETAILS } from './stages';

export const MOVEMENT_TITLES = {
  opening: 'Open at the start',
  new: 'New',
  changed: 'Changed in amount',
  won: 'Won',
  lost: 'Lost',
  closing: 'Open at the end',
};

/** `columnTypes` maps each header to its type. An absent cell becomes an empty one. */
function buildTable(columnTypes, rows) {
  const columns = Object.entries(columnTypes).map(([header, type]) => ({ header, type }));
  return { columns, rows: rows.map((row) => columns.map((_, index) => String(row[index] ?? ''))) };
}

export function buildCockpitTable(cockpit, getUserName) {
  const { currency } = cockpit;
  const toRow = (group, name, { weightedForecast, won, target, currency: ownCurrency }) => [
    group,
    name,
    ownCurrency ?? currency,
    weightedForecast,
    won.amount,
    target,
  ];
  return buildTable(
    {
      Group: 'text',
      Name: 'text',
      Currency: 'text',
      'Weighted forecast': 'money',
      Won: 'money',
      Target: 'money',
      Open: 'money',
    },
    [
      toRow('Period', 'Total', cockpit),
      ...cockpit.months
        .filter((month) => month.isInPeriod)
        .map((month) => toRow('Month', formatMonthYear(month.from), month)),
      ...cockpit.owners.map((owner) => toRow('Owner', getUserName(owner.ownerId), owner)),
      ...cockpit.unconverted.map((totals) => toRow('Without a rate', totals.currency, totals)),
      ...cockpit.stages.map(({ stage, total }) => [
        'Stage',
        STAGE_DETAILS[stage].label,
        currency,
        null,
        null,
        null,
        total.amount,
      ]),
    ],
  );
}

export function buildMovementTable({ movements }) {
  return buildTable(
    { Movement: 'text', Currency: 'text', Sales: 'number', Amount: 'money' },
    movements.flatMap((movement) =>
      Object.entries(MOVEMENT_TITLES).map(([key, title]) => [
        title,
        movement.currency,
        movement[key].count,
        movement[key].amount,
      ]),
    ),
  );
}

export function buildStatisticsTable(statistics, getUserName) {
  const toRow = (group, name, { count, amount, currency = statistics.currency }) => [
    group,
    name,
    count,
    currency,
    amount,
  ];
  const toResultRow = (group, name, { won, winRate, averageAmount, averageCycleDays }) => [
    ...toRow(group, name, won),
    winRate === null ? null : (winRate * 100).toFixed(1),
    averageAmount,
    averageCycleDays?.toFixed(1),
  ];
  return buildTable(
    {
      Group: 'text',
      Name: 'text',
      Sales: 'number',
      Currency: 'text',
      Amount: 'money',
      'Win rate': 'percent',
      'Average sale': 'money',
      'Days to win': 'number',
    },
    [
      toResultRow('Won', 'Total', statistics.result),
      ...statistics.months.map(({ from, won }) =>
        toRow('Won per month', formatMonthYear(from), won),
      ),
      ...statistics.owners.map(({ ownerId, result }) =>
        toResultRow('Won per owner', getUserName(ownerId), result),
      ),
      ...statistics.topCustomers.map(({ name, won }) => toRow('Top customers', name, won)),
      ...statistics.unconverted.map((won) => toRow('Won without a rate', won.currency, won)),
      ...statistics.lostReasons.map(({ lostReason, lost }) =>
        toRow('Lost', lostReason || 'Other or unknown', lost),
      ),
      ...statistics.funnel.map(({ stage, count }) => [
        'Reached stage',
        STAGE_DETAILS[stage].label,
        count,
      ]),
    ],
  );
}

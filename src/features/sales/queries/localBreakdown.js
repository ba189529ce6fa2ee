// The offline form of GET /reports/sales-breakdown. The figures match
// server/internal/salesreport/figure.go, except that a day ends in the phone's time zone.
import Big from 'big.js';

import { defineLocalPagedQuery } from '../../../sync';
import { joinConditions } from '../../../utils/joinConditions';
import { convertMoney, sumMoney } from '../../../utils/money';
import { CONCERN_MEMBERS_SQL } from '../../relations';
import { shiftDate, toDayStart } from '../rules/dates';
import { OPEN_STAGES } from '../rules/stages';
import { RATE_SQL, selectBaseCurrency, selectSaleRowsByIds } from './saleRows';

const PAGE_SIZE = 50;
// The same as is_open = 1, in the form that the indexes on the stage serve.
const IS_OPEN = `stage IN (${OPEN_STAGES.map((stage) => `'${stage}'`).join(', ')})`;

function buildPeriodCondition(sql, { from, to }) {
  return [
    `${sql} AND closed_at >= ? AND closed_at < ?`,
    toDayStart(from),
    toDayStart(shiftDate(to, 1)),
  ];
}

const buildWonCondition = (period) => buildPeriodCondition(`stage = 'won'`, period);

function buildForecastCondition({ from, to }) {
  return [`${IS_OPEN} AND expected_close BETWEEN ? AND ?`, from, to];
}

function buildProjectedCondition(period) {
  const [forecastSql, ...forecastValues] = buildForecastCondition(period);
  const [wonSql, ...wonValues] = buildWonCondition(period);
  return [`${forecastSql} OR ${wonSql}`, ...forecastValues, ...wonValues];
}

const FIGURES = {
  forecast: { buildCondition: buildForecastCondition, isWeighted: true },
  projected: { buildCondition: buildProjectedCondition, isWeighted: true },
  pipeline: { buildCondition: () => [IS_OPEN] },
  overdue: { buildCondition: ({ today }) => [`${IS_OPEN} AND expected_close < ?`, today] },
  won: { buildCondition: buildWonCondition },
  lost: { buildCondition: (period) => buildPeriodCondition(`stage = 'lost'`, period) },
  unexplained: {
    buildCondition: (period) =>
      buildPeriodCondition(`stage = 'lost' AND data ->> 'lostReason' = ''`, period),
  },
  closed: { buildCondition: (period) => buildPeriodCondition(`stage IN ('won', 'lost')`, period) },
};

/** The other figures replay the history of stages and amounts, which only the server does. */
export function isLocalFigure(figure) {
  return figure in FIGURES;
}

function selectAmounts(database, query) {
  const { figure, ownerId, concernId, organizationId, stage, lostReason } = query;
  const { sql, parameters } = joinConditions([
    FIGURES[figure].buildCondition(query),
    ownerId && ['owner_id = ?', ownerId],
    concernId && [`organization_id IN (${CONCERN_MEMBERS_SQL})`, concernId],
    organizationId && ['organization_id = ?', organizationId],
    stage && ['stage = ?', stage],
    lostReason && [`data ->> 'lostReason' = ?`, lostReason],
  ]);
  return database.executeSql(
    `SELECT id, currency, ${RATE_SQL} AS rate, data ->> 'amount' AS amount,
       data ->> 'probability' AS probability
     FROM sales WHERE ${sql} ORDER BY +id`,
    parameters,
  );
}

/** Returns what a sale counts for: in `baseCurrency` if it has a rate, and else in its own. */
function calculateValue({ id, currency, rate, amount, probability }, isWeighted, baseCurrency) {
  const isConverted = currency !== baseCurrency && rate !== null;
  const reportCurrency = isConverted ? baseCurrency : currency;
  const countedAmount = isWeighted ? Big(amount).times(probability).div(100) : amount;
  return {
    id,
    currency: reportCurrency,
    value: convertMoney(countedAmount, isConverted ? rate : 1, reportCurrency),
  };
}

/** Returns `{currency, entries}` per currency, `baseCurrency` first, each by descending value. */
function groupByCurrency(entries, baseCurrency) {
  const currencies = new Set([baseCurrency, ...entries.map(({ currency }) => currency).sort()]);
  return [...currencies]
    .map((currency) => ({
      currency,
      entries: entries
        .filter((entry) => entry.currency === currency)
        .sort((first, second) => Number(second.value) - Number(first.value)),
    }))
    .filter((group) => group.entries.length > 0);
}

function sumGroup({ currency, entries }) {
  const values = entries.map(({ value }) => value);
  return { currency, count: entries.length, amount: sumMoney(values, currency) };
}

/** `query` has the parameters of GET /reports/sales-breakdown, and `today`. */
export async function selectBreakdownPage(database, query, cursor) {
  const offset = cursor ?? 0;
  const baseCurrency = await selectBaseCurrency(database);
  const entries = (await selectAmounts(database, query))
    .map((row) => calculateValue(row, FIGURES[query.figure].isWeighted, baseCurrency))
    .filter(({ currency }) => !query.currency || currency === query.currency);
  const groups = groupByCurrency(entries, baseCurrency);

  const pageEntries = groups.flatMap((group) => group.entries).slice(offset, offset + PAGE_SIZE);
  const entriesById = new Map(pageEntries.map((entry) => [entry.id, entry]));
  const sales = await selectSaleRowsByIds(database, [...entriesById.keys()]);
  return {
    totals: groups.map(sumGroup),
    items: sales.map((sale) => {
      const { value, currency } = entriesById.get(sale.id);
      return { sale, organizationName: sale.organizationName, value, currency };
    }),
    nextCursor: offset + PAGE_SIZE < entries.length ? offset + PAGE_SIZE : null,
  };
}

export const useLocalBreakdown = defineLocalPagedQuery({
  entities: ['sales', 'organizations', 'exchange-rates', 'workspaces'],
  run: selectBreakdownPage,
});

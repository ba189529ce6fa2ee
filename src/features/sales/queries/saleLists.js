import Big from 'big.js';

import { createWordQuery } from '../../../database';
import { defineLocalPagedQuery, defineLocalQuery } from '../../../sync';
import { joinConditions } from '../../../utils/joinConditions';
import { convertMoney, sumMoney } from '../../../utils/money';
import { DEPARTURE_WARNING_DAYS, INACTIVITY_DAYS } from '../rules/attention';
import { shiftDate, toDayStart } from '../rules/dates';
import {
  buildEndDateSql,
  LAST_ACTIVITY_SQL,
  NEXT_ACTIVITY_SQL,
  RATE_SQL,
  SALE_ROW_ENTITIES,
  selectBaseCurrency,
  selectSaleRows,
} from './saleRows';

/**
 * @typedef {object} SaleFilter
 * @property {string[]} [stages]
 * @property {?string} [ownerId]
 * @property {string} [organizationId]
 * @property {string} [contactId] The sale's contact, or a person involved.
 * @property {string} [searchText] Matches the title or the organization.
 * @property {?string} [flag] A key of FLAG_CONDITIONS, which needs `today`.
 * @property {string} [today]
 * @property {string} [closedSince] A date; leaves out the sales that closed before it.
 * @property {string} [sort] A key of ORDERS.
 */

const PAGE_SIZE = 40;
const LIST_ENTITIES = [...SALE_ROW_ENTITIES, 'sale-participants', 'exchange-rates'];

const ORDERS = {
  expectedClose: 'expected_close, id',
  newest: 'opened_at DESC, id DESC',
  lastClosed: 'closed_at DESC, id DESC',
  amount: `amount_thousandths * coalesce(${RATE_SQL}, 1) DESC, id`,
  title: 'sort_key, id',
  openFirst: 'is_open DESC, closed_at DESC, expected_close, id',
};

const FLAG_CONDITIONS = {
  noNextStep: () => [`follow_up_date IS NULL AND ${NEXT_ACTIVITY_SQL} IS NULL`],
  inactive: (today) => [
    `coalesce(${LAST_ACTIVITY_SQL}, opened_at) < ?`,
    toDayStart(shiftDate(today, 1 - INACTIVITY_DAYS)),
  ],
  closeDatePassed: (today) => ['expected_close < ?', today],
  contactDeparture: (today) => [
    `${buildEndDateSql('sales.contact_id')} <= ?`,
    shiftDate(today, DEPARTURE_WARNING_DAYS),
  ],
};

/** Tells whether `filter` has a criterion that leaves fewer sales than a stage does. */
function isSelective({ organizationId, contactId, searchText }) {
  return Boolean(organizationId || contactId || createWordQuery(searchText ?? ''));
}

/** @param {SaleFilter} filter */
function buildCondition(filter) {
  const { stages, ownerId, organizationId, contactId, flag, today, closedSince } = filter;
  const wordQuery = createWordQuery(filter.searchText ?? '');
  // The plus sign keeps SQLite from starting at an index on the stage.
  const stageColumn = isSelective(filter) ? '+stage' : 'stage';
  return joinConditions([
    stages && [`${stageColumn} IN (${stages.map(() => '?').join(', ')})`, ...stages],
    ownerId && ['owner_id = ?', ownerId],
    organizationId && ['organization_id = ?', organizationId],
    contactId && [
      'contact_id = ? OR id IN (SELECT sale_id FROM sale_participants WHERE contact_id = ?)',
      contactId,
      contactId,
    ],
    wordQuery && [
      `row_id IN (SELECT rowid FROM sale_words WHERE sale_words MATCH ?)
       OR organization_id IN (SELECT id FROM organizations WHERE row_id IN
         (SELECT rowid FROM organization_words WHERE organization_words MATCH ?))`,
      wordQuery,
      wordQuery,
    ],
    flag && ['is_open = 1'],
    flag && FLAG_CONDITIONS[flag](today),
    closedSince && ['closed_at IS NULL OR closed_at >= ?', toDayStart(closedSince)],
  ]);
}

export async function selectSalePage(database, filter, cursor) {
  const offset = cursor ?? 0;
  const { sql, parameters } = buildCondition(filter);
  const sort = filter.sort ?? 'expectedClose';
  // For several stages, SQLite would take another index on the stage and read each of their sales.
  const hasOrderedIndex = filter.stages && sort === 'expectedClose' && !isSelective(filter);
  const items = await selectSaleRows(
    database,
    `SELECT id FROM sales ${hasOrderedIndex ? 'INDEXED BY sales_stage_expected_close' : ''}
     WHERE ${sql} ORDER BY ${ORDERS[sort]} LIMIT ? OFFSET ?`,
    [...parameters, PAGE_SIZE, offset],
  );
  return { items, nextCursor: items.length === PAGE_SIZE ? offset + PAGE_SIZE : null };
}

/** Sums `groups` per currency as the server's reports do: each sale is converted and rounded. */
function sumGroups(groups, baseCurrency) {
  const amountsByCurrency = new Map([[baseCurrency, []]]);
  for (const { currency, rate, saleCount, thousandths } of groups) {
    const groupAmount = Big(thousandths).div(1000);
    const isConverted = currency !== baseCurrency && rate !== null;
    const amount = isConverted
      ? Big(convertMoney(groupAmount.div(saleCount), rate, baseCurrency)).times(saleCount)
      : groupAmount;
    const reportCurrency = isConverted ? baseCurrency : currency;
    if (!amountsByCurrency.has(reportCurrency)) {
      amountsByCurrency.set(reportCurrency, []);
    }
    amountsByCurrency.get(reportCurrency).push(amount);
  }
  return {
    count: groups.reduce((sum, group) => sum + group.saleCount, 0),
    amounts: [...amountsByCurrency].map(([currency, amounts]) => ({
      currency,
      amount: sumMoney(amounts, currency),
    })),
  };
}

/**
 * Returns `{count, amounts}` for the sales that match `filter`. The first of `amounts` is in the base
 * currency, and each other one is a currency without a rate. Null until the workspace has synced.
 */
export async function selectSaleTotals(database, filter) {
  const baseCurrency = await selectBaseCurrency(database);
  if (!baseCurrency) {
    return null;
  }
  const { sql, parameters } = buildCondition(filter);
  // Foreign amounts are grouped only with equal ones, so that each can be rounded.
  const groups = await database.executeSql(
    `SELECT currency, ${RATE_SQL} AS rate, count(*) AS saleCount,
       CAST(sum(amount_thousandths) AS TEXT) AS thousandths
     FROM sales ${isSelective(filter) || filter.flag ? '' : 'INDEXED BY sales_totals'} WHERE ${sql}
     GROUP BY currency, exchange_rate, CASE WHEN currency <> ? THEN amount_thousandths END`,
    [...parameters, baseCurrency],
  );
  return sumGroups(groups, baseCurrency);
}

export const useSalePages = defineLocalPagedQuery({ entities: LIST_ENTITIES, run: selectSalePage });

export const useSaleTotals = defineLocalQuery({
  entities: (filter) =>
    filter.flag || filter.searchText
      ? [...LIST_ENTITIES, 'workspaces']
      : ['sales', 'sale-participants', 'exchange-rates', 'workspaces'],
  run: selectSaleTotals,
});

export const useHasSales = defineLocalQuery({
  entities: ['sales'],
  run: async (database) => (await database.executeSql('SELECT 1 FROM sales LIMIT 1')).length > 0,
});

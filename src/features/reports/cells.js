import Big from 'big.js';
import { eachMonthOfInterval } from 'date-fns';

import { parseDate, toDateString } from '../../utils/format';

/** @typedef {import('../../api/schema').components['schemas']['ReportCell']} ReportCell */

/**
 * @param {ReportCell[]} cells
 * @param {{group?: string, series?: string}} [filter]
 */
function filterCells(cells, { group, series } = {}) {
  return cells.filter(
    (cell) => cell.group === (group ?? cell.group) && cell.series === (series ?? cell.series),
  );
}

export function sumCounts(cells, filter) {
  return filterCells(cells, filter).reduce((sum, cell) => sum + cell.count, 0);
}

export function sumAmounts(cells, filter) {
  return filterCells(cells, filter)
    .reduce((sum, cell) => sum.plus(cell.amount), Big('0'))
    .toFixed();
}

/** Returns `{key, count}` for each value of `dimension`, "group" or "series", largest first. */
export function rankCells(cells, dimension) {
  const countsByKey = new Map();
  for (const cell of cells) {
    countsByKey.set(cell[dimension], (countsByKey.get(cell[dimension]) ?? 0) + cell.count);
  }
  return Array.from(countsByKey, ([key, count]) => ({ key, count })).sort(
    (first, second) => second.count - first.count,
  );
}

/** Returns every month that the period touches as YYYY-MM, the form of a monthly group. */
export function listMonths({ from, to }) {
  return eachMonthOfInterval({ start: parseDate(from), end: parseDate(to) }).map((month) =>
    toDateString(month).slice(0, 'YYYY-MM'.length),
  );
}

/** Returns an ExportTable whose first column is text and whose other columns are numbers. */
export function buildCountTable([labelHeader, ...countHeaders], rows) {
  return {
    columns: [
      { header: labelHeader, type: 'text' },
      ...countHeaders.map((header) => ({ header, type: 'number' })),
    ],
    rows: rows.map((row) => row.map(String)),
  };
}

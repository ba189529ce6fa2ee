// Every query that a test runs is checked here, and jest.setup.js fails the test on a scan. The
// app never runs ANALYZE, so a plan on a test's few rows is also the plan on a full phone.

/** Tables that stay small in a workspace of any size. Every other table counts as large. */
const SMALL_TABLES = new Set([
  'activity_types',
  'campaigns',
  'exchange_rates',
  'external_links',
  'labels',
  'local_values',
  'lost_reasons',
  'mail_signatures',
  'outbox',
  'preferences',
  'products',
  'queries',
  'sales_targets',
  'sync_positions',
  'templates',
  'users',
  'word_templates',
  'workspaces',
]);

/** Queries whose result depends on every row. */
const WHOLE_TABLE_QUERIES = [
  // The number of relations and the total of all sales, each from an index alone.
  /^SELECT count\(\*\) AS \w+ FROM (contacts|organizations)$/,
  /FROM sales INDEXED BY sales_totals/,
  // The list of feeds, which is ordered by the name of each one's relation.
  /FROM feeds AS feed.*ORDER BY feed\.status/s,
  // Admin's check for any amount in the base currency.
  /AS isInUse$/,
];

const checkedQueries = new Set();
let tableScans = [];

function findTableName(sql, alias) {
  return sql.match(new RegExp(`(?:FROM|JOIN)\\s+(\\w+) AS ${alias}\\b`))?.[1] ?? alias;
}

function isSubquery(alias, steps) {
  return steps.some(({ detail }) =>
    [`CO-ROUTINE ${alias}`, `MATERIALIZE ${alias}`].includes(detail),
  );
}

/** A walk in the order of an index ends at its LIMIT, unless the rows are sorted afterwards. */
function stopsEarly(sql, step, steps) {
  const isOrdered = step.detail.includes('INDEX') || sql.includes('ORDER BY row_id');
  const isSorted = steps.some(
    ({ parent, detail }) => parent === step.parent && /TEMP B-TREE FOR (ORDER|GROUP)/.test(detail),
  );
  return isOrdered && !isSorted && /LIMIT|EXISTS/.test(sql);
}

/** Notes each step of the plan of `sql` that reads all of a large table. */
export function recordTableScans(runStatement, sql, parameters) {
  if (checkedQueries.has(sql) || !/^\s*(SELECT|WITH)/.test(sql)) {
    return;
  }
  checkedQueries.add(sql);
  if (WHOLE_TABLE_QUERIES.some((pattern) => pattern.test(sql))) {
    return;
  }
  const schema = runStatement('SELECT name, type, sql FROM sqlite_schema');
  const isLargeTable = (name) =>
    !SMALL_TABLES.has(name) && schema.some((item) => item.type === 'table' && item.name === name);
  const isPartialIndex = (name) =>
    schema.some((item) => item.name === name && item.sql?.includes('WHERE'));

  const steps = runStatement(`EXPLAIN QUERY PLAN ${sql}`, parameters);
  for (const step of steps) {
    const [, operation, alias, access] = step.detail.match(/^(SCAN|SEARCH) (\w+)(.*)/) ?? [];
    const isStoredTable = alias && !isSubquery(alias, steps) && !access.includes('VIRTUAL TABLE');
    if (!isStoredTable || !isLargeTable(findTableName(sql, alias))) {
      continue;
    }
    const isScan =
      operation === 'SCAN' &&
      !isPartialIndex(access.split(' ').at(-1)) &&
      !stopsEarly(sql, step, steps);
    // SQLite builds an automatic index by reading the whole table.
    if (isScan || access.includes('AUTOMATIC')) {
      tableScans.push({ sql, step: step.detail });
    }
  }
}

/** Returns the scans since the previous call. */
export function takeTableScans() {
  const scans = tableScans;
  tableScans = [];
  return scans;
}

import { getTableName, selectRecords } from '../../../database';
import { defineLocalQuery } from '../../../sync';

/** Every product, lost reason or exchange rate, by name or currency, with its loading state. */
export const useStoredRecords = defineLocalQuery({
  entities: (entity) => [entity],
  run: (database, entity) =>
    selectRecords(
      database,
      `SELECT data FROM ${getTableName(entity)}
       ORDER BY coalesce(data ->> 'name', data ->> 'currency') COLLATE NOCASE`,
    ),
});

export const useTargets = defineLocalQuery({
  entities: ['sales-targets'],
  run: (database, year) =>
    selectRecords(database, 'SELECT data FROM sales_targets WHERE month BETWEEN ? AND ?', [
      `${year}-01-01`,
      `${year}-12-01`,
    ]),
});

import { selectRecords } from '../../database';
import { defineLocalQuery, defineServerQuery } from '../../sync';

export const useWordTemplates = defineLocalQuery({
  entities: ['word-templates'],
  run: (database) =>
    selectRecords(
      database,
      `SELECT data FROM word_templates ORDER BY json_extract(data, '$.name') COLLATE NOCASE`,
    ),
});

export const useWordFields = defineServerQuery({
  request: () => ({ url: '/word-fields' }),
  isStored: true,
});

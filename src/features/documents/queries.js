import { createWordQuery, selectRecords } from '../../database';
import { defineLocalPagedQuery, defineLocalQuery } from '../../sync';

const PAGE_SIZE = 50;
const MAX_SALE_OPTION_COUNT = 500;

// The files of archived mail are shown with their message instead.
const IS_LISTED = `linked_type <> 'correspondence'`;

/** Lists documents, newest first, narrowed by `linkedId`, `category` and `searchText`. */
export const useDocuments = defineLocalPagedQuery({
  entities: ['documents'],
  async run(database, { linkedId, category, searchText = '' }, cursor) {
    const wordQuery = createWordQuery(searchText);
    const filters = [
      [IS_LISTED],
      linkedId && ['linked_id = ?', linkedId],
      category && ['category = ?', category],
      wordQuery && [
        'row_id IN (SELECT rowid FROM document_words WHERE document_words MATCH ?)',
        wordQuery,
      ],
      cursor && ['(uploaded_at, id) < (?, ?)', cursor.uploadedAt, cursor.id],
    ].filter(Boolean);
    const items = await selectRecords(
      database,
      `SELECT data FROM documents WHERE ${filters.map(([condition]) => condition).join(' AND ')}
       ORDER BY uploaded_at DESC, id DESC LIMIT ?`,
      [...filters.flatMap(([, ...parameters]) => parameters), PAGE_SIZE],
    );
    const lastItem = items[PAGE_SIZE - 1];
    const nextCursor = lastItem && { uploadedAt: lastItem.uploadedAt, id: lastItem.id };
    return { items, nextCursor };
  },
});

/** Lists the categories that are in use. */
export const useDocumentCategories = defineLocalQuery({
  entities: ['documents'],
  async run(database) {
    const rows = await database.executeSql(
      `SELECT DISTINCT category FROM documents WHERE ${IS_LISTED} AND category > '' ORDER BY category`,
    );
    return rows.map((row) => row.category);
  },
});

/** Lists open sales, and the sale `includedId`, as options. */
export const useSaleOptions = defineLocalQuery({
  entities: ['sales', 'organizations'],
  run: (database, includedId) =>
    database.executeSql(
      `SELECT sales.id AS value, sales.title AS label, organizations.name AS description
       FROM sales LEFT JOIN organizations ON organizations.id = sales.organization_id
       WHERE sales.id = ? OR sales.id IN (SELECT id FROM sales WHERE is_open = 1 ORDER BY row_id DESC LIMIT ?)
       ORDER BY sales.sort_key`,
      [includedId, MAX_SALE_OPTION_COUNT],
    ),
});

import { selectRecords } from '../../database';
import { defineLocalQuery, defineServerPagedQuery, defineServerQuery } from '../../sync';

const PAGE_SIZE = 50;
const SOURCE_ENTITIES = ['queries', 'contacts', 'organizations', 'employments', 'sales'];

// Screens send the criteria, not the id, so that an edit shows before it has synced.
const buildRequest = (selection, params) => ({
  method: 'post',
  url: '/queries/preview',
  data: selection,
  params,
});

/** Takes a QuerySelection. `firstPage.totalCount` is the number of matches. */
export const useQueryResults = defineServerPagedQuery({
  entities: SOURCE_ENTITIES,
  request: (selection, cursor) => buildRequest(selection, { cursor, limit: PAGE_SIZE }),
});

/** Takes a QuerySelection. `data.totalCount` is the number of matches. */
export const useQueryCount = defineServerQuery({
  entities: SOURCE_ENTITIES,
  request: (selection) => buildRequest(selection, { limit: 1 }),
});

/** Takes the user's id, and lists their own queries before their colleagues'. */
export const useSavedQueries = defineLocalQuery({
  entities: ['queries'],
  run: (database, userId) =>
    selectRecords(
      database,
      `SELECT data FROM queries
       ORDER BY json_extract(data, '$.ownerId') <> ?, json_extract(data, '$.name') COLLATE NOCASE`,
      [userId],
    ),
});

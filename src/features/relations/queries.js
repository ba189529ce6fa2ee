import { attachPositions } from '../../components';
import { selectRecords } from '../../database';
import { defineLocalPagedQuery, defineLocalQuery, defineServerPagedQuery } from '../../sync';
import { getToday } from '../../utils/format';
import { buildFilterCondition } from './buildFilterCondition';

const PAGE_SIZE = 50;
export const MAX_SELECTION_SIZE = 1000;

const ORDER_BY_SORT = {
  name: 'sort_key, id',
  newest: 'created_at DESC, id DESC',
  recentActivity: 'last_activity_at DESC, id DESC',
  oldestActivity: 'last_activity_at, id',
};

const listDependencies = ({ entity }) =>
  entity === 'contacts' ? ['contacts', 'employments', 'organizations'] : ['organizations'];

function createNameCursor(direction, { sortKey, id }) {
  return { direction, sortKey, id };
}

/** Selects one page on one side of a position in the name order, in ascending order. */
async function selectBesidePosition(database, entity, condition, { direction, sortKey, id }) {
  const isBackward = direction === 'before';
  const records = await selectRecords(
    database,
    `SELECT data FROM ${entity} AS record
     WHERE ${condition.sql} AND (sort_key, id) ${isBackward ? '<' : '>'} (?, ?)
     ORDER BY ${isBackward ? 'sort_key DESC, id DESC' : 'sort_key, id'} LIMIT ${PAGE_SIZE}`,
    [...condition.parameters, sortKey, id],
  );
  return isBackward ? records.reverse() : records;
}

/**
 * Pages by keyset in both directions, so that a jump to `letter` costs the same at any table size.
 * The first page of a jump also holds the rows above the letter, which starts at `letterIndex`.
 */
async function selectNamePage(database, { entity, condition, letter }, cursor) {
  const selectPage = (position) => selectBesidePosition(database, entity, condition, position);
  const position = cursor ?? { sortKey: letter?.toLowerCase() ?? '', id: '' };
  const readsBackward = cursor ? cursor.direction === 'before' : Boolean(letter);
  const readsForward = cursor?.direction !== 'before';
  const rowsBefore = readsBackward ? await selectPage({ ...position, direction: 'before' }) : [];
  const rowsAfter = readsForward ? await selectPage({ ...position, direction: 'after' }) : [];
  const items = [...rowsBefore, ...rowsAfter];
  const hasRowsAfter = !readsForward || rowsAfter.length === PAGE_SIZE;

  return {
    items,
    letterIndex: Math.max(0, Math.min(rowsBefore.length, items.length - 1)),
    previousCursor: rowsBefore.length === PAGE_SIZE ? createNameCursor('before', items[0]) : null,
    nextCursor: hasRowsAfter
      ? createNameCursor('after', items.at(-1) ?? { sortKey: '', id: '' })
      : null,
  };
}

// last_activity_at can be null, which a keyset comparison would skip.
async function selectOffsetPage(database, { entity, condition, sort }, cursor) {
  const offset = cursor ?? 0;
  const items = await selectRecords(
    database,
    `SELECT data FROM ${entity} AS record WHERE ${condition.sql}
     ORDER BY ${ORDER_BY_SORT[sort]} LIMIT ${PAGE_SIZE} OFFSET ?`,
    [...condition.parameters, offset],
  );
  return { items, nextCursor: items.length === PAGE_SIZE ? offset + PAGE_SIZE : null };
}

export async function selectRelationPage(database, { entity, filter, sort, letter }, cursor) {
  const condition = await buildFilterCondition(database, entity, filter);
  const selectPage = sort === 'name' ? selectNamePage : selectOffsetPage;
  const page = await selectPage(database, { entity, condition, sort, letter }, cursor);
  return entity === 'contacts'
    ? { ...page, items: await attachPositions(database, page.items) }
    : page;
}

export const useRelationPages = defineLocalPagedQuery({
  entities: listDependencies,
  run: selectRelationPage,
});

/** For `{entity, filter, sort}`, returns the ids that "Select all" selects. */
export const useRelationIds = defineLocalQuery({
  entities: listDependencies,
  async run(database, { entity, filter, sort }) {
    const condition = await buildFilterCondition(database, entity, filter);
    const rows = await database.executeSql(
      `SELECT id FROM ${entity} AS record WHERE ${condition.sql}
       ORDER BY ${ORDER_BY_SORT[sort]} LIMIT ${MAX_SELECTION_SIZE}`,
      condition.parameters,
    );
    return rows.map((row) => row.id);
  },
});

export const useRelationCount = defineLocalQuery({
  entities: (entity) => [entity],
  async run(database, entity) {
    const [{ rowCount }] = await database.executeSql(`SELECT count(*) AS rowCount FROM ${entity}`);
    return rowCount;
  },
});

/** Returns the organizations that have others under them, as options. */
export const useConcernOptions = defineLocalQuery({
  entities: ['organizations'],
  run: (database) =>
    database.executeSql(
      `SELECT id AS value, name AS label FROM organizations
       WHERE id IN (SELECT parent_id FROM organizations WHERE parent_id IS NOT NULL)
       ORDER BY sort_key`,
    ),
});

export const useRelationSearch = defineServerPagedQuery({
  entities: ({ entity }) => [entity],
  request: ({ entity, searchText, filter }, cursor) => ({
    url: `/${entity}`,
    params: {
      search: searchText,
      labelId: filter.labelIds,
      ownerId: filter.ownerId,
      concernId: filter.concernId,
      employedOn: entity === 'contacts' && filter.concernId ? getToday() : null,
      limit: PAGE_SIZE,
      cursor,
    },
  }),
});

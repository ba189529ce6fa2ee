import { subDays } from 'date-fns';

import { selectRecords } from '../../database';
import { defineLocalPagedQuery, defineLocalQuery } from '../../sync';
import { parseDate } from '../../utils/format';
import {
  ACTIVITY_ENTITIES,
  combineConditions,
  createOwnerCondition,
  createStartCondition,
  getDayRange,
  OPEN_CONDITION,
  selectActivities,
  selectActivityPage,
} from '../activities';

/** Counting stops here, so that Home costs the same in a workspace of any size. */
export const COUNT_LIMIT = 1000;

const TODAY_ROW_COUNT = 6;
const PREVIEW_ROW_COUNT = 3;
const OUT_OF_TOUCH_ROW_COUNT = 5;
const PAGE_SIZE = 50;
const LATEST_FIRST = 'activity.start_at DESC';

function createOpenCondition(ownerId, timeCondition) {
  return combineConditions(
    createOwnerCondition(ownerId && [ownerId]),
    OPEN_CONDITION,
    timeCondition,
  );
}

function createOverdueCondition({ ownerId, today }) {
  return createOpenCondition(ownerId, {
    where: 'activity.start_at < ?',
    parameters: [getDayRange(today).start],
  });
}

async function countRows(database, sql, parameters) {
  const [{ count }] = await database.executeSql(
    `SELECT count(*) AS count FROM (${sql} LIMIT ${COUNT_LIMIT})`,
    parameters,
  );
  return count;
}

function countActivities(database, { where, parameters }) {
  return countRows(database, `SELECT 1 FROM activities AS activity WHERE ${where}`, parameters);
}

/** Returns `{items, count, doneCount}`: today's open activities, and how many are done. */
export const useTodayActivities = defineLocalQuery({
  entities: ACTIVITY_ENTITIES,
  async run(database, { ownerId, today }) {
    const todayCondition = createStartCondition(getDayRange(today));
    const openCondition = createOpenCondition(ownerId, todayCondition);
    const doneCondition = combineConditions(
      createOwnerCondition(ownerId && [ownerId]),
      todayCondition,
      { where: 'activity.done = 1' },
    );
    const [items, count, doneCount] = await Promise.all([
      selectActivities(database, { ...openCondition, limit: TODAY_ROW_COUNT }),
      countActivities(database, openCondition),
      countActivities(database, doneCondition),
    ]);
    return { items, count, doneCount };
  },
});

export const useOverdueSummary = defineLocalQuery({
  entities: ACTIVITY_ENTITIES,
  async run(database, scope) {
    const condition = createOverdueCondition(scope);
    const [items, count] = await Promise.all([
      selectActivities(database, { ...condition, orderBy: LATEST_FIRST, limit: PREVIEW_ROW_COUNT }),
      countActivities(database, condition),
    ]);
    return { items, count };
  },
});

export const useOverdueActivities = defineLocalPagedQuery({
  entities: ACTIVITY_ENTITIES,
  run: (database, scope, cursor) =>
    selectActivityPage(
      database,
      { ...createOverdueCondition(scope), orderBy: LATEST_FIRST },
      cursor,
    ),
});

/**
 * Builds the query for the first `limit` contacts who are out of touch: those who lapsed most
 * recently, then those never contacted. Each of the three cases reads its own index.
 */
function buildOutOfTouchQuery({ ownerId, today, thresholdDays }, limit) {
  const todayStart = parseDate(today);
  const cases = [
    {
      source: 'contacts',
      where: 'attention_threshold_days IS NULL AND last_activity_at < ?',
      parameters: [subDays(todayStart, thresholdDays).toISOString()],
    },
    {
      source: 'contacts INDEXED BY contacts_own_threshold',
      where: `attention_threshold_days IS NOT NULL
        AND julianday(last_activity_at) < julianday(?) - attention_threshold_days`,
      parameters: [todayStart.toISOString()],
    },
    { source: 'contacts', where: 'last_activity_at IS NULL', parameters: [] },
  ];
  const selects = cases.map(
    ({ source, where }) => `SELECT * FROM (
      SELECT id, last_activity_at FROM ${source}
      WHERE ${where} ${ownerId ? 'AND owner_id = ?' : ''}
      ORDER BY last_activity_at DESC, id DESC LIMIT ?)`,
  );
  return {
    sql: selects.join(' UNION ALL '),
    parameters: cases.flatMap(({ parameters }) => [
      ...parameters,
      ...(ownerId ? [ownerId] : []),
      limit,
    ]),
  };
}

function selectOutOfTouchContacts(database, scope, limit, offset = 0) {
  const { sql, parameters } = buildOutOfTouchQuery(scope, offset + limit);
  return selectRecords(
    database,
    `SELECT contact.data
     FROM (${sql} ORDER BY last_activity_at DESC, id DESC LIMIT ? OFFSET ?) AS page
     CROSS JOIN contacts AS contact ON contact.id = page.id
     ORDER BY page.last_activity_at DESC, page.id DESC`,
    [...parameters, limit, offset],
  );
}

export const useOutOfTouchSummary = defineLocalQuery({
  entities: ['contacts'],
  async run(database, scope) {
    const { sql, parameters } = buildOutOfTouchQuery(scope, COUNT_LIMIT);
    const [items, count] = await Promise.all([
      selectOutOfTouchContacts(database, scope, OUT_OF_TOUCH_ROW_COUNT),
      countRows(database, sql, parameters),
    ]);
    return { items, count };
  },
});

export const useOutOfTouchContacts = defineLocalPagedQuery({
  entities: ['contacts'],
  async run(database, scope, cursor) {
    const offset = cursor ?? 0;
    const contacts = await selectOutOfTouchContacts(database, scope, PAGE_SIZE + 1, offset);
    return {
      items: contacts.slice(0, PAGE_SIZE),
      nextCursor: contacts.length > PAGE_SIZE ? offset + PAGE_SIZE : null,
    };
  },
});

export const useHasContacts = defineLocalQuery({
  entities: ['contacts'],
  run: async (database) => (await database.executeSql('SELECT 1 FROM contacts LIMIT 1')).length > 0,
});

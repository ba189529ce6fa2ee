import { buildPersonalMailSelection, selectMailByIds } from '../mail';
import { createLinkCondition, selectActivities } from './selectActivities';

const PAGE_SIZE = 50;

function selectActivitiesByIds(database, ids) {
  return selectActivities(database, {
    where: 'activity.id IN (SELECT value FROM json_each(?))',
    parameters: [JSON.stringify(ids)],
    limit: ids.length,
  });
}

/**
 * Selects the open activities of `links`, soonest first, then its done activities and one-to-one
 * correspondence, latest first. An item is `{id, entity, isDone, instant, record}`, and the cursor
 * is an offset.
 */
export async function selectTimelinePage(database, links, cursor) {
  const offset = cursor ?? 0;
  const { where, parameters } = createLinkCondition(links);
  const mail = buildPersonalMailSelection(links);
  const rows = await database.executeSql(
    `SELECT * FROM (
       SELECT id, 'activities' AS entity, done AS isDone, start_at AS instant
       FROM activities AS activity WHERE ${where}
       UNION ALL
       SELECT id, 'correspondence', 1, sent_at FROM (${mail.sql}))
     ORDER BY isDone, CASE WHEN isDone = 0 THEN instant END, instant DESC, id
     LIMIT ? OFFSET ?`,
    [...parameters, ...mail.parameters, PAGE_SIZE + 1, offset],
  );

  const pageRows = rows.slice(0, PAGE_SIZE);
  const listIds = (entity) => pageRows.filter((row) => row.entity === entity).map(({ id }) => id);
  const records = [
    ...(await selectActivitiesByIds(database, listIds('activities'))),
    ...(await selectMailByIds(database, listIds('correspondence'))),
  ];
  const recordsById = new Map(records.map((record) => [record.id, record]));
  return {
    // A record is missing when a pull deleted it between the statements.
    items: pageRows
      .filter(({ id }) => recordsById.has(id))
      .map((row) => ({ ...row, record: recordsById.get(row.id) })),
    nextCursor: rows.length > PAGE_SIZE ? offset + PAGE_SIZE : null,
  };
}

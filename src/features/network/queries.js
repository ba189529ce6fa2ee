import { defineLocalPagedQuery, defineLocalQuery } from '../../sync';
import { loadGraph } from './graph/loadGraph';
import { findIntroductions } from './introductions/findIntroductions';
import { buildLinkCondition, LINK_ENTITIES, selectFromLinks } from './links';

const PAGE_SIZE = 50;

/** For `{originId, today, source, includesPast}`, pages the record's links, grouped by source. */
export const useLinks = defineLocalPagedQuery({
  entities: LINK_ENTITIES,
  async run(database, { originId, today, ...filter }, cursor) {
    const offset = cursor ?? 0;
    const condition = buildLinkCondition(filter);
    const items = await selectFromLinks(
      database,
      { originIds: [originId], today },
      `SELECT link.*, (SELECT data ->> 'note' FROM connections WHERE id = linkId) AS note
       FROM link WHERE ${condition.sql}
       ORDER BY source, isPast, sortKey, linkId LIMIT ? OFFSET ?`,
      [...condition.parameters, PAGE_SIZE, offset],
    );
    return { items, nextCursor: items.length === PAGE_SIZE ? offset + PAGE_SIZE : null };
  },
});

export const useGraph = defineLocalQuery({ entities: LINK_ENTITIES, run: loadGraph });

export const useIntroductionPaths = defineLocalQuery({
  entities: [...LINK_ENTITIES, 'acquaintances', 'activities', 'users'],
  run: findIntroductions,
});

/** Returns the stored connections between two records, in both directions. */
export function selectConnectionsBetween(database, firstId, secondId) {
  return database.executeSql(
    `SELECT id, from_id AS fromId, kind FROM connections
     WHERE (from_id = ? AND to_id = ?) OR (from_id = ? AND to_id = ?)`,
    [firstId, secondId, secondId, firstId],
  );
}

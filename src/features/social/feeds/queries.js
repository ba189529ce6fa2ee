import { selectRecords } from '../../../database';
import { defineLocalPagedQuery } from '../../../sync';

const PAGE_SIZE = 30;
const RELATION_ENTITIES = ['feeds', 'contacts', 'organizations'];

// A feed whose relation is deleted on this device has no name, and is left out.
const RELATION_JOINS = `
  LEFT JOIN contacts AS contact ON contact.id = feed.contact_id
  LEFT JOIN organizations AS organization ON organization.id = feed.organization_id`;
const RELATION_COLUMNS = `
  iif(contact.id IS NULL, 'organizations', 'contacts') AS relationEntity,
  coalesce(contact.id, organization.id) AS relationId,
  coalesce(trim(contact.first_name || ' ' || contact.last_name), organization.name) AS relationName`;

/**
 * A scope is `{relationIds}`, or `{userId}` for the relations that the user owns, knows or chose to
 * follow. Without either, it is the whole workspace.
 */
function buildScopeCondition({ relationIds, userId }) {
  if (relationIds) {
    const ids = JSON.stringify(relationIds);
    const sql = `(feed.contact_id IN (SELECT value FROM json_each(?))
      OR feed.organization_id IN (SELECT value FROM json_each(?)))`;
    return { sql, parameters: [ids, ids] };
  }
  if (userId) {
    const sql = `(? IN (contact.owner_id, organization.owner_id, feed.data ->> 'createdBy')
      OR EXISTS (SELECT 1 FROM acquaintances WHERE contact_id = contact.id AND user_id = ?))`;
    return { sql, parameters: [userId, userId] };
  }
  return { sql: 'TRUE', parameters: [] };
}

async function selectPage(database, { source, order }, scope, cursor) {
  const offset = cursor ?? 0;
  const condition = buildScopeCondition(scope);
  const items = await selectRecords(
    database,
    `${source} ${RELATION_JOINS} WHERE relationId IS NOT NULL AND ${condition.sql}
     ORDER BY ${order} LIMIT ? OFFSET ?`,
    [...condition.parameters, PAGE_SIZE, offset],
  );
  return { items, nextCursor: items.length === PAGE_SIZE ? offset + PAGE_SIZE : null };
}

/** Pages the posts in a scope, newest first, each with its `network` and its relation's columns. */
export const usePosts = defineLocalPagedQuery({
  entities: ['posts', 'acquaintances', ...RELATION_ENTITIES],
  run(database, scope, cursor) {
    // A few relations are read from their feeds, and the stream from the index on the date.
    const tables = scope.relationIds
      ? 'feeds AS feed CROSS JOIN posts AS post'
      : 'posts AS post CROSS JOIN feeds AS feed';
    const source = `SELECT post.data, feed.data ->> 'network' AS network, ${RELATION_COLUMNS}
      FROM ${tables} ON feed.id = post.feed_id`;
    return selectPage(
      database,
      { source, order: 'post.published_at DESC, post.id DESC' },
      scope,
      cursor,
    );
  },
});

/** Pages the feeds in a scope, those that fail first, each with its relation's columns. */
export const useFeeds = defineLocalPagedQuery({
  entities: RELATION_ENTITIES,
  run(database, scope, cursor) {
    const source = `SELECT feed.data, ${RELATION_COLUMNS} FROM feeds AS feed`;
    const order = `feed.status IN ('failing', 'dead') DESC, relationName COLLATE NOCASE, feed.id`;
    return selectPage(database, { source, order }, scope, cursor);
  },
});

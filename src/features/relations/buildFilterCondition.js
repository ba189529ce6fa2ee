import { getToday } from '../../utils/format';

const LABEL_TABLES = {
  contacts: { tableName: 'contact_labels', recordColumn: 'contact_id' },
  organizations: { tableName: 'organization_labels', recordColumn: 'organization_id' },
};

const MAX_RARE_LABEL_ROWS = 2000;

/** Selects the id of the organization in its one parameter, and of every company under it. */
export const CONCERN_MEMBERS_SQL = `WITH RECURSIVE member (id) AS (
    SELECT ? UNION SELECT child.id FROM organizations AS child JOIN member ON child.parent_id = member.id)
  SELECT id FROM member`;

// Few labelled rows are quickest to fetch and sort. With many, walking the sort index finds a page
// sooner, so the condition is written to make SQLite test each row instead.
async function buildLabelCondition(database, entity, labelIds) {
  const { tableName, recordColumn } = LABEL_TABLES[entity];
  const labelledRows = `SELECT ${recordColumn} FROM ${tableName}
    WHERE label_id IN (SELECT value FROM json_each(?))`;
  const parameters = [JSON.stringify(labelIds)];
  const [{ rowCount }] = await database.executeSql(
    `SELECT count(*) AS rowCount FROM (${labelledRows} LIMIT ${MAX_RARE_LABEL_ROWS})`,
    parameters,
  );
  const sql =
    rowCount < MAX_RARE_LABEL_ROWS
      ? `record.id IN (${labelledRows})`
      : `EXISTS (${labelledRows} AND ${recordColumn} = record.id)`;
  return { sql, parameters };
}

function buildConcernCondition(entity, concernId) {
  if (entity === 'organizations') {
    return { sql: `record.id IN (${CONCERN_MEMBERS_SQL})`, parameters: [concernId] };
  }
  return {
    sql: `record.id IN (SELECT contact_id FROM employments
      WHERE organization_id IN (${CONCERN_MEMBERS_SQL}) AND (end_date IS NULL OR end_date > ?))`,
    parameters: [concernId, getToday()],
  };
}

/** Returns `{sql, parameters}`: `filter` as a condition on the table aliased `record`. */
export async function buildFilterCondition(database, entity, { labelIds, ownerId, concernId }) {
  const conditions = [
    labelIds.length > 0 && (await buildLabelCondition(database, entity, labelIds)),
    ownerId && { sql: 'record.owner_id = ?', parameters: [ownerId] },
    concernId && buildConcernCondition(entity, concernId),
  ].filter(Boolean);
  return {
    sql: conditions.map((condition) => condition.sql).join(' AND ') || 'TRUE',
    parameters: conditions.flatMap((condition) => condition.parameters),
  };
}

// Reads and statements for entity tables and server copies. Only the sync layer writes to them.
import { getTableName } from './selectRecords';

/** Returns a record's syncTimestamp in milliseconds, or 0 when the server has never sent it. */
export function getSyncTime(record) {
  return record?.syncTimestamp ? Date.parse(record.syncTimestamp) : 0;
}

/** Returns a map from id to the stored sync time, for those of `ids` that the device knows. */
export async function selectSyncTimes(database, entityName, ids) {
  const rows = await database.executeSql(
    `SELECT requested.value AS id, coalesce(copy.sync_timestamp, record.sync_timestamp) AS syncTime
     FROM json_each(?) AS requested
     LEFT JOIN server_copies AS copy ON copy.entity = ? AND copy.id = requested.value
     LEFT JOIN ${getTableName(entityName)} AS record ON record.id = requested.value
     WHERE copy.id IS NOT NULL OR record.id IS NOT NULL`,
    [JSON.stringify(ids), entityName],
  );
  return new Map(rows.map((row) => [row.id, row.syncTime]));
}

/** Returns a map from id to the server's version of the record, which may be a tombstone. */
export async function selectServerCopies(database, entityName, ids) {
  const rows = await database.executeSql(
    `SELECT requested.value AS id, coalesce(copy.data, record.data) AS data
     FROM json_each(?) AS requested
     LEFT JOIN server_copies AS copy ON copy.entity = ? AND copy.id = requested.value
     LEFT JOIN ${getTableName(entityName)} AS record ON record.id = requested.value
     WHERE coalesce(copy.sync_timestamp, record.sync_timestamp) > 0`,
    [JSON.stringify(ids), entityName],
  );
  return new Map(rows.map((row) => [row.id, JSON.parse(row.data)]));
}

/**
 * Returns the statements that store the state of records of one entity.
 *
 * @param {Array<{id: string, visibleRecord: ?object, serverCopy: ?object}>} states A null removes
 *   the row from the entity's table or from server_copies.
 */
export function buildRecordWrites(entityName, states) {
  const tableName = getTableName(entityName);
  const allIds = JSON.stringify(states.map((state) => state.id));
  const hiddenIds = states.filter((state) => !state.visibleRecord).map((state) => state.id);
  const visibleRecords = states.map((state) => state.visibleRecord).filter(Boolean);
  const serverCopies = states.map((state) => state.serverCopy).filter(Boolean);
  const rowValues = `value ->> 'id',
    coalesce(CAST(round(unixepoch(value ->> 'syncTimestamp', 'subsec') * 1000) AS INTEGER), 0),
    value`;

  return [
    [
      `DELETE FROM ${tableName} WHERE id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(hiddenIds)],
    ],
    [
      // SQLite needs a WHERE clause to tell ON CONFLICT from a join constraint.
      `INSERT INTO ${tableName} (id, sync_timestamp, data)
       SELECT ${rowValues} FROM json_each(?) WHERE true
       ON CONFLICT (id) DO UPDATE SET sync_timestamp = excluded.sync_timestamp, data = excluded.data`,
      [JSON.stringify(visibleRecords)],
    ],
    [
      'DELETE FROM server_copies WHERE entity = ? AND id IN (SELECT value FROM json_each(?))',
      [entityName, allIds],
    ],
    [
      `INSERT INTO server_copies (entity, id, sync_timestamp, data)
       SELECT ?, ${rowValues} FROM json_each(?)`,
      [entityName, JSON.stringify(serverCopies)],
    ],
  ];
}

/** Returns the statements that remove everything that was pulled, and the pull positions. */
export function buildCacheClear(entityNames) {
  return [
    ...entityNames.map((entityName) => [`DELETE FROM ${getTableName(entityName)}`]),
    ['DELETE FROM server_copies'],
    ['DELETE FROM version_successors'],
    ['DELETE FROM sync_positions'],
  ];
}

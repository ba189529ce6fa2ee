export function getTableName(entityName) {
  return entityName.replaceAll('-', '_');
}

/** Runs a query that selects a `data` column. Other columns become extra fields of each record. */
export async function selectRecords(database, sql, parameters = []) {
  const rows = await database.executeSql(sql, parameters);
  return rows.map(({ data, ...extraFields }) => Object.assign(JSON.parse(data), extraFields));
}

/** Returns the record as the user sees it, pending edits included, or null. */
export async function selectRecord(database, entityName, id) {
  const [record] = await selectRecordsByIds(database, entityName, [id]);
  return record ?? null;
}

/** Returns the record into which the record `id` has been merged, or null. */
export async function selectKeptRecord(database, entityName, id) {
  const [record] = await selectRecords(
    database,
    `SELECT record.data FROM server_copies AS tombstone
     CROSS JOIN ${getTableName(entityName)} AS record ON record.id = tombstone.data ->> 'mergedIntoId'
     WHERE tombstone.entity = ? AND tombstone.id = ?`,
    [entityName, id],
  );
  return record ?? null;
}

/** Returns the records that exist, in the order of `ids`. */
export function selectRecordsByIds(database, entityName, ids) {
  return selectRecords(
    database,
    `SELECT record.data FROM json_each(?) AS requested
     CROSS JOIN ${getTableName(entityName)} AS record ON record.id = requested.value`,
    [JSON.stringify(ids)],
  );
}

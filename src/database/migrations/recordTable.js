// Released migrations call these functions, so the SQL that they return must never change.

/** Returns the statement that creates an entity's table: the record as JSON, and `columns`. */
export function createRecordTable(tableName, columns = []) {
  const definitions = [
    'row_id INTEGER PRIMARY KEY',
    'id TEXT NOT NULL UNIQUE',
    'sync_timestamp INTEGER NOT NULL',
    ...columns,
    'data TEXT NOT NULL',
  ];
  return `CREATE TABLE ${tableName} (${definitions.join(', ')})`;
}

export function defineTextColumn(columnName, fieldName) {
  return `${columnName} TEXT AS (json_extract(data, '$.${fieldName}')) STORED`;
}

/** Defines a column for a whole number or a boolean, which is stored as 0 or 1. */
export function defineIntegerColumn(columnName, fieldName) {
  return `${columnName} INTEGER AS (json_extract(data, '$.${fieldName}')) STORED`;
}

export function defineRealColumn(columnName, fieldName) {
  return `${columnName} REAL AS (json_extract(data, '$.${fieldName}')) STORED`;
}

/** Defines a column in the format of Date.toISOString, so that instants compare as text. */
export function defineInstantColumn(columnName, fieldName) {
  const value = `json_extract(data, '$.${fieldName}')`;
  return `${columnName} TEXT AS (strftime('%Y-%m-%dT%H:%M:%fZ', ${value})) STORED`;
}

/** Returns the statements for a table with one row per element of a record's array of ids. */
export function createIdListTable({ tableName, recordTable, recordColumn, idColumn, fieldName }) {
  // DISTINCT would build a temporary table for every record.
  const insertRows = `INSERT INTO ${tableName} (${idColumn}, ${recordColumn})
    SELECT value, new.id FROM json_each(new.data, '$.${fieldName}')
    WHERE value IS NOT NULL ON CONFLICT DO NOTHING;`;
  const deleteRows = `DELETE FROM ${tableName} WHERE ${recordColumn} = old.id;`;
  return [
    `CREATE TABLE ${tableName} (${idColumn} TEXT NOT NULL, ${recordColumn} TEXT NOT NULL,
      PRIMARY KEY (${idColumn}, ${recordColumn})) WITHOUT ROWID`,
    `CREATE INDEX ${tableName}_record ON ${tableName} (${recordColumn})`,
    ...createTriggers(tableName, recordTable, insertRows, deleteRows),
  ];
}

/** Returns the statements for a word-prefix index whose rowid is the record's row_id. */
export function createWordIndex({ tableName, recordTable, fieldNames }) {
  const text = fieldNames
    .map((fieldName) => `coalesce(json_extract(new.data, '$.${fieldName}'), '')`)
    .join(` || ' ' || `);
  const insertRow = `INSERT INTO ${tableName} (rowid, text) VALUES (new.row_id, ${text});`;
  const deleteRow = `DELETE FROM ${tableName} WHERE rowid = old.row_id;`;
  return [
    `CREATE VIRTUAL TABLE ${tableName} USING fts5(text, content = '', contentless_delete = 1,
      detail = none, tokenize = 'unicode61 remove_diacritics 2')`,
    ...createTriggers(tableName, recordTable, insertRow, deleteRow),
  ];
}

function createTriggers(tableName, recordTable, insertSql, deleteSql) {
  return [
    `CREATE TRIGGER ${tableName}_insert AFTER INSERT ON ${recordTable} BEGIN ${insertSql} END`,
    `CREATE TRIGGER ${tableName}_update AFTER UPDATE ON ${recordTable}
      BEGIN ${deleteSql} ${insertSql} END`,
    `CREATE TRIGGER ${tableName}_delete AFTER DELETE ON ${recordTable} BEGIN ${deleteSql} END`,
  ];
}

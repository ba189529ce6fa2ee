import { selectMatchKeys } from '../matchKeys';
import { createRecordTable, defineTextColumn } from './recordTable';

const MATCHED_FIELD_PATHS = [
  ...['sortKey', 'city', 'email', 'otherEmails', 'phone', 'mobilePhone'],
  ...['socialUrls', 'regNo', 'website'],
].map((fieldName) => `'$.${fieldName}'`);

/**
 * Returns the statements for two tables that triggers maintain: `<entity>_match_keys` with the keys
 * of every record, and `<entity>_shared_keys` with the keys that more than one record has.
 */
function createMatchTables(entity) {
  const keyTable = `${entity}_match_keys`;
  const sharedTable = `${entity}_shared_keys`;
  const hasKeyOf = (row) => `kind = ${row}.kind AND value = ${row}.value`;
  const getMatchedFields = (row) => `json_extract(${row}.data, ${MATCHED_FIELD_PATHS.join(', ')})`;
  const insertKeys = `INSERT INTO ${keyTable} (kind, value, row_id)
    SELECT kind, value, new.row_id FROM (${selectMatchKeys(entity, 'new.data')})
    WHERE true ON CONFLICT DO NOTHING;`;
  const deleteKeys = `DELETE FROM ${keyTable}
    WHERE row_id = old.row_id AND (kind, value) IN (${selectMatchKeys(entity, 'old.data')});`;

  return [
    `CREATE TABLE ${keyTable} (kind INTEGER NOT NULL, value TEXT NOT NULL, row_id INTEGER NOT NULL,
      PRIMARY KEY (kind, value, row_id)) WITHOUT ROWID`,
    `CREATE TABLE ${sharedTable} (kind INTEGER NOT NULL, value TEXT NOT NULL,
      PRIMARY KEY (kind, value)) WITHOUT ROWID`,

    `CREATE TRIGGER ${keyTable}_insert AFTER INSERT ON ${entity} BEGIN ${insertKeys} END`,
    `CREATE TRIGGER ${keyTable}_update AFTER UPDATE ON ${entity}
      WHEN ${getMatchedFields('old')} <> ${getMatchedFields('new')}
      BEGIN ${deleteKeys} ${insertKeys} END`,
    `CREATE TRIGGER ${keyTable}_delete AFTER DELETE ON ${entity} BEGIN ${deleteKeys} END`,

    `CREATE TRIGGER ${sharedTable}_insert BEFORE INSERT ON ${keyTable}
      WHEN EXISTS (SELECT 1 FROM ${keyTable} WHERE ${hasKeyOf('new')} AND row_id <> new.row_id)
        AND NOT EXISTS (SELECT 1 FROM ${sharedTable} WHERE ${hasKeyOf('new')})
      BEGIN INSERT INTO ${sharedTable} (kind, value) VALUES (new.kind, new.value); END`,
    `CREATE TRIGGER ${sharedTable}_delete AFTER DELETE ON ${keyTable}
      WHEN NOT EXISTS (SELECT 1 FROM ${keyTable} WHERE ${hasKeyOf('old')} LIMIT 1 OFFSET 1)
      BEGIN DELETE FROM ${sharedTable} WHERE ${hasKeyOf('old')}; END`,

    `INSERT INTO ${keyTable} (kind, value, row_id)
      SELECT entry.value ->> 0, entry.value ->> 1, record.row_id FROM ${entity} AS record,
        json_each((SELECT json_group_array(json_array(kind, value))
          FROM (${selectMatchKeys(entity, 'record.data')}))) AS entry
      WHERE true ON CONFLICT DO NOTHING`,
  ];
}

export const duplicatesMigration = [
  ...createMatchTables('contacts'),
  ...createMatchTables('organizations'),
  createRecordTable('distinct_pairs', [
    defineTextColumn('first_id', 'firstId'),
    defineTextColumn('second_id', 'secondId'),
  ]),
  'CREATE INDEX distinct_pairs_ids ON distinct_pairs (first_id, second_id)',
];

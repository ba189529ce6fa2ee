import { createRecordTable, defineTextColumn } from './recordTable';

export const networkMigration = [
  createRecordTable('connections', [
    defineTextColumn('from_type', 'fromType'),
    defineTextColumn('from_id', 'fromId'),
    defineTextColumn('to_type', 'toType'),
    defineTextColumn('to_id', 'toId'),
    defineTextColumn('kind', 'kind'),
  ]),
  'CREATE INDEX connections_from ON connections (from_id)',
  'CREATE INDEX connections_to ON connections (to_id)',

  // The map reads all positions from these without touching the records.
  'CREATE INDEX contacts_position ON contacts (lat, lng, owner_id, id)',
  'CREATE INDEX organizations_position ON organizations (lat, lng, owner_id, id)',
];

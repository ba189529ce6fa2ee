import { createRecordTable } from './recordTable';

export const privacyMigration = [
  createRecordTable('erasures'),
  'CREATE INDEX erasures_sync_timestamp ON erasures (sync_timestamp)',
];

import { createRecordTable } from './recordTable';

export const privacyMigration = [createRecordTable('erasures')];

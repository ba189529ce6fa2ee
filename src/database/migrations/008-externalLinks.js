import { createRecordTable } from './recordTable';

export const externalLinksMigration = [createRecordTable('external_links')];

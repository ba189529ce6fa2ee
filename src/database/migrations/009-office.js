import { createRecordTable } from './recordTable';

export const officeMigration = [createRecordTable('queries'), createRecordTable('word_templates')];

import { createRecordTable, defineTextColumn } from './recordTable';

export const campaignsMigration = [
  createRecordTable('campaigns', [
    defineTextColumn('status', 'status'),
    defineTextColumn('start_date', 'startDate'),
  ]),
  'CREATE INDEX campaigns_start_date ON campaigns (start_date)',
];

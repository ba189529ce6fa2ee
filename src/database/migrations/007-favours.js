import { createRecordTable, defineTextColumn } from './recordTable';

export const favoursMigration = [
  createRecordTable('favours', [
    defineTextColumn('contact_id', 'contactId'),
    defineTextColumn('direction', 'direction'),
    defineTextColumn('date', 'date'),
    defineTextColumn('value', 'value'),
  ]),
  'CREATE INDEX favours_contact ON favours (contact_id, date)',
  'CREATE INDEX favours_date ON favours (date)',
];

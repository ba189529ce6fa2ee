import {
  createRecordTable,
  createWordIndex,
  defineInstantColumn,
  defineTextColumn,
} from './recordTable';

export const documentsMigration = [
  createRecordTable('documents', [
    defineTextColumn('title', 'title'),
    defineTextColumn('category', 'category'),
    defineTextColumn('linked_type', 'linkedType'),
    defineTextColumn('linked_id', 'linkedId'),
    defineInstantColumn('uploaded_at', 'uploadedAt'),
  ]),
  `CREATE INDEX documents_listed ON documents (uploaded_at, id)
    WHERE linked_type <> 'correspondence'`,
  `CREATE INDEX documents_category ON documents (category, uploaded_at, id)
    WHERE linked_type <> 'correspondence'`,
  'CREATE INDEX documents_linked ON documents (linked_id, uploaded_at, id)',
  ...createWordIndex({
    tableName: 'document_words',
    recordTable: 'documents',
    fieldNames: ['title', 'fileName', 'category'],
  }),

  createRecordTable('notifications', [
    defineInstantColumn('created_at', 'createdAt'),
    defineInstantColumn('read_at', 'readAt'),
  ]),
  'CREATE INDEX notifications_created_at ON notifications (created_at, id)',
  'CREATE INDEX notifications_unread ON notifications (created_at, id) WHERE read_at IS NULL',
];

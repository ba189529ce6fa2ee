import {
  createIdListTable,
  createRecordTable,
  defineInstantColumn,
  defineTextColumn,
} from './recordTable';

// The start of the key under which the content of a message is stored for offline reading.
const CONTENT_KEY_PREFIX = `'response:{"method":"get","url":"/correspondence/' || old.id`;

export const mailMigration = [
  createRecordTable('templates'),
  createRecordTable('mail_signatures'),
  createRecordTable('outgoing_mails', [defineTextColumn('status', 'status')]),
  `CREATE INDEX outgoing_mails_unsent ON outgoing_mails (status) WHERE status <> 'sent'`,
  createRecordTable('bounces', [
    defineTextColumn('contact_id', 'contactId'),
    defineTextColumn('email', 'email'),
  ]),
  'CREATE INDEX bounces_contact ON bounces (contact_id)',
  'CREATE INDEX bounces_email ON bounces (email)',

  createRecordTable('correspondence', [
    defineTextColumn('thread_id', 'threadId'),
    defineTextColumn('status', 'status'),
    defineTextColumn('kind', 'kind'),
    defineTextColumn('channel', 'channel'),
    defineTextColumn('direction', 'direction'),
    defineTextColumn('user_id', 'userId'),
    defineTextColumn('organization_id', 'organizationId'),
    defineTextColumn('sale_id', 'saleId'),
    defineInstantColumn('sent_at', 'sentAt'),
  ]),
  'CREATE INDEX correspondence_status ON correspondence (status, sent_at, id)',
  'CREATE INDEX correspondence_thread ON correspondence (thread_id, sent_at, id)',
  'CREATE INDEX correspondence_channel ON correspondence (channel, status, sent_at, id)',
  'CREATE INDEX correspondence_user ON correspondence (user_id, status, sent_at, id)',
  'CREATE INDEX correspondence_organization ON correspondence (organization_id, status, sent_at, id)',
  'CREATE INDEX correspondence_sale ON correspondence (sale_id, status, sent_at, id)',
  ...createIdListTable({
    tableName: 'correspondence_contacts',
    recordTable: 'correspondence',
    recordColumn: 'correspondence_id',
    idColumn: 'contact_id',
    fieldName: 'contactIds',
  }),
  `CREATE TRIGGER correspondence_content_delete AFTER DELETE ON correspondence BEGIN
    DELETE FROM local_values WHERE key BETWEEN ${CONTENT_KEY_PREFIX} AND ${CONTENT_KEY_PREFIX} || '~';
  END`,
];

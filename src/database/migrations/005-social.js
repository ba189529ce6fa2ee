import {
  createIdListTable,
  createRecordTable,
  defineInstantColumn,
  defineTextColumn,
} from './recordTable';

export const socialMigration = [
  ...createIdListTable({
    tableName: 'contact_profiles',
    recordTable: 'contacts',
    recordColumn: 'contact_id',
    idColumn: 'url',
    fieldName: 'socialUrls',
  }),
  ...createIdListTable({
    tableName: 'organization_profiles',
    recordTable: 'organizations',
    recordColumn: 'organization_id',
    idColumn: 'url',
    fieldName: 'socialUrls',
  }),

  createRecordTable('acquaintances', [
    defineTextColumn('contact_id', 'contactId'),
    defineTextColumn('user_id', 'userId'),
    defineTextColumn('since', 'since'),
  ]),
  'CREATE INDEX acquaintances_contact ON acquaintances (contact_id, user_id)',
  'CREATE INDEX acquaintances_user ON acquaintances (user_id, contact_id)',

  createRecordTable('job_suggestions', [
    defineTextColumn('contact_id', 'contactId'),
    defineTextColumn('status', 'status'),
    defineInstantColumn('created_at', 'createdAt'),
  ]),
  `CREATE INDEX job_suggestions_open ON job_suggestions (created_at, id) WHERE status = 'open'`,
  'CREATE INDEX job_suggestions_contact ON job_suggestions (contact_id)',

  createRecordTable('feeds', [
    defineTextColumn('contact_id', 'contactId'),
    defineTextColumn('organization_id', 'organizationId'),
    defineTextColumn('status', 'status'),
  ]),
  'CREATE INDEX feeds_contact ON feeds (contact_id)',
  'CREATE INDEX feeds_organization ON feeds (organization_id)',

  createRecordTable('posts', [
    defineTextColumn('feed_id', 'feedId'),
    defineInstantColumn('published_at', 'publishedAt'),
  ]),
  'CREATE INDEX posts_published_at ON posts (published_at, id)',
  'CREATE INDEX posts_feed ON posts (feed_id, published_at)',
];

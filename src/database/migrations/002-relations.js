import {
  createIdListTable,
  createRecordTable,
  createWordIndex,
  defineInstantColumn,
  defineIntegerColumn,
  defineRealColumn,
  defineTextColumn,
} from './recordTable';

const workspaceTables = [
  createRecordTable('users', [
    defineTextColumn('name', 'name'),
    defineIntegerColumn('active', 'active'),
  ]),
  createRecordTable('workspaces'),
  createRecordTable('preferences'),
  createRecordTable('labels', [defineTextColumn('name', 'name')]),
  createRecordTable('activity_types', [defineTextColumn('name', 'name')]),
];

const organizationTables = [
  createRecordTable('organizations', [
    defineTextColumn('sort_key', 'sortKey'),
    defineTextColumn('name', 'name'),
    defineTextColumn('city', 'city'),
    defineTextColumn('owner_id', 'ownerId'),
    defineTextColumn('parent_id', 'parentId'),
    defineRealColumn('lat', 'lat'),
    defineRealColumn('lng', 'lng'),
    defineInstantColumn('created_at', 'createdAt'),
  ]),
  'CREATE INDEX organizations_sort_key ON organizations (sort_key, id)',
  'CREATE INDEX organizations_owner ON organizations (owner_id, sort_key, id)',
  'CREATE INDEX organizations_parent ON organizations (parent_id) WHERE parent_id IS NOT NULL',
  'CREATE INDEX organizations_created_at ON organizations (created_at, id)',
  ...createIdListTable({
    tableName: 'organization_labels',
    recordTable: 'organizations',
    recordColumn: 'organization_id',
    idColumn: 'label_id',
    fieldName: 'labels',
  }),
  ...createWordIndex({
    tableName: 'organization_words',
    recordTable: 'organizations',
    fieldNames: ['sortKey', 'city'],
  }),
];

const contactTables = [
  createRecordTable('contacts', [
    defineTextColumn('sort_key', 'sortKey'),
    defineTextColumn('first_name', 'firstName'),
    defineTextColumn('last_name', 'lastName'),
    `email_key TEXT AS (nullif(lower(trim(json_extract(data, '$.email'))), '')) STORED`,
    defineTextColumn('owner_id', 'ownerId'),
    defineIntegerColumn('attention_threshold_days', 'attentionThresholdDays'),
    defineRealColumn('lat', 'lat'),
    defineRealColumn('lng', 'lng'),
    defineInstantColumn('last_activity_at', 'lastActivityAt'),
    defineInstantColumn('created_at', 'createdAt'),
  ]),
  'CREATE INDEX contacts_sort_key ON contacts (sort_key, id)',
  'CREATE INDEX contacts_owner ON contacts (owner_id, sort_key, id)',
  'CREATE INDEX contacts_email ON contacts (email_key) WHERE email_key IS NOT NULL',
  'CREATE INDEX contacts_created_at ON contacts (created_at, id)',
  'CREATE INDEX contacts_last_activity ON contacts (last_activity_at, id)',
  'CREATE INDEX contacts_owner_last_activity ON contacts (owner_id, last_activity_at, id)',
  `CREATE INDEX contacts_own_threshold ON contacts (attention_threshold_days)
    WHERE attention_threshold_days IS NOT NULL`,
  ...createIdListTable({
    tableName: 'contact_labels',
    recordTable: 'contacts',
    recordColumn: 'contact_id',
    idColumn: 'label_id',
    fieldName: 'labels',
  }),
  ...createWordIndex({
    tableName: 'contact_words',
    recordTable: 'contacts',
    fieldNames: ['sortKey', 'email'],
  }),
];

const employmentTables = [
  createRecordTable('employments', [
    defineTextColumn('contact_id', 'contactId'),
    defineTextColumn('organization_id', 'organizationId'),
    defineTextColumn('role_title', 'roleTitle'),
    defineTextColumn('start_date', 'startDate'),
    defineTextColumn('end_date', 'endDate'),
    defineIntegerColumn('is_primary', 'isPrimary'),
  ]),
  'CREATE INDEX employments_contact ON employments (contact_id)',
  'CREATE INDEX employments_organization ON employments (organization_id, end_date)',
];

const activityTables = [
  createRecordTable('activities', [
    defineTextColumn('type', 'type'),
    defineTextColumn('owner_id', 'ownerId'),
    defineTextColumn('contact_id', 'contactId'),
    defineTextColumn('organization_id', 'organizationId'),
    defineTextColumn('sale_id', 'saleId'),
    defineIntegerColumn('done', 'done'),
    defineIntegerColumn('duration_min', 'durationMin'),
    defineIntegerColumn('reminder_min', 'reminderMin'),
    defineInstantColumn('start_at', 'startAt'),
  ]),
  'CREATE INDEX activities_start_at ON activities (start_at)',
  'CREATE INDEX activities_owner ON activities (owner_id, start_at)',
  'CREATE INDEX activities_open ON activities (start_at) WHERE done = 0',
  'CREATE INDEX activities_owner_open ON activities (owner_id, start_at) WHERE done = 0',
  'CREATE INDEX activities_long ON activities (start_at) WHERE duration_min > 1440',
  `CREATE INDEX activities_reminder ON activities (owner_id, start_at)
    WHERE done = 0 AND reminder_min IS NOT NULL`,
  `CREATE INDEX activities_contact ON activities (contact_id, start_at)
    WHERE contact_id IS NOT NULL`,
  `CREATE INDEX activities_organization ON activities (organization_id, start_at)
    WHERE organization_id IS NOT NULL`,
  'CREATE INDEX activities_sale ON activities (sale_id, start_at) WHERE sale_id IS NOT NULL',
  ...createIdListTable({
    tableName: 'activity_attendees',
    recordTable: 'activities',
    recordColumn: 'activity_id',
    idColumn: 'contact_id',
    fieldName: 'attendeeIds',
  }),
];

export const relationsMigration = [
  ...workspaceTables,
  ...organizationTables,
  ...contactTables,
  ...employmentTables,
  ...activityTables,
];

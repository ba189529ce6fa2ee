import {
  createRecordTable,
  createWordIndex,
  defineInstantColumn,
  defineIntegerColumn,
  defineTextColumn,
} from './recordTable';

export const salesMigration = [
  createRecordTable('sales', [
    defineTextColumn('sort_key', 'sortKey'),
    defineTextColumn('title', 'title'),
    defineTextColumn('organization_id', 'organizationId'),
    defineTextColumn('contact_id', 'contactId'),
    defineTextColumn('owner_id', 'ownerId'),
    defineTextColumn('stage', 'stage'),
    `is_open INTEGER AS (json_extract(data, '$.stage') NOT IN ('won', 'lost')) STORED`,
    defineTextColumn('currency', 'currency'),
    defineTextColumn('exchange_rate', 'exchangeRate'),
    // No currency has more than three decimals, so whole thousandths add up exactly.
    `amount_thousandths INTEGER AS (round(json_extract(data, '$.amount') * 1000)) STORED`,
    defineTextColumn('expected_close', 'expectedClose'),
    defineTextColumn('follow_up_date', 'followUpDate'),
    defineTextColumn('valid_until', 'validUntil'),
    defineInstantColumn('opened_at', 'openedAt'),
    defineInstantColumn('closed_at', 'closedAt'),
  ]),
  'CREATE INDEX sales_sort_key ON sales (sort_key, id)',
  'CREATE INDEX sales_opened_at ON sales (opened_at, id)',
  'CREATE INDEX sales_expected_close ON sales (expected_close, id)',
  'CREATE INDEX sales_organization ON sales (organization_id)',
  'CREATE INDEX sales_contact ON sales (contact_id) WHERE contact_id IS NOT NULL',
  // With owner_id last, a list of one owner's sales passes over the others without reading them.
  'CREATE INDEX sales_stage_expected_close ON sales (stage, expected_close, id, owner_id)',
  'CREATE INDEX sales_stage_closed_at ON sales (stage, closed_at, id, owner_id)',
  `CREATE INDEX sales_follow_up ON sales (follow_up_date, expected_close, id, owner_id)
    WHERE is_open = 1`,
  'CREATE INDEX sales_valid_until ON sales (valid_until, id, owner_id) WHERE is_open = 1',
  `CREATE INDEX sales_totals
    ON sales (stage, currency, exchange_rate, amount_thousandths, owner_id, closed_at)`,
  ...createWordIndex({ tableName: 'sale_words', recordTable: 'sales', fieldNames: ['sortKey'] }),

  createRecordTable('sale_participants', [
    defineTextColumn('sale_id', 'saleId'),
    defineTextColumn('contact_id', 'contactId'),
  ]),
  'CREATE INDEX sale_participants_sale ON sale_participants (sale_id)',
  'CREATE INDEX sale_participants_contact ON sale_participants (contact_id)',

  createRecordTable('proposals', [
    defineTextColumn('sale_id', 'saleId'),
    defineIntegerColumn('version', 'version'),
    defineInstantColumn('created_at', 'createdAt'),
  ]),
  'CREATE INDEX proposals_sale ON proposals (sale_id, version)',
  'CREATE INDEX proposals_created_at ON proposals (created_at)',

  createRecordTable('products'),
  createRecordTable('lost_reasons'),
  createRecordTable('exchange_rates', [
    defineTextColumn('currency', 'currency'),
    defineTextColumn('rate', 'rate'),
  ]),
  createRecordTable('sales_targets', [defineTextColumn('month', 'month')]),
  'CREATE INDEX sales_targets_month ON sales_targets (month)',
];

import { getTableName } from '../../../database';
import { openDatabase } from '../../../database/openDatabase';
import { createFakeSqlite } from '../../../testing/createFakeSqlite';
import { buildRecord, TEST_COLLEAGUE, TEST_WORKSPACE } from '../../../testing/records';
import { getToday } from '../../../utils/format';
import { listFlags } from '../rules/attention';
import { buildSale, buildSalesRecord, getDate, organization } from '../../../testing/sales';
import { selectBreakdownPage } from './localBreakdown';
import { selectDueSales, selectMonitorPage } from './monitor';
import { selectSalePage, selectSaleTotals } from './saleLists';

const today = getToday();
const getTitles = (sales) => sales.map((sale) => sale.title);

async function createDatabase(recordsByEntity) {
  const database = await openDatabase(createFakeSqlite(), 'sales.sqlite');
  const allRecords = {
    workspaces: [TEST_WORKSPACE],
    organizations: [organization],
    ...recordsByEntity,
  };
  await database.executeBatch(
    Object.entries(allRecords).flatMap(([entity, records]) =>
      records.map((record) => [
        `INSERT INTO ${getTableName(entity)} (id, sync_timestamp, data) VALUES (?, 1, ?)`,
        [record.id, JSON.stringify(record)],
      ]),
    ),
  );
  return database;
}

function buildActivity(sale, fields) {
  const startAt = new Date().toISOString();
  return buildRecord('activities', {
    type: 'call',
    subject: 'Call',
    saleId: sale.id,
    startAt,
    ...fields,
  });
}

describe('the monitor', () => {
  const plannedSale = buildSale({ title: 'Activity planned', followUpDate: null });
  const records = {
    sales: [
      plannedSale,
      buildSale({ title: 'Later' }),
      buildSale({ title: 'No next step', followUpDate: null }),
      buildSale({ title: 'Expiring', validUntil: getDate(7) }),
      buildSale({ title: 'Today', followUpDate: today, validUntil: getDate(1) }),
      buildSale({ title: 'A day late', followUpDate: getDate(-1), ownerId: TEST_COLLEAGUE.id }),
      buildSale({ title: 'A week late', followUpDate: getDate(-7) }),
      buildSale({ title: 'Won', followUpDate: getDate(-9), stage: 'won' }),
    ],
    activities: [buildActivity(plannedSale)],
  };

  test('lists each open sale once, by urgency', async () => {
    const page = await selectMonitorPage(await createDatabase(records), { today });

    expect(getTitles(page.items)).toEqual([
      'A week late',
      'A day late',
      'Today',
      'Expiring',
      'No next step',
      'Later',
      'Activity planned',
    ]);
  });

  test('gives Home the due and expiring sales of one owner', async () => {
    const scope = { today, ownerId: plannedSale.ownerId, limit: 5 };

    const actual = await selectDueSales(await createDatabase(records), scope);

    expect(getTitles(actual)).toEqual(['A week late', 'Today', 'Expiring']);
  });

  test('pages across groups without a gap or a repeat', async () => {
    const sales = Array.from({ length: 50 }, (_, index) =>
      buildSale({ followUpDate: getDate(index - 20) }),
    );
    const database = await createDatabase({ sales });

    const firstPage = await selectMonitorPage(database, { today });
    const lastPage = await selectMonitorPage(database, { today }, firstPage.nextCursor);

    const actual = [...firstPage.items, ...lastPage.items].map((sale) => sale.id);
    expect(actual).toEqual(sales.map((sale) => sale.id));
  });
});

describe('totals', () => {
  const sales = [buildSale(), buildSale({ amount: '100000', currency: 'JPY' })];
  const yenRate = buildSalesRecord('exchange-rates', { currency: 'JPY', rate: '0.006' });
  const selectAmounts = async (records) =>
    (await selectSaleTotals(await createDatabase(records), {})).amounts;

  test('keep a currency without a rate apart', async () => {
    expect(await selectAmounts({ sales })).toEqual([
      { currency: 'EUR', amount: '1000.00' },
      { currency: 'JPY', amount: '100000' },
    ]);
  });

  test('convert at the current rate', async () => {
    const actual = await selectAmounts({ sales, 'exchange-rates': [yenRate] });

    expect(actual).toEqual([{ currency: 'EUR', amount: '1600.00' }]);
  });

  test('convert a closed sale at its frozen rate', async () => {
    const won = buildSale({ amount: '1000', currency: 'JPY', stage: 'won', exchangeRate: '0.01' });

    const actual = await selectAmounts({ sales: [won], 'exchange-rates': [yenRate] });

    expect(actual).toEqual([{ currency: 'EUR', amount: '10.00' }]);
  });

  test('round each converted sale, as the server does', async () => {
    const smallSales = [1, 1, 1].map((amount) =>
      buildSale({ amount: `${amount}`, currency: 'JPY' }),
    );

    const actual = await selectAmounts({ sales: smallSales, 'exchange-rates': [yenRate] });

    expect(actual).toEqual([{ currency: 'EUR', amount: '0.03' }]);
  });
});

describe('the list', () => {
  const [leaver, mover] = ['Berg', 'Smit'].map((lastName) => buildRecord('contacts', { lastName }));
  const buildJob = (contact, endDate) =>
    buildRecord('employments', { contactId: contact.id, organizationId: organization.id, endDate });
  const openedAt = new Date(Date.now() - 40 * 86_400_000).toISOString();
  const activeSale = buildSale({ title: 'Café refit', openedAt, contactId: mover.id });
  const records = {
    contacts: [leaver, mover],
    employments: [
      buildJob(leaver, getDate(-1)),
      buildJob(mover, getDate(-1)),
      buildJob(mover, null),
    ],
    activities: [buildActivity(activeSale, { done: true })],
    'sale-participants': [
      buildSalesRecord('sale-participants', { saleId: activeSale.id, contactId: leaver.id }),
    ],
    sales: [
      activeSale,
      buildSale({ title: 'contactDeparture', contactId: leaver.id }),
      buildSale({ title: 'inactive', openedAt }),
      buildSale({ title: 'closeDatePassed', expectedClose: getDate(-1) }),
      buildSale({ title: 'noNextStep', followUpDate: null }),
    ],
  };
  const selectSales = async (filter) =>
    (await selectSalePage(await createDatabase(records), { sort: 'title', ...filter })).items;

  test.each(['contactDeparture', 'inactive', 'closeDatePassed', 'noNextStep'])(
    'filtered on %s holds exactly the sales that show this flag',
    async (flag) => {
      const flaggedSales = (await selectSales({})).filter((sale) =>
        listFlags(sale, today).some(({ key }) => key === flag),
      );

      expect(getTitles(await selectSales({ flag, today }))).toEqual([flag]);
      expect(getTitles(flaggedSales)).toEqual([flag]);
    },
  );

  test('counts archived mail as activity', async () => {
    const sale = buildSale({ openedAt });
    const mail = { saleId: sale.id, kind: 'personal', sentAt: new Date().toISOString() };
    const database = await createDatabase({
      sales: [sale],
      correspondence: [buildRecord('correspondence', mail)],
    });

    expect((await selectSalePage(database, { flag: 'inactive', today })).items).toEqual([]);
  });

  test('finds a title without its accents', async () => {
    expect(getTitles(await selectSales({ searchText: 'cafe' }))).toEqual(['Café refit']);
  });

  test('finds sales by their organization', async () => {
    expect(await selectSales({ searchText: 'mol' })).toHaveLength(5);
  });

  test('of a contact includes the sales that they are involved in', async () => {
    const actual = await selectSales({ contactId: leaver.id });

    expect(getTitles(actual)).toEqual(['Café refit', 'contactDeparture']);
  });
});

test.each([
  ['the monitor', (database) => selectMonitorPage(database, { today, ownerId: TEST_COLLEAGUE.id })],
  ['a board column', (database) => selectSalePage(database, { stages: ['lead'] })],
  ['a column total', (database) => selectSaleTotals(database, { stages: ['lead'] })],
  ['a search', (database) => selectSalePage(database, { searchText: 'mol', sort: 'amount' })],
  [
    'a contact’s sales',
    (database) => selectSalePage(database, { contactId: 'id', sort: 'openFirst' }),
  ],
])('%s scans no large table', async (_name, runQuery) => {
  const database = await createDatabase({});
  const planSteps = [];

  await runQuery({
    async executeSql(sql, parameters) {
      planSteps.push(...(await database.executeSql(`EXPLAIN QUERY PLAN ${sql}`, parameters)));
      return database.executeSql(sql, parameters);
    },
  });

  const largeTableScan =
    /^SCAN (sales|activities|correspondence|contacts|employments|organizations)\b/;
  expect(
    planSteps.map((step) => step.detail).filter((detail) => largeTableScan.test(detail)),
  ).toEqual([]);
});

describe('the sales behind a figure', () => {
  const period = { from: getDate(-5), to: getDate(5), today };
  const closedAt = new Date().toISOString();
  const subsidiary = buildRecord('organizations', { name: 'Wiek', parentId: organization.id });
  const records = {
    organizations: [organization, subsidiary],
    'exchange-rates': [buildSalesRecord('exchange-rates', { currency: 'USD', rate: '0.9' })],
    sales: [
      { title: 'Euros', amount: '10000', probability: 50, expectedClose: getDate(-1) },
      {
        title: 'Dollars',
        amount: '100.05',
        currency: 'USD',
        probability: 25,
        expectedClose: today,
      },
      { title: 'Yen', amount: '90001', currency: 'JPY', probability: 50, expectedClose: today },
      { title: 'Later', amount: '7', organizationId: subsidiary.id, ownerId: TEST_COLLEAGUE.id },
      { title: 'Won', amount: '300', stage: 'won', probability: 100, closedAt },
      { title: 'Won before', stage: 'won', probability: 100, closedAt: '2020-01-01T12:00:00.000Z' },
      {
        title: 'Lost',
        amount: '200',
        stage: 'lost',
        probability: 0,
        closedAt,
        lostReason: 'Price',
      },
    ].map(buildSale),
  };
  const selectPage = async (query) =>
    selectBreakdownPage(await createDatabase(records), { ...period, ...query }, null);

  test('are converted, weighted and rounded per sale, and a currency without a rate stays apart', async () => {
    const { totals } = await selectPage({ figure: 'forecast' });

    expect(totals).toEqual([
      { currency: 'EUR', count: 2, amount: '5022.51' },
      { currency: 'JPY', count: 1, amount: '45001' },
    ]);
  });

  test.each([
    [{ figure: 'projected' }, ['Euros', 'Won', 'Dollars', 'Yen']],
    [{ figure: 'pipeline', currency: 'JPY' }, ['Yen']],
    [{ figure: 'pipeline', ownerId: TEST_COLLEAGUE.id }, ['Later']],
    [{ figure: 'pipeline', concernId: organization.id }, ['Euros', 'Dollars', 'Later', 'Yen']],
    [{ figure: 'pipeline', concernId: subsidiary.id }, ['Later']],
    [{ figure: 'overdue' }, ['Euros']],
    [{ figure: 'won' }, ['Won']],
    [{ figure: 'lost', lostReason: 'Price' }, ['Lost']],
    [{ figure: 'unexplained' }, []],
    [{ figure: 'closed' }, ['Won', 'Lost']],
  ])('for %j are %j', async (query, expected) => {
    const { items } = await selectPage(query);

    expect(getTitles(items.map(({ sale }) => sale))).toEqual(expected);
  });
});

import { createFakeSqlite } from '../testing/createFakeSqlite';
import { createWordQuery } from './createWordQuery';
import { migrations } from './migrations';
import { getDatabaseFileName, openDatabase } from './openDatabase';
import { buildRecordWrites } from './recordStore';

test('applies the missing migrations and keeps the outbox', async () => {
  const sqlite = createFakeSqlite();
  const oldDatabase = await sqlite.openDatabase('a.sqlite');
  await oldDatabase.executeBatch([
    ...migrations[0].map((sql) => [sql]),
    ['PRAGMA user_version = 1'],
    [`INSERT INTO outbox VALUES (1, '{}')`],
  ]);
  await oldDatabase.close();

  const database = await openDatabase(sqlite, 'a.sqlite');

  expect(await database.executeSql('SELECT count(*) AS n FROM contacts')).toEqual([{ n: 0 }]);
  expect(await database.executeSql('SELECT sequence FROM outbox')).toEqual([{ sequence: 1 }]);
});

test('refuses a database from a newer version of the app', async () => {
  const sqlite = createFakeSqlite();
  await (await sqlite.openDatabase('a.sqlite')).executeSql('PRAGMA user_version = 999');

  await expect(openDatabase(sqlite, 'a.sqlite')).rejects.toThrow('version 999 is newer');
});

test('names one file per server and user', () => {
  expect(getDatabaseFileName('https://crm.example:8443/a', 'u1')).toBe(
    'crm.example_8443_a-u1.sqlite',
  );
});

test.each(['brul', 'ZOË br', "o'd", 'zoe@kade', '"zoe" ('])(
  'finds a contact by %s',
  async (text) => {
    const database = await openDatabase(createFakeSqlite(), 'a.sqlite');
    const visibleRecord = { id: 'c1', sortKey: "brule o'dell zoe", email: 'zoe@kade.example' };
    await database.executeBatch(buildRecordWrites('contacts', [{ id: 'c1', visibleRecord }]));

    const rows = await database.executeSql(
      'SELECT id FROM contacts WHERE row_id IN (SELECT rowid FROM contact_words(?))',
      [createWordQuery(text)],
    );

    expect(rows).toEqual([{ id: 'c1' }]);
  },
);

test('lists a repeated id once, also after an update', async () => {
  const database = await openDatabase(createFakeSqlite(), 'a.sqlite');
  const storeLabels = (labels) =>
    database.executeBatch(
      buildRecordWrites('contacts', [{ id: 'c1', visibleRecord: { id: 'c1', labels } }]),
    );

  await storeLabels(['a', 'a']);
  await storeLabels(['b', 'b']);

  const rows = await database.executeSql(
    `SELECT label_id FROM contact_labels WHERE contact_id = 'c1'`,
  );
  expect(rows).toEqual([{ label_id: 'b' }]);
});

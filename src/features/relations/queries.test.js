import { openDatabase } from '../../database/openDatabase';
import { createFakeSqlite } from '../../testing/createFakeSqlite';
import { buildRecord } from '../../testing/records';
import { EMPTY_FILTER } from './listOptions';
import { selectRelationPage } from './queries';

async function createDatabase(recordsByEntity) {
  const database = await openDatabase(createFakeSqlite(), 'test.sqlite');
  for (const [entity, records] of Object.entries(recordsByEntity)) {
    await database.executeSql(
      `INSERT INTO ${entity} (id, sync_timestamp, data) SELECT value ->> 'id', 0, value FROM json_each(?)`,
      [JSON.stringify(records.map((fields) => buildRecord(entity, fields)))],
    );
  }
  return database;
}

function selectPage(database, { filter, ...criteria }, cursor = null) {
  const defaults = { entity: 'contacts', sort: 'name', letter: null };
  const argument = { ...defaults, ...criteria, filter: { ...EMPTY_FILTER, ...filter } };
  return selectRelationPage(database, argument, cursor);
}

/** Returns `count` contacts with the same name for each of `lastNames`. */
function repeatContacts(lastNames, count, fields) {
  return lastNames.flatMap((lastName) => Array(count).fill({ lastName, ...fields }));
}

function listLastNames(page) {
  return page.items.map((contact) => contact.lastName);
}

test('starts a jump at the first name of the letter', async () => {
  const database = await createDatabase({ contacts: repeatContacts(['Berg', 'Kok', 'Smit'], 70) });

  const { items, letterIndex } = await selectPage(database, { letter: 'K' });

  expect([items[letterIndex - 1].lastName, items[letterIndex].lastName]).toEqual(['Berg', 'Kok']);
});

test('ends a jump past the last name on that name', async () => {
  const database = await createDatabase({ contacts: [{ lastName: 'Berg' }, { lastName: 'Kok' }] });

  const { items, letterIndex } = await selectPage(database, { letter: 'Z' });

  expect(items[letterIndex].lastName).toBe('Kok');
});

test('reaches each of many equal names once when paging both ways from a jump', async () => {
  const database = await createDatabase({ contacts: repeatContacts(['Berg', 'Kok'], 150) });
  const pages = [await selectPage(database, { letter: 'K' })];

  while (pages[0].previousCursor) {
    pages.unshift(await selectPage(database, { letter: 'K' }, pages[0].previousCursor));
  }
  while (pages.at(-1).nextCursor) {
    pages.push(await selectPage(database, { letter: 'K' }, pages.at(-1).nextCursor));
  }

  const ids = pages.flatMap((page) => page.items.map((contact) => contact.id));
  expect([ids.length, new Set(ids).size]).toEqual([300, 300]);
});

test('lists a contact without any activity first as longest out of touch', async () => {
  const database = await createDatabase({
    contacts: [{ lastName: 'Berg', lastActivityAt: '2020-01-01T00:00:00Z' }, { lastName: 'Kok' }],
  });

  const page = await selectPage(database, { sort: 'oldestActivity' });

  expect(listLastNames(page)).toEqual(['Kok', 'Berg']);
});

test.each([1, 2500])('filters by a label that %i contacts have', async (labelledCount) => {
  const database = await createDatabase({
    contacts: [{ lastName: 'Berg' }, ...repeatContacts(['Kok'], labelledCount, { labels: ['a'] })],
  });

  const page = await selectPage(database, { filter: { labelIds: ['a'] } });

  expect(new Set(listLastNames(page))).toEqual(new Set(['Kok']));
});

test('filters contacts to those who now work anywhere in a concern', async () => {
  const database = await createDatabase({
    organizations: [
      { id: 'group', name: 'Group' },
      { id: 'child', name: 'Child', parentId: 'group' },
      { id: 'grandchild', name: 'Grandchild', parentId: 'child' },
      { id: 'other', name: 'Other' },
    ],
    contacts: ['Berg', 'Kok', 'Smit'].map((lastName) => ({ id: lastName, lastName })),
    employments: [
      { contactId: 'Berg', organizationId: 'grandchild' },
      { contactId: 'Kok', organizationId: 'group', endDate: '2020-01-01' },
      { contactId: 'Smit', organizationId: 'other' },
    ],
  });

  const page = await selectPage(database, { filter: { concernId: 'group' } });

  expect(listLastNames(page)).toEqual(['Berg']);
});

test('shows the primary employment as the position, ahead of a later one', async () => {
  const employment = { contactId: 'bo', organizationId: 'kade' };
  const database = await createDatabase({
    organizations: [{ id: 'kade', name: 'Kade' }],
    contacts: [{ id: 'bo', lastName: 'Smit' }],
    employments: [
      { ...employment, roleTitle: 'Buyer', startDate: '2015-01-01', isPrimary: true },
      { ...employment, roleTitle: 'Adviser', startDate: '2020-01-01' },
    ],
  });

  const { items } = await selectPage(database, {});

  expect(items[0].position.roleTitle).toBe('Buyer');
});

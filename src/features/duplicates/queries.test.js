import { openTestAccount } from '../../testing/openTestAccount';
import { buildRecord } from '../../testing/records';
import { selectDuplicatePairs } from './queries';

async function listMatchKinds(entity, fieldsList) {
  const records = fieldsList.map((fields) => buildRecord(entity, fields));
  const { getAccount } = await openTestAccount({ records: { [entity]: records } });
  const { items } = await selectDuplicatePairs(getAccount().database, entity, null);
  return [...new Map(items.map((pair) => [pair.id, pair.kinds])).values()];
}

test.each([
  ['a name in other case and accents', { lastName: 'Brûlé' }, { lastName: 'BRULE' }, ['name']],
  [
    'a number in another notation',
    { phone: '+31 (0)20 123 4567' },
    { mobilePhone: '020-1234567' },
    ['phone'],
  ],
  [
    'an address among the other e-mails',
    { email: 'bo@kade.example' },
    { otherEmails: ['bo@kade.example'] },
    ['email'],
  ],
  [
    'a profile',
    { socialUrls: { x: 'https://x.com/Bo' } },
    { socialUrls: { x: 'https://x.com/bo' } },
    ['profile'],
  ],
])('pairs contacts that share %s', async (_name, first, second, expected) => {
  const contacts = [
    { lastName: 'Berg', ...first },
    { lastName: 'Smit', ...second },
  ];

  expect(await listMatchKinds('contacts', contacts)).toEqual([expected]);
});

test.each([
  ['a name without legal form', { name: 'Kade B.V.' }, { name: 'kade' }, ['name']],
  ['a registration number', { regNo: '12.345.678' }, { regNo: '12345678' }, ['regNo']],
  [
    'a domain',
    { website: 'https://www.kade.example/nl' },
    { website: 'http://kade.example' },
    ['website'],
  ],
])('pairs organizations that share %s', async (_name, first, second, expected) => {
  const organizations = [
    { name: 'Kade', ...first },
    { name: 'Molen', ...second },
  ];

  expect(await listMatchKinds('organizations', organizations)).toEqual([expected]);
});

test('does not pair colleagues who share an office number', async () => {
  const contacts = ['Berg', 'Smit'].map((lastName) => ({ lastName, phone: '020 123 4567' }));

  expect(await listMatchKinds('contacts', contacts)).toEqual([]);
});

test('does not pair organizations with different registration numbers', async () => {
  const organizations = ['1', '2'].map((regNo) => ({ name: 'Kade', regNo }));

  expect(await listMatchKinds('organizations', organizations)).toEqual([]);
});

test('pairs contacts with a common name only within one city', async () => {
  const cities = ['Delft', 'Delft', 'Gouda', 'Breda', 'Venlo'];
  const contacts = cities.map((city) => ({ firstName: 'Jan', lastName: 'de Vries', city }));

  expect(await listMatchKinds('contacts', contacts)).toEqual([['nameInCity', 'name']]);
});

test('drops a pair once one of the two is renamed', async () => {
  const contacts = [1, 2].map(() => buildRecord('contacts', { lastName: 'Berg' }));
  const account = (await openTestAccount({ records: { contacts } })).getAccount();

  await account.recordWriter.updateRecord('contacts', contacts[0], { lastName: 'Smit' });

  expect((await selectDuplicatePairs(account.database, 'contacts', null)).items).toEqual([]);
});

// A released migration calls these functions, so a change of their SQL takes a new migration.

/** What two records can have in common, from the strongest sign of a duplicate to the weakest. */
export const MATCH_KINDS = {
  regNo: 1,
  email: 2,
  profile: 3,
  nameInCity: 4,
  phone: 5,
  name: 6,
  website: 7,
};

// With and without a country code, a number ends in the same nine digits.
const PHONE_DIGIT_COUNT = 9;
const MIN_PHONE_DIGIT_COUNT = 7;

const LEGAL_FORMS = [
  ...['ab', 'ag', 'aps', 'as', 'asa', 'bv', 'bvba', 'co', 'corp', 'corporation', 'cv', 'gmbh'],
  ...['gmbh & co kg', 'inc', 'kg', 'limited', 'llc', 'llp', 'ltd', 'nv', 'oy', 'plc', 'pty ltd'],
  ...['sa', 'sarl', 'sas', 'se', 'sl', 'sp z oo', 'spa', 'sro', 'srl', 'ug', 'vof'],
];

function removeTexts(expression, texts) {
  return texts.reduce((inner, text) => `replace(${inner}, '${text}', '')`, expression);
}

function selectKey(kind, expression, source = '') {
  return `SELECT ${MATCH_KINDS[kind]} AS kind, ${expression} AS value ${source}`;
}

function selectPhoneKey(phone) {
  const digits = removeTexts(phone, [' ', '-', '.', '/', '(', ')', '+']);
  return selectKey(
    'phone',
    `substr(digits, -${PHONE_DIGIT_COUNT})`,
    `FROM (SELECT ${digits} AS digits) WHERE length(digits) >= ${MIN_PHONE_DIGIT_COUNT}`,
  );
}

function listSharedKeys(data) {
  return [
    selectKey('email', `lower(trim(${data} ->> 'email'))`),
    selectKey('profile', `lower(rtrim(value, '/'))`, `FROM json_each(${data}, '$.socialUrls')`),
    selectPhoneKey(`${data} ->> 'phone'`),
  ];
}

function listContactKeys(data) {
  const name = removeTexts(`${data} ->> 'sortKey'`, [' ', '-', '.']);
  return [
    selectKey('name', name),
    selectKey('nameInCity', `${name} || '|' || nullif(lower(${data} ->> 'city'), '')`),
    selectKey('email', 'lower(value)', `FROM json_each(${data}, '$.otherEmails')`),
    selectPhoneKey(`${data} ->> 'mobilePhone'`),
    ...listSharedKeys(data),
  ];
}

function listOrganizationKeys(data) {
  const name = removeTexts(`${data} ->> 'sortKey'`, ['.', ',', '/']);
  const legalFormLength = `(SELECT coalesce(max(length(value)), 0)
    FROM json_each('${JSON.stringify(LEGAL_FORMS)}') WHERE name LIKE '% ' || value)`;
  const bareName = removeTexts(`substr(name, 1, length(name) - ${legalFormLength})`, [' ', '-']);
  const url = removeTexts(`lower(trim(${data} ->> 'website'))`, ['https://', 'http://', 'www.']);
  return [
    selectKey('regNo', removeTexts(`lower(${data} ->> 'regNo')`, [' ', '-', '.'])),
    selectKey('name', bareName, `FROM (SELECT ${name} AS name)`),
    selectKey(
      'website',
      `substr(url, 1, instr(url || '/', '/') - 1)`,
      `FROM (SELECT ${url} AS url)`,
    ),
    ...listSharedKeys(data),
  ];
}

const KEY_LISTS = { contacts: listContactKeys, organizations: listOrganizationKeys };

/**
 * Returns a SELECT of each `kind` and `value` by which a record resembles others, with repeats.
 *
 * @param {'contacts' | 'organizations'} entity
 * @param {string} data An SQL expression for the record as JSON.
 */
export function selectMatchKeys(entity, data) {
  return `SELECT kind, value FROM (${KEY_LISTS[entity](data).join(' UNION ALL ')}) WHERE value <> ''`;
}

import { createWordQuery, selectRecords } from '../../database';
import { defineLocalQuery } from '../../sync';
import { getToday } from '../../utils/format';

export const PICKER_LIMIT = 50;

const WORD_TABLES = { contacts: 'contact_words', organizations: 'organization_words' };

/**
 * Gives each contact `position`: `{roleTitle, organizationId, organizationName}` of its primary or
 * else its latest current employment, or null. It reads employments and organizations.
 */
export async function attachPositions(database, contacts) {
  const rows = await database.executeSql(
    `SELECT employment.contact_id AS contactId, employment.role_title AS roleTitle,
       organization.id AS organizationId, organization.name AS organizationName
     FROM json_each(?) AS requested
     CROSS JOIN employments AS employment ON employment.contact_id = requested.value
     CROSS JOIN organizations AS organization ON organization.id = employment.organization_id
     WHERE employment.end_date IS NULL OR employment.end_date > ?
     ORDER BY employment.is_primary, coalesce(employment.start_date, '') <= ?, employment.start_date`,
    [JSON.stringify(contacts.map((contact) => contact.id)), getToday(), getToday()],
  );
  // The preferred employment sorts last, so it overwrites the contact's others.
  const positions = new Map(rows.map(({ contactId, ...position }) => [contactId, position]));
  return contacts.map((contact) => ({ ...contact, position: positions.get(contact.id) ?? null }));
}

/** Returns `contacts`, such as the results of a server search, with their cached positions. */
export const useContactsWithPositions = defineLocalQuery({
  entities: ['employments', 'organizations'],
  run: attachPositions,
});

function selectMatches(database, entity, searchText) {
  const wordQuery = createWordQuery(searchText);
  const wordTable = WORD_TABLES[entity];
  const condition = wordQuery
    ? `WHERE row_id IN (SELECT rowid FROM ${wordTable} WHERE ${wordTable} MATCH ?)`
    : '';
  return selectRecords(
    database,
    `SELECT data FROM ${entity} ${condition} ORDER BY sort_key, id LIMIT ${PICKER_LIMIT}`,
    wordQuery ? [wordQuery] : [],
  );
}

function selectCurrentEmployees(database, organizationId) {
  return selectRecords(
    database,
    `SELECT data FROM contacts WHERE id IN (
       SELECT contact_id FROM employments
       WHERE organization_id = ? AND (end_date IS NULL OR end_date > ?))
     ORDER BY sort_key, id LIMIT ${PICKER_LIMIT}`,
    [organizationId, getToday()],
  );
}

export const usePickerRecords = defineLocalQuery({
  entities: ['contacts', 'employments', 'organizations'],
  async run(database, { entity, searchText, organizationId }) {
    const matches = await selectMatches(database, entity, searchText);
    if (entity === 'organizations') {
      return matches;
    }
    const employees =
      organizationId && !searchText ? await selectCurrentEmployees(database, organizationId) : [];
    const otherMatches = matches.filter((match) => !employees.some(({ id }) => id === match.id));
    return attachPositions(database, [...employees, ...otherMatches]);
  },
});

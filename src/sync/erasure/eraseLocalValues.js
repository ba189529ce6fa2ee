import { MATCH_KINDS } from '../../database';
import { buildLocalValuesDelete, buildLocalValueWrite } from '../../database/localValues';
import { STORED_RESPONSE_PREFIX } from '../storedResponses';

// Any stored response or downloaded file may hold the person, and each can be fetched again.
const CACHE_PREFIXES = [STORED_RESPONSE_PREFIX, 'file:'];
// An id is one word, and so is an e-mail address, without the punctuation around it.
const WORD_PATTERN = /\w(?:[\w.@'+-]*\w)?/g;
const JSON_ESCAPE_PATTERN = /\\./g;

/**
 * Returns the statements that remove the cached values, and the drafts and settings that contain an
 * erased id or an address that only erased contacts have. Call it while those are still stored.
 *
 * @returns {Promise<{statements: Array, changedKeys: string[]}>}
 */
export async function eraseLocalValues(database, erasedIds) {
  const erasedWords = new Set([...erasedIds, ...(await selectErasedEmails(database, erasedIds))]);
  const isAboutErased = (value) => listWords(value).some((word) => erasedWords.has(word));

  const isNotCached = CACHE_PREFIXES.map(() => 'instr(key, ?) <> 1').join(' AND ');
  const rows = await database.executeSql(
    `SELECT key, data FROM local_values WHERE ${isNotCached}`,
    CACHE_PREFIXES,
  );
  const changedEntries = rows
    .map(({ key, data }) => ({ key, value: JSON.parse(data) }))
    .filter(isAboutErased);

  return {
    changedKeys: changedEntries.map(({ key }) => key),
    statements: [
      ...CACHE_PREFIXES.map(buildLocalValuesDelete),
      ...changedEntries.map(({ key, value }) =>
        buildLocalValueWrite(key, keepOtherMembers(value, isAboutErased)),
      ),
    ],
  };
}

/** Leaves out an address that another contact or an organization has too, such as a shared inbox. */
async function selectErasedEmails(database, erasedIds) {
  const rows = await database.executeSql(
    `WITH erased AS (SELECT row_id, data FROM contacts WHERE id IN (SELECT value FROM json_each(?1)))
     SELECT email FROM (
       SELECT lower(data ->> 'email') AS email FROM erased
       UNION SELECT lower(value) FROM erased, json_each(erased.data, '$.otherEmails'))
     WHERE NOT EXISTS (SELECT 1 FROM organizations_match_keys WHERE kind = ?2 AND value = email)
       AND NOT EXISTS (SELECT 1 FROM contacts_match_keys
         WHERE kind = ?2 AND value = email AND row_id NOT IN (SELECT row_id FROM erased))`,
    [JSON.stringify([...erasedIds]), MATCH_KINDS.email],
  );
  return rows.map(({ email }) => email);
}

function listWords(value) {
  const text = JSON.stringify(value).replace(JSON_ESCAPE_PATTERN, ' ');
  return text.toLowerCase().match(WORD_PATTERN) ?? [];
}

/** A value that holds several drafts by their id keeps the others; any other value becomes null. */
function keepOtherMembers(value, isAboutErased) {
  const members = Object.entries(value ?? {});
  const isKeyedById = members.length > 0 && members.every(([key, member]) => member?.id === key);
  return isKeyedById ? Object.fromEntries(members.filter((entry) => !isAboutErased(entry))) : null;
}

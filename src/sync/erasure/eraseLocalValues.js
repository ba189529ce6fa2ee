import { selectRecords } from '../../database';
import { buildLocalValuesDelete, buildLocalValueWrite } from '../../database/localValues';
import { STORED_RESPONSE_PREFIX } from '../storedResponses';

// Any stored response or downloaded file may hold the person, and each can be fetched again.
const CACHE_PREFIXES = [STORED_RESPONSE_PREFIX, 'file:'];
// An id is one word, and so is an e-mail address.
const WORD_SEPARATOR = /[^\w.@+-]+/;

/**
 * Returns the statements that remove the cached values, and the drafts and settings that contain an
 * erased id or an address of an erased contact. Call it while those contacts are still stored.
 *
 * @returns {Promise<{statements: Array, changedKeys: string[]}>}
 */
export async function eraseLocalValues(database, erasedIds) {
  const contacts = await selectRecords(
    database,
    'SELECT data FROM contacts WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify([...erasedIds])],
  );
  const emails = contacts.flatMap((contact) => [contact.email, ...(contact.otherEmails ?? [])]);
  const erasedWords = new Set([...erasedIds, ...emails.filter(Boolean)]);
  const isAboutErased = (value) =>
    JSON.stringify(value)
      .toLowerCase()
      .split(WORD_SEPARATOR)
      .some((word) => erasedWords.has(word));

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

/** A value that holds several drafts by their id keeps the others; any other value becomes null. */
function keepOtherMembers(value, isAboutErased) {
  const members = Object.entries(value ?? {});
  const isKeyedById = members.length > 0 && members.every(([key, member]) => member?.id === key);
  return isKeyedById ? Object.fromEntries(members.filter((entry) => !isAboutErased(entry))) : null;
}

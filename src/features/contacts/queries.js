import { selectRecords } from '../../database';

/** Returns the contact other than `excludedId` that has `email`, ignoring case, or null. */
export async function findContactByEmail(database, email, excludedId) {
  const [contact] = await selectRecords(
    database,
    'SELECT data FROM contacts WHERE email_key = lower(trim(?)) AND id IS NOT ? LIMIT 1',
    [email, excludedId ?? null],
  );
  return contact ?? null;
}

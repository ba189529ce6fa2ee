import { defineLocalQuery } from '../../../sync';

/** For a user's id, returns whether that user has imported any LinkedIn connection. */
export const useHasImportedLinkedIn = defineLocalQuery({
  entities: ['acquaintances'],
  async run(database, userId) {
    const rows = await database.executeSql(
      `SELECT 1 FROM acquaintances WHERE user_id = ? AND data ->> 'source' = 'linkedin' LIMIT 1`,
      [userId],
    );
    return rows.length > 0;
  },
});

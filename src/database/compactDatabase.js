/**
 * Removes what is left of deleted rows from the file: their words in the full-text indexes, their
 * bytes in free space, and earlier page versions in the write-ahead log. It rewrites the whole file.
 */
export async function compactDatabase(database) {
  const wordIndexes = await database.executeSql(
    `SELECT name FROM sqlite_schema WHERE sql LIKE 'CREATE VIRTUAL TABLE % USING fts5%'`,
  );
  await database.executeBatch(
    wordIndexes.map(({ name }) => [`INSERT INTO ${name} (${name}) VALUES ('optimize')`]),
  );
  await vacuumDatabase(database);
  await database.executeSql('PRAGMA wal_checkpoint(TRUNCATE)');
}

/** VACUUM builds a temporary copy, which goes into memory only where SQLite has no directory for it. */
async function vacuumDatabase(database) {
  const [{ temp_store: temporaryStore }] = await database.executeSql('PRAGMA temp_store');
  try {
    await database.executeSql('PRAGMA temp_store = FILE');
    await database.executeSql('VACUUM');
  } catch {
    await database.executeSql('PRAGMA temp_store = MEMORY');
    await database.executeSql('VACUUM');
  } finally {
    await database.executeSql(`PRAGMA temp_store = ${temporaryStore}`);
  }
}

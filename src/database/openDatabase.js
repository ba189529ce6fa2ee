import { migrations } from './migrations';

const CONNECTION_PRAGMAS = [
  // 32 MiB. With the default of 2, a pull writes the same index pages many times per transaction.
  'PRAGMA cache_size = -32768',
  // Otherwise every statement that stores a page first copies what it changes to a temporary file.
  'PRAGMA temp_store = MEMORY',
];

/** Returns the name of the database file for one user of one server. */
export function getDatabaseFileName(serverUrl, userId) {
  const serverName = serverUrl.replace(/^https?:\/\//, '').replace(/[^a-z0-9.-]/gi, '_');
  return `${serverName.slice(0, 100)}-${userId}.sqlite`;
}

/** Opens the file and applies each missing migration in its own transaction. */
export async function openDatabase(sqlite, fileName) {
  const database = await sqlite.openDatabase(fileName);
  try {
    for (const pragma of CONNECTION_PRAGMAS) {
      await database.executeSql(pragma);
    }
    await migrateDatabase(database);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}

async function migrateDatabase(database) {
  const [{ user_version: version }] = await database.executeSql('PRAGMA user_version');
  if (version > migrations.length) {
    throw new Error(`database version ${version} is newer than ${migrations.length}`);
  }
  for (let index = version; index < migrations.length; index += 1) {
    const statements = [...migrations[index], `PRAGMA user_version = ${index + 1}`];
    await database.executeBatch(statements.map((sql) => [sql]));
  }
}

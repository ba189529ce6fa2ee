import { Database } from 'node-sqlite3-wasm';

import { recordTableScans } from './tableScans';

/** Creates the `sqlite` member on in-memory databases that keep their data across a reopen. */
export function createFakeSqlite() {
  const databasesByFileName = new Map();

  return {
    async openDatabase(fileName) {
      if (!databasesByFileName.has(fileName)) {
        databasesByFileName.set(fileName, new Database(':memory:'));
      }
      return createConnection(databasesByFileName.get(fileName), fileName);
    },
    async deleteDatabase(fileName) {
      databasesByFileName.get(fileName)?.close();
      databasesByFileName.delete(fileName);
    },
    listFileNames: () => [...databasesByFileName.keys()],
  };
}

function createConnection(database, fileName) {
  let isOpen = true;

  function runStatement(sql, parameters = []) {
    if (!isOpen) {
      throw new Error(`database ${fileName} is closed`);
    }
    return database.all(sql, parameters);
  }

  return {
    async executeSql(sql, parameters) {
      const rows = runStatement(sql, parameters);
      recordTableScans(runStatement, sql, parameters);
      return rows;
    },
    async executeBatch(statements) {
      runStatement('BEGIN');
      try {
        statements.forEach(([sql, parameters]) => runStatement(sql, parameters));
        runStatement('COMMIT');
      } catch (error) {
        if (database.inTransaction) {
          runStatement('ROLLBACK');
        }
        throw error;
      }
    },
    async close() {
      isOpen = false;
    },
  };
}

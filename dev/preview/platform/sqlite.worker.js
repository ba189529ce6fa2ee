import initializeSqlite from '@sqlite.org/sqlite-wasm';

const LOCK_NAME = 'sqlite-pool';
const LOCK_NOTICE_DELAY_MS = 2000;
// A database takes up to three pool files: itself, its journal and its write-ahead log.
const POOL_FILE_COUNT = 18;

const databasesByFileName = new Map();
const poolPromise = installPool();

/** Resolves once this worker owns the pool, which only one tab can open at a time. */
function acquirePoolLock() {
  let isNoticeShown = false;
  const noticeTimer = setTimeout(() => {
    isNoticeShown = true;
    self.postMessage({ isLockedByOtherTab: true });
  }, LOCK_NOTICE_DELAY_MS);

  return new Promise((resolve) => {
    navigator.locks.request(LOCK_NAME, () => {
      clearTimeout(noticeTimer);
      if (isNoticeShown) {
        self.postMessage({ isLockAcquired: true });
      }
      resolve();
      // The lock is held until the worker ends.
      return new Promise(() => {});
    });
  });
}

async function installPool() {
  const [sqlite] = await Promise.all([initializeSqlite(), acquirePoolLock()]);
  return sqlite.installOpfsSAHPoolVfs({ initialCapacity: POOL_FILE_COUNT });
}

function getDatabase(fileName) {
  const database = databasesByFileName.get(fileName);
  if (!database) {
    throw new Error(`database ${fileName} is closed`);
  }
  return database;
}

function runBatch(database, statements) {
  const preparedStatementsBySql = new Map();
  try {
    for (const [sql, parameters = []] of statements) {
      if (!preparedStatementsBySql.has(sql)) {
        preparedStatementsBySql.set(sql, database.prepare(sql));
      }
      const statement = preparedStatementsBySql.get(sql);
      if (parameters.length > 0) {
        statement.bind(parameters);
      }
      statement.stepReset();
    }
  } finally {
    preparedStatementsBySql.forEach((statement) => statement.finalize());
  }
}

const methods = {
  openDatabase(pool, fileName) {
    if (databasesByFileName.has(fileName)) {
      return;
    }
    const database = new pool.OpfsSAHPoolDb(`/${fileName}`);
    // Without shared memory, the write-ahead log needs the exclusive locking mode.
    database.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL');
    database.exec('PRAGMA synchronous = NORMAL');
    databasesByFileName.set(fileName, database);
  },
  executeSql(pool, fileName, sql, parameters = []) {
    return getDatabase(fileName).selectObjects(sql, parameters.length > 0 ? parameters : undefined);
  },
  executeBatch(pool, fileName, statements) {
    getDatabase(fileName).transaction((database) => runBatch(database, statements));
  },
  closeDatabase(pool, fileName) {
    databasesByFileName.get(fileName)?.close();
    databasesByFileName.delete(fileName);
  },
  deleteDatabase(pool, fileName) {
    methods.closeDatabase(pool, fileName);
    ['', '-journal', '-wal'].forEach((suffix) => pool.unlink(`/${fileName}${suffix}`));
  },
};

self.addEventListener('message', async ({ data: { requestId, method, args } }) => {
  try {
    self.postMessage({ requestId, result: methods[method](await poolPromise, ...args) });
  } catch (error) {
    self.postMessage({ requestId, errorMessage: error.message });
  }
});

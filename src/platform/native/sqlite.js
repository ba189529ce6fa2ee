import { ANDROID_DATABASE_PATH, IOS_LIBRARY_PATH, open } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

const DATABASE_DIRECTORY =
  Platform.OS === 'ios' ? `${IOS_LIBRARY_PATH}/Databases` : ANDROID_DATABASE_PATH;

function createConnection(database) {
  // op-sqlite defers a batch but not a single statement, so a later read could overtake a write.
  let lastOperation = Promise.resolve();
  function enqueueOperation(operation) {
    const result = lastOperation.then(operation);
    lastOperation = Promise.allSettled([result]);
    return result;
  }

  return {
    executeSql: (sql, parameters = []) =>
      enqueueOperation(async () => (await database.execute(sql, parameters)).rows),
    executeBatch: (statements) =>
      enqueueOperation(async () => {
        // op-sqlite rejects an empty batch.
        if (statements.length > 0) {
          await database.executeBatch(
            statements.map(([sql, parameters]) => (parameters?.length ? [sql, parameters] : [sql])),
          );
        }
      }),
    close: () => enqueueOperation(() => database.close()),
  };
}

export const sqlite = {
  async openDatabase(fileName) {
    const database = open({ name: fileName, location: DATABASE_DIRECTORY });
    await database.execute('PRAGMA journal_mode = WAL');
    // Android excludes all of the app's data in its manifest.
    if (Platform.OS === 'ios') {
      await BlobUtil.ios.excludeFromBackupKey(DATABASE_DIRECTORY);
    }
    return createConnection(database);
  },
  async deleteDatabase(fileName) {
    open({ name: fileName, location: DATABASE_DIRECTORY }).delete();
  },
};

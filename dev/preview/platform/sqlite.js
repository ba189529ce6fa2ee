import { showDialog } from './overlays';

/** Creates the `sqlite` member on a worker that stores databases in the origin's file system. */
export function createSqlite() {
  const worker = new Worker(new URL('./sqlite.worker.js', import.meta.url), { type: 'module' });
  const pendingRequests = new Map();
  let lastRequestId = 0;

  worker.addEventListener('message', ({ data }) => {
    if (data.isLockedByOtherTab) {
      showDialog({
        title: 'The preview is open in another tab',
        message: 'Close that tab to continue here. Use a private window to act as a second phone.',
      });
      return;
    }
    if (data.isLockAcquired) {
      document.querySelector('.stand-in-dialog')?.close();
      return;
    }
    const { resolve, reject } = pendingRequests.get(data.requestId);
    pendingRequests.delete(data.requestId);
    if (data.errorMessage) {
      reject(new Error(data.errorMessage));
    } else {
      resolve(data.result);
    }
  });

  function callWorker(method, fileName, ...args) {
    lastRequestId += 1;
    worker.postMessage({ requestId: lastRequestId, method, args: [fileName, ...args] });
    return new Promise((resolve, reject) => {
      pendingRequests.set(lastRequestId, { resolve, reject });
    });
  }

  return {
    async openDatabase(fileName) {
      await callWorker('openDatabase', fileName);
      return {
        executeSql: (sql, parameters) => callWorker('executeSql', fileName, sql, parameters),
        executeBatch: (statements) => callWorker('executeBatch', fileName, statements),
        close: () => callWorker('closeDatabase', fileName),
      };
    },
    deleteDatabase: (fileName) => callWorker('deleteDatabase', fileName),
  };
}

import { buildSyncPositionWrite } from '../database/syncPositions';

// Bounds the memory of a pull, and how long a screen's query waits behind its transaction.
const MAX_PAGES_PER_TRANSACTION = 8;

/**
 * Stores the pages of one entity while the next ones download. Pages that arrive during a write
 * share the next transaction: random ids make each transaction rewrite much of every index, so a
 * larger one costs less per record.
 *
 * @param {(recordCount: number) => void} [options.onStore]
 */
export function createPageWriter({ localStore, entityName, onStore }) {
  let waitingPages = [];
  let lastWrite = Promise.resolve();
  let isWriting = false;

  async function writePages(pages) {
    const records = pages.flatMap((page) => page.records);
    isWriting = true;
    await localStore.commit(() => ({
      recordsByEntity: new Map([[entityName, records]]),
      statements: [buildSyncPositionWrite(entityName, pages.at(-1).position)],
    }));
    isWriting = false;
    onStore?.(records.length);
  }

  /** Rejects if an earlier write failed, so that no position is stored past a missing page. */
  async function startWrite() {
    await lastWrite;
    if (waitingPages.length > 0) {
      lastWrite = writePages(waitingPages);
      waitingPages = [];
      // The next startWrite or flush reports a failure; until then it must not count as unhandled.
      Promise.allSettled([lastWrite]);
    }
  }

  return {
    /** Resolves when there is room for another page. `position` is the one after `records`. */
    async addPage(records, position) {
      waitingPages.push({ records, position });
      if (!isWriting || waitingPages.length >= MAX_PAGES_PER_TRANSACTION) {
        await startWrite();
      }
    },

    /** Resolves when every page is stored. */
    async flush() {
      await startWrite();
      await lastWrite;
    },
  };
}

import { readLocalValue, selectRecords, writeLocalValue } from '../../database';
import { compactDatabase } from '../../database/compactDatabase';
import { getSyncTime } from '../../database/recordStore';
import { groupBy } from '../../utils/groupBy';
import { invalidateLocalQueries, invalidateServerQueries } from '../queryApis';
import { eraseLocalValues } from './eraseLocalValues';
import { eraseMutations } from './eraseMutations';

const APPLIED_TIME_KEY = 'erasuresAppliedUntil';

/**
 * Creates the functions that remove erased people from the device. Each takes the SyncStatus of a
 * pull. An erasure counts as applied only after its last step, and every step can be repeated.
 */
export function createEraser({ database, localStore, files, dispatch }) {
  const getErasureTime = (status) => getSyncTime({ syncTimestamp: status.entities.erasures });

  async function removeRecords(erasures) {
    const tombstones = erasures.flatMap(listTombstones);
    const erasedIds = new Set(tombstones.map(({ record }) => record.id));
    let changedKeys;
    await localStore.commit(async (outbox) => {
      const localValues = await eraseLocalValues(database, erasedIds);
      changedKeys = localValues.changedKeys;
      const groups = [...groupBy(tombstones, ({ entity }) => entity)];
      return {
        nextOutbox: eraseMutations(outbox, erasedIds),
        recordsByEntity: new Map(
          groups.map(([entity, group]) => [entity, group.map(({ record }) => record)]),
        ),
        statements: localValues.statements,
      };
    });
    dispatch(invalidateLocalQueries(changedKeys.map((key) => `localValue:${key}`)));
    dispatch(invalidateServerQueries());
  }

  return {
    /** Call before a pull. A device never receives those who were erased before its first one. */
    async skipEarlierErasures(status) {
      if ((await readLocalValue(database, APPLIED_TIME_KEY)) === null) {
        await writeLocalValue(database, APPLIED_TIME_KEY, getErasureTime(status));
      }
    },

    /** Call after a pull, which has replaced the records whose text these erasures redacted. */
    async applyErasures(status) {
      const appliedTime = await readLocalValue(database, APPLIED_TIME_KEY);
      const erasureTime = getErasureTime(status);
      if (erasureTime <= appliedTime) {
        return;
      }
      await removeRecords(
        await selectRecords(database, 'SELECT data FROM erasures WHERE sync_timestamp > ?', [
          appliedTime,
        ]),
      );
      await files.clearCache();
      await compactDatabase(database);
      await writeLocalValue(database, APPLIED_TIME_KEY, erasureTime);
    },
  };
}

/** @param {import('../../api/schema').components['schemas']['Erasure']} erasure */
function listTombstones({ recordIds, syncTimestamp }) {
  return Object.entries(recordIds).flatMap(([entity, ids]) =>
    ids.map((id) => ({ entity, record: { id, syncTimestamp, deletedAt: syncTimestamp } })),
  );
}

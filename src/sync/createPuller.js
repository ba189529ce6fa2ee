import { addDays, startOfDay } from 'date-fns';

import {
  buildLocalValuesDelete,
  buildLocalValueWrite,
  readLocalValue,
} from '../database/localValues';
import {
  buildSyncPositionWrite,
  selectPulledEntityNames,
  selectSyncPositions,
} from '../database/syncPositions';
import { createTaskQueue } from '../utils/createTaskQueue';
import { createPageWriter } from './createPageWriter';
import { invalidateServerQueries } from './queryApis';
import { STORED_RESPONSE_PREFIX } from './storedResponses';
import { syncActions } from './syncSlice';

const PAGE_SIZE = 1000;
const SYNC_EPOCH_KEY = 'syncEpoch';

/** Creates the functions that copy the server's changes into the local store. */
export function createPuller({ database, localStore, apiClient, entityNames, dispatch }) {
  // A task pulls one entity or resets the cache, so that no page is stored after a stale position.
  const enqueueTask = createTaskQueue();

  async function publishPulledEntityNames() {
    dispatch(syncActions.setPulledEntityNames(await selectPulledEntityNames(database)));
  }

  function fetchPage(entityName, params) {
    return apiClient.get(`/${entityName}`, { params: { ...params, limit: PAGE_SIZE } });
  }

  /** Resolves to whether the server had changes. */
  async function pullPages(entityName, onStore) {
    const [storedPosition] = await selectSyncPositions(database, [entityName]);
    const pageWriter = createPageWriter({ localStore, entityName, onStore });
    let position = storedPosition;
    let recordCount = 0;
    try {
      do {
        const { updatedSince, cursor } = position;
        const page = await fetchPage(entityName, { updatedSince, cursor });
        position = advancePosition(position, page);
        recordCount += page.items.length;
        await pageWriter.addPage(page.items, position);
      } while (position.cursor);
    } finally {
      await pageWriter.flush();
    }
    if (!storedPosition.hasPulled) {
      await publishPulledEntityNames();
    }
    return recordCount > 0;
  }

  function pullEntity(entityName, onStore) {
    return enqueueTask(() => pullPages(entityName, onStore));
  }

  async function applySyncEpoch(syncEpoch) {
    if (syncEpoch !== (await readLocalValue(database, SYNC_EPOCH_KEY))) {
      await localStore.clearCache([
        buildLocalValuesDelete(STORED_RESPONSE_PREFIX),
        buildLocalValueWrite(SYNC_EPOCH_KEY, syncEpoch),
      ]);
      await publishPulledEntityNames();
    }
  }

  /** Stores this week's activities, so that Home is usable before the first pull ends. */
  async function prefetchActivities() {
    const today = startOfDay(new Date());
    const startFrom = addDays(today, -1).toISOString();
    const startTo = addDays(today, 7).toISOString();
    let cursor = null;
    do {
      const page = await fetchPage('activities', { startFrom, startTo, cursor });
      await localStore.commit(() => ({ recordsByEntity: new Map([['activities', page.items]]) }));
      cursor = page.nextCursor;
    } while (cursor);
  }

  /** Returns the entities with changes, after noting as pulled those that have no records. */
  async function listStaleEntities(latestSyncTimestamps) {
    const staleEntities = [];
    const statements = [];
    const positions = await selectSyncPositions(database, entityNames);
    for (const [index, name] of entityNames.entries()) {
      const position = positions[index];
      if (Date.parse(latestSyncTimestamps[name]) > Date.parse(position.updatedSince)) {
        staleEntities.push({ name, isFirstPull: !position.hasPulled });
      } else if (!position.hasPulled) {
        statements.push(buildSyncPositionWrite(name, { ...position, hasPulled: true }));
      }
    }
    if (statements.length > 0) {
      await database.executeBatch(statements);
      await publishPulledEntityNames();
    }
    return staleEntities;
  }

  /** @param {import('../api/schema').components['schemas']['SyncStatus']} status */
  async function pullChanges(status) {
    const staleEntities = await enqueueTask(async () => {
      await applySyncEpoch(status.syncEpoch);
      return listStaleEntities(status.entities);
    });
    if (staleEntities.some(({ name, isFirstPull }) => name === 'activities' && isFirstPull)) {
      dispatch(syncActions.setFirstPullProgress({ recordCount: 0, fraction: 0 }));
      await enqueueTask(prefetchActivities);
    }

    let recordCount = 0;
    for (const [index, { name, isFirstPull }] of staleEntities.entries()) {
      const reportProgress = (storedCount) => {
        recordCount += storedCount;
        const fraction = index / staleEntities.length;
        dispatch(syncActions.setFirstPullProgress({ recordCount, fraction }));
      };
      if (await pullEntity(name, isFirstPull ? reportProgress : undefined)) {
        dispatch(invalidateServerQueries([name]));
      }
    }
    dispatch(syncActions.setFirstPullProgress(null));
  }

  return { pullChanges, pullEntity, publishPulledEntityNames };
}

function advancePosition(position, { items, nextCursor }) {
  const lastSyncTimestamp = items.at(-1)?.syncTimestamp ?? position.lastSyncTimestamp;
  return nextCursor
    ? { ...position, cursor: nextCursor, lastSyncTimestamp }
    : { updatedSince: lastSyncTimestamp, cursor: null, lastSyncTimestamp, hasPulled: true };
}

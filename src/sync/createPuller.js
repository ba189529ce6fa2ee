import { addDays, startOfDay } from 'date-fns';

import {
  buildLocalValuesDelete,
  buildLocalValueWrite,
  readLocalValue,
} from '../database/localValues';
import {
  buildSyncPositionWrite,
  selectPulledEntityNames,
  selectSyncPosition,
} from '../database/syncPositions';
import { createTaskQueue } from '../utils/createTaskQueue';
import { invalidateLocalQueries, invalidateServerQueries } from './queryApis';
import { STORED_RESPONSE_PREFIX } from './storedResponses';
import { syncActions } from './syncSlice';

const PAGE_SIZE = 1000;
const PAGES_PER_RELOAD = 10;
const SYNC_EPOCH_KEY = 'syncEpoch';

/** Creates the functions that copy the server's changes into the local store. */
export function createPuller({ database, localStore, apiClient, entityNames, dispatch }) {
  // A task is one page or one cache reset, so that a page is never stored after a stale position.
  const enqueueTask = createTaskQueue();

  async function publishPulledEntityNames() {
    dispatch(syncActions.setPulledEntityNames(await selectPulledEntityNames(database)));
  }

  function fetchPage(entityName, params) {
    return apiClient.get(`/${entityName}`, { params: { ...params, limit: PAGE_SIZE } });
  }

  async function pullPage(entityName) {
    const position = await selectSyncPosition(database, entityName);
    const { updatedSince, cursor } = position;
    const page = await fetchPage(entityName, { updatedSince, cursor });
    await localStore.commit(() => ({
      recordsByEntity: new Map([[entityName, page.items]]),
      statements: [buildSyncPositionWrite(entityName, advancePosition(position, page))],
      isSilent: true,
    }));
    if (!position.hasPulled && !page.nextCursor) {
      dispatch(invalidateLocalQueries([entityName]));
      await publishPulledEntityNames();
    }
    return page;
  }

  async function pullEntity(entityName, onPage) {
    for (let pageIndex = 0; ; pageIndex += 1) {
      const page = await enqueueTask(() => pullPage(entityName));
      onPage?.(page.items.length);
      const hasChanges = pageIndex > 0 || page.items.length > 0;
      if (hasChanges && (!page.nextCursor || pageIndex % PAGES_PER_RELOAD === 0)) {
        dispatch(invalidateLocalQueries([entityName]));
      }
      if (!page.nextCursor) {
        return hasChanges;
      }
    }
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
    for (const name of entityNames) {
      const position = await selectSyncPosition(database, name);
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
      const reportProgress = (pageLength) => {
        recordCount += pageLength;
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

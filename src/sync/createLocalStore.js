import { buildOutboxWrites, selectOutbox } from '../database/outboxStore';
import {
  buildCacheClear,
  buildRecordWrites,
  getSyncTime,
  selectServerCopies,
  selectSyncTimes,
} from '../database/recordStore';
import { createTaskQueue } from '../utils/createTaskQueue';
import { groupBy } from '../utils/groupBy';
import { splitIntoChunks } from '../utils/splitIntoChunks';
import { applyEffects } from './outbox/applyEffects';

const RECORDS_PER_STATEMENT = 1000;

/**
 * Creates the one writer of records and the outbox. It keeps each entity table equal to the
 * server's records with the outbox's effects applied.
 *
 * @param {Map<string, import('./entities').EntityDefinition>} options.entities
 * @param {(outbox: object[]) => void} options.onOutboxChange
 * @param {(entityNames: string[]) => void} options.onRecordsChange
 */
export async function createLocalStore({ database, entities, onOutboxChange, onRecordsChange }) {
  const enqueueTask = createTaskQueue();
  let outbox = await selectOutbox(database);
  onOutboxChange(outbox);

  async function selectNewerRecords(entityName, records) {
    if (records.length === 0) {
      return [];
    }
    const ids = records.map((record) => record.id);
    const syncTimes = await selectSyncTimes(database, entityName, ids);
    return records.filter((record) => getSyncTime(record) > (syncTimes.get(record.id) ?? 0));
  }

  async function computeRecordStates(entityName, { records, changedEffects, nextEffects }) {
    const newerRecords = await selectNewerRecords(entityName, records);
    const newerRecordsById = new Map(newerRecords.map((record) => [record.id, record]));
    const effectsById = groupBy(nextEffects, (effect) => effect.id);
    const changedIds = changedEffects.map((effect) => effect.id);
    const editedIds = [
      ...changedIds,
      ...newerRecords.map(({ id }) => id).filter((id) => effectsById.has(id)),
    ];
    const storedCopies =
      editedIds.length > 0 ? await selectServerCopies(database, entityName, editedIds) : new Map();

    return [...new Set([...changedIds, ...newerRecordsById.keys()])].map((id) => {
      const serverCopy = mergeServerCopy(storedCopies.get(id), newerRecordsById.get(id));
      return computeRecordState(
        id,
        serverCopy,
        effectsById.get(id) ?? [],
        entities.get(entityName),
      );
    });
  }

  /** Each chunk of records awaits a read of SQLite, which lets the screen draw in between. */
  async function buildEntityWrites(entityName, { records, changedEffects, nextEffects }) {
    const [firstChunk = [], ...laterChunks] = splitIntoChunks(records, RECORDS_PER_STATEMENT);
    const changes = [
      { records: firstChunk, changedEffects, nextEffects },
      ...laterChunks.map((chunk) => ({ records: chunk, changedEffects: [], nextEffects })),
    ];
    const writes = [];
    for (const change of changes) {
      const states = await computeRecordStates(entityName, change);
      if (states.length > 0) {
        writes.push(...buildRecordWrites(entityName, states));
      }
    }
    return writes;
  }

  async function writeChange({
    nextOutbox = outbox,
    recordsByEntity = new Map(),
    statements = [],
  }) {
    const changedEffects = groupEffectsByEntity(listChangedMutations(outbox, nextOutbox));
    const nextEffects = groupEffectsByEntity(nextOutbox);
    const batch = [...buildOutboxWrites(outbox, nextOutbox), ...statements];
    const changedEntityNames = [];

    for (const entityName of entities.keys()) {
      const writes = await buildEntityWrites(entityName, {
        records: recordsByEntity.get(entityName) ?? [],
        changedEffects: changedEffects.get(entityName) ?? [],
        nextEffects: nextEffects.get(entityName) ?? [],
      });
      if (writes.length > 0) {
        batch.push(...writes);
        changedEntityNames.push(entityName);
      }
    }
    await database.executeBatch(batch);

    if (nextOutbox !== outbox) {
      outbox = nextOutbox;
      onOutboxChange(outbox);
    }
    return changedEntityNames;
  }

  return {
    getOutbox: () => outbox,

    /**
     * Stores one change atomically. `describeChange` receives the current outbox, and no other
     * change runs until its result is stored. Mutations are immutable.
     *
     * @param {(outbox: object[]) => {nextOutbox?: object[], recordsByEntity?: Map<string, object[]>,
     *   statements?: Array}} describeChange May be asynchronous.
     */
    commit(describeChange) {
      return enqueueTask(async () => {
        const change = await describeChange(outbox);
        const changedEntityNames = await writeChange(change);
        if (changedEntityNames.length > 0) {
          onRecordsChange(changedEntityNames);
        }
      });
    },

    /** Removes every pulled record, keeps the outbox, and runs `statements` in that transaction. */
    clearCache(statements) {
      return enqueueTask(async () => {
        const entityNames = [...entities.keys()];
        const effectsByEntity = groupEffectsByEntity(outbox);
        const pendingWrites = entityNames.flatMap((entityName) => {
          const effectsById = groupBy(effectsByEntity.get(entityName) ?? [], (effect) => effect.id);
          const states = [...effectsById].map(([id, effects]) =>
            computeRecordState(id, null, effects, entities.get(entityName)),
          );
          return buildRecordWrites(entityName, states);
        });
        await database.executeBatch([
          ...buildCacheClear(entityNames),
          ...pendingWrites,
          ...statements,
        ]);
        onRecordsChange(entityNames);
      });
    },
  };
}

/** A tombstone has no fields, so it keeps those of the stored copy for a pending edit to show. */
function mergeServerCopy(storedCopy, newerRecord) {
  if (!newerRecord) {
    return storedCopy ?? null;
  }
  return newerRecord.deletedAt ? { ...storedCopy, ...newerRecord } : newerRecord;
}

function computeRecordState(id, serverCopy, effects, definition) {
  if (effects.length > 0) {
    return { id, visibleRecord: applyEffects(serverCopy, effects, definition), serverCopy };
  }
  if (serverCopy?.deletedAt) {
    const { syncTimestamp, deletedAt, mergedIntoId } = serverCopy;
    return { id, visibleRecord: null, serverCopy: { id, syncTimestamp, deletedAt, mergedIntoId } };
  }
  return { id, visibleRecord: serverCopy, serverCopy: null };
}

function groupEffectsByEntity(mutations) {
  return groupBy(
    mutations.flatMap((mutation) => mutation.effects),
    (effect) => effect.entity,
  );
}

/** Returns the mutations whose effects are in only one of the two outboxes. */
function listChangedMutations(previousOutbox, nextOutbox) {
  const previousEffects = new Set(previousOutbox.map((mutation) => mutation.effects));
  const nextEffects = new Set(nextOutbox.map((mutation) => mutation.effects));
  return [
    ...previousOutbox.filter((mutation) => !nextEffects.has(mutation.effects)),
    ...nextOutbox.filter((mutation) => !previousEffects.has(mutation.effects)),
  ];
}

import { ApiError, serializeError } from '../../api/ApiError';
import { buildSuccessorWrite } from '../../database/outboxStore';
import { groupBy } from '../../utils/groupBy';
import {
  buildRequest,
  listResponseChanges,
  listUndescribedEntityNames,
  rebaseMutations,
  redirectUpdates,
} from './mutations';
import { findNextMutation } from './replayOrder';
import { isConflictEmpty, keepServerVersion } from './resolutions';

const MAX_SERVER_ERROR_COUNT = 5;
const TRANSIENT_STATUSES = new Set([null, 401, 408, 429, 502, 503, 504]);

/**
 * Sends queued mutations in order, one at a time, until none can be sent. It rejects on a failure
 * that leaves the mutation queued, and the caller tries again later.
 */
export async function replayOutbox({ localStore, apiClient, puller }) {
  while (findNextMutation(localStore.getOutbox())) {
    const mutation = await markNextMutationSent(localStore);
    if (mutation) {
      await sendMutation(mutation, { localStore, apiClient, puller });
    }
  }
}

async function markNextMutationSent(localStore) {
  let mutation;
  await localStore.commit((outbox) => {
    mutation = findNextMutation(outbox);
    return { nextOutbox: mutation ? patchMutation(outbox, mutation, { isSent: true }) : outbox };
  });
  return mutation;
}

async function sendMutation(mutation, { localStore, apiClient, puller }) {
  let responseBody;
  try {
    responseBody = await apiClient.request({
      ...buildRequest(mutation),
      idempotencyKey: mutation.key,
      skipsRetryOn500: true,
    });
  } catch (error) {
    return storeFailure(mutation, error, localStore);
  }
  // The effects leave with the mutation, so the server's rows must be stored before it does.
  for (const entityName of listUndescribedEntityNames(mutation)) {
    await puller.pullEntity(entityName);
  }
  return storeSuccess(mutation, listResponseChanges(mutation, responseBody), localStore);
}

function storeSuccess(mutation, changes, localStore) {
  const changesByEntity = groupBy(changes, (change) => change.entity);
  return localStore.commit((outbox) => ({
    nextOutbox: rebaseMutations(
      outbox.filter(({ key }) => key !== mutation.key),
      changes,
    ),
    recordsByEntity: new Map(
      [...changesByEntity].map(([entity, group]) => [entity, group.map(({ record }) => record)]),
    ),
    statements: changes.filter(hasNewVersion).map(buildSuccessorWrite),
  }));
}

function hasNewVersion({ record, previousUpdatedAt }) {
  return Boolean(record.updatedAt) && record.updatedAt !== previousUpdatedAt;
}

async function storeFailure(mutation, error, localStore) {
  if (!(error instanceof ApiError) || isTransient(error)) {
    throw error;
  }
  if (error.body.currentRecord && mutation.type !== 'action') {
    return storeConflict(mutation, error.body.currentRecord, localStore);
  }
  const serverErrorCount = mutation.serverErrorCount + 1;
  const isRejected = error.status < 500 || serverErrorCount >= MAX_SERVER_ERROR_COUNT;
  const properties = isRejected
    ? { status: 'rejected', error: serializeError(error) }
    : { serverErrorCount };
  await localStore.commit((outbox) => ({
    nextOutbox: patchMutation(outbox, mutation, properties),
  }));
  if (!isRejected) {
    throw error;
  }
}

function isTransient(error) {
  return TRANSIENT_STATUSES.has(error.status);
}

function storeConflict(mutation, currentRecord, localStore) {
  return localStore.commit((outbox) => {
    const isMerged = currentRecord.id !== mutation.recordId;
    const editedOutbox = isMerged ? redirectUpdates(outbox, mutation, currentRecord.id) : outbox;
    const nextOutbox = patchMutation(editedOutbox, mutation, { status: 'conflict', currentRecord });
    const conflict = nextOutbox.find(({ key }) => key === mutation.key);
    return {
      nextOutbox: isConflictEmpty(nextOutbox, conflict)
        ? keepServerVersion(nextOutbox, conflict)
        : nextOutbox,
      recordsByEntity: new Map([[mutation.entity, [currentRecord]]]),
    };
  });
}

function patchMutation(outbox, { key }, properties) {
  return outbox.map((mutation) =>
    mutation.key === key ? { ...mutation, ...properties } : mutation,
  );
}

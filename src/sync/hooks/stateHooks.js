import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

import { listChangedIds } from '../outbox/mutations';
import { selectIsOnline } from '../syncSlice';

const selectOutbox = (state) => state.sync.outbox;

const selectSyncStatusesById = createSelector([selectOutbox], (outbox) => {
  const statusesById = new Map();
  for (const mutation of outbox) {
    for (const id of listChangedIds(mutation)) {
      const hasFailed = mutation.status !== 'queued' || statusesById.get(id) === 'failed';
      statusesById.set(id, hasFailed ? 'failed' : 'pending');
    }
  }
  return statusesById;
});

/** Returns `{status, serverUrl, user, endReason}`. */
export function useSession() {
  return useSelector((state) => state.session);
}

/** Tells whether requests can reach the server. */
export function useIsOnline() {
  return useSelector(selectIsOnline);
}

/** Tells whether the user is looking at the saved data of an expired session. */
export function useIsReadOnly() {
  return useSelector((state) => state.session.status === 'readOnly');
}

/** @returns {import('../outbox/mutations').Mutation[]} */
export function useOutbox() {
  return useSelector(selectOutbox);
}

/** Returns 'pending' or 'failed' for a record with unsynced edits, otherwise null. */
export function useRecordSyncStatus(id) {
  return useSelector((state) => selectSyncStatusesById(state).get(id) ?? null);
}

/** Tells whether an empty table means "no records yet", rather than "not loaded yet". */
export function useHasPulled(entityName) {
  return useSelector((state) => state.sync.pulledEntityNames.includes(entityName));
}

/** Returns `{recordCount, fraction}` during the first pull, otherwise null. */
export function useFirstPullProgress() {
  return useSelector((state) => state.sync.firstPullProgress);
}

export function usePullError() {
  return useSelector((state) => state.sync.pullError);
}

import { discardMutation, keepLocalVersion, keepServerVersion, retryMutation } from './resolutions';

/** Creates the actions of Pending changes and the conflict sheet. Each takes a mutation's key. */
export function createOutboxResolver({ localStore, createUuid, onResolve }) {
  function createAction(resolve) {
    return async function resolveMutation(key) {
      await localStore.commit((outbox) => {
        const mutation = outbox.find((candidate) => candidate.key === key);
        const isResolvable = mutation && canDiscardMutation(mutation);
        return { nextOutbox: isResolvable ? resolve(outbox, mutation, createUuid()) : outbox };
      });
      onResolve();
    };
  }

  return {
    keepLocalVersion: createAction(keepLocalVersion),
    keepServerVersion: createAction(keepServerVersion),
    retryMutation: createAction(retryMutation),
    discardMutation: createAction(discardMutation),
  };
}

/** A queued request that has been sent may have been applied, so it has to get its answer. */
export function canDiscardMutation(mutation) {
  return mutation.status !== 'queued' || !mutation.isSent;
}

/**
 * One queued request. Mutations are stored in the outbox table, so changing this shape takes a
 * database migration.
 *
 * @typedef {object} Mutation
 * @property {number} sequence The position in the outbox.
 * @property {string} key The idempotency key. A request that changes gets a new one.
 * @property {'create' | 'update' | 'delete' | 'restore' | 'action'} type
 * @property {string} entity
 * @property {string} recordId
 * @property {string} title The record's or the action's name, for the user.
 * @property {object} [fields] The body of a create or update.
 * @property {?string} [baseUpdatedAt] The version that the user saw.
 * @property {{path: string, body: object}} [request] An action's POST.
 * @property {{name: string, params: object}} [editor] The screen that can correct an action.
 * @property {Effect[]} effects
 * @property {'queued' | 'conflict' | 'rejected'} status
 * @property {boolean} isSent Whether the server may have received the request.
 * @property {number} serverErrorCount The number of 500 responses.
 * @property {object} [error] The serialized reason for a rejection.
 * @property {object} [currentRecord] The server's version in a conflict.
 * @property {boolean} [isRedirected] The edit was made to a record that has been merged into this one.
 * @property {string} createdAt
 */

/**
 * What a mutation shows on the device until the server has applied it.
 *
 * @typedef {object} Effect
 * @property {string} entity
 * @property {string} id
 * @property {'create' | 'update' | 'delete' | 'maximum'} type `maximum` raises instants to `fields`.
 * @property {object} [fields]
 * @property {boolean} [isSideEffect] The server derives this change; it is not part of the request.
 */

/** Returns the axios options of the request for `mutation`. */
export function buildRequest(mutation) {
  const { entity, recordId, fields, baseUpdatedAt } = mutation;
  const recordPath = `/${entity}/${recordId}`;
  switch (mutation.type) {
    case 'create':
      return { method: 'post', url: `/${entity}`, data: { ...fields, id: recordId } };
    case 'update':
      return { method: 'patch', url: recordPath, data: { ...fields, updatedAt: baseUpdatedAt } };
    case 'delete':
      return { method: 'delete', url: recordPath, params: { updatedAt: baseUpdatedAt } };
    case 'restore':
      return { method: 'post', url: `${recordPath}/restore` };
    default:
      return { method: 'post', url: mutation.request.path, data: mutation.request.body };
  }
}

/** Returns the rows in a successful response, in the shape of a ChangeSet's `changes`. */
export function listResponseChanges(mutation, responseBody) {
  if (mutation.type === 'action') {
    return responseBody.changes;
  }
  if (mutation.type === 'delete') {
    return [];
  }
  const previousUpdatedAt = mutation.baseUpdatedAt ?? null;
  return [{ entity: mutation.entity, record: responseBody, previousUpdatedAt }];
}

/** Returns the entities that `mutation` changes in ways that its response does not describe. */
export function listUndescribedEntityNames(mutation) {
  const effects = mutation.effects.filter(
    (effect) => effect.isSideEffect || mutation.type === 'delete',
  );
  return [...new Set(effects.map((effect) => effect.entity))];
}

/** Returns the ids of the records that the request itself changes. */
export function listChangedIds(mutation) {
  return mutation.effects.filter((effect) => !effect.isSideEffect).map((effect) => effect.id);
}

export function isSameRecord(mutation, otherMutation) {
  return mutation.entity === otherMutation.entity && mutation.recordId === otherMutation.recordId;
}

/** Returns `mutation` as a new request, which the server has not seen. */
export function requeueMutation(mutation, key) {
  return {
    ...mutation,
    key,
    status: 'queued',
    isSent: false,
    serverErrorCount: 0,
    error: undefined,
    currentRecord: undefined,
  };
}

/** Turns the updates of the record of `refusedEdit` into updates of `keptId`, which it was merged into. */
export function redirectUpdates(outbox, refusedEdit, keptId) {
  const redirectEffect = (effect) =>
    effect.id === refusedEdit.recordId ? { ...effect, id: keptId } : effect;
  return outbox.map((mutation) =>
    mutation.type === 'update' && isSameRecord(mutation, refusedEdit)
      ? {
          ...mutation,
          recordId: keptId,
          isRedirected: true,
          effects: mutation.effects.map(redirectEffect),
        }
      : mutation,
  );
}

/** Gives each unsent edit that was based on a version in `changes` the version that replaced it. */
export function rebaseMutations(outbox, changes) {
  return outbox.map((mutation) => {
    const change = changes.find(
      ({ entity, record, previousUpdatedAt }) =>
        entity === mutation.entity &&
        record.id === mutation.recordId &&
        record.updatedAt &&
        previousUpdatedAt === mutation.baseUpdatedAt,
    );
    return change && !mutation.isSent
      ? { ...mutation, baseUpdatedAt: change.record.updatedAt }
      : mutation;
  });
}

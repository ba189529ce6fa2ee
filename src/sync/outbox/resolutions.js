// What the user can do about a conflict or a rejection. Each function returns the next outbox.
import { pickChangedFields } from '../../utils/pickChangedFields';
import { isSameRecord, rebaseMutations, requeueMutation } from './mutations';

/** Returns `firstMutation` and the later mutations of its record, other than actions. */
function listRecordMutations(outbox, firstMutation) {
  return outbox.filter(
    (mutation) =>
      mutation === firstMutation ||
      (mutation.sequence > firstMutation.sequence &&
        mutation.type !== 'action' &&
        isSameRecord(mutation, firstMutation)),
  );
}

/** Returns the user's side of a conflict: all their queued changes of that record, combined. */
export function describeConflict(outbox, conflict) {
  const mutations = listRecordMutations(outbox, conflict);
  return {
    fields: Object.assign({}, ...mutations.map((mutation) => mutation.fields)),
    isDelete: mutations.at(-1).type === 'delete',
    editedAt: mutations.at(-1).createdAt,
  };
}

/** Tells whether the server's version already has every change that the user made. */
export function isConflictEmpty(outbox, conflict) {
  const { fields, isDelete } = describeConflict(outbox, conflict);
  return !isDelete && Object.keys(pickChangedFields(conflict.currentRecord, fields)).length === 0;
}

/** Replaces `firstEdit` and the later updates of its record with one new request. */
export function combineEdits(outbox, firstEdit, key) {
  const edits = listRecordMutations(outbox, firstEdit).filter((mutation) => mutation.fields);
  const combinedEdit = {
    ...requeueMutation(firstEdit, key),
    title: edits.at(-1).title,
    fields: Object.assign({}, ...edits.map((edit) => edit.fields)),
    effects: edits.flatMap((edit) => edit.effects),
  };
  return outbox
    .filter((mutation) => mutation === firstEdit || !edits.includes(mutation))
    .map((mutation) => (mutation === firstEdit ? combinedEdit : mutation));
}

/** Sends the user's changed fields on top of the version that the conflict showed. */
export function keepLocalVersion(outbox, conflict, key) {
  const nextOutbox =
    conflict.type === 'update'
      ? combineEdits(outbox, conflict, key)
      : retryMutation(outbox, conflict, key);
  const { entity, currentRecord: record } = conflict;
  const previousVersions = new Set(
    listRecordMutations(outbox, conflict).map((mutation) => mutation.baseUpdatedAt),
  );
  const changes = [...previousVersions].map((previousUpdatedAt) => ({
    entity,
    record,
    previousUpdatedAt,
  }));
  return rebaseMutations(nextOutbox, changes);
}

export function keepServerVersion(outbox, conflict) {
  const mutations = listRecordMutations(outbox, conflict);
  return outbox.filter((mutation) => !mutations.includes(mutation));
}

export function retryMutation(outbox, target, key) {
  return outbox.map((mutation) => (mutation === target ? requeueMutation(target, key) : mutation));
}

/** Removes `target`, and the edits of records that only it would have created. */
export function discardMutation(outbox, target) {
  const createdIds = target.effects
    .filter((effect) => effect.type === 'create')
    .map((effect) => effect.id);
  return outbox.filter(
    (mutation) =>
      mutation !== target &&
      (mutation.type === 'action' ||
        mutation.sequence < target.sequence ||
        !createdIds.includes(mutation.recordId)),
  );
}

import { listChangedIds } from './mutations';

const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/**
 * Returns the mutation to send next, or undefined. The outbox replays in order, except that a
 * mutation waits while an earlier one on the same record is held up, and while a record that it
 * refers to has not been created.
 */
export function findNextMutation(outbox) {
  const creatorsById = new Map(
    outbox.flatMap((mutation) =>
      mutation.effects
        .filter((effect) => effect.type === 'create' && mutation.type !== 'restore')
        .map((effect) => [effect.id, mutation]),
    ),
  );
  const blockedIds = new Set();

  return outbox.find((mutation) => {
    const changedIds = listChangedIds(mutation);
    const isBlocked =
      mutation.status !== 'queued' ||
      changedIds.some((id) => blockedIds.has(id)) ||
      listReferencedIds(mutation).some((id) => (creatorsById.get(id) ?? mutation) !== mutation);
    if (isBlocked) {
      changedIds.forEach((id) => blockedIds.add(id));
    }
    return !isBlocked;
  });
}

/** Returns the mutations that cannot be sent until the user resolves a rejection or a conflict. */
export function listBlockedMutations(outbox) {
  if (outbox.every((mutation) => mutation.status === 'queued')) {
    return [];
  }
  let remainingMutations = outbox;
  for (;;) {
    const nextMutation = findNextMutation(remainingMutations);
    if (!nextMutation) {
      return remainingMutations.filter((mutation) => mutation.status === 'queued');
    }
    remainingMutations = remainingMutations.filter((mutation) => mutation !== nextMutation);
  }
}

function listReferencedIds(mutation) {
  return JSON.stringify(mutation.fields ?? mutation.request ?? {}).match(UUID_PATTERN) ?? [];
}

/**
 * Returns `outbox` without the edits of erased records and the new records that exist only for one.
 * A new sale, and a new record that involves another contact, stay for the user to correct.
 *
 * @param {import('../outbox/mutations').Mutation[]} outbox
 * @param {Set<string>} erasedIds
 */
export function eraseMutations(outbox, erasedIds) {
  const removedIds = new Set(erasedIds);

  return outbox.flatMap((mutation) => {
    for (const effect of mutation.effects) {
      if (effect.type === 'create' && belongsToRemovedRecord(effect, removedIds)) {
        removedIds.add(effect.id);
      }
    }
    const effects = mutation.effects.filter((effect) => !removedIds.has(effect.id));
    if (effects.length === mutation.effects.length) {
      return [mutation];
    }
    const isNeeded =
      effects.some((effect) => !effect.isSideEffect) &&
      !mutation.request?.path.split('/').some((segment) => removedIds.has(segment));
    return isNeeded ? [{ ...mutation, effects }] : [];
  });
}

function belongsToRemovedRecord({ entity, fields }, removedIds) {
  const { contactId, attendeeIds = [], contactIds = [], fromId, toId } = fields;
  const personIds = [contactId, ...attendeeIds, ...contactIds].filter(Boolean);
  return (
    removedIds.has(fromId) ||
    removedIds.has(toId) ||
    (entity !== 'sales' && personIds.length > 0 && personIds.every((id) => removedIds.has(id)))
  );
}

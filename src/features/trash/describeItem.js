/** Returns a TrashRecord as part of a sentence, such as `the organization “Kade”`. */
function nameRecord({ entity, record }, entities) {
  const definition = entities.get(entity);
  return `the ${definition.noun} “${definition.getTitle(record)}”`;
}

/** Returns what stands between the user and a plain restore of a TrashItem, or null. */
export function describeRestriction(item, entities) {
  const { noun } = entities.get(item.entity);
  if (!item.canRestore) {
    return `You don’t have permission to restore this ${noun}. Ask its owner or an administrator.`;
  }
  if (item.prerequisites.length === 0) {
    return null;
  }
  const names = item.prerequisites.map((each) => nameRecord(each, entities)).join(' and ');
  const isOne = item.prerequisites.length === 1;
  const requirement = `This ${noun} needs ${names}, which ${isOne ? 'is' : 'are'} in the Trash too.`;
  return item.prerequisites.every(({ canRestore }) => canRestore)
    ? requirement
    : `${requirement} Ask the owner or an administrator to restore ${isOne ? 'it' : 'them'} first.`;
}

export function getRestoreLabel({ prerequisites }) {
  const recordCount = prerequisites.length + 1;
  return { 1: 'Restore', 2: 'Restore both' }[recordCount] ?? `Restore all ${recordCount}`;
}

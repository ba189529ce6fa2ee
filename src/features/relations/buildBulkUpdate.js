import { groupBy } from '../../utils/groupBy';

function buildFields(record, { addLabels = [], removeLabels = [], ownerId }) {
  if (ownerId) {
    return { ownerId };
  }
  const labels = [...new Set([...record.labels, ...addLabels])];
  return { labels: labels.filter((labelId) => !removeLabels.includes(labelId)) };
}

/**
 * Returns the action that applies `change`, `{addLabels, removeLabels}` or `{ownerId}`, to `records`.
 *
 * @returns {{title: string, path: string, body: object, effects: object[]}} For `runAction`.
 */
export function buildBulkUpdate({ entity, records, change, title }) {
  return {
    title,
    path: `/${entity}/bulk-update`,
    body: { ids: records.map((record) => record.id), ...change },
    effects: records.map((record) => ({
      entity,
      id: record.id,
      type: 'update',
      fields: buildFields(record, change),
    })),
  };
}

/** Returns the change that takes `change` back on `record`, or null when it changed nothing. */
function buildReverseChange(record, { addLabels, removeLabels, ownerId }) {
  if (ownerId) {
    return ownerId === record.ownerId ? null : { ownerId: record.ownerId };
  }
  const removedIds = removeLabels.filter((labelId) => record.labels.includes(labelId));
  const addedIds = addLabels.filter((labelId) => !record.labels.includes(labelId));
  return removedIds.length + addedIds.length > 0
    ? { addLabels: removedIds, removeLabels: addedIds }
    : null;
}

/** Returns the `{records, change}` pairs that undo `change`. `records` are from before it. */
export function listReverseUpdates(records, change) {
  const changedRecords = records.filter((record) => buildReverseChange(record, change));
  const groups = groupBy(changedRecords, (record) =>
    JSON.stringify(buildReverseChange(record, change)),
  );
  return [...groups.values()].map((group) => ({
    records: group.map((record) => ({ ...record, ...buildFields(record, change) })),
    change: buildReverseChange(group[0], change),
  }));
}

/**
 * Returns the action that applies `change`, `{addLabels, removeLabels, ownerId}`, to `records`.
 *
 * @returns {{title: string, path: string, body: object, effects: object[]}} For `runAction`.
 */
export function buildBulkUpdate({ entity, records, change, title }) {
  const { addLabels = [], removeLabels = [], ownerId } = change;

  function buildFields(record) {
    if (ownerId) {
      return { ownerId };
    }
    const labels = [...new Set([...record.labels, ...addLabels])];
    return { labels: labels.filter((labelId) => !removeLabels.includes(labelId)) };
  }

  return {
    title,
    path: `/${entity}/bulk-update`,
    body: { ids: records.map((record) => record.id), ...change },
    effects: records.map((record) => ({
      entity,
      id: record.id,
      type: 'update',
      fields: buildFields(record),
    })),
  };
}

export const EMPTY_FILTER = { entity: null, labelIds: [], ownerId: null };

export function hasPosition(record) {
  return typeof record.lat === 'number';
}

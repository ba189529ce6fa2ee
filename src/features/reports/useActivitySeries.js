import { useAllRecords } from '../../sync';
import { ACTIVITY_TYPES } from '../activities';

const REMOVED_TYPE = { label: 'Removed type', icon: 'shape-outline', tone: 'danger' };

/** Returns `getSeries(key)`, the `{label, icon, tone}` of a built-in type or a custom type's id. */
export function useActivitySeries() {
  const customTypes = useAllRecords('activity-types');

  return function getSeries(key) {
    const customType = customTypes.find(({ id }) => id === key);
    return customType
      ? { label: customType.name, icon: customType.icon, tone: 'danger' }
      : (ACTIVITY_TYPES[key] ?? REMOVED_TYPE);
  };
}

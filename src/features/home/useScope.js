import { usePreferences } from '../../sync';
import { toDateString } from '../../utils/format';
import { useNow } from '../activities';

/** Returns the argument of Home's activity queries. `ownerId` is null for everyone. */
export function useActivityScope(ownerId) {
  return { ownerId, today: toDateString(useNow()) };
}

/** Returns the argument of the out-of-touch queries. */
export function useContactScope(ownerId) {
  return { ...useActivityScope(ownerId), thresholdDays: usePreferences().attentionThresholdDays };
}

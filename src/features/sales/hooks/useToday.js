import { toDateString } from '../../../utils/format';
import { useNow } from '../../activities';

/** Returns the phone's date, and renders again when it changes. */
export function useToday() {
  return toDateString(useNow());
}

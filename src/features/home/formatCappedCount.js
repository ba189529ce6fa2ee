import { formatNumber } from '../../utils/format';
import { COUNT_LIMIT } from './queries';

/** "12", "999+" for a count that stopped at its limit, or a dash while it is unknown. */
export function formatCappedCount(count) {
  if (count === undefined) {
    return '–';
  }
  return count >= COUNT_LIMIT ? `${formatNumber(COUNT_LIMIT - 1)}+` : formatNumber(count);
}

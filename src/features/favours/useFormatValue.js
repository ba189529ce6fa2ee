import { useWorkspace } from '../../sync';
import { formatDecimal, formatMoney } from '../../utils/moneyFormat';

/** Returns a function that formats a value in the workspace's currency. */
export function useFormatValue() {
  const currency = useWorkspace()?.currency;
  return (value) => (currency ? formatMoney(value, currency) : formatDecimal(value));
}

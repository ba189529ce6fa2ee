import { formatCompactMoney } from '../../utils/moneyFormat';

/** "€131k + ¥2M": a currency without a rate is never added in. Empty when every amount is zero. */
export function formatAmounts(amounts) {
  return amounts
    .filter(({ amount }) => Number(amount) > 0)
    .map(({ amount, currency }) => formatCompactMoney(amount, currency))
    .join(' + ');
}

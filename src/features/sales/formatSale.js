import { formatCount, joinParts } from '../../utils/format';
import { formatDecimal, formatMoney } from '../../utils/moneyFormat';

/** Writes totals in several currencies side by side, such as "€500 + ¥50,000", and never adds them. */
export function formatAmounts(amounts, formatAmount = formatMoney) {
  const nonZeroAmounts = amounts.filter(({ amount }) => Number(amount) !== 0);
  return (nonZeroAmounts.length > 0 ? nonZeroAmounts : amounts.slice(0, 1))
    .map(({ amount, currency }) => formatAmount(amount, currency))
    .join(' + ');
}

export function formatSaleCount(count) {
  return formatCount(count, 'sale');
}

/** "Halden Marine · €48,000" */
export function describeSale(sale) {
  return joinParts(sale.organizationName, formatMoney(sale.amount, sale.currency));
}

/** "€95 per hour · 21% tax" */
export function describeProduct({ unitPrice, unit, taxRate }, currency) {
  const price = formatMoney(unitPrice, currency);
  return joinParts(unit ? `${price} per ${unit}` : price, `${formatDecimal(taxRate)}% tax`);
}

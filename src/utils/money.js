// Exact decimal money. Amounts are decimal strings, as in the API. The rounding rules match
// server/internal/money.
import Big from 'big.js';

const ZERO_DECIMAL_CURRENCIES =
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMAL_CURRENCIES = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

/** Returns the number of decimals in the minor unit of an ISO 4217 `currency`. */
export function getFractionDigits(currency) {
  if (ZERO_DECIMAL_CURRENCIES.includes(currency)) {
    return 0;
  }
  return THREE_DECIMAL_CURRENCIES.includes(currency) ? 3 : 2;
}

/** Rounds `amount` half away from zero to the minor unit of `currency`. */
export function roundMoney(amount, currency) {
  return Big(amount).toFixed(getFractionDigits(currency), Big.roundHalfUp);
}

export function sumMoney(amounts, currency) {
  return roundMoney(
    amounts.reduce((sum, amount) => sum.plus(amount), Big(0)),
    currency,
  );
}

/** Multiplies `amount` by `rate` and rounds once, to the minor unit of `targetCurrency`. */
export function convertMoney(amount, rate, targetCurrency) {
  return roundMoney(Big(amount).times(rate), targetCurrency);
}

/** Returns `percent` percent of `amount`, rounded once. */
export function calculatePercentage(amount, percent, currency) {
  return roundMoney(Big(amount).times(percent).div(100), currency);
}

/** Returns the discounted amount of a line before tax, rounded once. */
export function calculateLineTotal({ quantity, unitPrice, discountPercent }, currency) {
  const grossAmount = Big(quantity).times(unitPrice);
  return calculatePercentage(grossAmount, Big(100).minus(discountPercent), currency);
}

/** Sums `lines`, rounding once per line and once per tax rate. `taxes` ascend by rate. */
export function calculateTotals(lines, currency) {
  const lineTotalsByRate = new Map();
  for (const line of lines) {
    const rate = Big(line.taxRate).toFixed();
    const lineTotals = lineTotalsByRate.get(rate) ?? [];
    lineTotalsByRate.set(rate, [...lineTotals, calculateLineTotal(line, currency)]);
  }

  const taxes = [...lineTotalsByRate]
    .map(([rate, lineTotals]) => {
      const taxableAmount = sumMoney(lineTotals, currency);
      return { rate, taxableAmount, amount: calculatePercentage(taxableAmount, rate, currency) };
    })
    .sort((first, second) => Big(first.rate).cmp(second.rate));
  const subtotal = sumMoney([...lineTotalsByRate.values()].flat(), currency);
  const total = sumMoney([subtotal, ...taxes.map((tax) => tax.amount)], currency);
  return { subtotal, taxes, total };
}

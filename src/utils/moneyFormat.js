import Big from 'big.js';
import { getFractionDigits } from './money';

// Hermes lacks `notation: 'compact'` on iOS, so the suffixes are applied here.
const COMPACT_SCALES = [
  { divisor: 1e9, suffix: 'B' },
  { divisor: 1e6, suffix: 'M' },
  { divisor: 1e3, suffix: 'k' },
];

// Constructing an Intl.NumberFormat is slow on Hermes, and lists format an amount per row.
const numberFormats = new Map();

function getNumberFormat(options, locale) {
  const key = JSON.stringify([options, locale]);
  if (!numberFormats.has(key)) {
    numberFormats.set(key, new Intl.NumberFormat(locale, options));
  }
  return numberFormats.get(key);
}

function countDecimals(amount) {
  return Big(amount).toFixed().split('.')[1]?.length ?? 0;
}

/**
 * Formats `amount` without rounding it. A whole amount has no decimals unless `showsMinorUnit` is
 * set. `locale` defaults to the device's.
 */
export function formatMoney(amount, currency, { showsMinorUnit = false, locale } = {}) {
  const decimalCount = countDecimals(amount);
  const fractionDigits =
    decimalCount === 0 && !showsMinorUnit ? 0 : Math.max(decimalCount, getFractionDigits(currency));
  const options = {
    style: 'currency',
    currency,
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  };
  return getNumberFormat(options, locale).format(Number(amount));
}

function formatCompact(value, options, locale) {
  // The factor moves a value that rounds up to the next scale, such as 999,600, to that scale.
  const scale = COMPACT_SCALES.find(({ divisor }) => Math.abs(value) >= divisor * 0.9995);
  const scaledValue = value / (scale?.divisor ?? 1);
  const maximumFractionDigits = scale && Math.abs(scaledValue) < 10 ? 1 : 0;
  const text = getNumberFormat(
    { ...options, minimumFractionDigits: 0, maximumFractionDigits },
    locale,
  ).format(scaledValue);
  return scale ? text.replace(/\d(?=\D*$)/, `$&${scale.suffix}`) : text;
}

/** Formats `amount` for tiles and charts, such as "€204k". */
export function formatCompactMoney(amount, currency, { locale } = {}) {
  return formatCompact(Number(amount), { style: 'currency', currency }, locale);
}

/** Formats `value` for a chart label, such as "88k". */
export function formatCompactNumber(value, { locale } = {}) {
  return formatCompact(Number(value), {}, locale);
}

/** Formats a decimal string, such as a quantity or a rate, without rounding it. */
export function formatDecimal(value, { locale } = {}) {
  return getNumberFormat({ maximumFractionDigits: 10 }, locale).format(Number(value));
}

function getDecimalSeparator(locale) {
  return formatDecimal('1.5', { locale }).includes(',') ? ',' : '.';
}

/** Returns a decimal string as the user types it: with the locale's separator and no grouping. */
export function formatDecimalInput(value, { locale } = {}) {
  return Big(value).toFixed().replace('.', getDecimalSeparator(locale));
}

/**
 * Returns the decimal string for typed `text`, or null when it is not a number of zero or more.
 * Either separator is accepted, since a keypad may not match the locale. Where `text` allows both
 * readings, as "1,250" does, the locale decides.
 */
export function parseDecimalInput(text, { locale } = {}) {
  const compactText = text.replace(/[\s'’]/g, '');
  const separators = getDecimalSeparator(locale) === ',' ? [',', '.'] : ['.', ','];
  for (const decimalSeparator of separators) {
    const groupSeparator = decimalSeparator === '.' ? ',' : '.';
    const integerPattern = `\\d*|[1-9]\\d{0,2}(?:[${groupSeparator}]\\d{3})+`;
    const pattern = new RegExp(`^(${integerPattern})(?:[${decimalSeparator}](\\d*))?$`);
    const [, integerPart, fractionPart] = pattern.exec(compactText) ?? [];
    if (integerPart || fractionPart) {
      return Big(`${integerPart.replace(/\D/g, '') || '0'}.${fractionPart || '0'}`).toFixed();
    }
  }
  return null;
}

// English names from Unicode CLDR by ISO 4217 code. Hermes has no Intl.DisplayNames.
import currencyNames from './currencyNames.json';

/** Every currency as `{value: code, label}`, ordered by code. */
export const CURRENCY_OPTIONS = Object.entries(currencyNames).map(([code, name]) => ({
  value: code,
  label: `${code} · ${name}`,
}));

export function getCurrencyName(currencyCode) {
  return currencyNames[currencyCode] ?? currencyCode;
}

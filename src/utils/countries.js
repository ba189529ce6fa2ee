// English names from Unicode CLDR by ISO 3166-1 code. Hermes has no Intl.DisplayNames.
import countryNames from './countryNames.json';

/** Every country as `{value: code, label: name}`, ordered by name. */
export const COUNTRY_OPTIONS = Object.entries(countryNames).map(([value, label]) => ({
  value,
  label,
}));

export function getCountryName(countryCode) {
  return countryNames[countryCode] ?? countryCode;
}

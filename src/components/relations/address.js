import { Platform } from 'react-native';

import { getCountryName } from '../../utils/countries';

function joinWords(...words) {
  return words.filter(Boolean).join(' ');
}

function listLocalityLines({ postcode, city, region, country }) {
  switch (country) {
    case 'US':
    case 'CA':
    case 'AU':
      return [[city, joinWords(region, postcode)].filter(Boolean).join(', ')];
    case 'GB':
    case 'IE':
      return [city, region, postcode];
    default:
      return [joinWords(postcode, city), region];
  }
}

/** Returns the address of `relation` on several lines, in its country's postal order. */
export function formatAddress(relation) {
  return [relation.address, ...listLocalityLines(relation), getCountryName(relation.country)]
    .filter(Boolean)
    .join('\n');
}

/** Returns the URL that opens the hand-placed pin or the address of `relation` in the phone's maps app. */
export function buildMapsUrl(relation) {
  const query = relation.hasManualPin
    ? `${relation.lat},${relation.lng}`
    : encodeURIComponent(formatAddress(relation).replaceAll('\n', ', '));
  return Platform.OS === 'android' ? `geo:0,0?q=${query}` : `https://maps.apple.com/?q=${query}`;
}

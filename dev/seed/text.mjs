import { CITIES } from './data/cities.mjs';

/** Returns text in lower-case ASCII letters, for use in an e-mail address or a URL. */
export function createSlug(text) {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z]/g, '');
}

export function getDomain(organizationName) {
  return `${createSlug(organizationName)}.example`;
}

export function createPhoneNumber(city, random) {
  return `${CITIES[city].phonePrefix} 555 ${random.getInteger(1000, 9999)}`;
}

const WEBSITE_PATTERN = /^(https?:\/\/)?[^\s/:@.]+(\.[^\s/:@.]+)+(:\d+)?([/?#]\S*)?$/i;
const SCHEME_PATTERN = /^https?:\/\//i;

export function isWebsite(text) {
  return WEBSITE_PATTERN.test(text);
}

export function toWebsiteUrl(website) {
  return SCHEME_PATTERN.test(website) ? website : `https://${website}`;
}

export function formatWebsite(website) {
  return website.replace(SCHEME_PATTERN, '').replace(/\/$/, '');
}

import { LINK_RULES, MASTODON_PATH_PATTERN, NON_MASTODON_DOMAINS } from './linkRules';

// React Native's URL class implements only part of the standard.
const URL_PATTERN =
  /^(https?):\/\/([\p{L}\d-]+(?:\.[\p{L}\d-]+)+)(:\d+)?(\/[^?#\s]*)?(?:\?([^#\s]*))?(?:#\S*)?$/iu;
const MASTODON_HANDLE_PATTERN = /^@(\w+)@([\w-]+(?:\.[\w-]+)+)$/;
const PHONE_NUMBER_PATTERN = /^(?:\+|00)[\d\s().-]+$/;
const TRACKING_PARAMETER_PATTERN = /^(?:utm_\w+|fbclid|gclid|igsh|igshid|mibextid)=/;

/**
 * @typedef {object} Link
 * @property {string} network A key of NETWORKS.
 * @property {string} url Equal for every spelling of one profile.
 * @property {string} handle Empty for a page that is not a profile.
 */

function isInDomains(hostname, domains) {
  return domains.some((domain) => hostname === domain || hostname.endsWith(`.${domain}`));
}

function splitUrl(address) {
  const match = URL_PATTERN.exec(address);
  if (!match) {
    return null;
  }
  const [, scheme, hostname, port = '', path = '', query = ''] = match;
  try {
    const decodedPath = decodeURIComponent(path).normalize('NFC');
    return {
      scheme: scheme.toLowerCase(),
      hostname: hostname.toLowerCase(),
      port,
      path,
      decodedPath,
      query,
    };
  } catch {
    // The path has a malformed percent-escape.
    return null;
  }
}

function formatPageUrl({ scheme, hostname, port, path, query }) {
  const keptQuery = query
    .split('&')
    .filter((parameter) => !TRACKING_PARAMETER_PATTERN.test(parameter))
    .join('&');
  return `${scheme}://${hostname}${port}${path === '/' ? '' : path}${keptQuery && `?${keptQuery}`}`;
}

function findProfile(network, parts) {
  const { rules, reservedPaths } = LINK_RULES[network];
  for (const { pattern, prefix, keepsCase } of rules) {
    const match = pattern.exec(`${parts.decodedPath}?${parts.query}`);
    if (match && !reservedPaths?.test(match[1])) {
      const handle = keepsCase ? match[1] : match[1].toLowerCase();
      return { network, url: prefix + encodeURI(handle), handle };
    }
  }
  return null;
}

function findMastodonProfile({ scheme, hostname, port, decodedPath }) {
  const match = MASTODON_PATH_PATTERN.exec(decodedPath.toLowerCase());
  if (!match || isInDomains(hostname, NON_MASTODON_DOMAINS)) {
    return null;
  }
  const [, name, homeServer] = match;
  const host = homeServer ?? hostname + port;
  // A port serves one scheme.
  const url = `${port && !homeServer ? scheme : 'https'}://${host}/@${name}`;
  return { network: 'mastodon', url, handle: `${name}@${host}` };
}

/**
 * Recognizes an http(s) address, with or without its scheme, or a handle such as @name@server.
 *
 * @returns {Link | null}
 */
export function parseLink(text) {
  const address = text.trim().replace(MASTODON_HANDLE_PATTERN, 'https://$2/@$1');
  const parts = splitUrl(address.includes('://') ? address : `https://${address}`);
  if (!parts) {
    return null;
  }
  const network = Object.keys(LINK_RULES).find((name) =>
    isInDomains(parts.hostname, LINK_RULES[name].domains),
  );
  const profile = network ? findProfile(network, parts) : findMastodonProfile(parts);
  return profile ?? { network: network ?? 'website', url: formatPageUrl(parts), handle: '' };
}

/** Is parseLink for a text that may also be a handle on `network`. */
export function parseOnNetwork(network, typedText) {
  const text = typedText.trim();
  if (!LINK_RULES[network] || /[/:]/.test(text) || MASTODON_HANDLE_PATTERN.test(text)) {
    return parseLink(text);
  }
  let handle = text.replace(/^@/, '');
  if (PHONE_NUMBER_PATTERN.test(handle)) {
    handle = `+${handle.replace('(0)', '').replace(/\D/g, '').replace(/^00/, '')}`;
  }
  if (network === 'bluesky' && handle !== '' && !handle.includes('.')) {
    handle += '.bsky.social';
  }
  const link = parseLink(LINK_RULES[network].handlePrefix + handle);
  return link?.handle ? link : null;
}

/** Returns the link in a shared or copied text, which may have a sentence around it, or null. */
export function findLink(text) {
  const address = /https?:\/\/\S+/i.exec(text)?.[0].replace(/[.,;!?)”"']+$/, '');
  return parseLink(address ?? text);
}

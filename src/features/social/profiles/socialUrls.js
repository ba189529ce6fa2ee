import { capitalize } from '../../../utils/format';
import { NETWORKS } from './networks';
import { parseLink } from './parseLink';

const NETWORK_ORDER = Object.keys(NETWORKS);

/** Returns the links of a record's `socialUrls`, each with its `key`, in the order of NETWORKS. */
export function listProfiles(socialUrls) {
  return Object.entries(socialUrls)
    .map(([key, url]) => ({ key, ...parseLink(url) }))
    .filter((profile) => profile.url)
    .sort(
      (left, right) => NETWORK_ORDER.indexOf(left.network) - NETWORK_ORDER.indexOf(right.network),
    );
}

/** Returns `socialUrls` with `link` under the first free key of its network, unless it has it. */
export function addProfile(socialUrls, link) {
  if (Object.values(socialUrls).includes(link.url)) {
    return socialUrls;
  }
  let key = link.network;
  for (let number = 2; socialUrls[key]; number += 1) {
    key = `${link.network}-${number}`;
  }
  return { ...socialUrls, [key]: link.url };
}

export function removeProfile(socialUrls, removedKey) {
  return Object.fromEntries(Object.entries(socialUrls).filter(([key]) => key !== removedKey));
}

/** Returns whether `link` is a page of an organization, or a site, rather than a person's. */
export function isOrganizationLink({ network, url }) {
  return network === 'website' || /\/(company|school|pages)\//.test(url);
}

/** "Ana Berg" for the handle ana-berg-1b2c3d, or "" where the handle does not spell a name. */
export function guessName(link) {
  const words = link.handle
    .split('@')[0]
    .replace(/\.bsky\.social$/, '')
    .split(/[-_.]/)
    .filter((word) => /^\p{L}+$/u.test(word));
  const isName = words.length > 1 || isOrganizationLink(link);
  return isName ? words.map(capitalize).join(' ') : '';
}

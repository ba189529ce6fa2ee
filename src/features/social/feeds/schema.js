import { object } from 'yup';

import { createTextSchema } from '../../../components';
import { NETWORKS } from '../profiles/networks';
import { parseLink } from '../profiles/parseLink';
import { MAX_URL_LENGTH } from '../profiles/schema';
import { listProfiles } from '../profiles/socialUrls';

const MAX_FEED_COUNT = 10;

function findProblem(text, feeds) {
  const link = parseLink(text);
  if (!link) {
    return 'Enter a valid web address.';
  }
  if (!NETWORKS[link.network].publishesFeeds) {
    return `${NETWORKS[link.network].label} doesn’t publish a feed.`;
  }
  if (feeds.some((feed) => feed.url === link.url)) {
    return 'This address is already followed.';
  }
  return feeds.length >= MAX_FEED_COUNT
    ? `A relation can have ${MAX_FEED_COUNT} feeds at most.`
    : null;
}

/** @param {object[]} feeds The feeds that the relation has already. */
export function createFeedSchema(feeds) {
  return object({
    url: createTextSchema(MAX_URL_LENGTH).test('feed', (text, { createError }) => {
      const message = findProblem(text, feeds);
      return message ? createError({ message }) : true;
    }),
  });
}

/** Returns the links of the record's website and profiles that can be followed and are not yet. */
export function listFollowableLinks(record, feeds) {
  const links = listProfiles({ ...record.socialUrls, ownWebsite: record.website ?? '' });
  return links.filter(
    (link, index) =>
      links.findIndex(({ url }) => url === link.url) === index && !findProblem(link.url, feeds),
  );
}

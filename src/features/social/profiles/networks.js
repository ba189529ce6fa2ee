const getProfileUrl = (link) => link.url;

/**
 * How the app presents each network. Its https links open in its own app when that is installed.
 * `searchUrls` precede the search text, by entity. A network without `icon` has a brand glyph.
 */
export const NETWORKS = {
  linkedin: {
    label: 'LinkedIn',
    icon: 'linkedin',
    tone: 'info',
    getMessageUrl: getProfileUrl,
    searchUrls: {
      contacts: 'https://www.linkedin.com/search/results/people/?keywords=',
      organizations: 'https://www.linkedin.com/search/results/companies/?keywords=',
    },
  },
  x: {
    label: 'X',
    tone: 'neutral',
    handleSign: '@',
    getMessageUrl: getProfileUrl,
    searchUrl: 'https://x.com/search?f=user&q=',
  },
  instagram: {
    label: 'Instagram',
    icon: 'instagram',
    tone: 'danger',
    handleSign: '@',
    getMessageUrl: ({ handle }) => `https://ig.me/m/${handle}`,
    searchUrl: 'https://www.instagram.com/explore/search/keyword/?q=',
  },
  facebook: {
    label: 'Facebook',
    icon: 'facebook',
    tone: 'info',
    getMessageUrl: ({ handle }) => `https://m.me/${handle}`,
    searchUrls: {
      contacts: 'https://www.facebook.com/search/people/?q=',
      organizations: 'https://www.facebook.com/search/pages/?q=',
    },
  },
  youtube: {
    label: 'YouTube',
    icon: 'youtube',
    tone: 'danger',
    publishesFeeds: true,
    searchUrl: 'https://www.youtube.com/results?search_query=',
  },
  github: {
    label: 'GitHub',
    icon: 'github',
    tone: 'neutral',
    publishesFeeds: true,
    searchUrl: 'https://github.com/search?type=users&q=',
  },
  mastodon: {
    label: 'Mastodon',
    icon: 'mastodon',
    tone: 'primary',
    handleSign: '@',
    publishesFeeds: true,
    searchUrl: 'https://mastodon.social/search?q=',
  },
  bluesky: {
    label: 'Bluesky',
    tone: 'info',
    handleSign: '@',
    publishesFeeds: true,
    getMessageUrl: getProfileUrl,
    searchUrl: 'https://bsky.app/search?q=',
  },
  whatsapp: {
    label: 'WhatsApp',
    icon: 'whatsapp',
    tone: 'success',
    handleSign: '+',
    isChat: true,
    getMessageUrl: getProfileUrl,
  },
  telegram: { label: 'Telegram', tone: 'info', isChat: true, getMessageUrl: getProfileUrl },
  xing: {
    label: 'Xing',
    tone: 'success',
    getMessageUrl: getProfileUrl,
    searchUrls: {
      contacts: 'https://www.xing.com/search/members?keywords=',
      organizations: 'https://www.xing.com/search/companies?keywords=',
    },
  },
  website: { label: 'Website', icon: 'web', tone: 'neutral', publishesFeeds: true },
};

/** Returns `{network, url}` of each network's own search for `searchText`. */
export function listSearches(entity, searchText) {
  return Object.entries(NETWORKS).flatMap(([network, { searchUrl, searchUrls }]) => {
    const prefix = searchUrls?.[entity] ?? searchUrl;
    return prefix ? [{ network, url: prefix + encodeURIComponent(searchText) }] : [];
  });
}

/** "@ana_berg" for a profile, and "kade.example/news" for any other page. */
export function formatLink({ network, url, handle }) {
  return handle
    ? (NETWORKS[network].handleSign ?? '') + handle
    : url.replace(/^https?:\/\/(www\.)?/, '');
}

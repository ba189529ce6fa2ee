// These rules mirror the server's internal/socialprofile, and are tested with the same table.

/** `pattern` matches the decoded path, "?" and the query; its group is the handle after `prefix`. */
function createRule(pattern, prefix) {
  return { pattern, prefix, keepsCase: !pattern.ignoreCase };
}

/** `reservedPaths` look like a handle and are not one. `handlePrefix` turns a handle into a URL. */
export const LINK_RULES = {
  linkedin: {
    domains: ['linkedin.com'],
    handlePrefix: 'https://www.linkedin.com/in/',
    rules: [
      createRule(/^\/in\/(AC[ow]AA[\w-]+)[/?]/, 'https://www.linkedin.com/in/'),
      createRule(/^(?:\/mwlite|\/comm)?\/in\/([^/?\s]+)[/?]/i, 'https://www.linkedin.com/in/'),
      createRule(
        /^(?:\/mwlite|\/comm)?\/company\/([^/?\s]+)[/?]/i,
        'https://www.linkedin.com/company/',
      ),
      createRule(/^\/school\/([^/?\s]+)[/?]/i, 'https://www.linkedin.com/school/'),
    ],
  },
  x: {
    domains: ['x.com', 'twitter.com'],
    handlePrefix: 'https://x.com/',
    reservedPaths:
      /^(home|explore|search|hashtag|i|intent|share|messages|notifications|settings|login)$/i,
    rules: [
      createRule(/^\/intent\/\w+\?(?:.*&)?screen_name=(\w{1,15})(?:&|$)/i, 'https://x.com/'),
      createRule(/^\/@?(\w{1,15})[/?]/i, 'https://x.com/'),
    ],
  },
  instagram: {
    domains: ['instagram.com', 'instagr.am'],
    handlePrefix: 'https://www.instagram.com/',
    reservedPaths: /^(p|reels?|tv|explore|accounts|direct|stories|share)$/i,
    rules: [createRule(/^(?:\/_u|\/stories)?\/@?([\w.]{1,30})[/?]/i, 'https://www.instagram.com/')],
  },
  facebook: {
    domains: ['facebook.com', 'fb.com', 'm.me'],
    handlePrefix: 'https://www.facebook.com/',
    reservedPaths:
      /^(sharer?|groups|events|watch|reel|photos?|pages|people|search|login|marketplace|p|(profile|photo|story|permalink|sharer)\.php)$/i,
    rules: [
      createRule(/^\/profile\.php\?(?:.*&)?id=(\d+)/i, 'https://www.facebook.com/profile.php?id='),
      createRule(
        /^(?:\/(?:people|pages)\/[^/?]+)?\/(\d+)[/?]/i,
        'https://www.facebook.com/profile.php?id=',
      ),
      createRule(/^\/([\w.-]+)[/?]/i, 'https://www.facebook.com/'),
    ],
  },
  youtube: {
    domains: ['youtube.com', 'youtu.be'],
    handlePrefix: 'https://www.youtube.com/@',
    rules: [
      createRule(/^\/@([^/?\s]+)[/?]/i, 'https://www.youtube.com/@'),
      createRule(/^\/channel\/(UC[\w-]+)[/?]/, 'https://www.youtube.com/channel/'),
      createRule(/^\/user\/([^/?\s]+)[/?]/i, 'https://www.youtube.com/user/'),
      createRule(/^\/c\/([^/?\s]+)[/?]/i, 'https://www.youtube.com/c/'),
    ],
  },
  github: {
    domains: ['github.com'],
    handlePrefix: 'https://github.com/',
    reservedPaths: /^(search|explore|topics|settings|login|marketplace|orgs)$/i,
    rules: [createRule(/^(?:\/orgs)?\/([a-z\d-]{1,39})\/?\?/i, 'https://github.com/')],
  },
  bluesky: {
    domains: ['bsky.app'],
    handlePrefix: 'https://bsky.app/profile/',
    rules: [createRule(/^\/profile\/@?([a-z\d.:-]+)[/?]/i, 'https://bsky.app/profile/')],
  },
  whatsapp: {
    domains: ['wa.me', 'whatsapp.com'],
    handlePrefix: 'https://wa.me/',
    rules: [
      createRule(/^\/(?:\+|00)?([1-9]\d{6,14})\/?\?/i, 'https://wa.me/'),
      createRule(
        /^\/send\/?\?(?:.*&)?phone=(?:\+|%2B|00)?([1-9]\d{6,14})(?:&|$)/i,
        'https://wa.me/',
      ),
    ],
  },
  telegram: {
    domains: ['t.me', 'telegram.me'],
    handlePrefix: 'https://t.me/',
    reservedPaths: /^(joinchat|share|addstickers|proxy)$/i,
    rules: [
      createRule(/^\/\+(\d{7,15})\/?\?/i, 'https://t.me/+'),
      createRule(/^(?:\/s)?\/@?([a-z]\w{3,31})[/?]/i, 'https://t.me/'),
    ],
  },
  xing: {
    domains: ['xing.com'],
    handlePrefix: 'https://www.xing.com/profile/',
    rules: [
      createRule(/^\/profile\/([^/?\s]+)[/?]/i, 'https://www.xing.com/profile/'),
      createRule(/^\/pages\/([^/?\s]+)[/?]/i, 'https://www.xing.com/pages/'),
    ],
  },
};

/** Mastodon runs on any host. A second host in the path is the account's own server. */
export const MASTODON_PATH_PATTERN = /^(?:\/web)?\/@(\w+)(?:@([a-z\d-]+(?:\.[a-z\d-]+)+))?(?:\/|$)/;

export const NON_MASTODON_DOMAINS = [
  'medium.com',
  'tiktok.com',
  'threads.net',
  'threads.com',
  'substack.com',
  'flipboard.com',
  'unsplash.com',
];

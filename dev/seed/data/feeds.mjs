/** Invented feeds, by path. A post is [hours ago, title, text]. */
export const SAMPLE_FEEDS = {
  '/halden-marine/news.xml': {
    title: 'Halden Marine newsroom',
    posts: [
      [
        5,
        'Four hybrid tugs join the Rotterdam fleet',
        'The vessels enter service in spring and cut fuel use in the harbour by a third. Each carries remote engine monitoring, which the company plans to extend to the rest of its fleet over the next two years, starting with the coastal tankers.',
      ],
      [
        170,
        'Maintenance contract with Halden Ports renewed',
        'The agreement runs for five years and now covers the Hamburg terminal too.',
      ],
      [
        620,
        'A year without a lost-time incident',
        'Crews on all eighteen vessels took part in the new safety programme.',
      ],
    ],
  },
  '/@mira.rss': {
    title: 'Mira Okafor',
    posts: [
      [
        2,
        '',
        'Speaking at the Port Alliance summit next month about predictive maintenance at sea. What would you like to hear?',
      ],
      [
        96,
        '',
        'We are hiring two fleet engineers in Rotterdam. Sea legs optional, curiosity required.',
      ],
      [400, '', 'First sail of the season on the Grevelingen. Cold, windy, perfect.'],
    ],
  },
  '/@jonas.rss': {
    title: 'Jonas Weber',
    posts: [
      [
        27,
        '',
        'Six weeks into our sensor pilot, and we have already caught two failing compressors before they stopped a line.',
      ],
    ],
  },
  '/brightwell/blog.atom': {
    title: 'Brightwell blog',
    posts: [
      [
        50,
        'Brightwell raises €12 million to expand into Germany',
        'The round is led by Meridian Capital. An office in Hamburg opens in May.',
      ],
      [
        340,
        'What we learned from metering 200 buildings',
        'Most of the waste happens at night, and most of it is easy to stop.',
      ],
    ],
  },
  '/novara-foods/press.xml': {
    title: 'Novara Foods press',
    posts: [
      [
        75,
        'New cold store in Breda doubles capacity',
        'Construction starts in April. Suppliers are invited to tender from next week.',
      ],
    ],
  },
};

/** A website whose page links to its feed. */
export const SAMPLE_SITE = { path: '/halden-marine', feedPath: '/halden-marine/news.xml' };

/** A feed that answers 410 Gone. */
export const REMOVED_FEED_PATH = '/tessel-energy/news.xml';

const HEADER = 'First Name,Last Name,URL,Email Address,Company,Position,Connected On';

/** Returns Connections.csv. A row is [first name, last name, e-mail, company, position, date]. */
export function buildConnectionsCsv(rows) {
  const lines = rows.map(([firstName, lastName, ...cells]) =>
    [firstName, lastName, getProfileUrl({ firstName, lastName }), ...cells]
      .map((cell) => `"${cell}"`)
      .join(','),
  );
  return ['Notes:', '"Some e-mail addresses are missing."', '', HEADER, ...lines, ''].join('\n');
}

/** The digits keep an invented person apart from any real member with that name. */
export function getProfileUrl({ firstName, lastName }) {
  const slug = `${firstName} ${lastName}`.toLowerCase().replace(/\P{L}+/gu, '-');
  return `https://www.linkedin.com/in/${encodeURIComponent(slug)}-000000`;
}

/** An export with matched, possible and new people for the seeded workspace. */
export const SAMPLE_CONNECTIONS = [
  ['Mira', 'Okafor', '', 'Halden Marine', 'Head of Operations', '14 Mar 2019'],
  ['Jonas', 'Weber', '', 'Corvane Robotics', 'Chief Product Officer', '02 Oct 2021'],
  ['Priya', 'Banerjee', '', 'Brightwell B.V.', 'CTO', '21 Jun 2022'],
  ['Chloé', 'Brun', '', 'Atelier Nord', 'Marketing lead', '09 Jan 2024'],
  ['Maja', 'Brandt', '', 'Halden Ports', 'Director', '30 Nov 2020'],
  ['Elena', 'Costa', '', 'Lumen Interiors', 'Creative director', '17 May 2023'],
  ['Amir', 'Rahimi', '', 'Nordsee Towage', 'Chief engineer', '05 Feb 2025'],
  [
    'Saskia',
    'Vermeulen',
    'saskia@waalhaven.example',
    'Waalhaven Terminals',
    'Procurement manager',
    '11 Sep 2025',
  ],
  ['Henrik', 'Dalgaard', '', 'Bluefin Offshore', 'Technical superintendent', '23 Apr 2024'],
  ['Noor', 'El Idrissi', 'noor@kestrel.example', 'Kestrel Analytics', 'Founder', '08 Aug 2022'],
  ['Oskar', 'Lindgren', '', 'Åkerlund Timber', 'Mill manager', '19 Dec 2023'],
  ['Paula', 'Serrano', '', 'Blanco & Roig', 'Associate', '27 Jul 2021'],
];

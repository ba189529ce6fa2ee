import { readFileSync } from 'node:fs';

import { findLink, parseLink, parseOnNetwork } from './parseLink';
import { addProfile, guessName } from './socialUrls';

// The server's tests read the same table, so both sides give a profile the same URL.
const table = JSON.parse(
  readFileSync('server/internal/socialprofile/testdata/spellings.json', 'utf8'),
);

describe.each(table.links)('$url', ({ spellings, handles = [], ...expected }) => {
  test('is the link of each spelling', () => {
    const actual = [
      ...[...spellings, expected.url].map(parseLink),
      ...handles.map((handle) => parseOnNetwork(expected.network, handle)),
    ];
    expect(actual).toEqual(actual.map(() => expected));
  });
});

test.each(table.refused)('refuses "%s"', (text) => {
  expect(parseLink(text)).toBeNull();
});

test.each(table.refusedHandles)('refuses "$text" as a handle on $network', ({ network, text }) => {
  expect(parseOnNetwork(network, text)).toBeNull();
});

test('finds the link inside a shared sentence', () => {
  expect(findLink('See Ana on X (https://twitter.com/Ana).').url).toBe('https://x.com/ana');
});

test('gives a second profile on one network a numbered key', () => {
  expect(addProfile({ x: 'https://x.com/ana' }, parseLink('x.com/kade'))).toEqual({
    x: 'https://x.com/ana',
    'x-2': 'https://x.com/kade',
  });
});

test.each([
  ['linkedin.com/in/zoë-berg-1b2c3d', 'Zoë Berg'],
  ['linkedin.com/company/kade', 'Kade'],
  ['x.com/ab1990', ''],
])('guesses the name in %s', (url, expected) => {
  expect(guessName(parseLink(url))).toBe(expected);
});

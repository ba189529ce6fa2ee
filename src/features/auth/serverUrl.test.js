import { parseServerUrl } from './serverUrl';

const RELEASE_CONFIG = { allowsInsecureServer: false };

test.each([
  ['crm.example.com', 'https://crm.example.com'],
  [' HTTPS://CRM.Example.com/ ', 'https://crm.example.com'],
  ['example.com:8443/Entente/', 'https://example.com:8443/Entente'],
])('reads %j as %s', (text, expected) => {
  expect(parseServerUrl(text, RELEASE_CONFIG)).toEqual({ serverUrl: expected });
});

test.each(['', 'crm example', 'ftp://crm.example.com', 'https://crm.example.com@other.example'])(
  'refuses %j',
  (text) => {
    expect(parseServerUrl(text, RELEASE_CONFIG).error).toBe(
      'Enter an address like crm.example.com.',
    );
  },
);

test('refuses http in a release build', () => {
  expect(parseServerUrl('http://crm.example.com', RELEASE_CONFIG).error).toMatch(/secure address/);
});

test('accepts http in a build that allows it', () => {
  const actual = parseServerUrl('http://localhost:8080', { allowsInsecureServer: true });

  expect(actual).toEqual({ serverUrl: 'http://localhost:8080' });
});

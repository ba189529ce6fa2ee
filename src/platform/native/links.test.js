import { Linking, Platform } from 'react-native';

import { createIncomingShares, links } from './links';

jest.mock('react-native-get-random-values', () => ({}));
jest.mock('@react-native-documents/picker', () => ({
  isKnownType: () => ({ mimeType: 'message/rfc822' }),
}));
jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { CacheDir: '/cache' },
    ls: async () => ['Offer 1.eml'],
    stat: async () => ({ size: '2048' }),
    mkdir: async () => {},
    mv: async () => {},
  },
}));

const SHARE_ID = '0b0f6c1e-3a52-4c0e-9d53-6f1f1f7f2a10';

/** Starts the app with `url` and returns the shares that a subscriber receives. */
async function receiveShares(operatingSystem, url) {
  jest.replaceProperty(Platform, 'OS', operatingSystem);
  Linking.getInitialURL.mockResolvedValue(url);
  const shares = [];
  createIncomingShares().subscribe((share) => shares.push(share));
  await new Promise(setImmediate);
  return shares;
}

test('reads the file that Android copied to the cache', async () => {
  expect(await receiveShares('android', `entente://share/${SHARE_ID}`)).toEqual([
    {
      type: 'file',
      file: {
        uri: `file:///cache/files/${SHARE_ID}/Offer%201.eml`,
        name: 'Offer 1.eml',
        mimeType: 'message/rfc822',
        sizeBytes: 2048,
      },
    },
  ]);
});

test('decodes shared text', async () => {
  const url = `entente://share/${SHARE_ID}?text=https%3A%2F%2Fkade.example%2F%3Fa%3D1`;

  expect(await receiveShares('android', url)).toEqual([
    { type: 'text', text: 'https://kade.example/?a=1' },
  ]);
});

test('reads a document that iOS opened with the app', async () => {
  const [share] = await receiveShares('ios', 'file:///Documents/Inbox/Br%C3%BBl%C3%A9.eml');

  expect(share.file.name).toBe('Brûlé.eml');
});

test.each(['entente://share/../../databases', 'file:///data/databases/entente.db'])(
  'ignores %s on Android',
  async (url) => {
    expect(await receiveShares('android', url)).toEqual([]);
  },
);

test('does not pass a share to the navigator', async () => {
  Linking.getInitialURL.mockResolvedValue(`entente://share/${SHARE_ID}`);

  expect(await links.getInitialUrl()).toBeNull();
});

import { isKnownType } from '@react-native-documents/picker';
import { Linking, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { createBufferedEmitter } from '../createBufferedEmitter';
import { CACHE_DIRECTORY, convertUriToPath, describeFile, moveToCache } from './fileCache';

// IncomingShares.kt writes these links. Any app can open one, so it names a directory of the
// cache by UUID and never a path.
const SHARE_LINK_PATTERN = /^entente:\/\/share\/([0-9a-f-]{36})(?:\?text=(.*))?$/;

function isNavigationLink(url) {
  return url.startsWith('entente://') && !url.startsWith('entente://share/');
}

export const links = {
  async getInitialUrl() {
    const url = await Linking.getInitialURL();
    return url && isNavigationLink(url) ? url : null;
  },
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (isNavigationLink(url)) {
        listener(url);
      }
    });
    return () => subscription.remove();
  },
};

function getMimeType(fileName) {
  return isKnownType({ kind: 'extension', value: fileName.split('.').pop().toLowerCase() })
    .mimeType;
}

/** @returns {Promise<import('../index').IncomingShare | null>} */
async function readShare(url) {
  // iOS copies an opened document to the app's Inbox directory and passes its file URL.
  if (Platform.OS === 'ios' && url.startsWith('file://')) {
    const path = convertUriToPath(url);
    const name = path.split('/').pop();
    return { type: 'file', file: await moveToCache(path, name, getMimeType(name)) };
  }
  const [, shareId, encodedText] = url.match(SHARE_LINK_PATTERN) ?? [];
  if (!shareId) {
    return null;
  }
  if (encodedText !== undefined) {
    return { type: 'text', text: decodeURIComponent(encodedText) };
  }
  const directory = `${CACHE_DIRECTORY}/${shareId}`;
  const [name] = await BlobUtil.fs.ls(directory);
  return {
    type: 'file',
    file: await describeFile(`${directory}/${name}`, name, getMimeType(name)),
  };
}

export function createIncomingShares() {
  const shares = createBufferedEmitter();
  let lastInitialUrl = null;

  async function receiveUrl(url) {
    try {
      const share = await readShare(url);
      if (share) {
        shares.emit(share);
      }
    } catch (error) {
      console.warn('incoming share is unreadable', error);
    }
  }

  // Android can start a new activity in a running JavaScript runtime, so the initial URL is read
  // on every subscription and not only once.
  async function receiveInitialUrl() {
    const url = await Linking.getInitialURL();
    if (url && url !== lastInitialUrl) {
      lastInitialUrl = url;
      await receiveUrl(url);
    }
  }

  Linking.addEventListener('url', ({ url }) => receiveUrl(url));

  return {
    subscribe(listener) {
      receiveInitialUrl();
      return shares.subscribe(listener);
    },
  };
}

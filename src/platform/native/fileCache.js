import BlobUtil from 'react-native-blob-util';

import { createUuid } from './createUuid';

const { fs } = BlobUtil;
const FILE_SCHEME = 'file://';

/** Holds one subdirectory per file, so that each keeps its name. IncomingShares.kt writes here too. */
export const CACHE_DIRECTORY = `${fs.dirs.CacheDir}/files`;

export function convertUriToPath(uri) {
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}

/** Creates a directory in the cache and returns the path of a file called `name` in it. */
export async function createCachePath(name) {
  const directory = `${CACHE_DIRECTORY}/${createUuid()}`;
  await fs.mkdir(directory);
  const safeName = name.replace(/[/\\:*?"<>|#%]/g, '_').replace(/^\.+/, '');
  return `${directory}/${safeName || 'file'}`;
}

/** @returns {Promise<import('../index').LocalFile>} */
export async function describeFile(path, name, mimeType) {
  const { size } = await fs.stat(path);
  return {
    uri: FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/'),
    name,
    mimeType: mimeType || 'application/octet-stream',
    sizeBytes: Number(size),
  };
}

/** Moves the file at `sourcePath` into the cache, where clearCache removes it. */
export async function moveToCache(sourcePath, name, mimeType) {
  const path = await createCachePath(name);
  await fs.mv(sourcePath, path);
  return describeFile(path, name, mimeType);
}

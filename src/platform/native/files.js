import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { createDownloadError, createTransferCancelledError } from '../transferErrors';
import { CACHE_DIRECTORY, convertUriToPath, createCachePath, describeFile } from './fileCache';

const { fs } = BlobUtil;
const DEFAULT_TIMEOUT_MS = 10 * 60 * 1000;

/** Runs the task that `startTask` returns, and cancels it when `signal` aborts. */
async function runTransfer(startTask, signal) {
  if (signal?.aborted) {
    throw createTransferCancelledError();
  }
  const task = startTask();
  const cancelTask = () => task.cancel();
  signal?.addEventListener('abort', cancelTask);
  try {
    return await task;
  } catch (error) {
    throw signal?.aborted ? createTransferCancelledError() : error;
  } finally {
    signal?.removeEventListener('abort', cancelTask);
  }
}

function createProgressListener(onProgress) {
  return (transferredBytes, totalBytes) => {
    if (totalBytes > 0) {
      onProgress?.(Math.min(transferredBytes / totalBytes, 1));
    }
  };
}

async function upload({
  url,
  method = 'POST',
  headers,
  fields = {},
  file,
  onProgress,
  signal,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}) {
  const parts = [
    ...Object.entries(fields).map(([name, value]) => ({ name, data: String(value) })),
    {
      name: 'file',
      // The library writes the name into a quoted header value without escaping it.
      filename: file.name.replace(/["\\\r\n]/g, '_'),
      type: file.mimeType,
      data: BlobUtil.wrap(convertUriToPath(file.uri)),
    },
  ];
  const response = await runTransfer(
    () =>
      BlobUtil.config({ timeout: timeoutMs })
        .fetch(method, url, { ...headers, 'Content-Type': 'multipart/form-data' }, parts)
        .uploadProgress(createProgressListener(onProgress)),
    signal,
  );
  return { status: response.info().status, body: await response.text() };
}

async function download({
  url,
  headers,
  name,
  mimeType,
  onProgress,
  signal,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}) {
  const path = await createCachePath(name);
  const response = await runTransfer(
    () =>
      BlobUtil.config({ path, timeout: timeoutMs })
        .fetch('GET', url, headers)
        .progress(createProgressListener(onProgress)),
    signal,
  );
  const { status } = response.info();
  if (status < 200 || status > 299) {
    throw createDownloadError(status);
  }
  return describeFile(path, name, mimeType);
}

export const files = {
  upload,
  download,
  exists: (file) => fs.exists(convertUriToPath(file.uri)),
  async open(file) {
    const path = convertUriToPath(file.uri);
    await (Platform.OS === 'ios'
      ? BlobUtil.ios.presentPreview(path)
      : BlobUtil.android.actionViewIntent(path, file.mimeType));
  },
  async writeText({ name, mimeType, text }) {
    const path = await createCachePath(name);
    await fs.writeFile(path, text, 'utf8');
    return describeFile(path, name, mimeType);
  },
  readText: (file) => fs.readFile(convertUriToPath(file.uri), 'utf8'),
  async clearCache() {
    if (await fs.exists(CACHE_DIRECTORY)) {
      await fs.unlink(CACHE_DIRECTORY);
    }
  },
};

import { toBlob } from 'html-to-image';

import {
  createDownloadError,
  createTransferCancelledError,
} from '../../../src/platform/transferErrors';
import { createElement } from './overlays';

const DEFAULT_TIMEOUT_MS = 10 * 60 * 1000;
const blobsByUri = new Map();

/** Keeps `blob` until the page unloads and returns the LocalFile that refers to it. */
export function storeBlob(blob, name, mimeType = blob.type || 'application/octet-stream') {
  const typedBlob = blob.slice(0, blob.size, mimeType);
  const uri = URL.createObjectURL(typedBlob);
  blobsByUri.set(uri, typedBlob);
  return { uri, name, mimeType, sizeBytes: blob.size };
}

function getBlob(file) {
  const blob = blobsByUri.get(file.uri);
  if (!blob) {
    throw new Error(`file ${file.name} is no longer in the cache`);
  }
  return blob;
}

/** The browser's download stands in for the system viewer and for the share sheet. */
async function saveFile(file) {
  getBlob(file);
  createElement('a', { href: file.uri, download: file.name }).click();
}

function sendRequest({ method, url, headers = {}, body, onProgress, signal, timeoutMs }) {
  return new Promise((resolve, reject) => {
    if (signal?.aborted) {
      reject(createTransferCancelledError());
      return;
    }
    const request = new XMLHttpRequest();
    request.open(method, url);
    request.responseType = 'blob';
    request.timeout = timeoutMs ?? DEFAULT_TIMEOUT_MS;
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    (body ? request.upload : request).addEventListener('progress', (event) => {
      if (event.lengthComputable) {
        onProgress?.(event.loaded / event.total);
      }
    });
    request.onload = () => resolve(request);
    request.onerror = () => reject(new Error(`${method} transfer failed with a network error`));
    request.ontimeout = () => reject(new Error(`${method} transfer timed out`));
    request.onabort = () => reject(createTransferCancelledError());
    signal?.addEventListener('abort', () => request.abort());
    request.send(body);
  });
}

export const files = {
  async upload({ file, fields = {}, method = 'POST', ...options }) {
    const body = new FormData();
    Object.entries(fields).forEach(([name, value]) => body.append(name, value));
    body.append('file', getBlob(file), file.name);
    const request = await sendRequest({ ...options, method, body });
    return { status: request.status, body: await request.response.text() };
  },
  async download({ name, mimeType, ...options }) {
    const request = await sendRequest({ ...options, method: 'GET' });
    if (request.status < 200 || request.status > 299) {
      throw createDownloadError(request.status);
    }
    return storeBlob(request.response, name, mimeType);
  },
  exists: async (file) => blobsByUri.has(file.uri),
  open: saveFile,
  writeText: async ({ name, mimeType, text }) => storeBlob(new Blob([text]), name, mimeType),
  readText: async (file) => getBlob(file).text(),
  async clearCache() {
    blobsByUri.forEach((blob, uri) => URL.revokeObjectURL(uri));
    blobsByUri.clear();
  },
};

export const documentPicker = {
  pickFile({ extensions = [] } = {}) {
    const accept = extensions.map((extension) => `.${extension}`).join(',');
    const input = createElement('input', { type: 'file', accept });
    return new Promise((resolve) => {
      input.onchange = () => resolve(storeBlob(input.files[0], input.files[0].name));
      input.oncancel = () => resolve(null);
      input.click();
    });
  },
};

export const share = {
  shareFile: saveFile,
  shareText: (text) => saveFile(storeBlob(new Blob([text]), 'Shared text.txt', 'text/plain')),
};

export const viewCapture = {
  async captureView(viewRef, { name }) {
    return storeBlob(await toBlob(viewRef.current, { pixelRatio: 2 }), name, 'image/png');
  },
};

import { isTransferCancelled } from '../platform';
import { ApiError } from './ApiError';

/**
 * Creates the signed-in client. Each method resolves to the response's body or rejects with an
 * ApiError. `options` are axios's, plus `idempotencyKey`: a write gets a new key unless the caller
 * passes the one that it used for an earlier attempt, or null for a POST that only reads.
 *
 * @param {() => void} options.onNetworkError
 */
export function createApiClient({
  serverUrl,
  platform,
  sendRequest,
  tokenManager,
  onNetworkError,
}) {
  async function sendAuthorized(sendWithHeaders) {
    const accessToken = tokenManager.getAccessToken();
    try {
      return await sendWithHeaders({ Authorization: `Bearer ${accessToken}` });
    } catch (error) {
      if (error.status !== 401) {
        throw error;
      }
    }
    await tokenManager.refreshTokens(accessToken);
    return sendWithHeaders({ Authorization: `Bearer ${tokenManager.getAccessToken()}` });
  }

  function createDefaultKey(method) {
    return method === 'get' ? null : platform.createUuid();
  }

  async function request({ method, idempotencyKey = createDefaultKey(method), ...options }) {
    const keyHeaders = idempotencyKey ? { 'Idempotency-Key': idempotencyKey } : {};
    try {
      return await sendAuthorized((headers) =>
        sendRequest({ ...options, method, headers: { ...headers, ...keyHeaders } }),
      );
    } catch (error) {
      if (error.isNetworkError) {
        onNetworkError();
      }
      throw error;
    }
  }

  /** Sends multipart `fields` and `file`; the other options are those of platform.files.upload. */
  function upload(path, { idempotencyKey = platform.createUuid(), ...options }) {
    return sendAuthorized(async (headers) => {
      const response = await platform.files
        .upload({
          ...options,
          url: serverUrl + path,
          headers: { ...headers, 'Idempotency-Key': idempotencyKey },
        })
        .catch(throwTransferError);
      const isJson = response.body.startsWith('{');
      const body = isJson ? JSON.parse(response.body) : undefined;
      if (response.status >= 300) {
        throw new ApiError(response.status, body);
      }
      return body;
    });
  }

  /**
   * Downloads an API path, or a signed URL, which gets no token. The options are those of
   * platform.files.download. Resolves to the local file.
   */
  function download(pathOrUrl, options) {
    const downloadFile = (url, headers) =>
      platform.files.download({ ...options, url, headers }).catch(throwTransferError);
    return pathOrUrl.startsWith('/')
      ? sendAuthorized((headers) => downloadFile(serverUrl + pathOrUrl, headers))
      : downloadFile(pathOrUrl);
  }

  return {
    request,
    upload,
    download,
    get: (url, options) => request({ ...options, method: 'get', url }),
    post: (url, data, options) => request({ ...options, method: 'post', url, data }),
    put: (url, data, options) => request({ ...options, method: 'put', url, data }),
    patch: (url, data, options) => request({ ...options, method: 'patch', url, data }),
    delete: (url, options) => request({ ...options, method: 'delete', url }),
  };
}

function throwTransferError(error) {
  throw isTransferCancelled(error) ? error : new ApiError(error.status ?? null);
}

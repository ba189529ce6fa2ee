import axios from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';

import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;
const RETRY_COUNT = 3;
const RETRY_DELAY_FACTOR_MS = 150;

/**
 * Returns a function that sends one request to the server and resolves to the response's body. It
 * takes axios's request options, retries network errors and 5xx responses, and rejects with an
 * ApiError. With `skipsRetryOn500`, the caller counts and retries 500 responses itself.
 */
export function createHttpClient({ serverUrl, network }) {
  const instance = axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter: network.httpAdapter,
    allowAbsoluteUrls: false,
    paramsSerializer: { indexes: null },
  });
  axiosRetry(instance, {
    retries: RETRY_COUNT,
    shouldResetTimeout: true,
    retryCondition: isRetryable,
    retryDelay: (retryCount) => exponentialDelay(retryCount, undefined, RETRY_DELAY_FACTOR_MS),
  });

  return async function sendRequest(options) {
    const response = await instance.request(options).catch(throwApiError);
    // A captive portal answers 200 with its own page, which must not count as the server's answer.
    if (response.headers['content-type']?.startsWith('text/html')) {
      throw new ApiError(null);
    }
    return response.data;
  };
}

function throwApiError(error) {
  if (!axios.isAxiosError(error) || axios.isCancel(error)) {
    throw error;
  }
  throw new ApiError(error.response?.status ?? null, error.response?.data);
}

function isRetryable(error) {
  if (axios.isCancel(error)) {
    return false;
  }
  const status = error.response?.status;
  if (status === 500) {
    return !error.config.skipsRetryOn500;
  }
  return status === undefined || status > 500;
}

import axios, { AxiosError } from 'axios';

const sendOverHttp = axios.getAdapter('http');

/**
 * Creates a platform `network` that reaches the real server and, while `faults.rate` is above zero,
 * loses requests and responses, sends requests twice and lets access tokens expire.
 *
 * @param {(request: object, response: object) => void} onResponse Sees lost responses too.
 */
export function createUnreliableNetwork({ random, faults, onResponse }) {
  async function send(config) {
    const response = await sendOverHttp(config);
    onResponse(config, response);
    return response;
  }

  function throwNetworkError(config) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }

  const FAULTS = {
    loseRequest: throwNetworkError,
    async loseResponse(config) {
      await Promise.allSettled([send(config)]);
      throwNetworkError(config);
    },
    async duplicateRequest(config) {
      await Promise.allSettled([send(config)]);
      return send(config);
    },
    expireAccessToken(config) {
      const headers = config.headers.concat({ Authorization: 'Bearer expired' });
      return send({ ...config, headers });
    },
  };

  return {
    httpAdapter(config) {
      if (!random.getBoolean(faults.rate)) {
        return send(config);
      }
      const faultName = random.pickItem(Object.keys(FAULTS));
      faults.counts[faultName] = (faults.counts[faultName] ?? 0) + 1;
      return Promise.resolve(config).then(FAULTS[faultName]);
    },
    createWebSocket: (url, protocols) => new WebSocket(url, protocols),
  };
}

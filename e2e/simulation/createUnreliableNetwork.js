import axios, { AxiosError } from 'axios';

const sendOverHttp = axios.getAdapter('http');

/**
 * Creates a platform `network` that reaches the real server and, while `faults.rate` is above zero,
 * loses requests and responses, sends requests twice and lets access tokens expire. Writes meet
 * faults twice as often, and each kind in turn; `faults.writeFaultNames` lists them.
 *
 * @param {(request: object, response: object) => void} [onResponse] Sees lost responses too.
 */
export function createUnreliableNetwork({ random, faults, onResponse }) {
  async function send(config) {
    const response = await sendOverHttp(config);
    onResponse?.(config, response);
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

  const faultNames = Object.keys(FAULTS);

  function takeWriteFaultName() {
    const faultName = faultNames[faults.writeFaultNames.length % faultNames.length];
    faults.writeFaultNames.push(faultName);
    return faultName;
  }

  return {
    httpAdapter(config) {
      const isWrite = config.headers.has('Idempotency-Key');
      if (!random.getBoolean(isWrite ? 2 * faults.rate : faults.rate)) {
        return send(config);
      }
      const faultName = isWrite ? takeWriteFaultName() : random.pickItem(faultNames);
      return Promise.resolve(config).then(FAULTS[faultName]);
    },
    createWebSocket: (url, protocols) => new WebSocket(url, protocols),
  };
}

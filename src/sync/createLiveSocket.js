import { getRetryDelayMs } from './createRetryingTask';

// The server sends a message at least every 25 seconds.
const SILENCE_TIMEOUT_MS = 60_000;

/**
 * Keeps a WebSocket to the server open between `open` and `close`.
 *
 * @param {() => void} options.onOpen
 * @param {() => void} options.onInterrupt Called when the socket fails or the server closes it.
 * @param {(entityNames: string[]) => void} options.onEntitiesChange
 */
export function createLiveSocket({
  serverUrl,
  network,
  getAccessToken,
  onOpen,
  onInterrupt,
  onEntitiesChange,
}) {
  let socket = null;
  let isOpen = false;
  let failureCount = 0;
  let timer;

  function restartTimer(callback, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function close() {
    clearTimeout(timer);
    isOpen = false;
    if (socket) {
      Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
      socket.close();
      socket = null;
    }
  }

  function reconnect() {
    close();
    restartTimer(open, getRetryDelayMs(failureCount));
    failureCount += 1;
    onInterrupt();
  }

  function open() {
    if (socket) {
      return;
    }
    const url = `${serverUrl.replace(/^http/, 'ws')}/sync/socket`;
    socket = network.createWebSocket(url, ['entente.v1', `bearer.${getAccessToken()}`]);
    restartTimer(reconnect, SILENCE_TIMEOUT_MS);
    socket.onopen = () => {
      isOpen = true;
      failureCount = 0;
      onOpen();
    };
    socket.onmessage = (event) => {
      restartTimer(reconnect, SILENCE_TIMEOUT_MS);
      const { entities } = JSON.parse(event.data);
      if (entities.length > 0) {
        onEntitiesChange(entities);
      }
    };
    socket.onclose = reconnect;
  }

  return { open, close, isOpen: () => isOpen };
}

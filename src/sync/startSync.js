import { ApiError, serializeError } from '../api/ApiError';
import { createLiveSocket } from './createLiveSocket';
import { createRetryingTask } from './createRetryingTask';
import { replayOutbox } from './outbox/replayOutbox';
import { invalidateServerQueries } from './queryApis';
import { syncActions } from './syncSlice';

const POLL_INTERVAL_MS = 15_000;

/**
 * Decides when to send and pull: after an edit, a socket message, a return of the network or of
 * the app, and on a timer while the socket is down.
 */
export function startSync({
  serverUrl,
  platform,
  apiClient,
  tokenManager,
  localStore,
  puller,
  eraser,
  entityNames,
  dispatch,
}) {
  let hasNetwork = false;
  let isInForeground = true;
  let isServerReachable = true;

  const replayTask = createRetryingTask(async () => {
    if (hasNetwork) {
      await replayOutbox({ localStore, apiClient, puller });
    }
  }, logUnexpectedError);

  const pullTask = createRetryingTask(
    async () => {
      if (hasNetwork) {
        const status = await fetchSyncStatus();
        await eraser.skipEarlierErasures(status);
        await puller.pullChanges(status);
        await eraser.applyErasures(status);
        dispatch(syncActions.setPullError(null));
      }
    },
    (error) => {
      logUnexpectedError(error);
      dispatch(syncActions.setPullError(error.isNetworkError ? null : serializeError(error)));
    },
  );

  // Only this request decides on the offline state, so that one slow report does not cause it.
  async function fetchSyncStatus() {
    try {
      const status = await apiClient.get('/sync/status');
      setServerReachable(true);
      return status;
    } catch (error) {
      setServerReachable(!error.isNetworkError);
      throw error;
    }
  }

  function setServerReachable(isReachable) {
    if (isReachable === isServerReachable) {
      return;
    }
    isServerReachable = isReachable;
    dispatch(syncActions.setServerReachable(isReachable));
    if (isReachable) {
      dispatch(invalidateServerQueries());
      replayTask.run();
    }
  }

  async function synchronize() {
    await Promise.all([replayTask.run(), pullTask.run()]);
  }

  const socket = createLiveSocket({
    serverUrl,
    network: platform.network,
    getAccessToken: tokenManager.getAccessToken,
    onOpen() {
      // Messages about jobs and other online-only data may have been missed.
      dispatch(invalidateServerQueries());
      synchronize();
    },
    // A pull refreshes an expired token, and finds out whether the session has been revoked.
    onInterrupt: pullTask.run,
    onEntitiesChange(changedNames) {
      const onlineOnlyNames = changedNames.filter((name) => !entityNames.includes(name));
      dispatch(invalidateServerQueries(onlineOnlyNames));
      if (onlineOnlyNames.length < changedNames.length) {
        pullTask.run();
      }
    },
  });

  function reconnect() {
    socket.close();
    if (hasNetwork) {
      if (isInForeground) {
        socket.open();
      }
      synchronize();
    }
  }

  function setIsInForeground(nextIsInForeground) {
    if (nextIsInForeground !== isInForeground) {
      isInForeground = nextIsInForeground;
      reconnect();
    }
  }

  const unsubscribeConnectivity = platform.connectivity.subscribe((isOnline) => {
    hasNetwork = isOnline;
    dispatch(syncActions.setHasNetwork(isOnline));
    reconnect();
  });
  const pollTimer = setInterval(() => {
    if (isInForeground && !socket.isOpen()) {
      dispatch(invalidateServerQueries());
      pullTask.run();
    }
  }, POLL_INTERVAL_MS);

  /** Starts a pull, whose first request tells whether the server is reachable. */
  function checkServer() {
    if (!pullTask.isRunning()) {
      pullTask.run();
    }
  }

  function stop() {
    hasNetwork = false;
    unsubscribeConnectivity();
    clearInterval(pollTimer);
    socket.close();
    replayTask.stop();
    pullTask.stop();
  }

  return { synchronize, sendOutbox: replayTask.run, checkServer, setIsInForeground, stop };
}

/** A failed request shows in the banner or in Pending changes; anything else is a defect. */
function logUnexpectedError(error) {
  if (!(error instanceof ApiError)) {
    console.error('sync failed', error);
  }
}

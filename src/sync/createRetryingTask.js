const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

export function getRetryDelayMs(failureCount) {
  return Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
}

/**
 * Wraps `task` so that it never runs twice at once. Calls during a run cause one more run. After a
 * failure, which goes to `onError`, it runs again with backoff.
 */
export function createRetryingTask(task, onError) {
  let currentRun = null;
  let isRequested = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer;

  async function runWhileRequested() {
    while (isRequested && !isStopped) {
      isRequested = false;
      clearTimeout(retryTimer);
      try {
        await task();
        failureCount = 0;
      } catch (error) {
        if (!isStopped) {
          onError(error);
          retryTimer = setTimeout(run, getRetryDelayMs(failureCount));
          failureCount += 1;
        }
      }
    }
    currentRun = null;
  }

  /** Resolves when a run that started after this call has ended, successfully or not. */
  function run() {
    isRequested = true;
    currentRun ??= Promise.resolve().then(runWhileRequested);
    return currentRun;
  }

  function stop() {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  return { run, stop, isRunning: () => currentRun !== null };
}

const TRANSFER_CANCELLED = 'transfer_cancelled';

/** Creates the error with which a transfer rejects after its `signal` aborts. */
export function createTransferCancelledError() {
  return Object.assign(new Error('file transfer was cancelled'), { code: TRANSFER_CANCELLED });
}

export function isTransferCancelled(error) {
  return error?.code === TRANSFER_CANCELLED;
}

/** Creates the error with which a download rejects on a status outside 200-299. */
export function createDownloadError(status) {
  return Object.assign(new Error(`download failed with HTTP status ${status}`), { status });
}

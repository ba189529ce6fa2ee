import { useEffect, useState } from 'react';

import { getErrorMessage } from '../../api';
import { isTransferCancelled } from '../../platform';
import { useApiClient, useIsOnline } from '../../sync';

/**
 * Uploads `file` to `path` as soon as the device is online, and cancels when the screen closes.
 * `fields` must keep its identity between renders.
 *
 * @returns {{data?: object, error?: {message: string, isRefusal: boolean}, progress: number,
 *   retry: () => void}} `isRefusal` tells that the same file would be refused again.
 */
export function useUploadResult(path, file, fields) {
  const apiClient = useApiClient();
  const isOnline = useIsOnline();
  const [result, setResult] = useState(null);
  const [progress, setProgress] = useState(0);
  const currentResult = result?.file === file ? result : null;
  const shouldUpload = isOnline && currentResult === null;

  useEffect(() => {
    if (!shouldUpload) {
      return undefined;
    }
    const controller = new AbortController();
    apiClient
      .upload(path, { file, fields, signal: controller.signal, onProgress: setProgress })
      .then((data) => setResult({ file, data }))
      .catch((error) => {
        if (!isTransferCancelled(error)) {
          const isRefusal = error.status >= 400 && error.status < 500;
          setResult({ file, error: { message: getErrorMessage(error), isRefusal } });
        }
      });
    return () => controller.abort();
  }, [apiClient, fields, file, path, shouldUpload]);

  return {
    data: currentResult?.data,
    error: currentResult?.error,
    progress,
    retry: () => setResult(null),
  };
}

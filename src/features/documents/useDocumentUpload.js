import { useEffect, useRef, useState } from 'react';

import { showErrorToast } from '../../components';
import { showToast } from '../../design-system';
import { isTransferCancelled, usePlatform } from '../../platform';
import { useAccount, useIsOnline } from '../../sync';
import { findFileProblem } from './schema';

// Enough for 25 MB at about 350 kbit/s.
const UPLOAD_TIMEOUT_MS = 10 * 60 * 1000;

/** Returns `pickFile()`, which resolves to a file that can be uploaded, or to null. */
export function useFilePicker() {
  const { documentPicker } = usePlatform();
  const isOnline = useIsOnline();

  return async function pickFile() {
    if (!isOnline) {
      showToast({ message: 'Uploading needs a connection.', tone: 'warning' });
      return null;
    }
    const file = await documentPicker.pickFile().catch(showErrorToast);
    const problem = file && findFileProblem(file);
    if (problem) {
      showToast({ message: problem, tone: 'danger' });
    }
    return file && !problem ? file : null;
  };
}

/**
 * Uploads one file at a time, until the screen closes. `upload(path, {file, fields})` resolves to
 * the document, or to null after `cancel()`. `progress` is null while nothing is being uploaded.
 */
export function useDocumentUpload() {
  const { apiClient, storeRecords } = useAccount();
  const [progress, setProgress] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function upload(path, { file, fields }) {
    controllerRef.current = new AbortController();
    setProgress(0);
    try {
      /** @type {import('../../api/schema').components['schemas']['Document']} */
      const uploaded = await apiClient.upload(path, {
        file,
        fields,
        timeoutMs: UPLOAD_TIMEOUT_MS,
        signal: controllerRef.current.signal,
        onProgress: setProgress,
      });
      await storeRecords('documents', [uploaded]);
      return uploaded;
    } catch (error) {
      if (isTransferCancelled(error)) {
        return null;
      }
      throw error;
    } finally {
      setProgress(null);
    }
  }

  return { upload, progress, cancel: () => controllerRef.current?.abort() };
}

import { useEffect, useRef, useState } from 'react';

import { getErrorMessage } from '../../../api';
import { isTransferCancelled } from '../../../platform';
import { useAccount } from '../../../sync';
import { MAX_FILE_BYTES, preparePeople } from './review';

const UPLOAD_TIMEOUT_MS = 10 * 60 * 1000;
const BATCH_SIZE = 500;

/** Uploads an export for review. `review` is null until the server has answered. */
export function useLinkedInReview() {
  const { apiClient } = useAccount();
  const [state, setState] = useState({});
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function uploadExport(file) {
    if (file.sizeBytes > MAX_FILE_BYTES) {
      setState({ errorMessage: 'This file is over 25 MB. Unpack it and choose Connections.csv.' });
      return;
    }
    controllerRef.current = new AbortController();
    setState({ isUploading: true });
    try {
      /** @type {import('../../../api/schema').components['schemas']['LinkedInReview']} */
      const review = await apiClient.upload('/linkedin/review', {
        file,
        fields: {},
        timeoutMs: UPLOAD_TIMEOUT_MS,
        signal: controllerRef.current.signal,
      });
      setState({ review: { ...review, people: preparePeople(review.people) } });
    } catch (error) {
      setState(isTransferCancelled(error) ? {} : { errorMessage: getErrorMessage(error) });
    }
  }

  return { ...state, uploadExport, cancelUpload: () => controllerRef.current?.abort() };
}

function addCounts(totals, counts) {
  return Object.fromEntries(
    Object.entries(counts).map(([name, count]) => [name, count + (totals[name] ?? 0)]),
  );
}

/**
 * Sends a request of POST /linkedin/import in batches, also after the screen has closed. `run` is
 * null before `startImport`, and then `{request, sentCount, totals, errorMessage}`.
 */
export function useLinkedInImport({ onSettled }) {
  const { apiClient, synchronize } = useAccount();
  const [run, setRun] = useState(null);

  async function sendBatches({ request, sentCount, totals }) {
    let current = { request, sentCount, totals };
    setRun(current);
    try {
      while (current.sentCount < request.choices.length) {
        const choices = request.choices.slice(current.sentCount, current.sentCount + BATCH_SIZE);
        const counts = await apiClient.post('/linkedin/import', { ...request, choices });
        current = {
          request,
          sentCount: current.sentCount + choices.length,
          totals: addCounts(current.totals, counts),
        };
        setRun(current);
      }
    } catch (error) {
      current = { ...current, errorMessage: getErrorMessage(error) };
      setRun(current);
    }
    onSettled(current);
    await synchronize();
  }

  return {
    run,
    startImport: (request) => sendBatches({ request, sentCount: 0, totals: {} }),
    resumeImport: () => sendBatches(run),
  };
}

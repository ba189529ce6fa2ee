import { useState } from 'react';

import { defineServerQuery } from '../../sync';

// The socket announces progress too; polling covers the time that it is down.
const POLLING_INTERVAL_MS = 2000;

const useJobQuery = defineServerQuery({
  entities: ['jobs'],
  request: (jobId) => ({ url: `/jobs/${jobId}` }),
});

export function isJobFinished(job) {
  return job?.status === 'done' || job?.status === 'failed';
}

/**
 * Follows a background job until it has finished. Without `jobId` it does nothing.
 *
 * @returns {{job?: import('../../api/schema').components['schemas']['Job'], error?: object,
 *   refetch: () => void}}
 */
export function useJob(jobId) {
  const [finishedJob, setFinishedJob] = useState(null);
  const isFinished = Boolean(jobId) && finishedJob?.id === jobId;
  const { currentData, error, refetch } = useJobQuery(jobId, {
    skip: !jobId || isFinished,
    pollingInterval: POLLING_INTERVAL_MS,
  });

  if (isFinished) {
    return { job: finishedJob, refetch };
  }
  if (currentData?.id === jobId && isJobFinished(currentData)) {
    setFinishedJob(currentData);
  }
  return { job: jobId ? currentData : undefined, error, refetch };
}

import { showErrorToast } from '../../../components';
import { useApiClient, useIsOnline } from '../../../sync';

/** Returns a function that has the server check the mailboxes now. New mail arrives through sync. */
export function useMailboxRefresh() {
  const apiClient = useApiClient();
  const isOnline = useIsOnline();

  return async function checkMailboxes() {
    if (isOnline) {
      await apiClient
        .post('/mailboxes/sync', undefined, { idempotencyKey: null })
        .catch(showErrorToast);
    }
  };
}

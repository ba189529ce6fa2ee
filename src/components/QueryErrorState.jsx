import { EmptyState, ErrorState } from '../design-system';
import { OfflineState } from './OfflineState';

/** Says why `query` failed: no connection, no permission, or an error that is worth a retry. */
export function QueryErrorState({ query: { error, refetch }, title, offlineMessage, compact }) {
  if (error.isNetworkError) {
    return <OfflineState message={offlineMessage} compact={compact} onRetry={refetch} />;
  }
  if (error.status === 403) {
    return (
      <EmptyState
        icon="lock-outline"
        tone="neutral"
        title="You can’t see this"
        message={error.message}
        compact={compact}
      />
    );
  }
  return <ErrorState title={title} message={error.message} compact={compact} onRetry={refetch} />;
}

import { EmptyState } from '../design-system';

/** Stands in for content that only the server has. */
export function OfflineState({
  message = 'This needs a connection. It loads as soon as you’re back online.',
  onRetry,
  ...props
}) {
  return (
    <EmptyState
      icon="cloud-off-outline"
      tone="warning"
      title="No connection"
      message={message}
      actionLabel="Retry"
      actionIcon="refresh"
      onAction={onRetry}
      {...props}
    />
  );
}

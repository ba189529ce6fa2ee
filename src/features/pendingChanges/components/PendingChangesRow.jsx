import { RouteRow } from '../../../components';
import { Badge } from '../../../design-system';
import { useOutbox } from '../../../sync';

export function PendingChangesRow() {
  const outbox = useOutbox();
  const hasFailure = outbox.some((mutation) => mutation.status !== 'queued');

  return (
    <RouteRow
      icon="cloud-sync-outline"
      title="Pending changes"
      trailing={
        outbox.length > 0 ? (
          <Badge label={`${outbox.length}`} tone={hasFailure ? 'danger' : 'warning'} />
        ) : (
          'All synced'
        )
      }
      route="PendingChanges"
    />
  );
}

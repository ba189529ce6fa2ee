import { useNavigation } from '@react-navigation/native';

import { Badge, ListRow } from '../../../design-system';
import { useOutbox } from '../../../sync';

export function PendingChangesRow() {
  const navigation = useNavigation();
  const outbox = useOutbox();
  const hasFailure = outbox.some((mutation) => mutation.status !== 'queued');

  return (
    <ListRow
      icon="cloud-sync-outline"
      title="Pending changes"
      trailing={
        outbox.length > 0 ? (
          <Badge label={`${outbox.length}`} tone={hasFailure ? 'danger' : 'warning'} />
        ) : (
          'All synced'
        )
      }
      showChevron
      onPress={() => navigation.navigate('PendingChanges')}
    />
  );
}

import { QueryErrorState } from '../../../components';
import { EmptyState, Header, Screen, ScreenScrollView, SkeletonList } from '../../../design-system';
import { useRecordSyncStatus } from '../../../sync';
import { usePersonalData } from '../queries';

/** Calls `children` with what the server holds about the contact, or shows why it cannot. */
export function PersonalDataLoader({ contactId, title, children }) {
  const query = usePersonalData(contactId);
  const { data, error, refetch } = query;
  const isUnsynced = Boolean(useRecordSyncStatus(contactId));

  if (data && error?.status !== 404) {
    return children(data);
  }

  function renderState() {
    if (!error) {
      return <SkeletonList rowCount={5} />;
    }
    if (error.status !== 404) {
      return <QueryErrorState query={query} />;
    }
    return isUnsynced ? (
      <EmptyState
        icon="cloud-upload-outline"
        title="Not on the server yet"
        message="This contact is still in Pending changes. Send or discard it there."
        actionLabel="Retry"
        actionIcon="refresh"
        onAction={refetch}
      />
    ) : (
      <EmptyState
        icon="account-remove-outline"
        tone="neutral"
        title="Nothing is held about this person"
        message="They have been erased."
      />
    );
  }

  return (
    <Screen>
      <Header title={title} />
      <ScreenScrollView>{renderState()}</ScreenScrollView>
    </Screen>
  );
}

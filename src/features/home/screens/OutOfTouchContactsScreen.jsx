import { OfflineBanner, PagedList } from '../../../components';
import { EmptyState, Header, Screen } from '../../../design-system';
import { OutOfTouchRow } from '../components/OutOfTouchRow';
import { useOutOfTouchContacts } from '../queries';
import { useContactScope } from '../useScope';

export function OutOfTouchContactsScreen({ route }) {
  const scope = useContactScope(route.params.ownerId);
  const query = useOutOfTouchContacts(scope);

  return (
    <Screen>
      <Header
        title="Out of touch"
        subtitle={scope.ownerId ? 'Your contacts' : 'Everyone’s contacts'}
      />
      <PagedList
        query={query}
        entity="contacts"
        header={<OfflineBanner />}
        renderRow={(contact) => <OutOfTouchRow contact={contact} />}
        emptyState={
          <EmptyState
            icon="account-check-outline"
            tone="success"
            title="No one is out of touch"
            message={`Contacts appear here after ${scope.thresholdDays} days without contact. You can change that in Settings.`}
          />
        }
      />
    </Screen>
  );
}

import { OfflineBanner, PagedList } from '../../../components';
import { EmptyState, Header, Screen } from '../../../design-system';
import { ActivityRow } from '../../activities';
import { useOverdueActivities } from '../queries';
import { useActivityScope } from '../useScope';

export function OverdueActivitiesScreen({ route }) {
  const { ownerId } = route.params;
  const query = useOverdueActivities(useActivityScope(ownerId));

  return (
    <Screen>
      <Header title="Overdue" subtitle={ownerId ? 'Your activities' : 'Everyone’s activities'} />
      <PagedList
        query={query}
        entity="activities"
        header={<OfflineBanner />}
        renderRow={(activity) => <ActivityRow activity={activity} />}
        emptyState={
          <EmptyState
            icon="check-all"
            tone="success"
            title="Nothing is overdue"
            message="An activity appears here when its day has passed and it isn’t done."
          />
        }
      />
    </Screen>
  );
}

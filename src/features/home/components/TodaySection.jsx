import { useNavigation } from '@react-navigation/native';

import { RouteRow } from '../../../components';
import { Button, ListRow, Section } from '../../../design-system';
import { useHasPulled } from '../../../sync';
import { formatCount } from '../../../utils/format';
import { ActivityRow } from '../../activities';
import { formatCappedCount } from '../formatCappedCount';
import { useTodayActivities } from '../queries';
import { useActivityScope } from '../useScope';
import { SectionRows } from './SectionRows';

export function TodaySection({ ownerId }) {
  const navigation = useNavigation();
  const scope = useActivityScope(ownerId);
  const query = useTodayActivities(scope);
  const { items = [], count = 0, doneCount = 0 } = query.data ?? {};
  const openPlanner = () =>
    navigation.navigate('Planner', { day: scope.today, showsTeam: !ownerId });

  return (
    <Section
      title="Today"
      actionLabel="Planner"
      actionAccessibilityLabel="Open today in the planner"
      onAction={openPlanner}
    >
      <SectionRows
        query={query}
        hasPulled={useHasPulled('activities')}
        renderRow={(activity) => (
          <ActivityRow key={activity.id} activity={activity} showsDate={false} />
        )}
        emptyRow={
          doneCount > 0 ? (
            <ListRow
              icon="check-all"
              tone="success"
              title="All done for today"
              subtitle={`${formatCount(doneCount, 'activity', 'activities')} finished`}
            />
          ) : (
            <RouteRow
              icon="calendar-blank-outline"
              title="Nothing planned today"
              titleLines={2}
              subtitle="Plan a call, meeting or task"
              route="ActivityEditor"
            />
          )
        }
        footerRow={
          count > items.length && (
            <Button
              variant="text"
              title={`See all ${formatCappedCount(count)}`}
              onPress={openPlanner}
            />
          )
        }
      />
    </Section>
  );
}

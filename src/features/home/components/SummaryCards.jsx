import { useNavigation } from '@react-navigation/native';

import { Inline, StatCard } from '../../../design-system';
import { useHasPulled } from '../../../sync';
import { formatCappedCount } from '../formatCappedCount';
import { useOutOfTouchSummary, useOverdueSummary, useTodayActivities } from '../queries';
import { useActivityScope, useContactScope } from '../useScope';

export function SummaryCards({ ownerId }) {
  const navigation = useNavigation();
  const scope = useActivityScope(ownerId);
  const planned = useTodayActivities(scope);
  const overdue = useOverdueSummary(scope);
  const outOfTouch = useOutOfTouchSummary(useContactScope(ownerId));
  // Until the first pull ends, these two would count only a part of the records.
  const hasPulledActivities = useHasPulled('activities');
  const hasPulledContacts = useHasPulled('contacts');

  return (
    <Inline align="stretch">
      <StatCard
        icon="calendar-check-outline"
        label="Planned"
        value={formatCappedCount(planned.data?.count)}
        onPress={() => navigation.navigate('Planner', { day: scope.today, showsTeam: !ownerId })}
      />
      <StatCard
        icon="clock-alert-outline"
        tone="danger"
        label="Overdue"
        value={formatCappedCount(hasPulledActivities ? overdue.data?.count : undefined)}
        onPress={() => navigation.navigate('OverdueActivities', { ownerId })}
      />
      <StatCard
        icon="account-clock-outline"
        tone="warning"
        label="Out of touch"
        value={formatCappedCount(hasPulledContacts ? outOfTouch.data?.count : undefined)}
        onPress={() => navigation.navigate('OutOfTouchContacts', { ownerId })}
      />
    </Inline>
  );
}

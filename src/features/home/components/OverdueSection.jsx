import { useNavigation } from '@react-navigation/native';

import { Section } from '../../../design-system';
import { ActivityRow } from '../../activities';
import { useOverdueSummary } from '../queries';
import { useActivityScope } from '../useScope';
import { SectionRows } from './SectionRows';

export function OverdueSection({ ownerId }) {
  const navigation = useNavigation();
  const query = useOverdueSummary(useActivityScope(ownerId));

  if (!query.error && !query.data?.count) {
    return null;
  }
  return (
    <Section
      title="Overdue"
      actionLabel="See all"
      actionAccessibilityLabel="See all overdue activities"
      onAction={() => navigation.navigate('OverdueActivities', { ownerId })}
    >
      <SectionRows
        query={query}
        renderRow={(activity) => <ActivityRow key={activity.id} activity={activity} />}
      />
    </Section>
  );
}

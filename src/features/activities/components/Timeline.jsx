import { useNavigation } from '@react-navigation/native';

import { DetailList } from '../../../components';
import { EmptyState } from '../../../design-system';
import { useIsReadOnly } from '../../../sync';
import { formatMonthYear } from '../../../utils/format';
import { useTimeline } from '../queries';
import { pickLinks } from '../useActivityActions';
import { ActivityRow } from './ActivityRow';

function getSectionTitle(activity) {
  return activity.done ? formatMonthYear(activity.startAt) : 'Planned';
}

/**
 * The tab of a record's planned and done activities. It lists those of the first of `saleId`,
 * `contactId` and `organizationId` that is given; a new activity is linked to all of them.
 */
export function Timeline(props) {
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const links = pickLinks(props);
  const query = useTimeline(links);
  const isContactTimeline = Boolean(links.contactId) && !links.saleId;

  return (
    <DetailList
      query={query}
      entity="activities"
      getSectionTitle={getSectionTitle}
      renderRow={(activity) => (
        <ActivityRow
          activity={{ ...activity, organizationName: null }}
          showsRelation={!isContactTimeline}
          showsNotes
        />
      )}
      emptyState={
        <EmptyState
          compact
          icon="timeline-clock-outline"
          title="No activities yet"
          message="Calls, meetings and tasks appear here, planned and done."
          actionLabel={isReadOnly ? undefined : 'Plan an activity'}
          actionIcon="plus"
          onAction={() => navigation.navigate('ActivityEditor', { initialValues: links })}
        />
      }
    />
  );
}

export function ContactTimeline({ contact }) {
  return <Timeline contactId={contact.id} />;
}

export function OrganizationTimeline({ organization }) {
  return <Timeline organizationId={organization.id} />;
}

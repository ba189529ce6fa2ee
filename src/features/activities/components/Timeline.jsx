import { useNavigation } from '@react-navigation/native';

import { DetailList } from '../../../components';
import { EmptyState } from '../../../design-system';
import { useIsReadOnly } from '../../../sync';
import { formatMonthYear } from '../../../utils/format';
import { TimelineMailRow } from '../../mail';
import { useTimeline } from '../queries';
import { pickLinks } from '../useActivityActions';
import { ActivityRow } from './ActivityRow';

function getSectionTitle({ isDone, instant }) {
  return isDone ? formatMonthYear(instant) : 'Planned';
}

/**
 * The tab of a record's activities and one-to-one mail. It lists those of the first of `saleId`,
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
      getItemType={({ entity }) => entity}
      renderRow={({ entity, record }) =>
        entity === 'correspondence' ? (
          <TimelineMailRow item={record} showsRelation={!isContactTimeline} />
        ) : (
          <ActivityRow
            activity={{ ...record, organizationName: null }}
            showsRelation={!isContactTimeline}
            showsNotes
          />
        )
      }
      emptyState={
        <EmptyState
          compact
          icon="timeline-clock-outline"
          title="No activities yet"
          message="Calls, meetings, tasks and mail appear here."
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

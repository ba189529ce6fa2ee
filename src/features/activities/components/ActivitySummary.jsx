import { StyleSheet } from 'react-native';

import { UnsyncedMarker } from '../../../components';
import { Badge, Card, Divider, Icon, IconTile, Inline, Stack, Text } from '../../../design-system';
import { useSession } from '../../../sync';
import { formatDay, formatDuration } from '../../../utils/format';
import { getActivityType } from '../activityTypes';
import { formatReminder, joinDetails } from '../formatActivity';
import { formatLateness, formatTimeRange, isOverdue } from '../schedule';

function getStatusBadge(activity) {
  if (activity.done) {
    return { tone: 'success', icon: 'check', label: 'Done' };
  }
  return isOverdue(activity)
    ? { tone: 'danger', label: formatLateness(activity) }
    : { tone: 'neutral', label: 'Planned' };
}

/** The card at the top of an activity: what, when and whose. */
export function ActivitySummary({ activity }) {
  const { user } = useSession();
  const { label, icon, tone } = getActivityType(activity);

  return (
    <Card>
      <Stack>
        <Inline gap="md">
          <IconTile icon={icon} tone={tone} size={52} />
          <Stack gap="xs" style={styles.fill}>
            <Text role="heading" variant="heading">
              {activity.subject}
            </Text>
            <Inline gap="xs" wrap>
              <Badge tone={tone} label={label} />
              <Badge {...getStatusBadge(activity)} />
              <UnsyncedMarker id={activity.id} />
            </Inline>
          </Stack>
        </Inline>
        <Divider />
        <Stack gap="sm">
          <SummaryLine icon="calendar-blank-outline" text={formatDay(activity.startAt)} />
          <SummaryLine
            icon="clock-outline"
            text={joinDetails(
              formatTimeRange(activity),
              activity.durationMin > 0 && formatDuration(activity.durationMin),
            )}
          />
          {activity.reminderMin !== null && !activity.done ? (
            <SummaryLine icon="bell-outline" text={formatReminder(activity.reminderMin)} />
          ) : null}
          {activity.ownerId !== user.id && activity.ownerName ? (
            <SummaryLine icon="account-outline" text={activity.ownerName} />
          ) : null}
        </Stack>
        {activity.notes ? (
          <>
            <Divider />
            <Text selectable color="textSecondary">
              {activity.notes}
            </Text>
          </>
        ) : null}
      </Stack>
    </Card>
  );
}

function SummaryLine({ icon, text }) {
  return (
    <Inline gap="md">
      <Icon name={icon} color="textTertiary" />
      <Text style={styles.fill}>{text}</Text>
    </Inline>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

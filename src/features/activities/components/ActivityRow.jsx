import { useNavigation } from '@react-navigation/native';

import { UnsyncedMarker } from '../../../components';
import { IconButton, ListRow, Text } from '../../../design-system';
import { useIsReadOnly, useSession } from '../../../sync';
import { formatDateTime, formatTime } from '../../../utils/format';
import { getActivityType } from '../activityTypes';
import { formatRelationNames, getColleagueName, joinDetails } from '../formatActivity';
import { formatLateness, isOverdue } from '../schedule';
import { useActivityActions } from '../useActivityActions';

/**
 * @param {object} props
 * @param {object} props.activity From selectActivities.
 * @param {boolean} [props.showsDate] Pass false under a heading that names the day.
 * @param {boolean} [props.showsRelation] Pass false on the contact's own screen.
 * @param {boolean} [props.showsNotes]
 */
export function ActivityRow({ activity, showsDate = true, showsRelation = true, showsNotes }) {
  const navigation = useNavigation();
  const { user } = useSession();
  const { icon, tone } = getActivityType(activity);
  const formatStart = showsDate ? formatDateTime : formatTime;
  const details = joinDetails(
    getColleagueName(activity, user.id),
    showsRelation && formatRelationNames(activity),
  );

  return (
    <ListRow
      title={activity.subject}
      titleLines={2}
      subtitle={
        showsDate && isOverdue(activity) ? (
          <>
            <Text variant="captionStrong" color="danger">
              {formatLateness(activity)}
            </Text>
            {` · ${details || formatStart(activity.startAt)}`}
          </>
        ) : (
          joinDetails(formatStart(activity.startAt), details)
        )
      }
      detail={showsNotes ? activity.notes : null}
      icon={icon}
      tone={tone}
      trailing={<UnsyncedMarker id={activity.id} />}
      action={<DoneCheckbox activity={activity} />}
      onPress={() => navigation.push('ActivityDetail', { id: activity.id })}
    />
  );
}

function DoneCheckbox({ activity }) {
  const { toggleDone } = useActivityActions();

  return (
    <IconButton
      variant="plain"
      role="checkbox"
      aria-checked={activity.done}
      label={`Done: ${activity.subject}`}
      icon={activity.done ? 'check-circle' : 'circle-outline'}
      color={activity.done ? 'success' : 'textTertiary'}
      disabled={useIsReadOnly()}
      onPress={() => toggleDone(activity)}
    />
  );
}

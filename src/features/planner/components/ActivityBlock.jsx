import { useNavigation } from '@react-navigation/native';
import { addDays, addMinutes } from 'date-fns';
import { Pressable, View } from 'react-native';

import { createThemedStyles, useTheme } from '../../../design-system';
import { useSession } from '../../../sync';
import { formatWeekdayDate, parseDate } from '../../../utils/format';
import {
  formatRelationNames,
  formatTimeRange,
  getActivityType,
  getColleagueName,
  joinDetails,
  useActivityActions,
} from '../../activities';
import { convertMinutesToPoints, STEP_MIN } from '../gridGeometry';
import { NarrowContent, WideContent } from './blockContents';

/** What a screen reader offers instead of dragging. */
const MOVES = [
  {
    name: 'earlier',
    label: 'Move 15 minutes earlier',
    move: (date) => addMinutes(date, -STEP_MIN),
  },
  { name: 'later', label: 'Move 15 minutes later', move: (date) => addMinutes(date, STEP_MIN) },
  { name: 'previousDay', label: 'Move to the previous day', move: (date) => addDays(date, -1) },
  { name: 'nextDay', label: 'Move to the next day', move: (date) => addDays(date, 1) },
];
const ACCESSIBILITY_ACTIONS = MOVES.map(({ name, label }) => ({ name, label }));

/** @param {{block: import('../layout').Block}} props */
export function ActivityBlock({ block, isNarrow, isDragged, guardPress }) {
  const { activity, startMinute, endMinute, columnIndex, columnCount } = block;
  const navigation = useNavigation();
  const styles = useStyles();
  const { tones } = useTheme();
  const { user } = useSession();
  const { reschedule } = useActivityActions();
  const type = getActivityType(activity);
  const colleagueName = getColleagueName(activity, user.id);
  const tone = colleagueName ? 'neutral' : type.tone;
  const details = joinDetails(colleagueName, formatRelationNames(activity));
  const height = convertMinutesToPoints(endMinute - startMinute);
  const frame = {
    top: convertMinutesToPoints(startMinute),
    height,
    left: `${(columnIndex / columnCount) * 100}%`,
    width: `${100 / columnCount}%`,
  };

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    const { move } = MOVES.find(({ name }) => name === actionName);
    reschedule(activity, move(parseDate(activity.startAt)));
  }

  const icon = activity.done ? 'check-circle' : type.icon;
  const content = isDragged ? (
    <View style={[styles.block, styles.placeholder]} />
  ) : (
    <View
      style={[styles.block, isNarrow && styles.narrow, { backgroundColor: tones[tone].container }]}
    >
      {isNarrow ? (
        <NarrowContent
          icon={icon}
          tone={tone}
          subject={columnCount === 1 ? activity.subject : ''}
          height={height}
        />
      ) : (
        <WideContent
          icon={icon}
          tone={tone}
          activity={activity}
          details={details || formatTimeRange(activity)}
          height={height}
        />
      )}
    </View>
  );

  // Half a column of the week is too narrow to tap, so DayColumn lays one button over the overlap.
  if (isNarrow && columnCount > 1) {
    return <View style={[styles.frame, frame]}>{content}</View>;
  }

  return (
    <Pressable
      role="button"
      aria-label={[
        activity.subject,
        formatWeekdayDate(activity.startAt),
        formatTimeRange(activity),
        type.label,
        details,
        activity.done && 'done',
      ]
        .filter(Boolean)
        .join(', ')}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={({ pressed }) => [styles.frame, frame, pressed && styles.pressed]}
      onPress={guardPress(() => navigation.navigate('ActivityDetail', { id: activity.id }))}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  frame: { position: 'absolute', padding: 1 },
  pressed: { opacity: 0.7 },
  block: {
    flex: 1,
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
  },
  narrow: { paddingHorizontal: 2, paddingVertical: 3, borderRadius: 6 },
  placeholder: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.textTertiary },
}));

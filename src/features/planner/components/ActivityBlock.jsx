import { useNavigation } from '@react-navigation/native';
import { addDays, addMinutes } from 'date-fns';
import { Pressable, View } from 'react-native';

import { UnsyncedMarker } from '../../../components';
import { createThemedStyles, Icon, Inline, Text, useTheme } from '../../../design-system';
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
const TWO_LINE_TITLE_HEIGHT = 64;

/** @param {{block: import('../layout').Block}} props */
export function ActivityBlock({ block, isNarrow, isDragged, getPressProps }) {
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

  const icon = <Icon name={activity.done ? 'check-circle' : type.icon} size={14} color={tone} />;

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
      {...getPressProps(() => navigation.navigate('ActivityDetail', { id: activity.id }))}
    >
      {isDragged ? (
        <View style={[styles.block, styles.placeholder]} />
      ) : (
        <View
          style={[
            styles.block,
            isNarrow && styles.narrow,
            { backgroundColor: tones[tone].container },
          ]}
        >
          {isNarrow ? (
            <>
              {icon}
              {columnCount === 1 ? (
                <Text variant="micro" color={tone} numberOfLines={Math.floor((height - 20) / 14)}>
                  {activity.subject}
                </Text>
              ) : null}
            </>
          ) : (
            <>
              <Inline gap="xs" align="flex-start">
                <View style={styles.icon}>{icon}</View>
                <Text
                  variant="captionStrong"
                  color={tone}
                  numberOfLines={height > TWO_LINE_TITLE_HEIGHT ? 2 : 1}
                  style={[styles.title, activity.done && styles.doneTitle]}
                >
                  {activity.subject}
                </Text>
                <UnsyncedMarker id={activity.id} />
              </Inline>
              <Text variant="caption" color="textSecondary" numberOfLines={1}>
                {details || formatTimeRange(activity)}
              </Text>
            </>
          )}
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  frame: { position: 'absolute', padding: 1.5 },
  pressed: { opacity: 0.7 },
  block: {
    flex: 1,
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
  },
  narrow: { paddingHorizontal: 3, paddingVertical: 3, borderRadius: 6 },
  placeholder: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.textTertiary },
  icon: { paddingTop: spacing.xxs },
  title: { flex: 1 },
  doneTitle: { textDecorationLine: 'line-through' },
}));

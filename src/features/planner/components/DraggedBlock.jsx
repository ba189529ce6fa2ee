import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles, Text, useTheme } from '../../../design-system';
import { formatTime } from '../../../utils/format';
import { combineDayAndMinute, formatTimeRange, getActivityType } from '../../activities';
import { convertMinutesToPoints } from '../gridGeometry';
import { MINIMUM_BLOCK_MIN } from '../layout';

const STEP_ANIMATION = { duration: 80 };

/** The activity under the finger, in the slot where it would be dropped. */
export function DraggedBlock({ activity, days, dayIndex, startMinute }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const { tone } = getActivityType(activity);
  const isNarrow = days.length > 1;
  const startAt = combineDayAndMinute(days[dayIndex], startMinute);
  const top = convertMinutesToPoints(startMinute);
  const animatedStyle = useAnimatedStyle(
    () => ({ transform: [{ translateY: withTiming(top, STEP_ANIMATION) }] }),
    [top],
  );
  const frame = {
    left: `${(dayIndex / days.length) * 100}%`,
    width: `${100 / days.length}%`,
    height: convertMinutesToPoints(Math.max(activity.durationMin, MINIMUM_BLOCK_MIN)),
  };
  const toneStyle = { borderColor: tones[tone].color, backgroundColor: tones[tone].container };

  return (
    <Animated.View style={[styles.frame, !isNarrow && styles.wideFrame, frame, animatedStyle]}>
      <View role="status" style={[styles.block, isNarrow && styles.narrow, toneStyle]}>
        {isNarrow ? (
          <Text variant="micro" color={tone} align="center">
            {formatTime(startAt)}
          </Text>
        ) : (
          <>
            <Text variant="captionStrong" color={tone} numberOfLines={1}>
              {activity.subject}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {formatTimeRange({ ...activity, startAt })} · release to move
            </Text>
          </>
        )}
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ radii, shadows, spacing }) => ({
  frame: { position: 'absolute', top: 0, pointerEvents: 'none' },
  wideFrame: { paddingRight: spacing.md },
  block: {
    flex: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1.5,
    borderRadius: radii.sm,
    ...shadows.raised,
  },
  narrow: { paddingHorizontal: 0 },
}));

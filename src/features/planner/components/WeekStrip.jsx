import { Pressable, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { createThemedStyles, Text } from '../../../design-system';
import { formatLongDate, parseDate } from '../../../utils/format';
import { listWeekDays } from '../days';
import { formatWeekdayInitial } from '../formatCalendar';
import { GUTTER_WIDTH } from '../gridGeometry';
import { useBusyDays } from '../queries';
import { usePageSwipe } from '../usePageSwipe';
import { usePressGuard } from '../usePressGuard';

/** The days of one week. With `isColumnHeader` they line up with the week view's columns. */
export function WeekStrip({ day, today, ownerIds, isColumnHeader, onSelectDay, onTurnPage }) {
  const styles = useStyles();
  const days = listWeekDays(day);
  const { data: busyDays = [] } = useBusyDays({ days, ownerIds }, { skip: isColumnHeader });
  const { guardPress, ...gestureCallbacks } = usePressGuard();
  const swipe = usePageSwipe({ ...gestureCallbacks, onTurnPage });
  const highlightedDay = isColumnHeader ? today : day;

  return (
    <GestureDetector gesture={swipe.gesture}>
      <Animated.View style={[styles.strip, isColumnHeader && styles.columnHeader, swipe.style]}>
        {days.map((weekDay) => (
          <DayButton
            key={weekDay}
            day={weekDay}
            isToday={weekDay === today}
            isSelected={weekDay === highlightedDay}
            isBusy={busyDays.includes(weekDay)}
            onPress={guardPress(() => onSelectDay(weekDay))}
          />
        ))}
      </Animated.View>
    </GestureDetector>
  );
}

function DayButton({ day, isToday, isSelected, isBusy, onPress }) {
  const styles = useStyles();
  const color = (isSelected && 'onPrimary') || (isToday && 'primary');

  return (
    <Pressable
      role="button"
      aria-label={[formatLongDate(day), isToday && 'today', isBusy && 'has activities']
        .filter(Boolean)
        .join(', ')}
      aria-selected={isSelected}
      style={styles.target}
      onPress={onPress}
    >
      {({ pressed }) => (
        <View
          style={[styles.day, (isToday || pressed) && styles.today, isSelected && styles.selected]}
        >
          <Text variant="caption" color={color || 'textSecondary'}>
            {formatWeekdayInitial(day)}
          </Text>
          <Text variant="section" color={color || 'textPrimary'}>
            {parseDate(day).getDate()}
          </Text>
          {isBusy ? <View style={[styles.dot, isSelected && styles.selectedDot]} /> : null}
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  strip: { flexDirection: 'row', paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  columnHeader: { paddingLeft: GUTTER_WIDTH, paddingRight: 0 },
  target: { flex: 1, paddingHorizontal: 3 },
  day: {
    alignItems: 'center',
    paddingTop: 6,
    paddingBottom: 10,
    borderRadius: radii.control + 2,
  },
  today: { backgroundColor: colors.primaryContainer },
  selected: { backgroundColor: colors.primary },
  dot: {
    position: 'absolute',
    bottom: 5,
    width: 4,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  selectedDot: { backgroundColor: colors.onPrimary },
}));

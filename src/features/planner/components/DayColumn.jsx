import { Pressable, View } from 'react-native';

import { Badge, createThemedStyles } from '../../../design-system';
import { formatWeekdayDate } from '../../../utils/format';
import { combineDayAndMinute } from '../../activities';
import { HOURS } from '../days';
import { formatHour } from '../formatCalendar';
import { convertMinutesToPoints, HOUR_HEIGHT } from '../gridGeometry';
import { ActivityBlock } from './ActivityBlock';

/** One day of the grid. `currentMinute` is null unless it is today. */
export function DayColumn({
  day,
  blocks,
  overflows,
  isNarrow,
  draggedId,
  currentMinute,
  guardPress,
  onPlan,
  onShowMore,
}) {
  const styles = useStyles();
  const dayLabel = formatWeekdayDate(day);

  return (
    <View style={[styles.column, isNarrow && styles.narrowColumn]}>
      {HOURS.map((hour) => (
        <Pressable
          key={hour}
          role="button"
          aria-label={`Plan on ${dayLabel} at ${formatHour(hour)}`}
          // A screen reader would pass 168 empty slots in a week; the day view offers them.
          aria-hidden={isNarrow}
          tabIndex={isNarrow ? -1 : 0}
          disabled={!onPlan}
          style={({ pressed }) => [styles.slot, pressed && styles.pressedSlot]}
          onPress={guardPress(() => onPlan(combineDayAndMinute(day, hour * 60)))}
        />
      ))}
      <View style={[styles.blocks, !isNarrow && styles.wideBlocks]}>
        {blocks.map((block) => (
          <ActivityBlock
            key={block.activity.id}
            block={block}
            isNarrow={isNarrow}
            isDragged={block.activity.id === draggedId}
            guardPress={guardPress}
          />
        ))}
        {overflows.map(({ hour, count }) => (
          <Pressable
            key={hour}
            role="button"
            aria-label={`${count} more on ${dayLabel} from ${formatHour(hour)}`}
            style={[styles.overflow, { top: hour * HOUR_HEIGHT }]}
            onPress={guardPress(() => onShowMore(day))}
          >
            <View style={styles.overflowBadge}>
              <Badge tone="primary" label={`+${count}`} />
            </View>
          </Pressable>
        ))}
      </View>
      {currentMinute === null ? null : (
        <View
          role="img"
          aria-label="Current time"
          style={[styles.nowLine, { top: convertMinutesToPoints(currentMinute) }]}
        >
          <View style={styles.nowDot} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  column: { flex: 1 },
  narrowColumn: { borderLeftWidth: 1, borderColor: colors.border },
  slot: { height: HOUR_HEIGHT, borderTopWidth: 1, borderColor: colors.border },
  pressedSlot: { backgroundColor: colors.primaryContainer },
  blocks: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'box-none' },
  wideBlocks: { right: spacing.md },
  overflow: {
    position: 'absolute',
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginTop: HOUR_HEIGHT - sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
  },
  overflowBadge: { borderWidth: 2, borderColor: colors.surface, borderRadius: radii.pill },
  nowLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    pointerEvents: 'none',
    backgroundColor: colors.danger,
  },
  nowDot: {
    top: -3,
    left: -4,
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
}));

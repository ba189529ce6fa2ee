import { Pressable, View } from 'react-native';

import { Badge, createThemedStyles } from '../../../design-system';
import { formatTime, formatWeekdayDate } from '../../../utils/format';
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
  overlaps,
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
    <View style={styles.column}>
      {HOURS.map((hour) => (
        <Pressable
          key={hour}
          role="button"
          aria-label={`Plan on ${dayLabel} at ${formatHour(hour)}`}
          // A screen reader would pass 168 empty slots in a week; the day view offers them.
          aria-hidden={isNarrow}
          tabIndex={isNarrow ? -1 : 0}
          disabled={!onPlan}
          style={({ pressed }) => [
            styles.slot,
            isNarrow && styles.narrowSlot,
            pressed && styles.pressedSlot,
          ]}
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
        {isNarrow
          ? overlaps.map((overlap) => (
              <OverlapButton
                key={overlap.startMinute}
                day={day}
                overlap={overlap}
                onPress={guardPress(() => onShowMore(day))}
              />
            ))
          : null}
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

function OverlapButton({ day, overlap: { startMinute, endMinute, count }, onPress }) {
  const styles = useStyles();
  const startTime = formatTime(combineDayAndMinute(day, startMinute));
  const frame = {
    top: convertMinutesToPoints(startMinute),
    height: convertMinutesToPoints(endMinute - startMinute),
  };

  return (
    <Pressable
      role="button"
      aria-label={`${count} activities on ${formatWeekdayDate(day)} from ${startTime}`}
      style={({ pressed }) => [styles.overlap, frame, pressed && styles.pressedOverlap]}
      onPress={onPress}
    />
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  column: { flex: 1 },
  slot: { height: HOUR_HEIGHT, borderTopWidth: 1, borderColor: colors.border },
  narrowSlot: { borderLeftWidth: 1 },
  pressedSlot: { backgroundColor: colors.primaryContainer },
  blocks: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'box-none' },
  wideBlocks: { right: spacing.md },
  overlap: { position: 'absolute', left: 0, right: 0, borderRadius: radii.sm },
  pressedOverlap: { backgroundColor: colors.surface, opacity: 0.3 },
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

import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { GestureDetector, useCompetingGestures } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { createThemedStyles, Text, useTheme } from '../../../design-system';
import { useIsReadOnly } from '../../../sync';
import { toDateString } from '../../../utils/format';
import { getMinuteOfDay, useActivityActions, useNow } from '../../activities';
import { HOURS } from '../days';
import { formatHour } from '../formatCalendar';
import { clamp, getInitialHour, GRID_PADDING, GUTTER_WIDTH, HOUR_HEIGHT } from '../gridGeometry';
import { useActivityDrag } from '../useActivityDrag';
import { usePageSwipe } from '../usePageSwipe';
import { usePressGuard } from '../usePressGuard';
import { DayColumn } from './DayColumn';
import { DraggedBlock } from './DraggedBlock';

const DAY_HEIGHT = HOURS.length * HOUR_HEIGHT;

/** The hours of one or seven days, with their activities. */
export function TimeGrid({ dayLayouts, onTurnPage, onPlan, onShowMore }) {
  const styles = useStyles();
  const { sizes } = useTheme();
  const now = useNow();
  const isReadOnly = useIsReadOnly();
  const { reschedule } = useActivityActions();
  const { guardPress, ...gestureCallbacks } = usePressGuard();
  const scrollViewRef = useRef(null);
  const viewportRef = useRef({ width: 0, height: 0, scrollOffset: 0 });

  function scrollBy(distance) {
    const viewport = viewportRef.current;
    const contentHeight = GRID_PADDING + DAY_HEIGHT + sizes.floatingButtonClearance;
    viewport.scrollOffset = clamp(
      viewport.scrollOffset + distance,
      0,
      contentHeight - viewport.height,
    );
    scrollViewRef.current.scrollTo({ y: viewport.scrollOffset, animated: false });
  }

  function handleLayout({ nativeEvent: { layout } }) {
    const isFirstLayout = viewportRef.current.height === 0;
    // A hidden tab measures zero.
    if (layout.height > 0) {
      Object.assign(viewportRef.current, { width: layout.width, height: layout.height });
      scrollBy(isFirstLayout ? getInitialHour(now.getHours()) * HOUR_HEIGHT : 0);
    }
  }

  const swipe = usePageSwipe({ ...gestureCallbacks, onTurnPage });
  const { gesture: dragGesture, drag } = useActivityDrag({
    enabled: !isReadOnly,
    dayLayouts,
    viewportRef,
    scrollBy,
    ...gestureCallbacks,
    onTurnPage,
    onDrop: reschedule,
  });
  const gesture = useCompetingGestures(dragGesture, swipe.gesture);

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.viewport} collapsable={false}>
        <ScrollView
          ref={scrollViewRef}
          scrollEnabled={!drag}
          scrollEventThrottle={16}
          contentContainerStyle={styles.content}
          onLayout={handleLayout}
          onScroll={({ nativeEvent }) => {
            viewportRef.current.scrollOffset = nativeEvent.contentOffset.y;
          }}
        >
          <View aria-hidden style={styles.gutter}>
            {HOURS.map((hour) => (
              <View key={hour} style={styles.hourLabel}>
                <Text variant="badge" color="textTertiary" maxFontSizeMultiplier={1.2}>
                  {formatHour(hour)}
                </Text>
              </View>
            ))}
          </View>
          <Animated.View style={[styles.days, swipe.style]}>
            {dayLayouts.map((dayLayout, index) => (
              <DayColumn
                key={index}
                {...dayLayout}
                isNarrow={dayLayouts.length > 1}
                draggedId={drag?.activity.id}
                currentMinute={dayLayout.day === toDateString(now) ? getMinuteOfDay(now) : null}
                guardPress={guardPress}
                onPlan={isReadOnly ? null : onPlan}
                onShowMore={onShowMore}
              />
            ))}
            {drag ? <DraggedBlock {...drag} days={dayLayouts.map(({ day }) => day)} /> : null}
          </Animated.View>
        </ScrollView>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  viewport: {
    flex: 1,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: {
    flexDirection: 'row',
    paddingTop: GRID_PADDING,
    paddingBottom: sizes.floatingButtonClearance,
  },
  gutter: { width: GUTTER_WIDTH, top: -spacing.sm },
  hourLabel: { height: HOUR_HEIGHT, alignItems: 'flex-end', paddingRight: 6 },
  days: { flex: 1, flexDirection: 'row', height: DAY_HEIGHT },
}));

import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';

import { useHaptics } from '../../design-system';
import { parseDate, toDateString } from '../../utils/format';
import { combineDayAndMinute } from '../activities';
import {
  findBlock,
  findDropSlot,
  getEdgePageDirection,
  getEdgeScrollStep,
  locatePoint,
} from './gridGeometry';

const LONG_PRESS_MS = 300;
const FRAME_MS = 16;
const PAGE_TURN_DELAY_MS = 700;
const MINIMUM_DRAG_DISTANCE = 8;

/**
 * Moves an activity with a long press and a drag. The gesture belongs to the whole grid and not to
 * a block, so that it continues when a drag at the side edge turns to another day or week.
 *
 * @param {object} options
 * @param {{day: string, blocks: import('./layout').Block[]}[]} options.dayLayouts
 * @param {import('react').RefObject<{width, height, scrollOffset}>} options.viewportRef
 * @returns {{gesture: object, drag: ?{activity: object, dayIndex: number, startMinute: number}}}
 */
export function useActivityDrag({
  enabled,
  dayLayouts,
  viewportRef,
  scrollBy,
  onGestureStart,
  onGestureEnd,
  onTurnPage,
  onDrop,
}) {
  const haptics = useHaptics();
  const [drag, setDrag] = useState(null);
  // Changes on every frame, while `drag` changes only with the slot.
  const trackingRef = useRef(null);
  const dayCount = dayLayouts.length;

  const locateInViewport = (point) => locatePoint(point, { ...viewportRef.current, dayCount });

  function startDrag({ x, y }) {
    onGestureStart();
    const location = locateInViewport({ x, y });
    const block = findBlock(dayLayouts, location);
    const dayIndex = Math.floor(location.dayPosition);
    // The part of an activity that runs past midnight is moved from the day on which it starts.
    if (!block || toDateString(block.activity.startAt) !== dayLayouts[dayIndex].day) {
      return;
    }
    trackingRef.current = {
      activity: block.activity,
      grabOffsetMin: location.minute - block.startMinute,
      origin: { x, y },
      point: null,
      slot: { dayIndex, startMinute: block.startMinute },
      edgeDurationMs: 0,
    };
    haptics.trigger('medium');
    setDrag({ activity: block.activity, ...trackingRef.current.slot });
  }

  function updateSlot(tracking) {
    const slot = findDropSlot(locateInViewport(tracking.point), tracking.grabOffsetMin, dayCount);
    if (
      slot.dayIndex !== tracking.slot.dayIndex ||
      slot.startMinute !== tracking.slot.startMinute
    ) {
      tracking.slot = slot;
      haptics.trigger('selection');
      setDrag({ activity: tracking.activity, ...slot });
    }
  }

  function moveDrag({ x, y }) {
    const tracking = trackingRef.current;
    if (!tracking) {
      return;
    }
    const distance = Math.hypot(x - tracking.origin.x, y - tracking.origin.y);
    if (tracking.point || distance >= MINIMUM_DRAG_DISTANCE) {
      tracking.point = { x, y };
      updateSlot(tracking);
    }
  }

  function endDrag({ canceled }) {
    const tracking = trackingRef.current;
    trackingRef.current = null;
    setDrag(null);
    onGestureEnd();
    if (canceled || !tracking?.point) {
      return;
    }
    const { activity, slot } = tracking;
    const start = combineDayAndMinute(dayLayouts[slot.dayIndex].day, slot.startMinute);
    if (start.getTime() !== parseDate(activity.startAt).getTime()) {
      onDrop(activity, start);
    }
  }

  const followEdges = useEffectEvent(() => {
    const tracking = trackingRef.current;
    if (!tracking?.point) {
      return;
    }
    const { width, height } = viewportRef.current;
    const scrollStep = getEdgeScrollStep(tracking.point.y, height);
    if (scrollStep !== 0) {
      scrollBy(scrollStep);
      updateSlot(tracking);
    }
    const direction = getEdgePageDirection(tracking.point.x, width);
    tracking.edgeDurationMs = direction === 0 ? 0 : tracking.edgeDurationMs + FRAME_MS;
    if (tracking.edgeDurationMs >= PAGE_TURN_DELAY_MS) {
      tracking.edgeDurationMs = 0;
      haptics.trigger('light');
      onTurnPage(direction);
    }
  });

  const isDragging = drag !== null;
  useEffect(() => {
    if (!isDragging) {
      return undefined;
    }
    const interval = setInterval(followEdges, FRAME_MS);
    return () => clearInterval(interval);
  }, [isDragging]);

  const gesture = usePanGesture({
    enabled,
    // With runOnJS alone, Reanimated would still copy the callbacks' refs to the UI runtime and
    // freeze them.
    disableReanimated: true,
    activateAfterLongPress: LONG_PRESS_MS,
    onActivate: startDrag,
    onUpdate: moveDrag,
    onDeactivate: endDrag,
  });

  return { gesture, drag };
}

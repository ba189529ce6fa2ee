import { usePanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useTheme } from '../../design-system';

const ACTIVATION_DISTANCE = 20;
const VERTICAL_TOLERANCE = 16;
const TURN_DISTANCE = 56;
const FOLLOW_RATIO = 0.4;

/** Calls `onTurnPage(1)` after a swipe to the left and `onTurnPage(-1)` after one to the right. */
export function usePageSwipe({ onGestureStart, onGestureEnd, onTurnPage }) {
  const { motion } = useTheme();
  const duration = motion.durations.normal;
  const offset = useSharedValue(0);

  const gesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-VERTICAL_TOLERANCE, VERTICAL_TOLERANCE],
    onActivate: () => {
      'worklet';
      scheduleOnRN(onGestureStart);
    },
    onUpdate: ({ translationX }) => {
      'worklet';
      offset.set(translationX * FOLLOW_RATIO);
    },
    onDeactivate: ({ translationX, canceled }) => {
      'worklet';
      scheduleOnRN(onGestureEnd);
      if (canceled || Math.abs(translationX) < TURN_DISTANCE) {
        offset.set(withTiming(0, { duration }));
        return;
      }
      const direction = translationX < 0 ? 1 : -1;
      scheduleOnRN(onTurnPage, direction);
      // The next page slides in from the opposite side.
      const entry = withTiming(direction * TURN_DISTANCE, { duration: 0 });
      offset.set(withSequence(entry, withTiming(0, { duration })));
    },
  });

  const style = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return { gesture, style };
}

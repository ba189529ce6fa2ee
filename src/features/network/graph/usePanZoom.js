import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MIN_ZOOM = 0.6;
const MAX_ZOOM = 3;

/**
 * Pans and pinches content of `{width, height}` that is centred in `viewport` at `baseScale`. The
 * viewport's centre always stays over the content.
 */
export function usePanZoom({ width, height }, viewport, baseScale) {
  const zoom = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function moveTo(x, y) {
    'worklet';
    const halfScale = (baseScale * zoom.get()) / 2;
    offsetX.set(clamp(x, -width * halfScale, width * halfScale));
    offsetY.set(clamp(y, -height * halfScale, height * halfScale));
  }

  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: (event) => {
      'worklet';
      moveTo(offsetX.get() + event.changeX, offsetY.get() + event.changeY);
    },
  });
  const pinch = usePinchGesture({
    onUpdate: (event) => {
      'worklet';
      const nextZoom = clamp(zoom.get() * event.scaleChange, MIN_ZOOM, MAX_ZOOM);
      const ratio = nextZoom / zoom.get();
      // The point between the fingers stays where it is.
      const focalX = event.focalX - viewport.width / 2;
      const focalY = event.focalY - viewport.height / 2;
      zoom.set(nextZoom);
      moveTo(focalX + (offsetX.get() - focalX) * ratio, focalY + (offsetY.get() - focalY) * ratio);
    },
  });

  const style = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: baseScale * zoom.get() },
    ],
  }));

  function resetView() {
    zoom.set(withTiming(1));
    offsetX.set(withTiming(0));
    offsetY.set(withTiming(0));
  }

  return { gesture: useSimultaneousGestures(pan, pinch), style, resetView };
}

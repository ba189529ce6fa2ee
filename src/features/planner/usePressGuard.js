import { useMemo, useRef } from 'react';

/** Keeps the release that ends a swipe or a drag from also pressing what is under the pointer. */
export function usePressGuard() {
  const isBlockedRef = useRef(false);

  return useMemo(
    () => ({
      onGestureStart() {
        isBlockedRef.current = true;
      },
      onGestureEnd() {
        // The press, if there is one, follows the end of the gesture in the same task.
        setTimeout(() => {
          isBlockedRef.current = false;
        }, 0);
      },
      guardPress: (onPress) => () => isBlockedRef.current || onPress(),
    }),
    [],
  );
}

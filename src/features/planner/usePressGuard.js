import { useMemo, useRef } from 'react';

/** Keeps the release that ends a swipe or a drag from also pressing what is under the pointer. */
export function usePressGuard() {
  const isBlockedRef = useRef(false);

  return useMemo(
    () => ({
      /** Call this when a gesture starts. */
      blockPress() {
        isBlockedRef.current = true;
      },
      getPressProps: (onPress) => ({
        onPressIn() {
          isBlockedRef.current = false;
        },
        onPress: () => isBlockedRef.current || onPress(),
      }),
    }),
    [],
  );
}

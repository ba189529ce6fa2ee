import { createContext, useEffect, useId, useState } from 'react';
import { useDispatch } from 'react-redux';

import { addInvalidationListener, invalidateScreenQueries } from '../queryApis';

/** Holds the id of the screen that a component is on, or null outside every screen. */
export const ScreenIdContext = createContext(null);

/**
 * Wraps a screen, and reloads its local queries only while it is in view. A covered screen keeps
 * its results, including every loaded page, and catches up when the user returns to it.
 */
export function ScreenQueryScope({ navigation, children }) {
  const screenId = useId();
  const dispatch = useDispatch();
  const [staleEntityNames] = useState(() => new Set());

  useEffect(() => {
    function reloadIfFocused() {
      if (staleEntityNames.size > 0 && navigation.isFocused()) {
        dispatch(invalidateScreenQueries(screenId, [...staleEntityNames]));
        staleEntityNames.clear();
      }
    }

    const removeFocusListener = navigation.addListener('focus', reloadIfFocused);
    const removeInvalidationListener = dispatch(
      addInvalidationListener((entityNames) => {
        entityNames.forEach((entityName) => staleEntityNames.add(entityName));
        reloadIfFocused();
      }),
    );
    return () => {
      removeFocusListener();
      removeInvalidationListener();
    };
  }, [dispatch, navigation, screenId, staleEntityNames]);

  return <ScreenIdContext value={screenId}>{children}</ScreenIdContext>;
}

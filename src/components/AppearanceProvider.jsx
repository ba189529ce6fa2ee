import { createContext, useContext, useEffect, useMemo, useState } from 'react';

import { ThemeProvider } from '../design-system';
import { usePlatform } from '../platform';

const APPEARANCE_KEY = 'appearance';
const AppearanceContext = createContext(null);

/** Applies the device's stored choice of 'system', 'light' or 'dark', also before sign-in. */
export function AppearanceProvider({ children }) {
  const { secureStorage, haptics } = usePlatform();
  const [appearance, setAppearanceState] = useState('system');

  useEffect(() => {
    secureStorage.getItem(APPEARANCE_KEY).then(
      (storedAppearance) => setAppearanceState(storedAppearance ?? 'system'),
      (error) => console.error(`reading ${APPEARANCE_KEY} failed`, error),
    );
  }, [secureStorage]);

  const value = useMemo(
    () => ({
      appearance,
      async setAppearance(nextAppearance) {
        setAppearanceState(nextAppearance);
        await secureStorage.setItem(APPEARANCE_KEY, nextAppearance);
      },
    }),
    [appearance, secureStorage],
  );

  return (
    <AppearanceContext value={value}>
      <ThemeProvider appearance={appearance} haptics={haptics}>
        {children}
      </ThemeProvider>
    </AppearanceContext>
  );
}

/** Returns `{appearance, setAppearance}`. */
export function useAppearance() {
  return useContext(AppearanceContext);
}

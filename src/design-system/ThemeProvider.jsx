import { createContext, useContext } from 'react';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';

import { darkTheme, lightTheme } from './theme';

const SILENT_HAPTICS = { trigger() {} };

const ThemeContext = createContext(lightTheme);
const HapticsContext = createContext(SILENT_HAPTICS);

/**
 * @param {object} props
 * @param {'system' | 'light' | 'dark'} [props.appearance]
 * @param {{trigger(kind: 'selection' | 'light' | 'success' | 'warning'): void}} [props.haptics]
 */
export function ThemeProvider({ appearance = 'system', haptics = SILENT_HAPTICS, children }) {
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';

  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <HapticsContext value={haptics}>{children}</HapticsContext>
    </ThemeContext>
  );
}

export function useTheme() {
  return useContext(ThemeContext);
}

export function useHaptics() {
  return useContext(HapticsContext);
}

/** Returns a hook for the style sheet that `buildStyles(theme)` describes, built once per theme. */
export function createThemedStyles(buildStyles) {
  const stylesByTheme = new Map();

  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) {
      stylesByTheme.set(theme, StyleSheet.create(buildStyles(theme)));
    }
    return stylesByTheme.get(theme);
  };
}

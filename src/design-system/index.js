export { Button } from './components/Button';
export { Icon } from './components/Icon';
export { IconButton } from './components/IconButton';
export { PressableScale } from './components/PressableScale';
export { Text } from './components/Text';
export { darkTheme, lightTheme } from './theme';
export { createThemedStyles, ThemeProvider, useHaptics, useTheme } from './ThemeProvider';
export { TONES } from './tokens/colors';

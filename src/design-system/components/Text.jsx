import { Text as NativeText } from 'react-native';

import { useTheme } from '../ThemeProvider';
import { MAX_FONT_SIZE_MULTIPLIER } from '../tokens/typography';

/** `variant` is a key of `theme.typography` and `color` a key of `theme.colors`. */
export function Text({ variant = 'body', color = 'textPrimary', align, style, ...textProps }) {
  const { typography, colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}

import { View } from 'react-native';

import { useTheme } from '../ThemeProvider';

/** A column. `gap` is a key of `theme.spacing`; `inset` adds the screen's side margins. */
export function Stack({ gap = 'md', inset = false, style, ...viewProps }) {
  const { spacing } = useTheme();
  const layout = { gap: spacing[gap], paddingHorizontal: inset ? spacing.screen : 0 };

  return <View style={[layout, style]} {...viewProps} />;
}

/** A row. `gap` is a key of `theme.spacing`; `align` and `justify` take flexbox values. */
export function Inline({ gap = 'sm', align = 'center', justify, wrap, style, ...viewProps }) {
  const { spacing } = useTheme();
  const layout = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    alignItems: align,
    justifyContent: justify,
    gap: spacing[gap],
  };

  return <View style={[layout, style]} {...viewProps} />;
}

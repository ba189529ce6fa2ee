import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';

import { useTheme } from '../ThemeProvider';

/** A decorative Material Design icon. `color` is a key of `theme.colors`. */
export function Icon({ name, size = 20, color = 'textSecondary', style }) {
  const { colors } = useTheme();

  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} style={style} />
  );
}

import { View } from 'react-native';

import { createThemedStyles, useTheme } from '../ThemeProvider';

/** `progress` runs from 0 to 1, and `label` is the accessible name. */
export function ProgressBar({ progress, label, tone = 'primary', style }) {
  const { tones } = useTheme();
  const styles = useStyles();
  const percentage = Math.round(Math.min(1, Math.max(0, progress || 0)) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, style]}
    >
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: tones[tone].color }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.neutralContainer,
  },
  bar: { height: '100%', borderRadius: radii.pill },
}));

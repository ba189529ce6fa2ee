import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles, useHaptics, useTheme } from '../ThemeProvider';
import { ListRow } from './ListRow';

const THUMB_TRAVEL = 20;

/** A row for a RowGroup; the whole row toggles. */
export function SwitchRow({ title, value, onValueChange, ...rowProps }) {
  const haptics = useHaptics();

  function toggleValue() {
    haptics.trigger('selection');
    onValueChange(!value);
  }

  return (
    <ListRow
      role="switch"
      aria-label={title}
      aria-checked={Boolean(value)}
      title={title}
      titleLines={2}
      subtitleLines={4}
      trailing={<SwitchIndicator isOn={Boolean(value)} />}
      onPress={toggleValue}
      {...rowProps}
    />
  );
}

function SwitchIndicator({ isOn }) {
  const { motion } = useTheme();
  const styles = useStyles();
  const duration = motion.durations.fast;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration }) }],
  }));

  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark, radii, shadows }) => ({
  track: {
    width: 48,
    height: 28,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    backgroundColor: isDark ? colors.textTertiary : colors.surface,
    ...shadows.card,
  },
  thumbOn: { backgroundColor: colors.onPrimary },
}));

import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles, useTheme } from '../ThemeProvider';
import { RowGroup } from './Card';

const TITLE_WIDTHS = ['55%', '40%', '65%', '48%'];

function usePulseStyle() {
  const { motion } = useTheme();
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: motion.durations.pulse }), -1, true));
    return () => cancelAnimation(opacity);
  }, [motion, opacity]);

  return useAnimatedStyle(() => ({ opacity: opacity.get() }));
}

/** A pulsing block in the shape of content that is loading. */
export function Skeleton({ width = '100%', height = 14, radius = 8, style }) {
  const styles = useStyles();
  const pulseStyle = usePulseStyle();

  return (
    <Animated.View
      style={[styles.block, { width, height, borderRadius: radius }, pulseStyle, style]}
    />
  );
}

/** A RowGroup of loading rows. */
export function SkeletonList({ rowCount = 6, style }) {
  const styles = useStyles();
  const pulseStyle = usePulseStyle();

  return (
    <View accessible role="progressbar" aria-label="Loading" style={style}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Animated.View key={index} style={[styles.row, pulseStyle]}>
            <View style={[styles.block, styles.avatar]} />
            <View style={styles.lines}>
              <View
                style={[
                  styles.block,
                  styles.title,
                  { width: TITLE_WIDTHS[index % TITLE_WIDTHS.length] },
                ]}
              />
              <View style={[styles.block, styles.subtitle]} />
            </View>
          </Animated.View>
        ))}
      </RowGroup>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  block: { backgroundColor: colors.border, borderRadius: radii.sm },
  row: {
    height: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
  },
  avatar: { width: sizes.avatar, height: sizes.avatar, borderRadius: radii.control },
  lines: { flex: 1, gap: spacing.sm },
  title: { height: 12 },
  subtitle: { width: '75%', height: 10 },
}));

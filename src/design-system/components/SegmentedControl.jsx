import { Pressable, View } from 'react-native';

import { createThemedStyles, useHaptics } from '../ThemeProvider';
import { Text } from './Text';

/** @param {{options: {value: *, label: string}[], value: *, onChange(value: *): void}} props */
export function SegmentedControl({ options, value, onChange, label, style }) {
  const styles = useStyles();
  const haptics = useHaptics();

  function selectOption(option) {
    haptics.trigger('selection');
    onChange(option.value);
  }

  return (
    <View role="tablist" aria-label={label} style={[styles.control, style]}>
      <View style={styles.track} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectOption(option)}
            style={({ pressed }) => [
              styles.target,
              options.length > 2 ? styles.fitted : styles.equal,
              pressed && styles.pressed,
            ]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="captionStrong"
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  control: { flexDirection: 'row', paddingHorizontal: 3 },
  track: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    left: 0,
    right: 0,
    borderRadius: radii.control,
    backgroundColor: colors.neutralContainer,
  },
  target: { minHeight: sizes.touchTarget, paddingVertical: 6 },
  equal: { flex: 1 },
  // Equal thirds or quarters would cut off a long label in large text.
  fitted: { flexGrow: 1, flexShrink: 1 },
  pressed: { opacity: 0.6 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control - 3,
  },
  selected: { backgroundColor: colors.surface, ...shadows.card },
}));

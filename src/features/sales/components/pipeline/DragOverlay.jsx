import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';

import { createThemedStyles, Icon, Text, useTheme } from '../../../../design-system';
import { STAGE_DETAILS, STAGES } from '../../rules/stages';
import { TRAY_HEIGHT } from './dropTarget';
import { PipelineCard } from './PipelineCard';

// The card floats above the finger, so that it never covers the slot that it is dropped on.
const CARD_OFFSET_Y = 56;
const MIN_CARD_BOTTOM = 104;

/** The card under the finger, and a tray with every stage, so that no drag has to scroll. */
export function DragOverlay({ drag, position, cardWidth, today }) {
  const { tones } = useTheme();
  const styles = useStyles();
  const windowWidth = useWindowDimensions().width;
  const cardStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clamp(position.get().x - cardWidth / 2, 0, windowWidth - cardWidth) },
      { translateY: Math.max(position.get().y - CARD_OFFSET_Y, MIN_CARD_BOTTOM) },
      { rotate: '-2deg' },
      { scale: 0.92 },
    ],
  }));

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={styles.tray}>
        {STAGES.map((stage) => {
          const { icon, label, tone } = STAGE_DETAILS[stage];
          const isTarget = stage === drag.stage;
          const color = isTarget ? 'onPrimary' : tone;
          const backgroundColor = isTarget ? tones[tone].color : tones[tone].container;
          return (
            <View key={stage} style={[styles.slot, { backgroundColor }]}>
              <Icon name={icon} size={24} color={color} />
              <Text variant="micro" color={color} numberOfLines={1} allowFontScaling={false}>
                {label}
              </Text>
            </View>
          );
        })}
      </View>
      <Animated.View style={[{ width: cardWidth }, cardStyle]}>
        <PipelineCard sale={drag.sale} today={today} selected style={styles.card} />
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  overlay: { pointerEvents: 'none' },
  tray: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: TRAY_HEIGHT,
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  slot: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.control,
  },
  card: { position: 'absolute', left: 0, right: 0, bottom: 0, ...shadows.raised },
}));

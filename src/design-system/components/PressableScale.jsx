import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { useHaptics, useTheme } from '../ThemeProvider';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** A button without a look of its own: it shrinks while pressed and dims while disabled. */
export function PressableScale({ onPress, disabled, haptic = 'selection', style, ...props }) {
  const { motion } = useTheme();
  const haptics = useHaptics();
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress() {
    haptics.trigger(haptic);
    onPress?.();
  }

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      onPressIn={() => scale.set(withSpring(motion.pressedScale, motion.pressSpring))}
      onPressOut={() => scale.set(withSpring(1, motion.pressSpring))}
      style={[style, disabled && { opacity: motion.disabledOpacity }, animatedStyle]}
      {...props}
    />
  );
}

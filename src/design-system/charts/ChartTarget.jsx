import { Pressable, View } from 'react-native';

import { useHaptics } from '../ThemeProvider';

const pressedStyle = { opacity: 0.6 };

/** Names one item of a chart for screen readers, and makes it a button when it has `onPress`. */
export function ChartTarget({ item, onPress, style, children }) {
  const haptics = useHaptics();
  const label = item.accessibilityLabel ?? `${item.label}: ${item.valueLabel}`;

  function handlePress() {
    haptics.trigger('selection');
    onPress(item);
  }

  if (!onPress) {
    return (
      <View accessible role="img" aria-label={label} style={style}>
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && pressedStyle]}
    >
      {children}
    </Pressable>
  );
}

import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles, useHaptics, useTheme } from '../ThemeProvider';
import { Icon } from './Icon';
import { Text } from './Text';

/**
 * For bottom-tabs: `tabBar={(props) => <TabBar {...props} />}`. Each screen sets `options.title`
 * and `options.tabBarIconName`.
 */
export function TabBar({ state, descriptors, navigation, insets }) {
  const { spacing } = useTheme();
  const styles = useStyles();
  const haptics = useHaptics();

  function selectTab(route, isSelected) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) {
      haptics.trigger('selection');
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {state.routes.map((route, index) => {
        const { title = route.name, tabBarIconName } = descriptors[route.key].options;
        const isSelected = index === state.index;
        return (
          <Tab
            key={route.key}
            title={title}
            icon={tabBarIconName}
            isSelected={isSelected}
            onPress={() => selectTab(route, isSelected)}
          />
        );
      })}
    </View>
  );
}

function Tab({ title, icon, isSelected, onPress }) {
  const { motion } = useTheme();
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textTertiary';
  const duration = motion.durations.fast;
  const pillStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSelected ? 1 : 0, { duration }),
    transform: [{ scaleX: withTiming(isSelected ? 1 : 0.6, { duration }) }],
  }));

  return (
    <Pressable
      role="tab"
      aria-label={title}
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
    >
      <View style={styles.iconFrame}>
        <Animated.View style={[styles.pill, pillStyle]} />
        <Icon name={icon} size={22} color={color} style={styles.icon} />
      </View>
      <Text variant="micro" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {title}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tab: { flex: 1, alignItems: 'center', gap: 3 },
  pressed: { opacity: 0.6 },
  iconFrame: { width: 56, height: 30, alignItems: 'center', justifyContent: 'center' },
  icon: { zIndex: 1 },
  pill: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
}));

import { useEffect, useRef } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '../ThemeProvider';
import { Text } from './Text';

/** @param {{options: {value: string, label: string}[], value: string, onChange: Function}} props */
export function ScrollingTabs({ options, value, onChange, style }) {
  const styles = useStyles();
  const { width: windowWidth } = useWindowDimensions();
  const scrollViewRef = useRef(null);
  const centerByValue = useRef(new Map());

  useEffect(() => {
    const center = centerByValue.current.get(value) ?? 0;
    scrollViewRef.current.scrollTo({ x: Math.max(0, center - windowWidth / 2) });
  }, [value, windowWidth]);

  function storeCenter(option, { x, width }) {
    const isFirstLayout = !centerByValue.current.has(option.value);
    const center = x + width / 2;
    centerByValue.current.set(option.value, center);
    if (isFirstLayout && option.value === value) {
      scrollViewRef.current?.scrollTo({
        x: Math.max(0, center - windowWidth / 2),
        animated: false,
      });
    }
  }

  return (
    <View style={[styles.bar, style]}>
      <ScrollView ref={scrollViewRef} horizontal showsHorizontalScrollIndicator={false}>
        <View role="tablist" style={styles.tabs}>
          {options.map((option) => {
            const isSelected = option.value === value;
            return (
              <Pressable
                key={option.value}
                role="tab"
                aria-selected={isSelected}
                onLayout={(event) => storeCenter(option, event.nativeEvent.layout)}
                onPress={() => onChange(option.value)}
                style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
              >
                <Text
                  variant="bodyStrong"
                  color={isSelected ? 'primary' : 'textTertiary'}
                  maxFontSizeMultiplier={1.3}
                  style={styles.label}
                >
                  {option.label}
                </Text>
                {isSelected ? <View style={styles.indicator} /> : null}
              </Pressable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const TAB_PADDING = 11;

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  bar: {
    backgroundColor: colors.background,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  tabs: { flexDirection: 'row', paddingHorizontal: spacing.screen - TAB_PADDING },
  tab: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: TAB_PADDING },
  pressed: { opacity: 0.6 },
  label: { fontSize: 14 },
  indicator: {
    position: 'absolute',
    bottom: 0,
    left: TAB_PADDING,
    right: TAB_PADDING,
    height: 2,
    borderRadius: 1,
    backgroundColor: colors.primary,
  },
}));

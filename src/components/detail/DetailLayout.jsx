import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { createThemedStyles, IconButton, Screen, ScrollingTabs, Text } from '../../design-system';
import { OfflineBanner } from '../OfflineBanner';
import { DetailContext } from './DetailContext';

const TOP_BAR_HEIGHT = 60;
const ESTIMATED_SUMMARY_HEIGHT = 260;
const TABS_HEIGHT = 45;
const TITLE_FADE_DISTANCE = 48;

/**
 * A record's screen: a summary that scrolls away, and tabs that stay. The route parameter `tab`
 * holds the selected tab's key.
 *
 * @param {object} props
 * @param {import('react').ReactNode} props.avatar 72 points wide.
 * @param {{key: string, title: string, Component: Function}[]} props.tabs The root of each
 *   component is a DetailScrollView or a DetailList.
 * @param {object} props.tabProps Passed to the selected tab's component.
 */
export function DetailLayout({ title, actions, tabs, tabProps, children, ...summaryProps }) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const styles = useStyles();
  const scrollOffset = useSharedValue(0);
  const [summaryHeight, setSummaryHeight] = useState(ESTIMATED_SUMMARY_HEIGHT);
  const [viewportHeight, setViewportHeight] = useState(0);
  const selectedTab = tabs.find((tab) => tab.key === params?.tab) ?? tabs[0];
  const hasTabBar = tabs.length > 1;
  const collapseDistance = summaryHeight - TOP_BAR_HEIGHT;
  const headerHeight = summaryHeight + (hasTabBar ? TABS_HEIGHT : 0);

  const context = useMemo(
    () => ({ scrollOffset, headerHeight, collapseDistance, viewportHeight }),
    [scrollOffset, headerHeight, collapseDistance, viewportHeight],
  );

  const headerStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -Math.min(scrollOffset.get(), collapseDistance) }],
  }));
  const topBarBackgroundStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), [0, TITLE_FADE_DISTANCE], [0, 1], 'clamp'),
  }));
  const topBarTitleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      [TITLE_FADE_DISTANCE, 2 * TITLE_FADE_DISTANCE],
      [0, 1],
      'clamp',
    ),
  }));

  function selectTab(tabKey) {
    if (tabKey !== selectedTab.key) {
      scrollOffset.set(Math.min(scrollOffset.get(), collapseDistance));
      navigation.setParams({ tab: tabKey });
    }
  }

  return (
    <Screen>
      <View
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        style={styles.viewport}
      >
        <View style={styles.topBar}>
          <Animated.View style={[styles.topBarBackground, topBarBackgroundStyle]} />
          <IconButton icon="arrow-left" label="Back" onPress={navigation.goBack} />
          <Animated.View aria-hidden style={[styles.topBarTitle, topBarTitleStyle]}>
            <Text variant="navigation" numberOfLines={1}>
              {title}
            </Text>
          </Animated.View>
          {actions}
        </View>
        <Animated.View pointerEvents="box-none" style={[styles.header, headerStyle]}>
          <DetailSummary
            title={title}
            onLayout={(event) => setSummaryHeight(event.nativeEvent.layout.height)}
            {...summaryProps}
          />
          {hasTabBar ? (
            <ScrollingTabs
              options={tabs.map((tab) => ({ value: tab.key, label: tab.title }))}
              value={selectedTab.key}
              onChange={selectTab}
            />
          ) : null}
        </Animated.View>
        <DetailContext value={context}>
          <selectedTab.Component key={selectedTab.key} {...tabProps} />
        </DetailContext>
      </View>
      {children}
    </Screen>
  );
}

// Touches on the avatar and text pass through to the tab's scroll view underneath.
function DetailSummary({ avatar, title, subtitle, badges, quickActions, banner, onLayout }) {
  const styles = useStyles();

  return (
    <View onLayout={onLayout} style={styles.summary}>
      <View style={styles.identity}>
        {avatar}
        <Text role="heading" variant="heading" align="center" numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary" align="center" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
        {badges ? <View style={styles.badges}>{badges}</View> : null}
      </View>
      {quickActions ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.quickActions}
        >
          {quickActions}
        </ScrollView>
      ) : null}
      <OfflineBanner style={styles.banner} />
      {banner ? <View style={styles.banner}>{banner}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  viewport: { flex: 1, overflow: 'hidden' },
  topBar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 2,
    height: TOP_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  topBarBackground: { position: 'absolute', inset: 0, backgroundColor: colors.background },
  topBarTitle: { flex: 1, paddingLeft: spacing.xs },
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  summary: { gap: spacing.md, paddingTop: 28, paddingBottom: 6, pointerEvents: 'box-none' },
  identity: {
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.screen,
    pointerEvents: 'none',
  },
  badges: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 6,
    marginTop: spacing.xs,
  },
  quickActions: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.sm },
  banner: { marginHorizontal: spacing.screen },
}));

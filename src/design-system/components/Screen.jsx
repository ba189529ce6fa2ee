import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, useTheme } from '../ThemeProvider';
import { useBottomInset } from '../useBottomInset';

/** The root of every screen: the page colour, clear of the status bar. */
export function Screen({ style, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return <View style={[styles.screen, { paddingTop: insets.top }, style]}>{children}</View>;
}

/** Scrolling content with the screen's margins and a gap between its children. */
export function ScreenScrollView({
  hasFloatingButton = false,
  refreshing = false,
  onRefresh,
  contentContainerStyle,
  ...scrollViewProps
}) {
  const { colors, sizes, spacing } = useTheme();
  const styles = useStyles();
  const paddingBottom =
    useBottomInset() + (hasFloatingButton ? sizes.floatingButtonClearance : spacing.xl);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={refreshing}
            onRefresh={onRefresh}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surface}
          />
        )
      }
      {...scrollViewProps}
    />
  );
}

/** A bar fixed to the bottom of a screen, for its main action. */
export function ScreenFooter({ style, children }) {
  const { spacing } = useTheme();
  const styles = useStyles();
  const paddingBottom = useBottomInset() + spacing.md;

  return <View style={[styles.footer, { paddingBottom }, style]}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));

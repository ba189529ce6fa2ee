import { View } from 'react-native';

import { createThemedStyles } from '../ThemeProvider';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

/** `actionAccessibilityLabel` tells apart actions with one label, such as several "See all". */
export function SectionHeader({
  title,
  actionLabel,
  actionAccessibilityLabel,
  onAction,
  trailing,
  style,
}) {
  const styles = useStyles();

  return (
    <View style={[styles.header, style]}>
      <Text role="heading" aria-level={2} variant="section" style={styles.title}>
        {title}
      </Text>
      {trailing}
      {actionLabel && onAction ? (
        <PressableScale
          aria-label={actionAccessibilityLabel ?? actionLabel}
          onPress={onAction}
          style={styles.action}
        >
          <Text variant="captionStrong" color="primary">
            {actionLabel}
          </Text>
        </PressableScale>
      ) : null}
    </View>
  );
}

/** A SectionHeader and its content. */
export function Section({ children, style, ...headerProps }) {
  return (
    <View style={style}>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  header: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxs,
  },
  title: { flex: 1 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    marginVertical: -3,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));

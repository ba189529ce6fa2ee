import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { createThemedStyles } from '../ThemeProvider';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The header of a tab: a large title, an optional line above it, and icon buttons. */
export function LargeHeader({ title, eyebrow, actions }) {
  const styles = useStyles();

  return (
    <View style={styles.header}>
      <View style={styles.largeTitle}>
        {eyebrow ? (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {eyebrow}
          </Text>
        ) : null}
        <Text role="heading" variant="title" numberOfLines={1}>
          {title}
        </Text>
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

/** The header of a pushed screen. Back pops the screen unless `onBack` is given. */
export function Header({
  title,
  subtitle,
  actions,
  onBack,
  backIcon = 'arrow-left',
  backLabel = 'Back',
}) {
  const navigation = useNavigation();
  const styles = useStyles();

  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton icon={backIcon} label={backLabel} onPress={onBack ?? navigation.goBack} />
      </View>
      <View style={styles.title}>
        {title ? (
          <Text role="heading" variant="navigation" align="center" numberOfLines={subtitle ? 1 : 2}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" color="textSecondary" align="center" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={[styles.side, styles.trailingSide]}>
        <View style={styles.actions}>{actions}</View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  header: {
    minHeight: sizes.touchTarget + spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  largeTitle: { flex: 1 },
  title: { flexShrink: 1 },
  side: { flexGrow: 1, flexShrink: 0, minWidth: sizes.touchTarget },
  trailingSide: { alignItems: 'flex-end' },
  // The minimum width balances the back button, which keeps a title without actions centred.
  actions: { minWidth: sizes.touchTarget, flexDirection: 'row', gap: spacing.sm },
}));

import { View } from 'react-native';

import { createThemedStyles, useTheme } from '../ThemeProvider';
import { useErrorAnnouncement } from '../useErrorAnnouncement';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const DEFAULT_ICONS = {
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

/** A tinted line about the state of the screen, with at most one action. */
export function Banner({ message, tone = 'info', icon, actionLabel, onAction, style }) {
  const { tones } = useTheme();
  const styles = useStyles();
  useErrorAnnouncement(tone === 'danger' ? message : null);

  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: tones[tone].container }, style]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone] ?? 'information-outline'} size={18} color={tone} />
      <Text variant="captionStrong" color={tone} style={styles.message}>
        {message}
      </Text>
      {actionLabel && onAction ? (
        <PressableScale onPress={onAction} style={styles.action}>
          <Text variant="captionStrong" color={tone} style={styles.actionLabel}>
            {actionLabel}
          </Text>
        </PressableScale>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, sizes, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
}));

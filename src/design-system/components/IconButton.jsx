import { View } from 'react-native';

import { createThemedStyles } from '../ThemeProvider';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const MAX_BADGE_COUNT = 99;

/**
 * @param {object} props
 * @param {string} props.label The accessible name.
 * @param {'outlined' | 'plain'} [props.variant] Outlined in headers, plain inside rows and fields.
 */
export function IconButton({
  icon,
  label,
  variant = 'outlined',
  color = 'textSecondary',
  badgeCount = 0,
  style,
  ...pressableProps
}) {
  const styles = useStyles();

  return (
    <PressableScale
      aria-label={label}
      style={[styles.button, variant === 'outlined' && styles.outlined, style]}
      {...pressableProps}
    >
      <Icon name={icon} size={22} color={color} />
      {badgeCount > 0 ? (
        <View style={styles.badge}>
          <Text variant="micro" color="onPrimary" maxFontSizeMultiplier={1.2}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      ) : null}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control + 2,
  },
  outlined: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    ...shadows.card,
  },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));

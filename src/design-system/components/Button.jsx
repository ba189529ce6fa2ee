import { ActivityIndicator } from 'react-native';

import { createThemedStyles, useTheme } from '../ThemeProvider';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryContainer', foreground: 'primary' },
  danger: { background: 'danger', foreground: 'onPrimary' },
  dangerSecondary: { background: 'dangerContainer', foreground: 'danger' },
  text: { background: 'transparent', foreground: 'primary' },
  neutral: { background: 'transparent', foreground: 'textSecondary' },
};

/**
 * @param {object} props
 * @param {keyof VARIANTS} [props.variant]
 * @param {'regular' | 'small'} [props.size]
 */
export function Button({
  title,
  icon,
  variant = 'primary',
  size = 'regular',
  loading = false,
  disabled = false,
  style,
  ...pressableProps
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { background, foreground } = VARIANTS[variant];
  const isSmall = size === 'small';

  return (
    <PressableScale
      aria-label={title}
      aria-busy={loading}
      disabled={disabled || loading}
      haptic="light"
      style={[
        styles.button,
        isSmall && styles.small,
        { backgroundColor: colors[background] },
        style,
      ]}
      {...pressableProps}
    >
      {loading ? <ActivityIndicator aria-hidden size="small" color={colors[foreground]} /> : null}
      {icon && !loading ? <Icon name={icon} size={isSmall ? 18 : 20} color={foreground} /> : null}
      <Text
        variant={isSmall ? 'captionStrong' : 'bodyStrong'}
        color={foreground}
        align="center"
        style={styles.title}
      >
        {title}
      </Text>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ spacing, radii, sizes }) => ({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, gap: spacing.xs },
  title: { flexShrink: 1 },
}));

import { createThemedStyles, useTheme } from '../ThemeProvider';
import { useBottomInset } from '../useBottomInset';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

/** The main action of a list. `label` is its accessible name. */
export function FloatingButton({ label, icon = 'plus', ...pressableProps }) {
  const { spacing } = useTheme();
  const styles = useStyles();
  const bottom = useBottomInset() + spacing.lg;

  return (
    <PressableScale
      aria-label={label}
      haptic="light"
      style={[styles.button, { bottom }]}
      {...pressableProps}
    >
      <Icon name={icon} size={26} color="onPrimary" />
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, shadows, sizes, spacing }) => ({
  button: {
    position: 'absolute',
    right: spacing.screen,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 18,
    backgroundColor: colors.primary,
    ...shadows.floating,
  },
}));

import { ActivityIndicator } from 'react-native';

import { createThemedStyles, Icon, PressableScale, useTheme } from '../../../design-system';

/** Sits in the header, where the keyboard and the toolbar leave it visible. */
export function SendButton({ isSending, disabled, onPress }) {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <PressableScale
      aria-label="Send"
      aria-busy={isSending}
      disabled={disabled || isSending}
      onPress={onPress}
      style={styles.button}
    >
      {isSending ? (
        <ActivityIndicator color={colors.onPrimary} />
      ) : (
        <Icon name="send" size={20} color="onPrimary" />
      )}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.primary,
  },
}));

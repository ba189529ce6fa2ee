import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { createThemedStyles } from '../ThemeProvider';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;
// Clears the tab bar and the floating button above it, and a form's Save button.
const BOTTOM_OFFSET = 144;

const TONE_ICONS = {
  success: 'check-circle-outline',
  danger: 'alert-circle-outline',
  warning: 'alert-outline',
  info: 'information-outline',
};

/**
 * @param {object} toast
 * @param {string} toast.message
 * @param {keyof TONE_ICONS} [toast.tone]
 * @param {() => void} [toast.onUndo] Shorthand for an action labelled "Undo".
 */
export function showToast({
  message,
  tone = 'success',
  onUndo,
  actionLabel = 'Undo',
  onAction = onUndo,
}) {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'message',
    visibilityTime: onAction || tone === 'danger' ? LONG_DURATION_MS : SHORT_DURATION_MS,
    props: { message, tone, actionLabel, onAction },
  });
}

function ToastMessage({ message, tone, actionLabel, onAction }) {
  const styles = useStyles();

  function runAction() {
    Toast.hide();
    onAction();
  }

  return (
    <View role="status" style={styles.toast}>
      <Icon name={TONE_ICONS[tone] ?? TONE_ICONS.info} color="inversePrimary" />
      <Text variant="captionStrong" color="onInverseSurface" style={styles.message}>
        {message}
      </Text>
      {onAction ? (
        <PressableScale onPress={runAction} style={styles.action}>
          <Text variant="bodyStrong" color="inversePrimary">
            {actionLabel}
          </Text>
        </PressableScale>
      ) : null}
    </View>
  );
}

// A hidden toast stays mounted off screen, so its content is removed to keep it from screen readers.
const TOAST_CONFIG = {
  message: ({ isVisible, props }) => (isVisible ? <ToastMessage {...props} /> : null),
};

/** Mounted once, after the navigator and the sheet provider, so that toasts draw above both. */
export function ToastHost() {
  const insets = useSafeAreaInsets();

  return (
    <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={insets.bottom + BOTTOM_OFFSET} />
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  toast: {
    alignSelf: 'stretch',
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: spacing.screen,
    paddingHorizontal: 14,
    borderRadius: radii.control + 2,
    backgroundColor: colors.inverseSurface,
    ...shadows.raised,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

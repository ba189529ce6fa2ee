import { View } from 'react-native';

import { createThemedStyles } from '../ThemeProvider';
import { useErrorAnnouncement } from '../useErrorAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';

/** The label above a control, and its error or hint below it. */
export function Field({ label, error, hint, style, children }) {
  const styles = useFieldStyles();

  return (
    <View style={[styles.field, style]}>
      {label ? (
        <Text variant="captionStrong" color="textSecondary">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="textTertiary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function FieldError({ message }) {
  const styles = useFieldStyles();
  useErrorAnnouncement(message);

  return (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      <Icon name="alert-circle-outline" size={16} color="danger" style={styles.errorIcon} />
      <Text variant="caption" color="danger" style={styles.fill}>
        {message}
      </Text>
    </View>
  );
}

export const useFieldStyles = createThemedStyles(
  ({ colors, motion, radii, sizes, spacing, typography }) => ({
    field: { gap: 6 },
    box: {
      minHeight: sizes.field,
      flexDirection: 'row',
      alignItems: 'center',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.control,
      backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.primary },
    invalid: { borderColor: colors.danger },
    disabled: { opacity: motion.disabledOpacity },
    leadingIcon: { marginLeft: 14, marginRight: -spacing.xs },
    input: {
      flex: 1,
      minWidth: 0,
      alignSelf: 'stretch',
      paddingHorizontal: 14,
      paddingVertical: spacing.sm,
      color: colors.textPrimary,
      fontFamily: typography.body.fontFamily,
      fontSize: typography.body.fontSize,
      // The box around the input shows focus.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multilineInput: { minHeight: 104, paddingVertical: spacing.md, textAlignVertical: 'top' },
    suffix: { paddingRight: 14 },
    error: { flexDirection: 'row', gap: 6 },
    errorIcon: { marginTop: 1 },
    fill: { flex: 1 },
  }),
);

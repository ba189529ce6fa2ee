import { Pressable, View } from 'react-native';

import { createThemedStyles } from '../ThemeProvider';
import { Field, useFieldStyles } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

/**
 * A field that shows `value` as text and opens a picker through `onPress`. `invalid` marks it when
 * the error message is shown elsewhere, and `onClear` adds a clear button while it has a value.
 */
export function SelectField({
  label,
  value,
  placeholder = 'Choose',
  icon,
  error,
  invalid = Boolean(error),
  hint,
  disabled = false,
  showChevron = true,
  onPress,
  onClear,
  style,
}) {
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const isClearable = Boolean(value && onClear) && !disabled;

  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <View
        style={[fieldStyles.box, invalid && fieldStyles.invalid, disabled && fieldStyles.disabled]}
      >
        <Pressable
          role="button"
          aria-label={[label, value || placeholder].filter(Boolean).join(', ')}
          disabled={disabled}
          onPress={() => onPress()}
          style={({ pressed }) => [
            styles.target,
            isClearable && styles.targetBeforeClear,
            pressed && styles.pressed,
          ]}
        >
          {icon ? <Icon name={icon} color="textTertiary" /> : null}
          <Text
            color={value ? 'textPrimary' : 'textTertiary'}
            numberOfLines={2}
            style={fieldStyles.fill}
          >
            {value || placeholder}
          </Text>
          {showChevron && !isClearable ? <Icon name="chevron-down" color="textTertiary" /> : null}
        </Pressable>
        {isClearable ? (
          <IconButton
            variant="plain"
            icon="close"
            color="textTertiary"
            label={`Clear ${label.toLowerCase()}`}
            onPress={onClear}
          />
        ) : null}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  target: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  targetBeforeClear: { paddingRight: 0, marginRight: -spacing.sm },
  pressed: { opacity: 0.6 },
}));

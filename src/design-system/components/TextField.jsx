import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useState } from 'react';
import { TextInput, View } from 'react-native';

import { useTheme } from '../ThemeProvider';
import { MAX_FONT_SIZE_MULTIPLIER } from '../tokens/typography';
import { Field, useFieldStyles } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InsideSheetContext } from './Sheet';
import { Text } from './Text';

/**
 * A labelled TextInput; other props go to the input. `secureTextEntry` adds a reveal button, and
 * `trailing` is a unit such as "%" or a plain IconButton.
 */
export function TextField({
  label,
  icon,
  error,
  hint,
  trailing,
  disabled = false,
  secureTextEntry = false,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const { colors, isDark } = useTheme();
  const styles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const Input = useContext(InsideSheetContext) ? BottomSheetTextInput : TextInput;

  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          disabled && styles.disabled,
        ]}
      >
        {icon ? <Icon name={icon} color="textTertiary" style={styles.leadingIcon} /> : null}
        <Input
          aria-label={label}
          aria-disabled={disabled}
          readOnly={disabled}
          secureTextEntry={secureTextEntry && !isRevealed}
          placeholderTextColor={colors.textTertiary}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput, inputStyle]}
          {...inputProps}
        />
        {secureTextEntry ? (
          <IconButton
            variant="plain"
            color="textTertiary"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        ) : null}
        {typeof trailing === 'string' ? (
          <Text color="textTertiary" style={styles.suffix}>
            {trailing}
          </Text>
        ) : (
          trailing
        )}
      </View>
    </Field>
  );
}

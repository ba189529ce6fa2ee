import { useController, useFormContext } from 'react-hook-form';
import { KeyboardController } from 'react-native-keyboard-controller';

import { TextField } from '../../design-system';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };

const INPUT_PROPS_BY_TYPE = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...VERBATIM, inputMode: 'email' },
  phone: { inputMode: 'tel' },
  url: { ...VERBATIM, inputMode: 'url' },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  integer: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  password: { ...VERBATIM, secureTextEntry: true },
};

const NEXT_FIELD_PROPS = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

/**
 * A TextField for the form field `name`. The form holds the typed text, and the schema casts it.
 *
 * @param {object} props
 * @param {keyof INPUT_PROPS_BY_TYPE} [props.type] Selects the keyboard.
 * @param {boolean} [props.isLast] The return key closes the keyboard instead of moving on.
 */
export function FormTextField({ name, type = 'text', isLast = false, onValueChange, ...props }) {
  const { trigger } = useFormContext();
  const { field, fieldState } = useController({ name });
  const movesToNextField = !isLast && !props.multiline;

  function changeText(text) {
    field.onChange(text);
    onValueChange?.(text);
    if (fieldState.invalid) {
      trigger(name);
    }
  }

  // An empty required field is reported on Save, not while the user is passing through.
  function validateOnBlur() {
    field.onBlur();
    if (field.value && !fieldState.invalid) {
      trigger(name);
    }
  }

  return (
    <TextField
      ref={field.ref}
      value={String(field.value ?? '')}
      error={fieldState.error?.message}
      autoComplete="off"
      onChangeText={changeText}
      onBlur={validateOnBlur}
      {...INPUT_PROPS_BY_TYPE[type]}
      {...(movesToNextField && NEXT_FIELD_PROPS)}
      {...props}
    />
  );
}

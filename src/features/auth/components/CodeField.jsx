import { useFormContext } from 'react-hook-form';

import { FormTextField } from '../../../components';
import { createThemedStyles } from '../../../design-system';
import { CODE_LENGTH } from '../schema';

/** The form field `code`. It keeps only digits, so that a pasted "123 456" works. */
export function CodeField({ onComplete, ...props }) {
  const styles = useStyles();
  const { setValue, clearErrors } = useFormContext();

  function changeCode(text) {
    const code = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    setValue('code', code);
    clearErrors('code');
    if (code.length === CODE_LENGTH) {
      onComplete?.();
    }
  }

  return (
    <FormTextField
      name="code"
      label="Six-digit code"
      type="integer"
      autoComplete="one-time-code"
      autoFocus
      inputStyle={styles.input}
      onChangeText={changeCode}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ spacing, typography }) => ({
  input: {
    fontFamily: typography.figure.fontFamily,
    fontSize: typography.figure.fontSize,
    letterSpacing: spacing.sm,
    textAlign: 'center',
  },
}));

import { FormTextField } from '../../../components';
import { NEW_PASSWORD_HINT } from '../schema';

/** A field in which the user chooses a password; a password manager offers to fill it. */
export function NewPasswordField({ name = 'newPassword', label = 'New password', ...props }) {
  return (
    <FormTextField
      name={name}
      label={label}
      type="password"
      icon="lock-outline"
      autoComplete="new-password"
      hint={NEW_PASSWORD_HINT}
      isLast
      {...props}
    />
  );
}

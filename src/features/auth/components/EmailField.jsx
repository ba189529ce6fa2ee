import { FormTextField } from '../../../components';

export function EmailField(props) {
  return (
    <FormTextField
      name="email"
      label="E-mail"
      type="email"
      icon="email-outline"
      autoComplete="username"
      {...props}
    />
  );
}

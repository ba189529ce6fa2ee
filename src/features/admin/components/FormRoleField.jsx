import { useFormField } from '../../../components';
import { Field } from '../../../design-system';
import { RoleOptions } from './RoleOptions';

export function FormRoleField() {
  const { value, error, setValue } = useFormField('role');
  return (
    <Field label="Role" error={error}>
      <RoleOptions value={value} onChange={setValue} />
    </Field>
  );
}

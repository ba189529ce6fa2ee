import { useController, useFormContext } from 'react-hook-form';

/**
 * Connects a picker to the form field `name`. Choosing a value validates it at once, along with
 * every field that shows an error, because a rule can span several fields.
 */
export function useFormField(name, onValueChange) {
  const form = useFormContext();
  const { field, fieldState } = useController({ name });

  function setValue(value) {
    field.onChange(value);
    onValueChange?.(value);
    form.trigger([name, ...Object.keys(form.formState.errors)]);
  }

  const validate = () => form.trigger(name);
  return { value: field.value, error: fieldState.error?.message, setValue, validate };
}

import {
  Chip,
  ChipGroup,
  Field,
  RowGroup,
  SelectField,
  SelectSheet,
  SwitchRow,
  useDisclosure,
} from '../../design-system';
import { useFormField } from './useFormField';

/** A SelectField with its SelectSheet, for use outside a form. */
export function OptionField({
  label,
  options,
  value,
  onChange,
  multiple = false,
  clearable = false,
  emptyValue = multiple ? [] : null,
  emptyMessage,
  ...fieldProps
}) {
  const sheet = useDisclosure();
  const selectedValues = multiple ? value : [value];
  const selectedOptions = options.filter((option) => selectedValues.includes(option.value));

  return (
    <>
      <SelectField
        label={label}
        value={selectedOptions.map((option) => option.label).join(', ')}
        onPress={sheet.open}
        onClear={clearable ? () => onChange(emptyValue) : undefined}
        {...fieldProps}
      />
      <SelectSheet
        visible={sheet.isOpen}
        title={label}
        options={options}
        value={value}
        multiple={multiple}
        emptyMessage={emptyMessage}
        onChange={onChange}
        onClose={sheet.close}
      />
    </>
  );
}

/** Takes the props of OptionField. */
export function FormSelectField({ name, onValueChange, ...props }) {
  const { value, error, setValue } = useFormField(name, onValueChange);
  return <OptionField value={value} error={error} onChange={setValue} {...props} />;
}

/** A few `options` of `{value, label, icon}` as chips, for use outside a form. */
export function ChipsField({ label, options, value, onChange, multiple = false, ...fieldProps }) {
  function selectOption(option, isSelected) {
    if (!multiple) {
      onChange(option.value);
    } else if (isSelected) {
      onChange(value.filter((member) => member !== option.value));
    } else {
      onChange([...value, option.value]);
    }
  }

  return (
    <Field label={label} {...fieldProps}>
      <ChipGroup role={multiple ? 'group' : 'radiogroup'} aria-label={label}>
        {options.map((option) => {
          const isSelected = multiple ? value.includes(option.value) : value === option.value;
          return (
            <Chip
              key={String(option.value)}
              role={multiple ? 'checkbox' : 'radio'}
              label={option.label}
              icon={multiple && isSelected ? 'check' : option.icon}
              selected={isSelected}
              onPress={() => selectOption(option, isSelected)}
            />
          );
        })}
      </ChipGroup>
    </Field>
  );
}

/** Takes the props of ChipsField. */
export function FormChipsField({ name, onValueChange, ...props }) {
  const { value, error, setValue } = useFormField(name, onValueChange);
  return <ChipsField value={value} error={error} onChange={setValue} {...props} />;
}

export function FormSwitchField({ name, label, description, onValueChange, ...rowProps }) {
  const { value, error, setValue } = useFormField(name, onValueChange);

  return (
    <Field error={error}>
      <RowGroup>
        <SwitchRow
          title={label}
          subtitle={description}
          value={value}
          onValueChange={setValue}
          {...rowProps}
        />
      </RowGroup>
    </Field>
  );
}

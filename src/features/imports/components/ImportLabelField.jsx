import { OptionField, useLabelOptions } from '../../../components';

export function ImportLabelField({ value, onChange }) {
  const options = useLabelOptions();
  if (options.length === 0) {
    return null;
  }
  return (
    <OptionField
      label="Label everything imported"
      icon="tag-outline"
      placeholder="No label"
      options={options}
      value={value}
      clearable
      onChange={onChange}
    />
  );
}

import { SelectField, useDisclosure } from '../../design-system';
import { useRecord } from '../../sync';
import { useFormField } from '../form/useFormField';
import { PICKER_ENTITIES, RecordPicker } from './RecordPicker';

/**
 * Holds the id of a contact or an organization, for use outside a form. `onChange` receives the id
 * and the record, or null twice when the field is cleared.
 */
export function RecordField({
  entity,
  label,
  value,
  onChange,
  clearable = false,
  organizationId,
  excludedIds,
  canCreate,
  ...fieldProps
}) {
  const picker = useDisclosure();
  const { data: record } = useRecord(entity, value);
  const { icon, getName } = PICKER_ENTITIES[entity];

  return (
    <>
      <SelectField
        label={label}
        icon={icon}
        value={record ? getName(record) : ''}
        onPress={picker.open}
        onClear={clearable ? () => onChange(null, null) : undefined}
        {...fieldProps}
      />
      <RecordPicker
        visible={picker.isOpen}
        entity={entity}
        selectedId={value}
        organizationId={organizationId}
        excludedIds={excludedIds}
        canCreate={canCreate}
        onSelect={(selectedRecord) => onChange(selectedRecord.id, selectedRecord)}
        onClose={picker.close}
      />
    </>
  );
}

/** Takes the props of RecordField. `onSelect` receives the chosen record, or null. */
export function FormRecordField({ name, onSelect, ...props }) {
  const { value, error, setValue } = useFormField(name);

  function changeRecord(id, record) {
    setValue(id);
    onSelect?.(record);
  }

  return <RecordField value={value} error={error} onChange={changeRecord} {...props} />;
}

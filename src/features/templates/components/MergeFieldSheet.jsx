import { Chip, ChipGroup, Field, Sheet, Stack } from '../../../design-system';
import { MERGE_FIELDS } from '../mergeFields';

const GROUPS = [...new Set(MERGE_FIELDS.map((field) => field.group))];

/** `onSelect` receives the token to insert, such as "{{firstName}}". */
export function MergeFieldSheet({ visible, onSelect, onClose }) {
  function selectField(field) {
    onClose();
    onSelect(`{{${field.name}}}`);
  }

  return (
    <Sheet
      visible={visible}
      tall
      title="Insert a field"
      subtitle="It is filled in for each recipient."
      onClose={onClose}
    >
      <Stack gap="md">
        {GROUPS.map((group) => (
          <Field key={group} label={group}>
            <ChipGroup>
              {MERGE_FIELDS.filter((field) => field.group === group).map((field) => (
                <Chip key={field.name} label={field.label} onPress={() => selectField(field)} />
              ))}
            </ChipGroup>
          </Field>
        ))}
      </Stack>
    </Sheet>
  );
}

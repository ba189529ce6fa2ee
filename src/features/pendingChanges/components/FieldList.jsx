import { createThemedStyles, Inline, Stack, Text } from '../../../design-system';
import { useAccount, useRecordsByIds } from '../../../sync';
import { formatFieldValue, isEmptyValue } from '../formatFieldValue';

/** Shows the fields `fieldNames` of `record`, in the order of the entity's definition. */
export function FieldList({ definition, record, fieldNames }) {
  const styles = useStyles();
  const fields = Object.entries(definition.fields).filter(([name]) => fieldNames.includes(name));

  return (
    <Stack gap="sm">
      {fields.map(([name, field]) => (
        <Inline key={name} align="flex-start" gap="md">
          <Text variant="caption" color="textSecondary" style={styles.label}>
            {field.label}
          </Text>
          <Text selectable variant="captionStrong" style={styles.value}>
            <FieldValue field={field} value={record[name]} record={record} />
          </Text>
        </Inline>
      ))}
    </Stack>
  );
}

function FieldValue({ field, value, record }) {
  if (isEmptyValue(value)) {
    return 'None';
  }
  if (field.Component) {
    return <field.Component value={value} />;
  }
  return field.entity ? (
    <RecordTitles entity={field.entity} ids={[value].flat()} />
  ) : (
    formatFieldValue(field, value, record)
  );
}

function RecordTitles({ entity, ids }) {
  const definition = useAccount().entities.get(entity);
  const records = useRecordsByIds(entity, ids);
  return records.map(definition.getTitle).join(', ') || `A deleted ${definition.noun}`;
}

const useStyles = createThemedStyles(() => ({
  label: { width: '28%' },
  value: { flex: 1 },
}));

import { createThemedStyles, Inline, Stack, Text } from '../../design-system';
import { FieldValue } from './FieldValue';

/** Shows the fields `fieldNames` of `record`, in the order of the entity's definition. */
export function FieldList({ definition, record, fieldNames, valueLines }) {
  const styles = useStyles();
  const fields = Object.entries(definition.fields).filter(([name]) => fieldNames.includes(name));

  return (
    <Stack gap="sm">
      {fields.map(([name, field]) => (
        <Inline key={name} align="flex-start" gap="md">
          <Text variant="caption" color="textSecondary" style={styles.label}>
            {field.label}
          </Text>
          <Text selectable variant="captionStrong" numberOfLines={valueLines} style={styles.value}>
            <FieldValue definition={definition} record={record} name={name} />
          </Text>
        </Inline>
      ))}
    </Stack>
  );
}

const useStyles = createThemedStyles(() => ({
  label: { width: '36%' },
  value: { flex: 1 },
}));

import { StyleSheet } from 'react-native';

import {
  Card,
  Chip,
  FieldError,
  IconButton,
  IconTile,
  Inline,
  SelectSheet,
  Stack,
  Text,
  useDisclosure,
} from '../../../design-system';
import { FIELDS_BY_ENTITY } from '../catalogue';
import { changeOperator, findOperator, listOperators } from '../criteria';
import { CriterionValue } from './CriterionValue';

const UNKNOWN_FIELD = { label: 'Another condition', icon: 'filter-outline' };

export function CriterionCard({ entity, draft, error, onChange, onRemove }) {
  const operatorSheet = useDisclosure();
  const field = FIELDS_BY_ENTITY[entity][draft.field] ?? UNKNOWN_FIELD;
  const operator = findOperator(entity, draft);
  const operators = listOperators(entity, draft.field);

  return (
    <Card role="group" aria-label={`${field.label} condition`} style={styles.card}>
      <Stack gap="xs">
        <Inline>
          <IconTile icon={field.icon} size={32} />
          <Inline wrap style={styles.title}>
            <Text variant="bodyStrong">{field.label}</Text>
            {operator && operators.length > 1 ? (
              <Chip
                label={operator.label}
                selected
                trailingIcon="chevron-down"
                onPress={operatorSheet.open}
              />
            ) : null}
          </Inline>
          <IconButton
            variant="plain"
            icon="close"
            label={`Remove the condition on ${field.label}`}
            onPress={onRemove}
          />
        </Inline>
        {operator && operator.input !== 'none' ? (
          <Stack gap="sm" style={styles.value}>
            <CriterionValue
              field={field}
              input={operator.input}
              value={draft.value}
              onChange={(value) => onChange({ ...draft, value })}
            />
            {error ? <FieldError message={error} /> : null}
          </Stack>
        ) : null}
      </Stack>
      <SelectSheet
        visible={operatorSheet.isOpen}
        title={`${field.label}…`}
        options={operators.map(({ op, label }) => ({ value: op, label }))}
        value={draft.op}
        onChange={(op) => onChange(changeOperator(entity, draft, op))}
        onClose={operatorSheet.close}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 8, paddingRight: 2 },
  title: { flex: 1, rowGap: 0, paddingVertical: 2 },
  value: { marginRight: 12, marginBottom: 8 },
});

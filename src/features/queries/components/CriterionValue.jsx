import { StyleSheet } from 'react-native';

import { DateField, OptionField, RecordPicker } from '../../../components';
import {
  Chip,
  ChipGroup,
  Inline,
  SegmentedControl,
  TextField,
  useDisclosure,
} from '../../../design-system';
import { useRecordsByIds } from '../../../sync';
import { PERIOD_OPTIONS } from '../catalogue';
import { useChoiceOptions } from '../useChoiceOptions';

const BOOLEAN_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];
const CHOICE_LABELS = {
  labels: 'Labels',
  users: 'Colleagues',
  countries: 'Countries',
  currencies: 'Currencies',
  stages: 'Stages',
};
const RANGE_LABELS = ['From', 'To'];

/** The control for the value of a criterion; `input` comes from its operator. */
export function CriterionValue({ field, input, value, onChange }) {
  const optionsBySource = useChoiceOptions();
  const textProps = {
    label: 'Text',
    value,
    maxLength: 200,
    autoCorrect: false,
    onChangeText: onChange,
  };
  const changeBound = (index, bound) =>
    onChange(value.map((each, eachIndex) => (eachIndex === index ? bound : each)));

  switch (input) {
    case 'text':
      return <TextField {...textProps} />;
    case 'textList':
      return (
        <TextField
          {...textProps}
          label="Values"
          maxLength={2000}
          hint="Put a comma between the values."
        />
      );
    case 'number':
      return <TextField {...textProps} label="Number" inputMode="decimal" />;
    case 'days':
      return <TextField {...textProps} label="Days" inputMode="numeric" />;
    case 'boolean':
      return (
        <SegmentedControl
          label={field.label}
          options={BOOLEAN_OPTIONS}
          value={value}
          onChange={onChange}
        />
      );
    case 'period':
      return (
        <OptionField label="Period" options={PERIOD_OPTIONS} value={value} onChange={onChange} />
      );
    case 'date':
      return <DateField label="Date" value={value} onChange={onChange} />;
    case 'choices':
      return (
        <OptionField
          label={CHOICE_LABELS[field.source]}
          options={optionsBySource[field.source]}
          value={value}
          multiple
          onChange={onChange}
        />
      );
    case 'organizations':
      return <OrganizationChips ids={value} onChange={onChange} />;
    case 'numberRange':
      return (
        <Inline align="flex-start">
          {RANGE_LABELS.map((label, index) => (
            <TextField
              key={label}
              label={label}
              value={value[index]}
              inputMode="decimal"
              onChangeText={(text) => changeBound(index, text)}
              style={styles.bound}
            />
          ))}
        </Inline>
      );
    case 'dateRange':
      return RANGE_LABELS.map((label, index) => (
        <DateField
          key={label}
          label={label}
          value={value[index]}
          onChange={(date) => changeBound(index, date)}
        />
      ));
    default:
      return null;
  }
}

function OrganizationChips({ ids, onChange }) {
  const picker = useDisclosure();
  const organizations = useRecordsByIds('organizations', ids);

  return (
    <ChipGroup>
      {ids.map((id) => {
        const name =
          organizations.find((organization) => organization.id === id)?.name ??
          'Deleted organization';
        return (
          <Chip
            key={id}
            label={name}
            aria-label={`Remove ${name}`}
            selected
            trailingIcon="close"
            onPress={() => onChange(ids.filter((other) => other !== id))}
          />
        );
      })}
      <Chip label="Add organization" icon="plus" onPress={picker.open} />
      <RecordPicker
        visible={picker.isOpen}
        entity="organizations"
        excludedIds={ids}
        canCreate={false}
        onSelect={(organization) => onChange([...ids, organization.id])}
        onClose={picker.close}
      />
    </ChipGroup>
  );
}

const styles = StyleSheet.create({ bound: { flex: 1 } });

import { useState } from 'react';

import {
  Banner,
  ListRow,
  RowGroup,
  Section,
  SelectSheet,
  SkeletonList,
  Text,
} from '../../../design-system';
import { useWordFields } from '../queries';

const SPECIAL_OPTIONS = [
  { value: 'empty', label: 'Leave empty' },
  { value: 'keep', label: 'Keep as typed' },
];

/** Lists the fields found in a template and what fills each. Without `onChange` it is read-only. */
export function FieldMapping({ fieldNames, mapping, onChange }) {
  const query = useWordFields();
  const [openName, setOpenName] = useState(null);
  const options = [
    ...SPECIAL_OPTIONS,
    ...(query.data?.items ?? []).map(({ name, label, group }) => ({
      value: name,
      label,
      description: group,
    })),
  ];

  function renderField(name) {
    const label = options.find((option) => option.value === mapping[name])?.label;
    return (
      <ListRow
        key={name}
        title={name}
        subtitle={label ?? 'Not known. Choose what fills it.'}
        icon={label ? 'check' : 'help'}
        tone={label ? 'success' : 'warning'}
        showChevron={Boolean(onChange)}
        onPress={onChange && (() => setOpenName(name))}
      />
    );
  }

  function renderFields() {
    if (fieldNames.length === 0) {
      return (
        <Text color="textSecondary">
          {'None yet. Type one such as {{firstName}} in Word, and replace the file.'}
        </Text>
      );
    }
    if (query.data) {
      return <RowGroup>{fieldNames.map(renderField)}</RowGroup>;
    }
    return query.error ? (
      <Banner
        tone="warning"
        message={query.error.message}
        actionLabel="Retry"
        onAction={query.refetch}
      />
    ) : (
      <SkeletonList rowCount={3} />
    );
  }

  return (
    <Section title="Fields in this template">
      {renderFields()}
      <SelectSheet
        visible={openName !== null}
        title={`Fill “${openName}” with`}
        options={options}
        value={mapping[openName]}
        onChange={(target) => onChange({ ...mapping, [openName]: target })}
        onClose={() => setOpenName(null)}
      />
    </Section>
  );
}

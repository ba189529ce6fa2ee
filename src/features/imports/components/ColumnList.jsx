import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, ListRow, RowGroup, Section, SelectSheet } from '../../../design-system';

const UNMAPPED = '';

/** Lists the columns that hold data, and lets the user choose the field of each. */
export function ColumnList({ columns, fields, mapping, onChange }) {
  const [openColumn, setOpenColumn] = useState(null);
  const filledColumns = columns.filter((column) => column.sampleValues.length > 0);
  const mappedCount = filledColumns.filter((column) => mapping[column.header]).length;
  const options = [
    { value: UNMAPPED, label: 'Don’t import' },
    ...fields.map(({ key, label }) => ({ value: key, label })),
  ];

  function renderColumn(column) {
    const field = fields.find(({ key }) => key === mapping[column.header]);
    return (
      <ListRow
        key={column.header}
        title={column.header}
        subtitle={column.sampleValues.join(' · ')}
        trailing={
          <Badge
            label={field?.label ?? 'Not imported'}
            tone={field ? 'primary' : 'neutral'}
            icon={field ? 'arrow-right' : undefined}
            style={styles.badge}
          />
        }
        showChevron
        onPress={() => setOpenColumn(column)}
      />
    );
  }

  return (
    <Section title={`${mappedCount} of ${filledColumns.length} columns matched`}>
      <RowGroup>{filledColumns.map(renderColumn)}</RowGroup>
      <SelectSheet
        visible={openColumn !== null}
        title={`Import “${openColumn?.header}” as`}
        subtitle={openColumn ? `For example: ${openColumn.sampleValues[0]}` : undefined}
        options={options}
        value={mapping[openColumn?.header] ?? UNMAPPED}
        onChange={(fieldKey) => onChange({ ...mapping, [openColumn.header]: fieldKey })}
        onClose={() => setOpenColumn(null)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({ badge: { maxWidth: '48%', alignSelf: 'center' } });

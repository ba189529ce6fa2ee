import { StyleSheet } from 'react-native';

import { Badge, Card, Inline, Stack, Text } from '../../../design-system';
import { getRowTitle, listRowValues } from '../descriptions';

const BADGES_BY_OUTCOME = {
  created: { label: 'New', tone: 'success' },
  updated: { label: 'Update', tone: 'info' },
  skipped: { label: 'Skip', tone: 'warning' },
};

/** One row of the file, with its values as they will be stored. */
export function PreviewRowCard({ row, fields }) {
  return (
    <Card>
      <Stack gap="xs">
        <Inline>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.fill}>
            {getRowTitle(row)}
          </Text>
          <Badge {...BADGES_BY_OUTCOME[row.outcome]} />
        </Inline>
        {row.reason ? (
          <Text variant="caption" color="warning">
            {row.reason}
          </Text>
        ) : null}
        {listRowValues(row, fields).map(({ label, text }) => (
          <Inline key={label} align="flex-start">
            <Text variant="caption" color="textTertiary" style={styles.label}>
              {label}
            </Text>
            <Text variant="caption" numberOfLines={text.includes(' ') ? 2 : 1} style={styles.fill}>
              {text}
            </Text>
          </Inline>
        ))}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, label: { width: '36%' } });

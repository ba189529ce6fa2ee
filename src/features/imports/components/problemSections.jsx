import { ListRow, RowGroup, Section, Stack, Text } from '../../../design-system';
import { formatCount, formatNumber } from '../../../utils/format';

const MAX_LISTED_ERRORS = 50;

/** `skippedCount` can exceed the length of `errors`. */
export function SkippedRowsSection({ title, errors, skippedCount, children }) {
  const listedErrors = errors.slice(0, MAX_LISTED_ERRORS);
  if (skippedCount === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <Stack gap="sm">
        {children}
        <RowGroup>
          {listedErrors.map(({ row, reason }) => (
            <ListRow
              key={row}
              icon="debug-step-over"
              tone="warning"
              title={`Row ${row}`}
              subtitle={reason}
              subtitleLines={4}
            />
          ))}
        </RowGroup>
        {skippedCount > listedErrors.length ? (
          <Text variant="caption" color="textSecondary" align="center">
            and {formatNumber(skippedCount - listedErrors.length)} more
          </Text>
        ) : null}
      </Stack>
    </Section>
  );
}

export function WarningsSection({ warnings }) {
  if (warnings.length === 0) {
    return null;
  }
  return (
    <Section title="Good to know">
      <RowGroup>
        {warnings.map(({ message, firstRow, rowCount }) => (
          <ListRow
            key={message}
            icon="information-outline"
            tone="info"
            title={
              rowCount > 1
                ? `Row ${firstRow} and ${formatCount(rowCount - 1, 'other')}`
                : `Row ${firstRow}`
            }
            subtitle={message}
            subtitleLines={4}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

import { ErrorState, ListRow, RowGroup, SkeletonList, Stack, Text } from '../../../design-system';
import { formatCount, formatDate, formatTime, joinParts } from '../../../utils/format';
import { MAX_LISTED_ERASURES, useErasures } from '../queries';

/** Shows who erased a person and when. It cannot show whom. */
export function ErasureLog() {
  const { data: erasures, error, refetch } = useErasures();

  if (error) {
    return <ErrorState compact message={error.message} onRetry={refetch} />;
  }
  if (!erasures) {
    return <SkeletonList rowCount={1} />;
  }
  return (
    <Stack gap="sm">
      <RowGroup>
        {erasures.length === 0 ? (
          <ListRow
            icon="account-remove-outline"
            title="No one has been erased"
            subtitle="Each erasure is listed here with who did it and when, but not whom it was about."
            subtitleLines={4}
          />
        ) : (
          erasures.map((erasure) => (
            <ListRow
              key={erasure.id}
              icon="account-remove-outline"
              title={`Erased by ${erasure.userName ?? 'an administrator'}`}
              subtitle={`${formatDate(erasure.createdAt)}, ${formatTime(erasure.createdAt)}`}
              detail={joinParts(
                formatCount(erasure.recordCount, 'record'),
                erasure.hasOptOut ? 'Opt-out kept' : null,
              )}
            />
          ))
        )}
      </RowGroup>
      {erasures.length === MAX_LISTED_ERASURES ? (
        <Text variant="caption" color="textSecondary" align="center">
          The workspace export lists the earlier ones.
        </Text>
      ) : null}
    </Stack>
  );
}

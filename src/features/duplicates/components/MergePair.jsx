import { useContactsWithPositions } from '../../../components';
import { Badge, Button, RowGroup } from '../../../design-system';
import { formatDate } from '../../../utils/format';
import { RelationRow } from './RelationRow';

/** Shows which record stays. A deleted record cannot be the one that stays. */
export function MergePair({ entity, kept, merged, onSwap }) {
  const positionQuery = useContactsWithPositions([{ id: kept.id }, { id: merged.id }], {
    skip: entity !== 'contacts',
  });
  const attachPosition = (record) => ({
    ...record,
    ...positionQuery.data?.find(({ id }) => id === record.id),
  });

  return (
    <RowGroup>
      <RelationRow
        entity={entity}
        record={attachPosition(kept)}
        detail={`Added ${formatDate(kept.createdAt)}`}
        trailing={<Badge label="Stays" tone="success" />}
      />
      <RelationRow
        entity={entity}
        record={attachPosition(merged)}
        detail={`Added ${formatDate(merged.createdAt)}`}
        trailing={<Badge label={merged.deletedAt ? 'Deleted' : 'Goes'} />}
        muted
      />
      {merged.deletedAt ? null : (
        <Button
          variant="text"
          size="small"
          icon="swap-vertical"
          title="Keep the other one"
          onPress={onSwap}
        />
      )}
    </RowGroup>
  );
}

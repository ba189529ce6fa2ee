import { useAccount, useCurrentUser } from '../../sync';
import { capitalize } from '../../utils/format';
import { canDeleteRecord } from '../permissions';
import { useDeleteRecord } from '../useDeleteRecord';

/**
 * Returns the props that give a FormScreen its delete button, with Undo. They are empty when
 * `record` is null or `canDelete(user, record)` is false.
 */
export function useDeletionProps(entity, record, canDelete = canDeleteRecord) {
  const { noun } = useAccount().entities.get(entity);
  const user = useCurrentUser();
  const deleteWithUndo = useDeleteRecord(entity);

  if (!record || !canDelete(user, record)) {
    return {};
  }
  return {
    deleteLabel: `Delete ${noun}`,
    onDelete: () => deleteWithUndo(record, `${capitalize(noun)} deleted`),
  };
}

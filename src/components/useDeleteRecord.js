import { showToast } from '../design-system';
import { useRecordWriter } from '../sync';
import { showErrorToast } from './showErrorToast';

/**
 * Returns `deleteWithUndo(record, message)`, which deletes the record and shows `message` with
 * Undo. It resolves to false, after showing the reason, when the delete could not be stored.
 */
export function useDeleteRecord(entity) {
  const writer = useRecordWriter();

  return async function deleteWithUndo(record, message) {
    try {
      await writer.deleteRecord(entity, record);
    } catch (error) {
      showErrorToast(error);
      return false;
    }
    showToast({
      message,
      onUndo: () => writer.restoreRecord(entity, record).catch(showErrorToast),
    });
    return true;
  };
}

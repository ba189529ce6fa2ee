import { useDispatch } from 'react-redux';

import { invalidateServerQueries, useAccount } from '../../sync';

/** Tells whether the user may restore a TrashItem together with its prerequisites. */
export function canRestoreItem(item) {
  return [item, ...item.prerequisites].every(({ canRestore }) => canRestore);
}

/** Returns `restoreItem(item)`, which restores a TrashItem after its prerequisites, or rejects. */
export function useRestoreItem() {
  const dispatch = useDispatch();
  const { apiClient, storeRecords } = useAccount();

  return async function restoreItem(item) {
    try {
      for (const { entity, record } of [...item.prerequisites, item]) {
        await storeRecords(entity, [await apiClient.post(`/${entity}/${record.id}/restore`)]);
      }
    } finally {
      dispatch(invalidateServerQueries([item.entity]));
    }
  };
}

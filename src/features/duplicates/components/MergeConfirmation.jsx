import { useState } from 'react';

import { showErrorToast } from '../../../components';
import { ConfirmSheet, showToast } from '../../../design-system';
import { useAccount } from '../../../sync';
import { groupBy } from '../../../utils/groupBy';

async function sendMerge(account, entity, { kept, merged }, takenFields) {
  const { changes } = await account.apiClient.request({
    method: 'post',
    url: `/${entity}/${kept.id}/merge`,
    data: {
      mergedId: merged.id,
      keptUpdatedAt: kept.updatedAt,
      mergedUpdatedAt: merged.updatedAt,
      takenFields,
    },
  });
  for (const [entityName, group] of groupBy(changes, (change) => change.entity)) {
    await account.storeRecords(
      entityName,
      group.map(({ record }) => record),
    );
  }
}

/** Asks before the merge of `preview`, and sends it. */
export function MergeConfirmation({ entity, preview, takenFields, onMerged, onConflict, onClose }) {
  const account = useAccount();
  const { noun, getTitle } = account.entities.get(entity);
  const [isMerging, setIsMerging] = useState(false);

  async function confirmMerge() {
    setIsMerging(true);
    try {
      await sendMerge(account, entity, preview, takenFields);
    } catch (error) {
      showErrorToast(error);
      onClose();
      if (error.status === 409) {
        onConflict();
      }
      return;
    }
    showToast({ message: `Merged into one ${noun}` });
    onMerged();
  }

  return (
    <ConfirmSheet
      visible
      title={`Merge these two ${noun}s?`}
      message={`Everything linked to ${getTitle(preview.merged)} moves to the ${noun} that stays. Values that you didn’t choose are dropped. This can’t be undone.`}
      confirmLabel={`Merge ${noun}s`}
      destructive
      loading={isMerging}
      onConfirm={confirmMerge}
      onClose={onClose}
    />
  );
}

import { useState } from 'react';

import { showErrorToast } from '../../../components';
import { Button, Text } from '../../../design-system';
import { useAccount, useIsOnline } from '../../../sync';
import { canRestoreItem, describeRestriction, useRestoreItem, useTrashItem } from '../../trash';

/** Offers to bring back the record `id` of `entity`, if it is in the Trash. */
export function RestoreOffer({ entity, id, onRestored }) {
  const { entities } = useAccount();
  const isOnline = useIsOnline();
  const item = useTrashItem(entity, id);
  const restoreItem = useRestoreItem();
  const [isRestoring, setIsRestoring] = useState(false);

  async function restoreRecord() {
    setIsRestoring(true);
    try {
      await restoreItem(item);
      await onRestored();
    } catch (error) {
      showErrorToast(error);
    } finally {
      setIsRestoring(false);
    }
  }

  if (!item) {
    return null;
  }
  const restriction = describeRestriction(item, entities);
  return (
    <>
      {restriction ? (
        <Text variant="caption" color="textSecondary">
          {restriction}
        </Text>
      ) : null}
      {canRestoreItem(item) ? (
        <Button
          title={`Restore the ${entities.get(entity).noun} and apply`}
          icon="restore"
          loading={isRestoring}
          disabled={!isOnline}
          onPress={restoreRecord}
        />
      ) : null}
    </>
  );
}

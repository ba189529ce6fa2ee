import { useNavigation } from '@react-navigation/native';

import { getErrorMessage } from '../../../api';
import { FieldList, isEmptyValue, OfflineNotice, useAuthorName } from '../../../components';
import { Banner, Button, Card, Sheet } from '../../../design-system';
import { useAccount, useCurrentUser, useIsOnline } from '../../../sync';
import { formatDateTime, joinParts } from '../../../utils/format';
import { describeRestriction, getRestoreLabel } from '../describeItem';
import { canRestoreItem } from '../restore';

const COORDINATE_FIELDS = ['lat', 'lng', 'hasManualPin'];

/** Shows a deleted record. `error` is why its last restore failed. */
export function TrashSheet({ item, error, isRestoring, onRestore, onClose }) {
  const navigation = useNavigation();
  const { entities } = useAccount();
  const isAdmin = useCurrentUser().role === 'admin';
  const isOnline = useIsOnline();
  const { entity, record } = item;
  const definition = entities.get(entity);
  const authorName = useAuthorName(record.updatedBy);
  const restriction = describeRestriction(item, entities);
  const fieldNames = Object.keys(record).filter(
    (name) =>
      !isEmptyValue(record[name]) && record[name] !== false && !COORDINATE_FIELDS.includes(name),
  );
  // The refusal of a prerequisite is about another record than this one.
  const existingContactId =
    entity === 'contacts' && error?.code === 'duplicate_email' ? error.body.existingRecordId : null;

  function openRoute(name, params) {
    onClose();
    navigation.navigate(name, params);
  }

  const mergeButtons = (
    <>
      <Button
        title="Merge the two contacts"
        icon="call-merge"
        disabled={!isOnline}
        onPress={() =>
          openRoute('Merge', { entity, keptId: existingContactId, mergedId: record.id })
        }
      />
      <Button
        title="Open the existing contact"
        variant="secondary"
        onPress={() => openRoute('ContactDetail', { id: existingContactId })}
      />
    </>
  );
  const restoreButton = canRestoreItem(item) ? (
    <Button
      title={getRestoreLabel(item)}
      icon="restore"
      loading={isRestoring}
      disabled={!isOnline}
      onPress={onRestore}
    />
  ) : null;

  return (
    <Sheet
      visible
      onClose={onClose}
      title={definition.getTitle(record)}
      subtitle={joinParts(`Deleted by ${authorName}`, formatDateTime(record.deletedAt))}
      footer={existingContactId ? mergeButtons : restoreButton}
    >
      {error ? <Banner tone="danger" message={`Not restored. ${getErrorMessage(error)}`} /> : null}
      {restriction && !error ? <Banner message={restriction} /> : null}
      <OfflineNotice message="Restoring needs a connection." />
      <Card>
        <FieldList definition={definition} record={record} fieldNames={fieldNames} valueLines={4} />
      </Card>
      {isAdmin && entity === 'contacts' ? (
        <Button
          title="Export or erase personal data"
          variant="text"
          onPress={() => openRoute('PersonalData', { id: record.id })}
        />
      ) : null}
    </Sheet>
  );
}

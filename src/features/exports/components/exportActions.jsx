import { getContactName } from '../../../components';
import { ActionRow, Button } from '../../../design-system';
import { formatCount } from '../../../utils/format';
import { getRecordKind, RECORD_KINDS } from '../../../utils/recordKinds';
import { useExport } from '../useExport';

const VCARD_ACTION = { label: 'Share as vCard', icon: 'card-account-details-outline' };

function useMenuExport(onClose) {
  const openExport = useExport();
  return (request) => {
    onClose();
    openExport(request);
  };
}

export function ShareContactAction({ contact, onClose }) {
  const openExport = useMenuExport(onClose);
  const selection = { entity: 'contact', ids: [contact.id] };

  return (
    <ActionRow
      {...VCARD_ACTION}
      onPress={() => openExport({ name: getContactName(contact), selection, format: 'vcf' })}
    />
  );
}

export function ExportSelectionActions({ entity, ids, onClose }) {
  const openExport = useMenuExport(onClose);
  const kind = getRecordKind(entity);
  const request = {
    name: formatCount(ids.length, RECORD_KINDS[kind].noun),
    selection: { entity: kind, ids },
  };

  return (
    <>
      <ActionRow
        label="Export"
        description="To Excel or CSV"
        icon="tray-arrow-up"
        onPress={() => openExport(request)}
      />
      {kind === 'contact' ? (
        <ActionRow {...VCARD_ACTION} onPress={() => openExport({ ...request, format: 'vcf' })} />
      ) : null}
    </>
  );
}

/** Exports a list of relations with its filter. */
export function ExportListButton({ entity, filter: { labelIds, ownerId, concernId }, onClose }) {
  const openExport = useMenuExport(onClose);
  const kind = getRecordKind(entity);
  const criteria = [
    labelIds.length > 0 && { field: 'labels', op: 'in', value: labelIds },
    ownerId && { field: 'ownerId', op: 'in', value: [ownerId] },
    concernId && { field: 'concernId', op: 'in', value: [concernId] },
  ].filter(Boolean);

  return (
    <Button
      title="Export this list"
      icon="tray-arrow-up"
      variant="text"
      onPress={() =>
        openExport({ name: RECORD_KINDS[kind].title, selection: { entity: kind, criteria } })
      }
    />
  );
}

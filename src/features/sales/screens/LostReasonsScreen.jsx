import { useState } from 'react';

import { FormTextField, UnsyncedMarker, useDeleteRecord, useSaveRecord } from '../../../components';
import { ListRow } from '../../../design-system';
import { useAllRecords } from '../../../sync';
import { FormSheet } from '../components/FormSheet';
import { SettingsListScreen } from '../components/settings/SettingsListScreen';
import { useSalesPermissions } from '../hooks/useSalesPermissions';
import { createLostReasonSchema } from '../schema';

export function LostReasonsScreen() {
  const { isAdmin } = useSalesPermissions();
  const [edited, setEdited] = useState(null);

  return (
    <SettingsListScreen
      entity="lost-reasons"
      title="Lost reasons"
      description="Colleagues choose one when they mark a sale as lost. Past sales keep the reason they have."
      emptyState={{ icon: 'close-circle-outline', title: 'No reasons yet' }}
      addLabel="Add a reason"
      onAdd={isAdmin ? () => setEdited({ reason: null }) : undefined}
      renderRow={(reason) => (
        <ListRow
          icon="close-circle-outline"
          title={reason.name}
          trailing={<UnsyncedMarker id={reason.id} />}
          showChevron={isAdmin}
          onPress={isAdmin ? () => setEdited({ reason }) : undefined}
        />
      )}
    >
      {edited ? <ReasonSheet reason={edited.reason} onClose={() => setEdited(null)} /> : null}
    </SettingsListScreen>
  );
}

function ReasonSheet({ reason, onClose }) {
  const saveRecord = useSaveRecord('lost-reasons', reason);
  const deleteWithUndo = useDeleteRecord('lost-reasons');
  const takenNames = useAllRecords('lost-reasons')
    .filter(({ id }) => id !== reason?.id)
    .map(({ name }) => name);

  return (
    <FormSheet
      title={reason ? 'Edit reason' : 'New reason'}
      schema={createLostReasonSchema(takenNames)}
      defaultValues={{ name: reason?.name ?? '' }}
      onSubmit={saveRecord}
      onRemove={reason ? () => deleteWithUndo(reason, 'Reason removed') : undefined}
      onClose={onClose}
    >
      <FormTextField name="name" label="Reason" isLast />
    </FormSheet>
  );
}

import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { canChangeOwner, showErrorToast, useUserOptions } from '../../../components';
import {
  ActionSheet,
  Button,
  ConfirmSheet,
  ScreenFooter,
  SelectSheet,
  showToast,
  useDisclosure,
} from '../../../design-system';
import { Extensions, useExtensions } from '../../../extensions';
import { useCurrentUser, useRecordsByIds, useRecordWriter } from '../../../sync';
import { formatCount } from '../../../utils/format';
import { buildBulkUpdate, listReverseUpdates } from '../buildBulkUpdate';
import { RELATION_LISTS } from '../listOptions';
import { BulkLabelsSheet } from './BulkLabelsSheet';

/** What can be done with the selected records. */
export function SelectionBar({ entity, selection }) {
  const user = useCurrentUser();
  const writer = useRecordWriter();
  const userOptions = useUserOptions();
  const hasMoreActions = useExtensions('selectionActions').length > 0;
  const labelsSheet = useDisclosure();
  const ownerSheet = useDisclosure();
  const moreSheet = useDisclosure();
  const [proposedOwner, setProposedOwner] = useState(null);
  const records = useRecordsByIds(entity, selection.selectedIds);
  const reassignableRecords = records.filter((record) => canChangeOwner(user, record));
  const describeCount = ({ length }) => formatCount(length, RELATION_LISTS[entity].noun);

  async function undoUpdate(changedRecords, change, title) {
    for (const update of listReverseUpdates(changedRecords, change)) {
      await writer.runAction(buildBulkUpdate({ entity, ...update, title: `Undo: ${title}` }));
    }
  }

  async function updateRecords(changedRecords, change, title, { canUndo = true } = {}) {
    const onUndo = () => undoUpdate(changedRecords, change, title).catch(showErrorToast);
    try {
      await writer.runAction(buildBulkUpdate({ entity, records: changedRecords, change, title }));
      showToast({ message: title, onUndo: canUndo ? onUndo : undefined });
      selection.clear();
    } catch (error) {
      showErrorToast(error);
    }
  }

  function changeOwner(owner, options) {
    const title = `${describeCount(reassignableRecords)} handed to ${owner.label}`;
    updateRecords(reassignableRecords, { ownerId: owner.value }, title, options);
  }

  // A user who could not take the records back from the new owner is asked first.
  function selectOwner(ownerId) {
    const owner = userOptions.find((option) => option.value === ownerId);
    if (canChangeOwner(user, { ownerId })) {
      changeOwner(owner);
    } else {
      setProposedOwner(owner);
    }
  }

  function confirmOwner() {
    setProposedOwner(null);
    changeOwner(proposedOwner, { canUndo: false });
  }

  return (
    <ScreenFooter style={styles.bar}>
      <BarButton icon="tag-outline" title="Labels" onPress={labelsSheet.open} />
      {reassignableRecords.length > 0 ? (
        <BarButton icon="account-switch-outline" title="Owner" onPress={ownerSheet.open} />
      ) : null}
      {hasMoreActions ? (
        <BarButton icon="dots-horizontal" title="Actions" onPress={moreSheet.open} />
      ) : null}
      {labelsSheet.isOpen ? (
        <BulkLabelsSheet
          subtitle={describeCount(records)}
          records={records}
          onApply={(change) =>
            updateRecords(records, change, `Labels changed on ${describeCount(records)}`)
          }
          onClose={labelsSheet.close}
        />
      ) : null}
      <SelectSheet
        visible={ownerSheet.isOpen}
        title="New owner"
        subtitle={
          reassignableRecords.length < records.length
            ? `For the ${describeCount(reassignableRecords)} that you own. The others stay as they are.`
            : describeCount(records)
        }
        options={userOptions}
        onChange={selectOwner}
        onClose={ownerSheet.close}
      />
      {proposedOwner ? (
        <ConfirmSheet
          visible
          title={`Hand ${describeCount(reassignableRecords)} to ${proposedOwner.label}?`}
          message="Only the new owner, a sales lead or an administrator can change this afterwards."
          confirmLabel="Hand over"
          onConfirm={confirmOwner}
          onClose={() => setProposedOwner(null)}
        />
      ) : null}
      <ActionSheet
        visible={moreSheet.isOpen}
        title={describeCount(records)}
        onClose={moreSheet.close}
      >
        <Extensions
          name="selectionActions"
          entity={entity}
          ids={selection.selectedIds}
          onClose={moreSheet.close}
        />
      </ActionSheet>
    </ScreenFooter>
  );
}

function BarButton(props) {
  return <Button variant="secondary" size="small" style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  button: { flexGrow: 1, flexShrink: 1 },
});

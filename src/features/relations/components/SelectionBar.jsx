import { StyleSheet } from 'react-native';

import { canChangeOwner, showErrorToast, useUserOptions } from '../../../components';
import {
  ActionSheet,
  Button,
  ScreenFooter,
  SelectSheet,
  showToast,
  useDisclosure,
} from '../../../design-system';
import { Extensions, useExtensions } from '../../../extensions';
import { useCurrentUser, useRecordsByIds, useRecordWriter } from '../../../sync';
import { formatCount } from '../../../utils/format';
import { buildBulkUpdate } from '../buildBulkUpdate';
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
  const records = useRecordsByIds(entity, selection.selectedIds);
  const reassignableRecords = records.filter((record) => canChangeOwner(user, record));
  const describeCount = ({ length }) => formatCount(length, RELATION_LISTS[entity].noun);

  async function updateRecords(changedRecords, change, title) {
    try {
      await writer.runAction(buildBulkUpdate({ entity, records: changedRecords, change, title }));
      showToast({ message: title });
      selection.clear();
    } catch (error) {
      showErrorToast(error);
    }
  }

  function changeOwner(ownerId) {
    const ownerName = userOptions.find((option) => option.value === ownerId).label;
    const title = `${describeCount(reassignableRecords)} handed to ${ownerName}`;
    updateRecords(reassignableRecords, { ownerId }, title);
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
        onChange={changeOwner}
        onClose={ownerSheet.close}
      />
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
  button: { flex: 1 },
});

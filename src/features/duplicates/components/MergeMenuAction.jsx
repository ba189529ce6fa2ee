import { useNavigation } from '@react-navigation/native';

import { RecordPicker } from '../../../components';
import { ActionRow, useDisclosure } from '../../../design-system';
import { useIsReadOnly } from '../../../sync';

export function MergeMenuAction({ contact, organization, onClose }) {
  const navigation = useNavigation();
  const picker = useDisclosure();
  const isReadOnly = useIsReadOnly();
  const entity = contact ? 'contacts' : 'organizations';
  const keptId = (contact ?? organization).id;

  function openMerge(other) {
    onClose();
    navigation.push('Merge', { entity, keptId, mergedId: other.id });
  }

  return isReadOnly ? null : (
    <>
      <ActionRow icon="call-merge" label="Merge with…" onPress={picker.open} />
      <RecordPicker
        visible={picker.isOpen}
        entity={entity}
        title="Choose the duplicate"
        excludedIds={[keptId]}
        canCreate={false}
        onSelect={openMerge}
        onClose={picker.close}
      />
    </>
  );
}

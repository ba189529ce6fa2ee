import { useNavigation } from '@react-navigation/native';

import { ActionRow } from '../../../design-system';

export function ChangeJobMenuAction({ contact, onClose }) {
  const navigation = useNavigation();

  function openJobChange() {
    onClose();
    navigation.navigate('ChangeJob', { contactId: contact.id });
  }

  return (
    <ActionRow
      icon="briefcase-arrow-left-right-outline"
      label="Changed jobs"
      description="End the old job and start the new one"
      onPress={openJobChange}
    />
  );
}

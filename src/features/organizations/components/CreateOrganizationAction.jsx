import { useNavigation } from '@react-navigation/native';

import { ActionRow } from '../../../design-system';

export function CreateOrganizationAction({ onClose }) {
  const navigation = useNavigation();

  function openEditor() {
    onClose();
    navigation.navigate('OrganizationEditor');
  }

  return <ActionRow icon="domain-plus" label="New organization" onPress={openEditor} />;
}

import { useNavigation } from '@react-navigation/native';

import { ActionRow } from '../../../design-system';

export function CreateContactAction({ onClose }) {
  const navigation = useNavigation();

  function openEditor() {
    onClose();
    navigation.navigate('ContactEditor');
  }

  return <ActionRow icon="account-plus-outline" label="New contact" onPress={openEditor} />;
}

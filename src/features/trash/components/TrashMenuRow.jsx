import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../../design-system';

export function TrashMenuRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="trash-can-outline"
      title="Trash"
      subtitle="Restore what was deleted"
      showChevron
      onPress={() => navigation.navigate('Trash')}
    />
  );
}

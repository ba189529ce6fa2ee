import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../../design-system';

export function DuplicatesRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="set-merge"
      tone="info"
      title="Duplicates"
      subtitle="Find and merge double entries"
      showChevron
      onPress={() => navigation.navigate('Duplicates')}
    />
  );
}

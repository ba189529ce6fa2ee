import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../../design-system';

export function DocumentsRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="file-document-multiple-outline"
      tone="info"
      title="Documents"
      subtitle="Files on your relations and sales"
      showChevron
      onPress={() => navigation.navigate('Documents')}
    />
  );
}

import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../../design-system';

export function TemplatesRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="file-document-edit-outline"
      tone="primary"
      title="Templates"
      subtitle="For e-mail, letters and labels"
      showChevron
      onPress={() => navigation.navigate('Templates')}
    />
  );
}

import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../../design-system';

export function ExternalLinksRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="open-in-new"
      tone="warning"
      title="Links to other systems"
      subtitle="Back office, intranet and websites"
      showChevron
      onPress={() => navigation.navigate('ExternalLinks')}
    />
  );
}

import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../../design-system';

export function AboutRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="information-outline"
      title="About Entente"
      showChevron
      onPress={() => navigation.navigate('About')}
    />
  );
}

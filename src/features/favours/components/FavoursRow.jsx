import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../../design-system';

export function FavoursRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="gift-outline"
      tone="warning"
      title="Favours"
      subtitle="Given and received, per year"
      showChevron
      onPress={() => navigation.navigate('Favours')}
    />
  );
}

import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../../design-system';

export function QueriesRow() {
  const navigation = useNavigation();

  return (
    <ListRow
      icon="filter-outline"
      tone="primary"
      title="Queries"
      subtitle="Saved selections to export or write to"
      showChevron
      onPress={() => navigation.navigate('Queries')}
    />
  );
}

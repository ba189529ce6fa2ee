import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../../design-system';
import { useCurrentUser } from '../../../sync';

export function AdminRow() {
  const navigation = useNavigation();

  return useCurrentUser().role === 'admin' ? (
    <ListRow
      icon="shield-account-outline"
      title="Admin"
      subtitle="Users, labels and company details"
      showChevron
      onPress={() => navigation.navigate('Admin')}
    />
  ) : null;
}

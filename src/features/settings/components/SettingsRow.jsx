import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../../design-system';

export function SettingsRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="cog-outline"
      title="Settings"
      subtitle="Notifications, appearance and account"
      showChevron
      onPress={() => navigation.navigate('Settings')}
    />
  );
}

import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../../design-system';

export function NotificationSettingsRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="bell-outline"
      tone="primary"
      title="Notifications"
      subtitle="Reminders, inbox and morning digest"
      showChevron
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
}

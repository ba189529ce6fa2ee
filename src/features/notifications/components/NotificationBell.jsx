import { useNavigation } from '@react-navigation/native';

import { IconButton } from '../../../design-system';
import { useUnreadCount } from '../queries';

export function NotificationBell() {
  const navigation = useNavigation();
  const unreadCount = useUnreadCount().data ?? 0;
  return (
    <IconButton
      icon="bell-outline"
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}

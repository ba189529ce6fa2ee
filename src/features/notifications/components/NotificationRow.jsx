import { View } from 'react-native';

import { useDeleteRecord } from '../../../components';
import { createThemedStyles, ListRow, SwipeRow } from '../../../design-system';
import { useExtensions } from '../../../extensions';
import { formatRelativeTime, joinParts } from '../../../utils/format';
import { useMarkRead } from '../useMarkRead';
import { useOpenNotification } from '../useOpenNotification';

export function NotificationRow({ notification }) {
  const styles = useStyles();
  const openNotification = useOpenNotification();
  const { markRead } = useMarkRead();
  const deleteWithUndo = useDeleteRecord('notifications');
  const kind = useExtensions('notificationKinds').find(({ key }) => key === notification.kind);
  const { id, title, body, createdAt, readAt } = notification;
  const [headline, subline] = kind?.leadsWithBody && body ? [body, title] : [title, body];
  const age = formatRelativeTime(createdAt);

  const markReadAction = {
    label: 'Read',
    icon: 'check',
    tone: 'primary',
    onPress: () => markRead([id]),
  };
  const removeAction = {
    label: 'Remove',
    icon: 'trash-can-outline',
    tone: 'danger',
    onPress: () => deleteWithUndo(notification, 'Notification removed'),
  };

  return (
    <SwipeRow
      rowKey={id}
      leftActions={readAt ? [] : [markReadAction]}
      rightActions={[removeAction]}
    >
      <ListRow
        aria-label={joinParts(readAt ? null : 'Unread', title, body, age)}
        icon={kind?.icon ?? 'bell-outline'}
        tone={readAt ? 'neutral' : (kind?.tone ?? 'primary')}
        title={headline}
        titleColor={readAt ? 'textSecondary' : 'textPrimary'}
        titleLines={2}
        subtitle={subline}
        subtitleLines={2}
        detail={age}
        trailing={readAt ? null : <View style={styles.unreadDot} />}
        accessibilityActions={[{ name: 'remove', label: removeAction.label }]}
        onAccessibilityAction={removeAction.onPress}
        onPress={() => openNotification(notification)}
      />
    </SwipeRow>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  unreadDot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.primary },
}));

import { differenceInCalendarDays } from 'date-fns';
import { useState } from 'react';

import { OfflineBanner, PagedList } from '../../../components';
import {
  Button,
  Chip,
  EmptyState,
  Header,
  IconButton,
  Inline,
  Screen,
  Stack,
} from '../../../design-system';
import { formatNumber, joinParts } from '../../../utils/format';
import { NotificationRow } from '../components/NotificationRow';
import { useNotifications, useUnreadCount } from '../queries';
import { useMarkRead } from '../useMarkRead';

function getSectionTitle(notification) {
  const ageDays = differenceInCalendarDays(new Date(), new Date(notification.createdAt));
  return ['Today', 'Yesterday'][Math.max(ageDays, 0)] ?? 'Earlier';
}

export function NotificationsScreen({ navigation }) {
  const [isUnreadOnly, setIsUnreadOnly] = useState(false);
  const query = useNotifications({ isUnreadOnly });
  const unreadCount = useUnreadCount().data ?? 0;
  const { markAllRead } = useMarkRead();
  const openSettings = () => navigation.navigate('NotificationSettings');

  return (
    <Screen>
      <Header
        title="Notifications"
        actions={
          <IconButton icon="cog-outline" label="Notification settings" onPress={openSettings} />
        }
      />
      <Stack gap="xs" inset>
        <OfflineBanner />
        <Inline justify="space-between" wrap>
          <Inline gap="sm">
            <Chip label="All" selected={!isUnreadOnly} onPress={() => setIsUnreadOnly(false)} />
            <Chip
              label={joinParts('Unread', unreadCount > 0 && formatNumber(unreadCount))}
              selected={isUnreadOnly}
              onPress={() => setIsUnreadOnly(true)}
            />
          </Inline>
          {unreadCount > 0 ? (
            <Button title="Mark all read" variant="text" size="small" onPress={markAllRead} />
          ) : null}
        </Inline>
      </Stack>
      <PagedList
        query={query}
        entity="notifications"
        resetKey={String(isUnreadOnly)}
        getSectionTitle={getSectionTitle}
        renderRow={(notification) => <NotificationRow notification={notification} />}
        emptyState={
          isUnreadOnly ? (
            <EmptyState
              icon="check-all"
              tone="success"
              title="You’re all caught up"
              message="You have read every notification."
              actionLabel="Show all"
              onAction={() => setIsUnreadOnly(false)}
            />
          ) : (
            <EmptyState
              icon="bell-outline"
              title="No notifications yet"
              message="You’ll see here when a colleague assigns something to you, or a long task finishes."
              actionLabel="Choose what you get"
              onAction={openSettings}
            />
          )
        }
      />
    </Screen>
  );
}

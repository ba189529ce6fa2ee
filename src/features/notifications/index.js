import { NotificationBell } from './components/NotificationBell';
import { NotificationSettingsRow } from './components/NotificationSettingsRow';
import { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';
import { NotificationsScreen } from './screens/NotificationsScreen';

const notificationsEntity = {
  name: 'notifications',
  noun: 'notification',
  icon: 'bell-outline',
  getTitle: (notification) => notification.title,
  fields: {},
};

export const notificationsFeature = {
  entities: [notificationsEntity],
  screens: {
    Notifications: NotificationsScreen,
    NotificationSettings: NotificationSettingsScreen,
  },
  links: { Notifications: 'notifications' },
  homeHeaderButtons: [{ key: 'notifications', order: 20, Component: NotificationBell }],
  settingsRows: [{ key: 'notifications', order: 10, Component: NotificationSettingsRow }],
  notificationKinds: [
    {
      key: 'assigned',
      order: 10,
      title: 'Assigned to me',
      description: 'A colleague gives you a record or an activity',
      icon: 'account-arrow-left-outline',
      tone: 'primary',
      // The body is the name of the record.
      leadsWithBody: true,
    },
    {
      key: 'job_finished',
      order: 80,
      title: 'Long task finished',
      description: 'An import, export or mailing is done',
      icon: 'check-circle-outline',
      tone: 'success',
    },
    {
      key: 'job_failed',
      order: 90,
      title: 'Long task failed',
      description: 'An import, export or mailing has stopped',
      icon: 'alert-circle-outline',
      tone: 'danger',
    },
  ],
  notificationRoutes: [
    { key: 'contacts', route: 'ContactDetail', tab: 'Relations' },
    { key: 'organizations', route: 'OrganizationDetail', tab: 'Relations' },
    { key: 'activities', route: 'ActivityDetail', tab: 'Planner' },
    { key: 'sales', route: 'SaleDetail', tab: 'Sales' },
  ],
};

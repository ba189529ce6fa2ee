import { ReminderField } from './components/ReminderField';
import { ReminderService } from './components/ReminderService';
import { DueRemindersSection, ReminderPermissionBanner } from './components/homeSections';

export const remindersFeature = {
  services: [{ key: 'reminders', Component: ReminderService }],
  homeSections: [
    { key: 'dueReminders', order: 5, Component: DueRemindersSection },
    { key: 'reminderPermission', order: 15, Component: ReminderPermissionBanner },
  ],
  activityFormFields: [{ key: 'reminder', order: 90, Component: ReminderField }],
};

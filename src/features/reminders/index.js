import { ReminderField } from './components/ReminderField';
import { ReminderService } from './components/ReminderService';
import { RemindersSection } from './components/RemindersSection';

export const remindersFeature = {
  services: [{ key: 'reminders', Component: ReminderService }],
  homeSections: [{ key: 'reminders', order: 5, Component: RemindersSection }],
  activityFormFields: [{ key: 'reminder', order: 90, Component: ReminderField }],
};

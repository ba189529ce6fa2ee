import { addDays } from 'date-fns';

import { showErrorToast } from '../../../components';
import { Banner, RowGroup, Section } from '../../../design-system';
import { usePlatform } from '../../../platform';
import { ActivityRow } from '../../activities';
import { getReminderDate } from '../reminderSchedule';
import { useOwnReminders } from '../useOwnReminders';
import { useReminderPermission } from '../useReminderPermission';

/** Takes the place of notifications when the app may not send them. */
export function DueRemindersSection() {
  const { status } = useReminderPermission();
  const { due = [] } = useOwnReminders() ?? {};

  if (!status || status === 'granted' || due.length === 0) {
    return null;
  }
  return (
    <Section title="Reminders">
      <RowGroup>
        {due.map((activity) => (
          <ActivityRow key={activity.id} activity={activity} />
        ))}
      </RowGroup>
    </Section>
  );
}

/** Asks for a missing permission, but only while a reminder within a day depends on it. */
export function ReminderPermissionBanner() {
  const { notifications } = usePlatform();
  const { status, canScheduleExactAlarms, requestPermission } = useReminderPermission();
  const { upcoming = [], due = [] } = useOwnReminders() ?? {};
  const [nextActivity] = [...due, ...upcoming];

  if (!status || !nextActivity || getReminderDate(nextActivity) > addDays(new Date(), 1)) {
    return null;
  }
  if (status !== 'granted') {
    return (
      <Banner
        icon="bell-off-outline"
        message="Notifications are off, so reminders show only here."
        actionLabel="Turn on"
        onAction={() => requestPermission().catch(showErrorToast)}
      />
    );
  }
  return canScheduleExactAlarms ? null : (
    <Banner
      icon="alarm"
      message="Reminders can arrive late until you allow alarms."
      actionLabel="Allow"
      onAction={() => notifications.openExactAlarmSettings().catch(showErrorToast)}
    />
  );
}

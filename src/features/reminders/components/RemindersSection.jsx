import { addDays } from 'date-fns';

import { Banner, RowGroup, Section } from '../../../design-system';
import { usePlatform } from '../../../platform';
import { ActivityRow } from '../../activities';
import { getReminderDate } from '../reminderSchedule';
import { useOwnReminders } from '../useOwnReminders';
import { useReminderPermission } from '../useReminderPermission';

/** Shows in Home the reminders that the system may not deliver, and how to change that. */
export function RemindersSection() {
  const { notifications } = usePlatform();
  const { status, canScheduleExactAlarms, requestPermission } = useReminderPermission();
  const { upcoming = [], due = [] } = useOwnReminders() ?? {};
  const isReminderNear =
    upcoming.length > 0 && getReminderDate(upcoming[0]) < addDays(new Date(), 1);

  if (!status || (!isReminderNear && due.length === 0)) {
    return null;
  }
  if (status === 'granted') {
    return canScheduleExactAlarms ? null : (
      <Banner
        icon="alarm"
        message="Reminders can arrive late until you allow alarms."
        actionLabel="Allow"
        onAction={notifications.openExactAlarmSettings}
      />
    );
  }
  return (
    <>
      <Banner
        icon="bell-off-outline"
        message="Notifications are off, so reminders show only here."
        actionLabel="Turn on"
        onAction={requestPermission}
      />
      {due.length > 0 ? (
        <Section title="Reminders">
          <RowGroup>
            {due.map((activity) => (
              <ActivityRow key={activity.id} activity={activity} />
            ))}
          </RowGroup>
        </Section>
      ) : null}
    </>
  );
}

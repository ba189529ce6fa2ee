import { useWatch } from 'react-hook-form';

import { FormSelectField, showErrorToast } from '../../../components';
import { usePreferences, useSession } from '../../../sync';
import { formatReminder } from '../../activities';
import { useReminderPermission } from '../useReminderPermission';

const LEAD_TIMES_MIN = [0, 5, 15, 30, 60, 120, 24 * 60];

function getHint({ isOwn, remindersEnabled, status }) {
  if (!isOwn) {
    return 'The reminder goes to the activity’s owner.';
  }
  if (!remindersEnabled) {
    return 'Reminders are switched off in Settings.';
  }
  return status === 'denied' ? 'Notifications are off, so this reminder shows in Home.' : undefined;
}

/** The activity editor's reminder. Setting the first one asks for permission to notify. */
export function ReminderField() {
  const { user } = useSession();
  const { remindersEnabled } = usePreferences();
  const { status, requestPermission } = useReminderPermission();
  const [reminderMin, ownerId, done] = useWatch({ name: ['reminderMin', 'ownerId', 'done'] });
  const isOwn = ownerId === user.id;
  // An imported activity can have any lead time.
  const leadTimes = [...new Set([...LEAD_TIMES_MIN, reminderMin ?? 0])];

  function handleChange(value) {
    if (value !== null && isOwn && status === 'undetermined') {
      requestPermission().catch(showErrorToast);
    }
  }

  return done ? null : (
    <FormSelectField
      name="reminderMin"
      label="Reminder"
      icon="bell-outline"
      placeholder="None"
      clearable
      options={leadTimes.map((value) => ({ value, label: formatReminder(value) }))}
      hint={reminderMin === null ? undefined : getHint({ isOwn, remindersEnabled, status })}
      onValueChange={handleChange}
    />
  );
}

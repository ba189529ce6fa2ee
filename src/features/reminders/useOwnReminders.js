import { useCurrentUser, usePreferences } from '../../sync';
import { useNow } from '../activities';
import { useReminders } from './queries';

const NO_REMINDERS = { upcoming: [], due: [] };

/** Returns the user's `{upcoming, due}` reminders, or undefined until they have loaded. */
export function useOwnReminders() {
  const user = useCurrentUser();
  const { remindersEnabled } = usePreferences();
  const now = useNow();
  const { data } = useReminders(
    { userId: user.id, now: now.getTime() },
    { skip: !remindersEnabled },
  );
  return remindersEnabled ? data : NO_REMINDERS;
}

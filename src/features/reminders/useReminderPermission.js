import { useCallback } from 'react';

import { usePlatform } from '../../platform';
import { useLocalValue } from '../../sync';

const UNKNOWN_PERMISSION = { status: null, canScheduleExactAlarms: true };

/**
 * Returns the notification permission as last read from the system, shared by all callers.
 * `status` is null until ReminderService has read it.
 */
export function useReminderPermission() {
  const { notifications } = usePlatform();
  const { value, setValue } = useLocalValue('notificationPermission', UNKNOWN_PERMISSION);

  const refreshPermission = useCallback(async () => {
    await setValue({
      status: await notifications.getPermissionStatus(),
      canScheduleExactAlarms: await notifications.canScheduleExactAlarms(),
    });
  }, [notifications, setValue]);

  /** The system asks only once; after a denial, the user changes it in the system's settings. */
  async function requestPermission() {
    await (value.status === 'denied'
      ? notifications.openSettings()
      : notifications.requestPermission());
    await refreshPermission();
  }

  return { ...value, refreshPermission, requestPermission };
}

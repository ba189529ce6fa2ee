import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { usePlatform } from '../../../platform';
import { createTaskQueue } from '../../../utils/createTaskQueue';
import { createNotification, synchronizeNotifications } from '../reminderSchedule';
import { useOwnReminders } from '../useOwnReminders';
import { useReminderPermission } from '../useReminderPermission';

function reportFailure(error) {
  console.error('updating reminders failed', error);
}

/** Keeps the device's notifications in step with the database, and opens a pressed one. */
export function ReminderService() {
  const { notifications } = usePlatform();
  const navigation = useNavigation();
  const reminders = useOwnReminders();
  const { status, canScheduleExactAlarms, refreshPermission } = useReminderPermission();
  const [enqueueTask] = useState(createTaskQueue);

  // The query runs again every minute; as text, an unchanged result does not rerun the effect.
  const scheduleJson =
    reminders && JSON.stringify([...reminders.due, ...reminders.upcoming].map(createNotification));

  useEffect(() => {
    if (scheduleJson && status) {
      const expectedNotifications = status === 'granted' ? JSON.parse(scheduleJson) : [];
      enqueueTask(() => synchronizeNotifications(notifications, expectedNotifications)).catch(
        reportFailure,
      );
    }
  }, [scheduleJson, status, canScheduleExactAlarms, enqueueTask, notifications]);

  useEffect(() => {
    refreshPermission().catch(reportFailure);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        refreshPermission().catch(reportFailure);
      }
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  useEffect(
    () =>
      notifications.subscribeToPresses(({ activityId }) =>
        navigation.navigate('ActivityDetail', { id: activityId }),
      ),
    [notifications, navigation],
  );

  return null;
}

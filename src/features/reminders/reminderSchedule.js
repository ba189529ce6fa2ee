import { subMinutes } from 'date-fns';

import { formatDateTime, parseDate } from '../../utils/format';
import { formatRelationNames } from '../activities';

/** Notifee rejects a trigger that is in the past by the time it checks it. */
const MINIMUM_LEAD_MS = 1000;

export function getReminderDate(activity) {
  return subMinutes(parseDate(activity.startAt), activity.reminderMin);
}

/** @returns {import('../../platform').ScheduledNotification} */
export function createNotification(activity) {
  const reminderDate = getReminderDate(activity);
  return {
    id: activity.id,
    title: activity.subject,
    body: [formatDateTime(activity.startAt, reminderDate), formatRelationNames(activity)]
      .filter(Boolean)
      .join(' · '),
    timestamp: reminderDate.getTime(),
    data: { activityId: activity.id },
  };
}

/**
 * Makes the device's schedule equal to `expectedNotifications`. An expected one whose time has
 * passed is left alone, because the system may still be about to deliver it. The others are
 * scheduled again even when unchanged, because Android drops alarms after a force stop.
 */
export async function synchronizeNotifications(notifications, expectedNotifications) {
  const expectedTimestampsById = new Map(
    expectedNotifications.map(({ id, timestamp }) => [id, timestamp]),
  );
  for (const { id, timestamp } of await notifications.listScheduled()) {
    if (expectedTimestampsById.get(id) !== timestamp) {
      await notifications.cancel(id);
    }
  }
  for (const notification of expectedNotifications) {
    if (notification.timestamp > Date.now() + MINIMUM_LEAD_MS) {
      await notifications.schedule(notification);
    }
  }
}

import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import { Platform } from 'react-native';

import { createFakePlatform } from '../../testing/createFakePlatform';
import { createNotifications } from './notifications';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const REMINDER = {
  id: 'activity-1',
  title: 'R&D <review>',
  body: 'Starts at 14:00',
  timestamp: Date.UTC(2100, 0, 1),
  data: { activityId: 'activity-1' },
};

function setUpNotifications({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
} = {}) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus, android: { alarm } });
  return createNotifications(createFakePlatform().secureStorage);
}

async function scheduleReminder(notifications) {
  await notifications.schedule(REMINDER);
  const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  notifee.createChannel.mockResolvedValue('reminders');
  notifee.getInitialNotification.mockResolvedValue(null);
});

test("passes arguments that Notifee's own validators accept", async () => {
  const { notification, trigger } = await scheduleReminder(setUpNotifications());

  expect(validateNotification(notification).id).toBe('activity-1');
  expect(validateTrigger(trigger)).toMatchObject({
    type: TriggerType.TIMESTAMP,
    timestamp: REMINDER.timestamp,
    alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  });
});

test('schedules an inexact alarm without the exact alarm permission', async () => {
  const notifications = setUpNotifications({ alarm: AndroidNotificationSetting.DISABLED });

  const { trigger } = await scheduleReminder(notifications);

  expect(trigger.alarmManager).toEqual({ type: AlarmType.SET_AND_ALLOW_WHILE_IDLE });
});

test('escapes markup in the title on Android', async () => {
  const { notification } = await scheduleReminder(setUpNotifications());

  expect(notification.title).toBe('R&amp;D &lt;review>');
});

test('lists a notification as it was scheduled', async () => {
  const notifications = setUpNotifications();
  notifee.getTriggerNotifications.mockResolvedValue([await scheduleReminder(notifications)]);

  expect(await notifications.listScheduled()).toEqual([REMINDER]);
});

test('delivers a press to the listener', async () => {
  const notifications = setUpNotifications();
  const { notification } = await scheduleReminder(notifications);
  const listener = jest.fn();
  notifications.subscribeToPresses(listener);
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;

  await handleEvent({ type: EventType.PRESS, detail: { notification } });

  expect(listener).toHaveBeenCalledWith({ activityId: 'activity-1' });
});

test('keeps the press that started the app for the first subscriber', async () => {
  const { notification } = await scheduleReminder(setUpNotifications());
  notifee.getInitialNotification.mockResolvedValue({ notification });
  const notifications = setUpNotifications();
  await notifications.getPermissionStatus();
  const listener = jest.fn();

  notifications.subscribeToPresses(listener);

  expect(listener).toHaveBeenCalledWith({ activityId: 'activity-1' });
});

test('reports a denial on Android only after the user has been asked', async () => {
  const notifications = setUpNotifications({ authorizationStatus: AuthorizationStatus.DENIED });

  expect(await notifications.getPermissionStatus()).toBe('undetermined');
  expect(await notifications.requestPermission()).toBe('denied');
});

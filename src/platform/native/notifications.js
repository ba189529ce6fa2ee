import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { lightTheme } from '../../design-system';
import { createBufferedEmitter } from '../createBufferedEmitter';

const CHANNEL = { id: 'reminders', name: 'Reminders', importance: AndroidImportance.HIGH };
const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';

/** Notifee renders a title and a body as HTML on Android. */
function escapeText(text) {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

/** Returns the ScheduledNotification that `schedule` stored in a Notifee notification. */
function readSource(notification) {
  return JSON.parse(notification.data.source);
}

async function canScheduleExactAlarms() {
  const settings = await notifee.getNotificationSettings();
  return (
    Platform.OS !== 'android' || settings.android.alarm !== AndroidNotificationSetting.DISABLED
  );
}

async function schedule(source) {
  const channelId = await notifee.createChannel({ ...CHANNEL, sound: 'default' });
  // Android drops an exact alarm that the app has no permission for.
  const alarmType = (await canScheduleExactAlarms())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  await notifee.createTriggerNotification(
    {
      id: source.id,
      title: escapeText(source.title),
      body: escapeText(source.body),
      data: { source: JSON.stringify(source) },
      android: {
        channelId,
        smallIcon: 'ic_notification',
        color: lightTheme.colors.primary,
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    { type: TriggerType.TIMESTAMP, timestamp: source.timestamp, alarmManager: { type: alarmType } },
  );
}

function createPressEmitter() {
  const presses = createBufferedEmitter();

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      presses.emit(readSource(detail.notification).data);
    }
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  // iOS reports the press that started the app as a foreground event.
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then((initial) => initial && presses.emit(readSource(initial.notification).data))
      .catch((error) => console.warn('initial notification is unreadable', error));
  }
  return presses;
}

/** @returns {import('../index').Notifications} */
export function createNotifications(secureStorage) {
  async function getPermissionStatus() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
      return 'undetermined';
    }
    if (authorizationStatus !== AuthorizationStatus.DENIED) {
      return 'granted';
    }
    // Android also reports DENIED before the user has been asked.
    const isUnasked =
      Platform.OS === 'android' && !(await secureStorage.getItem(PERMISSION_REQUESTED_KEY));
    return isUnasked ? 'undetermined' : 'denied';
  }

  return {
    getPermissionStatus,
    async requestPermission() {
      await notifee.requestPermission();
      await secureStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return getPermissionStatus();
    },
    openSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
    canScheduleExactAlarms,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    async listScheduled() {
      const triggerNotifications = await notifee.getTriggerNotifications();
      return triggerNotifications.map(({ notification }) => readSource(notification));
    },
    schedule,
    cancel: (id) => notifee.cancelTriggerNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    subscribeToPresses: createPressEmitter().subscribe,
  };
}

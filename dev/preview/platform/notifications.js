import { createBufferedEmitter } from '../../../src/platform/createBufferedEmitter';
import { createElement, showBanner, showDialog } from './overlays';

const PERMISSION_KEY = 'notifications.permission';
const SCHEDULE_KEY = 'notifications.scheduled';
// setTimeout overflows above 24 days, so a later notification is checked again after a day.
const MAXIMUM_TIMER_DELAY_MS = 24 * 60 * 60 * 1000;

function getPermissionStatus() {
  return localStorage.getItem(PERMISSION_KEY) ?? 'undetermined';
}

async function askPermission() {
  const answer = await showDialog({
    title: 'Allow Entente to send you notifications?',
    message: 'This stands in for the question that the phone asks.',
    buttonLabels: ['Deny', 'Allow'],
  });
  localStorage.setItem(PERMISSION_KEY, answer === 'Allow' ? 'granted' : 'denied');
  return getPermissionStatus();
}

function readSchedule() {
  return JSON.parse(localStorage.getItem(SCHEDULE_KEY) ?? '[]');
}

function showNotification({ title, body, data }, onPress) {
  const banner = createElement(
    'button',
    { class: 'stand-in-banner stand-in-notification', 'aria-label': `Notification: ${title}` },
    createElement('small', {}, 'Entente · now'),
    createElement('strong', {}, title),
    createElement('span', {}, body),
  );
  banner.addEventListener('click', () => {
    banner.remove();
    onPress(data);
  });
  showBanner(banner);
}

/** Creates notifications that appear as banners in the page and survive a reload. */
export function createNotifications() {
  const presses = createBufferedEmitter();
  let timer;

  function storeSchedule(schedule) {
    localStorage.setItem(SCHEDULE_KEY, JSON.stringify(schedule));
    clearTimeout(timer);
    if (schedule.length > 0) {
      const delayMs = Math.min(...schedule.map(({ timestamp }) => timestamp)) - Date.now();
      timer = setTimeout(deliverDueNotifications, Math.min(delayMs, MAXIMUM_TIMER_DELAY_MS));
    }
  }

  function deliverDueNotifications() {
    const now = Date.now();
    const schedule = readSchedule();
    if (getPermissionStatus() === 'granted') {
      schedule
        .filter(({ timestamp }) => timestamp <= now)
        .forEach((notification) => showNotification(notification, presses.emit));
    }
    storeSchedule(schedule.filter(({ timestamp }) => timestamp > now));
  }

  const listOthers = (id) => readSchedule().filter((notification) => notification.id !== id);

  storeSchedule(readSchedule());

  return {
    getPermissionStatus: async () => getPermissionStatus(),
    requestPermission: async () =>
      getPermissionStatus() === 'undetermined' ? askPermission() : getPermissionStatus(),
    openSettings: askPermission,
    canScheduleExactAlarms: async () => true,
    async openExactAlarmSettings() {},
    listScheduled: async () => readSchedule(),
    schedule: async (notification) => storeSchedule([...listOthers(notification.id), notification]),
    cancel: async (id) => storeSchedule(listOthers(id)),
    async cancelAll() {
      storeSchedule([]);
      document.querySelectorAll('.stand-in-notification').forEach((banner) => banner.remove());
    },
    subscribeToPresses: presses.subscribe,
  };
}

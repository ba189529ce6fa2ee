import { differenceInCalendarDays } from 'date-fns';

import {
  formatDate,
  formatDayMonth,
  formatMonthYear,
  formatTime,
  parseDate,
} from '../../utils/format';

const KIND_BADGES = {
  automatic: { label: 'Automatic', tone: 'neutral', icon: 'robot-outline' },
  bounce: { label: 'Not delivered', tone: 'danger', icon: 'email-alert-outline' },
  delay: { label: 'Delayed', tone: 'warning', icon: 'clock-outline' },
  bulk: { label: 'Mailing', tone: 'info', icon: 'bullhorn-outline' },
};
const LETTER_BADGE = { label: 'Letter', tone: 'info', icon: 'mailbox-outline' };

export function getSubject(item) {
  return item.subject || '(No subject)';
}

/** Returns the props of the Badge for an item that is not an ordinary e-mail, or null. */
export function getKindBadge(item) {
  return item.channel === 'letter' ? LETTER_BADGE : (KIND_BADGES[item.kind] ?? null);
}

/** Returns who is on the other side of an item that went through `attachNames`. */
export function getCounterpartName(item) {
  const addressName = item.direction === 'in' ? item.fromName || item.from : item.to[0];
  return item.contactName || addressName || item.organizationName || 'Unknown sender';
}

export function getSenderName(item) {
  if (item.direction === 'out') {
    return item.fromName || item.userName || item.from;
  }
  return item.fromName || item.from || getCounterpartName(item);
}

export function listFileAttachments(item) {
  return item.attachments.filter((attachment) => !attachment.isInline);
}

/** "14:30" today, "12 Jan" this year, and "12 Jan 2025" before. */
export function formatListDate(instant, now = new Date()) {
  const date = parseDate(instant);
  if (differenceInCalendarDays(now, date) === 0) {
    return formatTime(date);
  }
  return date.getFullYear() === now.getFullYear() ? formatDayMonth(date) : formatDate(date);
}

export function getPeriodTitle(instant, now = new Date()) {
  const dayCount = differenceInCalendarDays(now, parseDate(instant));
  if (dayCount <= 1) {
    return dayCount === 1 ? 'Yesterday' : 'Today';
  }
  return dayCount < 7 ? 'Last 7 days' : formatMonthYear(instant);
}

export function describeDeliveryStatus({ recipient, action, status }) {
  if (action === 'delayed') {
    return `Delivery to ${recipient} is delayed. The mail server keeps trying.`;
  }
  if (action !== 'failed') {
    return `Delivered to ${recipient}.`;
  }
  return status === '5.2.2'
    ? `Not delivered to ${recipient}: the mailbox is full.`
    : `Not delivered to ${recipient}.`;
}

import {
  addDays,
  addMinutes,
  differenceInCalendarDays,
  isWeekend,
  nextMonday,
  set,
  startOfDay,
} from 'date-fns';

import { formatAge, formatCount, formatTime, parseDate } from '../../utils/format';

const FOLLOW_UP_HOUR = 9;
const DEFAULT_START_STEP_MIN = 30;

export const FOLLOW_UP_OPTIONS = [
  { label: 'Tomorrow', dayCount: 1 },
  { label: '3 days', dayCount: 3 },
  { label: '1 week', dayCount: 7 },
  { label: '1 month', dayCount: 30 },
];

/**
 * Returns the instant at `minuteOfDay` on the local date of `day`. It sets the clock time instead
 * of adding a duration, so 09:00 stays 09:00 across a change of daylight saving time.
 */
export function combineDayAndMinute(day, minuteOfDay) {
  return set(startOfDay(parseDate(day)), {
    hours: Math.floor(minuteOfDay / 60),
    minutes: minuteOfDay % 60,
  });
}

export function getMinuteOfDay(instant) {
  const date = parseDate(instant);
  return date.getHours() * 60 + date.getMinutes();
}

/** Returns the start and the exclusive end of `dayCount` local days, as stored instants. */
export function getDayRange(firstDay, dayCount = 1) {
  const start = startOfDay(parseDate(firstDay));
  return { start: start.toISOString(), end: addDays(start, dayCount).toISOString() };
}

export function getEndDate(activity) {
  return addMinutes(parseDate(activity.startAt), activity.durationMin);
}

/** An open activity is overdue from the day after it was planned. */
export function isOverdue(activity, now = new Date()) {
  return !activity.done && parseDate(activity.startAt) < startOfDay(now);
}

/** "3 days late", or "5 w late" from two weeks on. */
export function formatLateness(activity, now = new Date()) {
  const dayCount = differenceInCalendarDays(now, parseDate(activity.startAt));
  return `${dayCount < 14 ? formatCount(dayCount, 'day') : formatAge(activity.startAt, now)} late`;
}

/** Returns the next half hour after `now`. */
export function getDefaultStart(now = new Date()) {
  const stepCount = Math.floor(getMinuteOfDay(now) / DEFAULT_START_STEP_MIN) + 1;
  return combineDayAndMinute(now, stepCount * DEFAULT_START_STEP_MIN);
}

/** Returns 09:00, `dayCount` days after `now`. Except for tomorrow, a weekend becomes Monday. */
export function getFollowUpStart(dayCount, now = new Date()) {
  const day = addDays(now, dayCount);
  const workingDay = dayCount > 1 && isWeekend(day) ? nextMonday(day) : day;
  return combineDayAndMinute(workingDay, FOLLOW_UP_HOUR * 60);
}

/** "14:30 – 15:30", or "14:30" without a duration. */
export function formatTimeRange(activity) {
  const startTime = formatTime(activity.startAt);
  return activity.durationMin > 0
    ? `${startTime} – ${formatTime(getEndDate(activity))}`
    : startTime;
}

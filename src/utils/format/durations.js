import { differenceInCalendarDays, differenceInMinutes, differenceInMonths } from 'date-fns';

import { parseDate } from './dates';
import { formatCount } from './numbers';

const DAYS_PER_MONTH = 30;
const DAYS_PER_YEAR = 365;
const UNIT_ABBREVIATIONS = { day: 'd', week: 'w', month: 'mo', year: 'yr' };

function selectLargestUnit(dayCount) {
  if (dayCount < 14) {
    return { count: dayCount, unit: 'day' };
  }
  if (dayCount < 2 * DAYS_PER_MONTH) {
    return { count: Math.floor(dayCount / 7), unit: 'week' };
  }
  if (dayCount < DAYS_PER_YEAR) {
    return { count: Math.floor(dayCount / DAYS_PER_MONTH), unit: 'month' };
  }
  return { count: Math.floor(dayCount / DAYS_PER_YEAR), unit: 'year' };
}

/** "45 min", "2 h" or "1 h 30 min" */
export function formatDuration(totalMinutes) {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** The whole months from `start` to `end`: "1 yr 10 mo", "4 yr", or "" below one month. */
export function formatPeriodLength(start, end) {
  const monthCount = Math.max(0, differenceInMonths(parseDate(end), parseDate(start)));
  const years = Math.floor(monthCount / 12);
  const months = monthCount % 12;
  return [years > 0 && `${years} yr`, months > 0 && `${months} mo`].filter(Boolean).join(' ');
}

/** By calendar day: "today", "yesterday", "6 days ago", "4 months ago" or "in 3 weeks". */
export function formatRelativeDay(value, now = new Date()) {
  const dayOffset = differenceInCalendarDays(parseDate(value), now);
  if (Math.abs(dayOffset) <= 1) {
    return ['yesterday', 'today', 'tomorrow'][dayOffset + 1];
  }
  const { count, unit } = selectLargestUnit(Math.abs(dayOffset));
  return dayOffset < 0 ? `${formatCount(count, unit)} ago` : `in ${formatCount(count, unit)}`;
}

/** "just now", "5 min ago" or "3 h ago" within the last day, and formatRelativeDay otherwise. */
export function formatRelativeTime(value, now = new Date()) {
  const elapsedMinutes = differenceInMinutes(now, parseDate(value));
  if (elapsedMinutes < 0 || elapsedMinutes >= 24 * 60) {
    return formatRelativeDay(value, now);
  }
  if (elapsedMinutes === 0) {
    return 'just now';
  }
  return elapsedMinutes < 60
    ? `${elapsedMinutes} min ago`
    : `${Math.floor(elapsedMinutes / 60)} h ago`;
}

/** The time since `value` for the end of a row: "Today", "3 d", "2 w", "4 mo" or "1 yr". */
export function formatAge(value, now = new Date()) {
  const dayCount = differenceInCalendarDays(now, parseDate(value));
  if (dayCount <= 0) {
    return 'Today';
  }
  const { count, unit } = selectLargestUnit(dayCount);
  return `${count} ${UNIT_ABBREVIATIONS[unit]}`;
}

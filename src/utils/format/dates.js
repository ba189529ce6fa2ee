import { differenceInCalendarDays, format, isSameYear, parseISO } from 'date-fns';

// Constructing a formatter is slow on Hermes, so each is created on first use and kept.
function createDateFormatter(options) {
  let formatter;
  return (value) => {
    formatter ??= new Intl.DateTimeFormat(undefined, options);
    return value ? formatter.format(parseDate(value)) : '';
  };
}

/** Accepts a Date, an RFC 3339 instant, or `YYYY-MM-DD`, which becomes local midnight. */
export function parseDate(value) {
  return typeof value === 'string' ? parseISO(value) : value;
}

/** Returns the local calendar date of `value` as `YYYY-MM-DD`. */
export function toDateString(value) {
  return format(parseDate(value), 'yyyy-MM-dd');
}

export function getToday() {
  return toDateString(new Date());
}

/** "12 Jan 2027" */
export const formatDate = createDateFormatter({ day: 'numeric', month: 'short', year: 'numeric' });

/** "12 Jan" */
export const formatDayMonth = createDateFormatter({ day: 'numeric', month: 'short' });

/** "Tue 12 Jan" */
export const formatWeekdayDate = createDateFormatter({
  weekday: 'short',
  day: 'numeric',
  month: 'short',
});

/** "Tuesday 12 January" */
export const formatLongDate = createDateFormatter({
  weekday: 'long',
  day: 'numeric',
  month: 'long',
});

/** "Tuesday" */
export const formatWeekday = createDateFormatter({ weekday: 'long' });

/** "Jan" */
export const formatMonth = createDateFormatter({ month: 'short' });

/** "Jan 2027" */
export const formatMonthYear = createDateFormatter({ month: 'short', year: 'numeric' });

/** "14:30" or "2:30 PM" */
export const formatTime = createDateFormatter({ hour: 'numeric', minute: '2-digit' });

/** "Today", "Tomorrow", "Yesterday", "Tue 12 Jan", or "12 Jan 2025" in another year. */
export function formatDay(value, now = new Date()) {
  if (!value) {
    return '';
  }
  const date = parseDate(value);
  switch (differenceInCalendarDays(date, now)) {
    case 0:
      return 'Today';
    case 1:
      return 'Tomorrow';
    case -1:
      return 'Yesterday';
    default:
      return isSameYear(date, now) ? formatWeekdayDate(date) : formatDate(date);
  }
}

/** "Today, 14:30" or "Tue 12 Jan, 14:30" */
export function formatDateTime(value, now = new Date()) {
  return value ? `${formatDay(value, now)}, ${formatTime(value)}` : '';
}

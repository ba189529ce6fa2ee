import { addDays, differenceInCalendarDays } from 'date-fns';

import { parseDate, toDateString } from '../../../utils/format';

/** Returns the `YYYY-MM-DD` date `dayCount` days after `date`. */
export function shiftDate(date, dayCount) {
  return toDateString(addDays(parseDate(date), dayCount));
}

/** Returns the instant at which `date` begins on this phone. */
export function toDayStart(date) {
  return parseDate(date).toISOString();
}

/** Returns the calendar days from `start` to `end`, each a date or an instant. */
export function countDays(start, end) {
  return differenceInCalendarDays(parseDate(end), parseDate(start));
}

/**
 * Returns the instant to store for a day that the user picked: `now` for today, and otherwise noon,
 * which is the same day in nearly every colleague's time zone.
 */
export function toInstantOnDate(date, now = new Date()) {
  if (date === toDateString(now)) {
    return now.toISOString();
  }
  const noon = parseDate(date);
  noon.setHours(12);
  return noon.toISOString();
}

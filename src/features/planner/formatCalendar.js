import { isSameYear } from 'date-fns';

import { formatMonthYear, formatTime, parseDate } from '../../utils/format';

// Constructing a formatter is slow on Hermes, so each result is kept.
const labelsByKey = new Map();

function getCachedLabel(key, createLabel) {
  if (!labelsByKey.has(key)) {
    labelsByKey.set(key, createLabel());
  }
  return labelsByKey.get(key);
}

/** "14:00", or "2 PM" where the clock has 12 hours. */
export function formatHour(hour) {
  return getCachedLabel(`hour ${hour}`, () =>
    formatTime(new Date(2000, 0, 1, hour)).replace(/:00(?=\s\D)/, ''),
  );
}

/** "T" for a Tuesday. */
export function formatWeekdayInitial(day) {
  const date = parseDate(day);
  return getCachedLabel(`weekday ${date.getDay()}`, () =>
    date.toLocaleDateString(undefined, { weekday: 'narrow' }),
  );
}

/** "January", or "Jan 2026" in another year than that of `today`. */
export function formatMonthTitle(day, today) {
  const date = parseDate(day);
  if (!isSameYear(date, parseDate(today))) {
    return formatMonthYear(date);
  }
  return getCachedLabel(`month ${date.getMonth()}`, () =>
    date.toLocaleDateString(undefined, { month: 'long' }),
  );
}

import { addDays, startOfWeek } from 'date-fns';

import { parseDate, toDateString } from '../../utils/format';

const MONDAY = 1;

export const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

export function shiftDay(day, dayCount) {
  return toDateString(addDays(parseDate(day), dayCount));
}

/** Returns the dates from Monday to Sunday of the week that holds `day`. */
export function listWeekDays(day) {
  const monday = startOfWeek(parseDate(day), { weekStartsOn: MONDAY });
  return Array.from({ length: 7 }, (_, index) => shiftDay(monday, index));
}

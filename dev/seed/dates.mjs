import { addDays, format, isWeekend, parse } from 'date-fns';

/** Returns the local date dayOffset days from today, as YYYY-MM-DD. */
export function getDate(dayOffset) {
  return format(addDays(new Date(), dayOffset), 'yyyy-MM-dd');
}

/** Returns the instant of the local time (HH:mm) dayOffset days from today. */
export function getInstant(dayOffset, time) {
  return parse(time, 'HH:mm', addDays(new Date(), dayOffset)).toISOString();
}

/** Moves a dayOffset that falls in a weekend away from today, to the nearest working day. */
export function skipWeekend(dayOffset) {
  const step = dayOffset < 0 ? -1 : 1;
  return isWeekend(addDays(new Date(), dayOffset)) ? skipWeekend(dayOffset + step) : dayOffset;
}

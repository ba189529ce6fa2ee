import { addBusinessDays, set } from 'date-fns';

/** Returns 9:00 on the next weekday, as an instant. */
export function getNextMorning() {
  const time = { hours: 9, minutes: 0, seconds: 0, milliseconds: 0 };
  return set(addBusinessDays(new Date(), 1), time).toISOString();
}

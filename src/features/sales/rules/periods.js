import {
  addMonths,
  addQuarters,
  addYears,
  endOfMonth,
  endOfQuarter,
  endOfYear,
  startOfMonth,
  startOfQuarter,
  startOfYear,
} from 'date-fns';

import { formatDate, formatMonthYear, parseDate, toDateString } from '../../../utils/format';

const getMonth = (date) => [startOfMonth(date), endOfMonth(date)];
const getQuarter = (date) => [startOfQuarter(date), endOfQuarter(date)];
const getYear = (date) => [startOfYear(date), endOfYear(date)];

export const PERIODS = {
  thisMonth: { label: 'This month', getBounds: getMonth },
  thisQuarter: { label: 'This quarter', getBounds: getQuarter },
  thisYear: { label: 'This year', getBounds: getYear },
  nextQuarter: { label: 'Next quarter', getBounds: (now) => getQuarter(addQuarters(now, 1)) },
  lastMonth: { label: 'Last month', getBounds: (now) => getMonth(addMonths(now, -1)) },
  lastQuarter: { label: 'Last quarter', getBounds: (now) => getQuarter(addQuarters(now, -1)) },
  lastYear: { label: 'Last year', getBounds: (now) => getYear(addYears(now, -1)) },
  lastTwelveMonths: {
    label: 'Last 12 months',
    getBounds: (now) => [startOfMonth(addMonths(now, -11)), endOfMonth(now)],
  },
};

/** Writes a whole month by its name, and any other range by its two dates. */
export function formatRange({ from, to }) {
  const [monthStart, monthEnd] = getMonth(parseDate(from)).map(toDateString);
  return from === monthStart && to === monthEnd
    ? formatMonthYear(from)
    : `${formatDate(from)} – ${formatDate(to)}`;
}

/** Returns `{from, to, label}` for `period`, which is a key of PERIODS or a `{from, to}` range. */
export function resolvePeriod(period, today) {
  if (typeof period !== 'string') {
    return { ...period, label: formatRange(period) };
  }
  const [from, to] = PERIODS[period].getBounds(parseDate(today)).map(toDateString);
  return { from, to, label: PERIODS[period].label };
}

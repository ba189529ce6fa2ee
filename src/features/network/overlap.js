import { formatYears } from './links';

const OPEN_END = '9999-12-31';

// Of an employment without a start date, only its last day is certain.
function toPeriod({ startDate, endDate }, today) {
  const isPast = Boolean(endDate) && endDate <= today;
  return { start: startDate ?? (isPast ? endDate : today), end: isPast ? endDate : OPEN_END };
}

/**
 * Returns the period that two employments have shared up to `today`, or null. `endDate` is null
 * while both go on. Someone who starts on the day that another leaves has not worked with them.
 */
export function findOverlap(firstEmployment, secondEmployment, today) {
  const first = toPeriod(firstEmployment, today);
  const second = toPeriod(secondEmployment, today);
  const start = first.start > second.start ? first.start : second.start;
  if (first.start >= second.end || second.start >= first.end || start > today) {
    return null;
  }
  const end = first.end < second.end ? first.end : second.end;
  return { startDate: start, endDate: end === OPEN_END ? null : end };
}

/** "worked with Bo Smit at Kade, 2020–2025" */
export function describeOverlap({ startDate, endDate }, colleagueName, employerName) {
  return endDate
    ? `worked with ${colleagueName} at ${employerName}, ${formatYears(startDate, endDate)}`
    : `works with ${colleagueName} at ${employerName}`;
}

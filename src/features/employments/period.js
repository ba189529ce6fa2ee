import { formatDate, formatMonthYear, formatPeriodLength, joinParts } from '../../utils/format';

/** Returns 'past' from the end date on, 'upcoming' before the start date, and 'current' between. */
export function getEmploymentStatus({ startDate, endDate }, today) {
  if (endDate && endDate <= today) {
    return 'past';
  }
  return startDate && startDate > today ? 'upcoming' : 'current';
}

/** "Since Mar 2025 · 1 yr 10 mo" or "Jun 2018 – Feb 2025". An import may lack the start date. */
export function describePeriod(employment, today) {
  const { startDate, endDate } = employment;
  if (!startDate) {
    return endDate ? `Until ${formatMonthYear(endDate)}` : 'Start date unknown';
  }
  if (endDate) {
    const [startMonth, endMonth] = [formatMonthYear(startDate), formatMonthYear(endDate)];
    return startMonth === endMonth ? startMonth : `${startMonth} – ${endMonth}`;
  }
  if (getEmploymentStatus(employment, today) === 'upcoming') {
    return `Starts ${formatDate(startDate)}`;
  }
  return joinParts(`Since ${formatMonthYear(startDate)}`, formatPeriodLength(startDate, today));
}

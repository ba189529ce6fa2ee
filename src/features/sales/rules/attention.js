// What about an open sale needs its owner's attention. `sale` is a row of queries/saleRows.js.
import { formatCount, formatDayMonth, formatWeekday } from '../../../utils/format';
import { countDays } from './dates';
import { isOpenStage } from './stages';

export const EXPIRY_WARNING_DAYS = 7;
export const INACTIVITY_DAYS = 30;
export const DEPARTURE_WARNING_DAYS = 90;

function formatNearDay(date, today) {
  const dayCount = countDays(today, date);
  if (dayCount <= 1) {
    return dayCount === 0 ? 'today' : 'tomorrow';
  }
  return dayCount < 7 ? formatWeekday(date) : formatDayMonth(date);
}

/** Returns the badge of the monitor group that `sale` is in, or null when it can wait. */
export function getUrgency(sale, today) {
  const { followUpDate, validUntil } = sale;
  if (!isOpenStage(sale.stage)) {
    return null;
  }
  if (followUpDate && followUpDate < today) {
    const label = `${formatCount(countDays(followUpDate, today), 'day')} late`;
    return { key: 'overdue', label, tone: 'danger', icon: 'clock-alert-outline' };
  }
  if (followUpDate === today) {
    return { key: 'today', label: 'Due today', tone: 'info', icon: 'phone-outline' };
  }
  if (validUntil && validUntil >= today && countDays(today, validUntil) <= EXPIRY_WARNING_DAYS) {
    const label = `Expires ${formatNearDay(validUntil, today)}`;
    return { key: 'expiring', label, tone: 'warning', icon: 'timer-sand' };
  }
  return hasNextStep(sale)
    ? null
    : { key: 'noNextStep', label: 'No next step', tone: 'neutral', icon: 'help-circle-outline' };
}

function hasNextStep(sale) {
  return Boolean(sale.followUpDate || sale.nextActivityAt);
}

/** Returns the flag for a contact whose last employment at the organization ends on `endDate`. */
export function getDepartureFlag({ contactName, organizationName, endDate }, today) {
  if (!endDate || countDays(today, endDate) > DEPARTURE_WARNING_DAYS) {
    return null;
  }
  const hasLeft = endDate <= today;
  return {
    key: 'contactDeparture',
    label: hasLeft ? 'Contact has left' : 'Contact is leaving',
    message: `${contactName} ${hasLeft ? 'left' : 'leaves'} ${organizationName} on ${formatDayMonth(endDate)}.`,
    tone: 'danger',
    icon: 'account-arrow-right-outline',
  };
}

/** Returns the risks of `sale`, the most serious first. */
export function listFlags(sale, today) {
  if (!isOpenStage(sale.stage)) {
    return [];
  }
  const inactiveDays = countDays(sale.lastActivityAt ?? sale.openedAt, today);
  return [
    getDepartureFlag({ ...sale, endDate: sale.contactEndDate }, today),
    sale.expectedClose < today && {
      key: 'closeDatePassed',
      label: 'Close date passed',
      message: `It was expected to close on ${formatDayMonth(sale.expectedClose)}.`,
      tone: 'warning',
      icon: 'calendar-alert-outline',
    },
    sale.validUntil &&
      sale.validUntil < today && {
        key: 'proposalExpired',
        label: 'Proposal expired',
        message: `The proposal expired on ${formatDayMonth(sale.validUntil)}.`,
        tone: 'warning',
        icon: 'timer-sand-complete',
      },
    inactiveDays >= INACTIVITY_DAYS && {
      key: 'inactive',
      label: `No activity in ${inactiveDays} days`,
      message: `Nothing has been logged for ${inactiveDays} days.`,
      tone: 'warning',
      icon: 'sleep',
    },
    !hasNextStep(sale) && {
      key: 'noNextStep',
      label: 'No next step',
      message: 'Nothing is planned yet.',
      tone: 'neutral',
      icon: 'help-circle-outline',
    },
  ].filter(Boolean);
}

/** Returns the urgency and the flags of `sale` as one list without repeats. */
export function listBadges(sale, today) {
  const urgency = getUrgency(sale, today);
  const flags = listFlags(sale, today);
  return urgency && urgency.key !== 'noNextStep' ? [urgency, ...flags] : flags;
}

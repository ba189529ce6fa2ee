import { formatCount, formatDuration, getFirstName } from '../../utils/format';

const MINUTES_PER_DAY = 24 * 60;
const SPOKEN_TYPES = ['call', 'meeting'];

/** "Mira Okafor, Halden Marine", for an activity from selectActivities. */
export function formatRelationNames({ contactName, organizationName }) {
  return [contactName, organizationName].filter(Boolean).join(', ');
}

/** "Call with Mira Okafor" or "Letter to Halden Marine". Null for a task, which needs its own words. */
export function suggestSubject({ type, label }, relationName) {
  if (type === 'task' || !relationName) {
    return null;
  }
  return `${label} ${SPOKEN_TYPES.includes(type) ? 'with' : 'to'} ${relationName}`;
}

/** Returns the owner's first name, or null when the owner is the user `userId`. */
export function getColleagueName({ ownerId, ownerName }, userId) {
  return ownerId !== userId && ownerName ? getFirstName(ownerName) : null;
}

export function joinDetails(...details) {
  return details.filter(Boolean).join(' · ');
}

/** "At the start", "15 min before" or "1 day before" */
export function formatReminder(reminderMin) {
  if (reminderMin === 0) {
    return 'At the start';
  }
  const dayCount = reminderMin / MINUTES_PER_DAY;
  return `${Number.isInteger(dayCount) ? formatCount(dayCount, 'day') : formatDuration(reminderMin)} before`;
}

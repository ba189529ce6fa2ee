import { ACTIVITY_TYPES } from './activityTypes';
import { getFollowUpStart } from './schedule';
import { pickLinks } from './useActivityActions';

/** Returns the fields of the activity that follows `activity` after `dayCount` days. */
export function buildFollowUp(activity, { type, dayCount, relationName }) {
  return {
    ...pickLinks(activity),
    type,
    subject: relationName ? `Follow up with ${relationName}` : 'Follow up',
    startAt: getFollowUpStart(dayCount).toISOString(),
    durationMin: ACTIVITY_TYPES[type].durationMin,
  };
}

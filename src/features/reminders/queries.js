import { subDays } from 'date-fns';

import { defineLocalQuery } from '../../sync';
import {
  ACTIVITY_ENTITIES,
  combineConditions,
  createOwnerCondition,
  OPEN_CONDITION,
  selectActivities,
} from '../activities';

/** Phones cap an app's scheduled notifications, some at 26. */
const MAXIMUM_REMINDER_COUNT = 25;
/** A reminder for an activity without a duration stays due this long after its start. */
const MINIMUM_DUE_MIN = 30;

const REMINDER_TIME = 'unixepoch(activity.start_at) - activity.reminder_min * 60';
const END_TIME = `unixepoch(activity.start_at) + max(activity.duration_min, ${MINIMUM_DUE_MIN}) * 60`;

/**
 * Returns the user's open activities with a reminder: `upcoming`, the nearest ones whose reminder
 * is after `now`, and `due`, those whose reminder has passed and that have not ended.
 */
export const useReminders = defineLocalQuery({
  entities: ACTIVITY_ENTITIES,
  async run(database, { userId, now }) {
    const selectReminders = (timeCondition) =>
      selectActivities(database, {
        ...combineConditions(
          createOwnerCondition([userId]),
          OPEN_CONDITION,
          { where: 'activity.reminder_min IS NOT NULL' },
          { where: 'activity.start_at > ?', parameters: [subDays(now, 1).toISOString()] },
          timeCondition,
        ),
        orderBy: REMINDER_TIME,
        indexName: 'activities_reminder',
        limit: MAXIMUM_REMINDER_COUNT,
      });
    const nowSeconds = Math.floor(now / 1000);
    const [upcoming, due] = await Promise.all([
      selectReminders({ where: `${REMINDER_TIME} > ?`, parameters: [nowSeconds] }),
      selectReminders({
        where: `${REMINDER_TIME} <= ? AND ${END_TIME} > ?`,
        parameters: [nowSeconds, nowSeconds],
      }),
    ]);
    return { upcoming, due };
  },
});

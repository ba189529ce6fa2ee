import { defineLocalPagedQuery, defineLocalQuery } from '../../sync';
import {
  ACTIVITY_ENTITIES,
  combineConditions,
  createOwnerCondition,
  createStartCondition,
  getDayRange,
  selectActivities,
  selectActivityPage,
} from '../activities';
import { shiftDay } from './days';

export const MAXIMUM_ACTIVITIES_PER_DAY = 100;
export const AGENDA_DAY_COUNT = 30;
const MAXIMUM_DURATION_DAYS = 31;
const LONG_CONDITION = { where: 'activity.duration_min > 1440' };

/** Selects the activities that start on `day`, after earlier ones that reach into it. */
async function selectDayActivities(database, day, ownerIds) {
  const selectMatches = (conditions, indexName) =>
    selectActivities(database, {
      ...combineConditions(createOwnerCondition(ownerIds), ...conditions),
      limit: MAXIMUM_ACTIVITIES_PER_DAY,
      indexName,
    });
  const endCondition = {
    where: 'unixepoch(activity.start_at) + activity.duration_min * 60 > unixepoch(?)',
    parameters: [getDayRange(day).start],
  };
  const previousDay = getDayRange(shiftDay(day, -1));
  const earlierDays = {
    start: getDayRange(shiftDay(day, -MAXIMUM_DURATION_DAYS)).start,
    end: previousDay.start,
  };

  const activityLists = await Promise.all([
    selectMatches(
      [createStartCondition(earlierDays), LONG_CONDITION, endCondition],
      'activities_long',
    ),
    selectMatches([createStartCondition(previousDay), endCondition]),
    selectMatches([createStartCondition(getDayRange(day))]),
  ]);
  return activityLists.flat().slice(0, MAXIMUM_ACTIVITIES_PER_DAY);
}

/** Returns the activities of each of `days`, keyed by date. `ownerIds` is null for everyone. */
export const useActivitiesByDay = defineLocalQuery({
  entities: ACTIVITY_ENTITIES,
  async run(database, { days, ownerIds }) {
    const entries = days.map(async (day) => [
      day,
      await selectDayActivities(database, day, ownerIds),
    ]);
    return Object.fromEntries(await Promise.all(entries));
  },
});

/** Returns those of `days` on which an activity starts. */
export const useBusyDays = defineLocalQuery({
  entities: ['activities'],
  async run(database, { days, ownerIds }) {
    const rowsByDayIndex = await Promise.all(
      days.map((day) => {
        const { where, parameters } = combineConditions(
          createOwnerCondition(ownerIds),
          createStartCondition(getDayRange(day)),
        );
        const sql = `SELECT 1 FROM activities AS activity WHERE ${where} LIMIT 1`;
        return database.executeSql(sql, parameters);
      }),
    );
    return days.filter((_day, index) => rowsByDayIndex[index].length > 0);
  },
});

export const useAgenda = defineLocalPagedQuery({
  entities: ACTIVITY_ENTITIES,
  run: (database, { firstDay, ownerIds }, cursor) =>
    selectActivityPage(
      database,
      combineConditions(
        createOwnerCondition(ownerIds),
        createStartCondition(getDayRange(firstDay, AGENDA_DAY_COUNT)),
      ),
      cursor,
    ),
});

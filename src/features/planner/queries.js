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

/** Selects the activities that start on `day`, after those that started earlier and reach into it. */
async function selectDayActivities(database, day, ownerIds) {
  const selectMatches = (...conditions) =>
    selectActivities(database, {
      ...combineConditions(...conditions),
      limit: MAXIMUM_ACTIVITIES_PER_DAY,
    });
  const ownerCondition = createOwnerCondition(ownerIds);
  const endCondition = {
    where: 'unixepoch(activity.start_at) + activity.duration_min * 60 > unixepoch(?)',
    parameters: [getDayRange(day).start],
  };
  const earlierRange = getDayRange(
    shiftDay(day, -MAXIMUM_DURATION_DAYS),
    MAXIMUM_DURATION_DAYS - 1,
  );

  const activityLists = await Promise.all([
    selectMatches(ownerCondition, createLongActivityCondition(earlierRange), endCondition),
    selectMatches(
      ownerCondition,
      createStartCondition(getDayRange(shiftDay(day, -1))),
      endCondition,
    ),
    selectMatches(ownerCondition, createStartCondition(getDayRange(day))),
  ]);
  return activityLists.flat().slice(0, MAXIMUM_ACTIVITIES_PER_DAY);
}

/** The subquery keeps SQLite on the small partial index instead of a month of all activities. */
function createLongActivityCondition({ start, end }) {
  return {
    where: `activity.row_id IN (SELECT row_id FROM activities INDEXED BY activities_long
      WHERE duration_min > 1440 AND start_at >= ? AND start_at < ?)`,
    parameters: [start, end],
  };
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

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

/** Matches what starts on `day`, and what started the day before and runs past midnight. */
function createDayCondition(day, ownerIds) {
  const { start } = getDayRange(day);
  return combineConditions(
    createOwnerCondition(ownerIds),
    createStartCondition(getDayRange(shiftDay(day, -1), 2)),
    {
      where: `activity.start_at >= ?
        OR unixepoch(activity.start_at) + activity.duration_min * 60 > unixepoch(?)`,
      parameters: [start, start],
    },
  );
}

/** Returns the activities of each of `days`, keyed by date. `ownerIds` is null for everyone. */
export const useActivitiesByDay = defineLocalQuery({
  entities: ACTIVITY_ENTITIES,
  async run(database, { days, ownerIds }) {
    const entries = days.map(async (day) => [
      day,
      await selectActivities(database, {
        ...createDayCondition(day, ownerIds),
        limit: MAXIMUM_ACTIVITIES_PER_DAY,
      }),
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

import { defineLocalQuery } from '../../sync';

/** Returns, per step of the card, 1 when the workspace has what the step adds and otherwise 0. */
export const useCompletedSteps = defineLocalQuery({
  entities: ['organizations', 'contacts', 'activities', 'users', 'workspaces'],
  async run(database) {
    const [steps] = await database.executeSql(
      `SELECT EXISTS (SELECT 1 FROM workspaces WHERE data ->> 'city' <> '') AS address,
         EXISTS (SELECT 1 FROM organizations) AS organization,
         EXISTS (SELECT 1 FROM contacts) AS contact,
         EXISTS (SELECT 1 FROM activities) AS activity,
         (SELECT count(*) > 1 FROM users) AS colleague`,
    );
    return steps;
  },
});

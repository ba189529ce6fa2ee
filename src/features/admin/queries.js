import { selectRecords } from '../../database';
import { defineLocalQuery, defineServerQuery } from '../../sync';
import { foldText } from '../../utils/foldText';

function sortByName(records) {
  return records.sort((left, right) => (foldText(left.name) < foldText(right.name) ? -1 : 1));
}

/** `data.items` holds {@link import('../../api/schema').components['schemas']['Invitation']}. */
export const useInvitations = defineServerQuery({
  entities: ['invitations', 'users'],
  request: () => ({ url: '/invitations' }),
  isStored: true,
});

/** Lists the labels, each with its `contactCount` and `organizationCount`. */
export const useLabelsWithCounts = defineLocalQuery({
  entities: ['labels', 'contacts', 'organizations'],
  run: (database) =>
    selectRecords(
      database,
      `SELECT data,
         (SELECT count(*) FROM contact_labels WHERE label_id = labels.id) AS contactCount,
         (SELECT count(*) FROM organization_labels WHERE label_id = labels.id) AS organizationCount
       FROM labels`,
    ).then(sortByName),
});

export const useActivityTypes = defineLocalQuery({
  entities: ['activity-types'],
  run: (database) => selectRecords(database, 'SELECT data FROM activity_types').then(sortByName),
});

/** Counts the relations and the planned activities that a user owns. */
export const useOwnedCounts = defineLocalQuery({
  entities: ['contacts', 'organizations', 'activities'],
  async run(database, userId) {
    const [counts] = await database.executeSql(
      `SELECT (SELECT count(*) FROM contacts WHERE owner_id = ?) AS contactCount,
         (SELECT count(*) FROM organizations WHERE owner_id = ?) AS organizationCount,
         (SELECT count(*) FROM activities WHERE owner_id = ? AND done = 0) AS plannedCount`,
      [userId, userId, userId],
    );
    return counts;
  },
});

/** Lists the active users by name, then the deactivated ones. */
export const useUsers = defineLocalQuery({
  entities: ['users'],
  async run(database) {
    const users = sortByName(await selectRecords(database, 'SELECT data FROM users'));
    return [...users.filter((user) => user.active), ...users.filter((user) => !user.active)];
  },
});

/** Tells whether an amount or a rate on this device is relative to the base currency. */
export const useIsBaseCurrencyInUse = defineLocalQuery({
  entities: ['exchange-rates', 'sales-targets', 'sales', 'products', 'favours'],
  async run(database) {
    const [{ isInUse }] = await database.executeSql(
      `SELECT EXISTS (SELECT 1 FROM exchange_rates)
         OR EXISTS (SELECT 1 FROM sales_targets)
         OR EXISTS (SELECT 1 FROM sales WHERE exchange_rate IS NOT NULL)
         OR EXISTS (SELECT 1 FROM products WHERE CAST(json_extract(data, '$.unitPrice') AS REAL) > 0)
         OR EXISTS (SELECT 1 FROM favours WHERE CAST(value AS REAL) > 0) AS isInUse`,
    );
    return Boolean(isInUse);
  },
});

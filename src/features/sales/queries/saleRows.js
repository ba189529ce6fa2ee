// The SQL fragments from which every list of sales is built.
import { selectRecords } from '../../../database';

export const SALE_ROW_ENTITIES = [
  'sales',
  'organizations',
  'contacts',
  'employments',
  'activities',
  'correspondence',
  'users',
];

export const NEXT_ACTIVITY_SQL = `(SELECT min(start_at) FROM activities INDEXED BY activities_sale
  WHERE sale_id = sales.id AND done = 0)`;

export const LAST_ACTIVITY_SQL = `(SELECT max(instant) FROM (
  SELECT start_at AS instant FROM activities INDEXED BY activities_sale
  WHERE sale_id = sales.id AND done = 1
  UNION ALL
  SELECT sent_at FROM correspondence WHERE sale_id = sales.id AND kind = 'personal'))`;

/** The sale's frozen rate, else the workspace's current one, else null. */
export const RATE_SQL = `coalesce(sales.exchange_rate,
  (SELECT rate FROM exchange_rates WHERE currency = sales.currency))`;

/** Resolves to null until the workspace has synced. */
export async function selectBaseCurrency(database) {
  const [workspace] = await database.executeSql(
    `SELECT data ->> 'currency' AS currency FROM workspaces`,
  );
  return workspace?.currency ?? null;
}

/** Selects the day on which a contact's last employment at the sale's organization ends, or null. */
export function buildEndDateSql(contactIdColumn) {
  return `(SELECT CASE WHEN count(*) = count(end_date) THEN max(end_date) END
    FROM employments INDEXED BY employments_contact
    WHERE contact_id = ${contactIdColumn} AND organization_id = sales.organization_id)`;
}

export const CONTACT_NAME_SQL = `trim(coalesce(contacts.first_name, '') || ' ' || contacts.last_name)`;

/**
 * Returns the sales of `selection`, a statement that selects ids in order, each with the names and
 * dates that rows and flags need. Only the selected page pays for those look-ups.
 */
export async function selectSaleRows(database, selection, parameters) {
  const ids = (await database.executeSql(selection, parameters)).map((row) => row.id);
  return selectSaleRowsByIds(database, ids);
}

export function selectSaleRowsByIds(database, ids) {
  return selectRecords(
    database,
    `SELECT sales.data,
       coalesce(organizations.name, '') AS organizationName,
       coalesce(users.name, '') AS ownerName,
       coalesce(${CONTACT_NAME_SQL}, '') AS contactName,
       coalesce(nullif(contacts.data ->> 'mobilePhone', ''), nullif(contacts.data ->> 'phone', ''),
         organizations.data ->> 'phone', '') AS phoneNumber,
       ${buildEndDateSql('sales.contact_id')} AS contactEndDate,
       ${NEXT_ACTIVITY_SQL} AS nextActivityAt,
       ${LAST_ACTIVITY_SQL} AS lastActivityAt
     FROM json_each(?) AS requested
     CROSS JOIN sales ON sales.id = requested.value
     LEFT JOIN organizations ON organizations.id = sales.organization_id
     LEFT JOIN contacts ON contacts.id = sales.contact_id
     LEFT JOIN users ON users.id = sales.owner_id`,
    [JSON.stringify(ids)],
  );
}

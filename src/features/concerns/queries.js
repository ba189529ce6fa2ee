import { defineLocalQuery } from '../../sync';
import { parseDate } from '../../utils/format';
import { buildConcernTree } from './concernTree';

const IN_IDS = 'IN (SELECT value FROM json_each(?))';

/** Returns `organizationId`, then its parent, and so on to the top of its concern. */
export async function selectAncestorIds(database, organizationId) {
  const rows = await database.executeSql(
    `WITH RECURSIVE ancestor (id, parent_id) AS (
       SELECT id, parent_id FROM organizations WHERE id = ?
       UNION SELECT parent.id, parent.parent_id
       FROM ancestor JOIN organizations AS parent ON parent.id = ancestor.parent_id)
     SELECT id FROM ancestor`,
    [organizationId],
  );
  return rows.map(({ id }) => id);
}

function selectCurrentEmployments(database, organizationIds, today) {
  return database.executeSql(
    `SELECT organization_id AS organizationId, contact_id AS contactId
     FROM employments CROSS JOIN contacts ON contacts.id = contact_id
     WHERE organization_id ${IN_IDS} AND coalesce(start_date <= ?, 1) AND coalesce(end_date > ?, 1)`,
    [JSON.stringify(organizationIds), today, today],
  );
}

/** Returns the open sales, and those won in the year of `today`. */
function selectSales(database, organizationIds, today) {
  return database.executeSql(
    `SELECT organization_id AS organizationId, is_open AS isOpen, data ->> 'amount' AS amount, currency,
       coalesce(exchange_rate, (SELECT rate FROM exchange_rates WHERE currency = sales.currency)) AS rate
     FROM sales INDEXED BY sales_organization
     WHERE organization_id ${IN_IDS} AND (is_open OR (stage = 'won' AND closed_at >= ?))`,
    [JSON.stringify(organizationIds), parseDate(`${today.slice(0, 4)}-01-01`).toISOString()],
  );
}

/** For `{organizationId, today, currency}`, returns the rows of buildConcernTree. */
export const useConcernTree = defineLocalQuery({
  entities: ['organizations', 'employments', 'contacts', 'sales', 'exchange-rates'],
  async run(database, { organizationId, today, currency }) {
    const rootId = (await selectAncestorIds(database, organizationId)).at(-1);
    if (!rootId) {
      return [];
    }
    const members = await database.executeSql(
      `WITH RECURSIVE member (id) AS (
         SELECT ? UNION SELECT child.id FROM member JOIN organizations AS child ON child.parent_id = member.id)
       SELECT id, name, parent_id AS parentId FROM organizations WHERE id IN member ORDER BY +sort_key`,
      [rootId],
    );
    const ids = members.map(({ id }) => id);
    const employments = await selectCurrentEmployments(database, ids, today);
    const sales = await selectSales(database, ids, today);
    return buildConcernTree({ rootId, members, employments, sales, currency });
  },
});

/** For `{organizationId, today}`, returns `{openSaleCount, contactCount}`. */
export const useCoverage = defineLocalQuery({
  entities: ['employments', 'contacts', 'sales'],
  async run(database, { organizationId, today }) {
    const sales = await selectSales(database, [organizationId], today);
    const employments = await selectCurrentEmployments(database, [organizationId], today);
    return {
      openSaleCount: sales.filter((sale) => sale.isOpen).length,
      contactCount: new Set(employments.map(({ contactId }) => contactId)).size,
    };
  },
});

/** Counts what the server does not allow a deleted organization to have. */
export async function countDependents(database, organizationId) {
  const [counts] = await database.executeSql(
    `SELECT
       (SELECT count(*) FROM organizations WHERE parent_id = ?) AS childCount,
       (SELECT count(*) FROM sales WHERE organization_id = ? AND is_open = 1) AS openSaleCount`,
    [organizationId, organizationId],
  );
  return counts;
}

/** Joins `[sql, ...parameters]` conditions with AND; falsy entries are skipped. */
export function joinConditions(conditions) {
  const activeConditions = [['1'], ...conditions.filter(Boolean)];
  return {
    sql: activeConditions.map(([sql]) => `(${sql})`).join(' AND '),
    parameters: activeConditions.flatMap(([, ...parameters]) => parameters),
  };
}

/**
 * Records the queries that the app runs on `platform`; call it before the app starts. Returns
 * `listPlanSteps(sqlPattern)`, which resolves to SQLite's plan for each recorded query that matches.
 */
export function recordQueryPlans(platform) {
  const { openDatabase } = platform.sqlite;
  const parametersBySql = new Map();
  let database;

  platform.sqlite.openDatabase = async (fileName) => {
    database = await openDatabase(fileName);
    return {
      ...database,
      executeSql(sql, parameters) {
        parametersBySql.set(sql, parameters);
        return database.executeSql(sql, parameters);
      },
    };
  };

  return async function listPlanSteps(sqlPattern) {
    const plans = await Promise.all(
      [...parametersBySql]
        .filter(([sql]) => sqlPattern.test(sql))
        .map(([sql, parameters]) => database.executeSql(`EXPLAIN QUERY PLAN ${sql}`, parameters)),
    );
    return plans.flat().map((step) => step.detail);
  };
}

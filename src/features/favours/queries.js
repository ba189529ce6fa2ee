import { selectRecords } from '../../database';
import { defineLocalPagedQuery, defineLocalQuery } from '../../sync';
import { calculateBalance } from './balance';

const PAGE_SIZE = 50;
const AFTER_EVERY_DATE = '9999-99';
const ENTITIES = ['favours', 'contacts', 'employments'];

// A favour counts for the organizations where its contact worked on its date.
const WORKED_AT_ORGANIZATION = `favour.contact_id IN (
    SELECT contact_id FROM employments WHERE organization_id = ?)
  AND EXISTS (
    SELECT 1 FROM employments AS employment INDEXED BY employments_contact
    WHERE employment.contact_id = favour.contact_id AND employment.organization_id = ?
      AND favour.date BETWEEN coalesce(employment.start_date, '') AND coalesce(employment.end_date, '9999'))`;

/** Returns the FROM and WHERE clauses for a scope of `{contactId, organizationId, year}`. */
function buildSource({ contactId, organizationId, year }) {
  const conditions = [
    contactId && ['favour.contact_id = ?', contactId],
    organizationId && [WORKED_AT_ORGANIZATION, organizationId, organizationId],
    year && ['favour.date BETWEEN ? AND ?', `${year}-01-01`, `${year}-12-31`],
  ].filter(Boolean);
  return {
    sql: `FROM favours AS favour CROSS JOIN contacts AS contact ON contact.id = favour.contact_id
      WHERE ${conditions.map(([condition]) => condition).join(' AND ') || 'true'}`,
    parameters: conditions.flatMap(([, ...parameters]) => parameters),
  };
}

export const useFavours = defineLocalPagedQuery({
  entities: ENTITIES,
  async run(database, scope, cursor) {
    const offset = cursor ?? 0;
    const { sql, parameters } = buildSource(scope);
    const favours = await selectRecords(
      database,
      `SELECT favour.data, trim(contact.first_name || ' ' || contact.last_name) AS contactName
       ${sql} ORDER BY favour.date DESC, favour.row_id DESC LIMIT ? OFFSET ?`,
      [...parameters, PAGE_SIZE + 1, offset],
    );
    return {
      items: favours.slice(0, PAGE_SIZE),
      nextCursor: favours.length > PAGE_SIZE ? offset + PAGE_SIZE : null,
    };
  },
});

export const useFavourBalance = defineLocalQuery({
  entities: ENTITIES,
  async run(database, scope) {
    const { sql, parameters } = buildSource(scope);
    // SQLite would add the values as floating-point numbers.
    return calculateBalance(
      await database.executeSql(`SELECT favour.direction, favour.value ${sql}`, parameters),
    );
  },
});

/** Returns the years with a favour in the scope, latest first. */
export const useFavourYears = defineLocalQuery({
  entities: ENTITIES,
  async run(database, scope) {
    const { sql, parameters } = buildSource(scope);
    const years = [];
    // One look-up in the index per year, instead of a pass over every favour.
    for (;;) {
      const [latest] = await database.executeSql(
        `SELECT substr(favour.date, 1, 4) AS year ${sql} AND favour.date < ?
         ORDER BY favour.date DESC LIMIT 1`,
        [...parameters, years.at(-1) ?? AFTER_EVERY_DATE],
      );
      if (!latest) {
        return years;
      }
      years.push(latest.year);
    }
  },
});

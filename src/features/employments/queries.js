import { selectRecords } from '../../database';
import { defineLocalPagedQuery, defineLocalQuery } from '../../sync';

const PAGE_SIZE = 50;

/**
 * For `{contactId, today}`, returns the contact's employments with `organizationName`: the primary
 * one, the other open ones, and then the past ones, latest first.
 */
export const useContactEmployments = defineLocalQuery({
  entities: ['employments', 'organizations'],
  run: (database, { contactId, today }) =>
    selectRecords(
      database,
      `SELECT employment.data, organization.name AS organizationName
       FROM employments AS employment
       JOIN organizations AS organization ON organization.id = employment.organization_id
       WHERE employment.contact_id = ?
       ORDER BY CASE WHEN end_date <= ? THEN end_date END DESC NULLS FIRST,
         is_primary DESC, start_date DESC`,
      [contactId, today],
    ),
});

// An employment is past from its end date on, but still counts on that date in a look back.
const PERIOD_CONDITIONS = {
  current: '(end_date IS NULL OR end_date > reference.date)',
  former: 'end_date <= reference.date',
  onDate: `(start_date IS NULL OR start_date <= reference.date)
    AND (end_date IS NULL OR end_date >= reference.date)`,
};

function buildStaffSource(period) {
  return `FROM (SELECT ? AS date) AS reference
    CROSS JOIN employments AS employment
    CROSS JOIN contacts AS contact ON contact.id = employment.contact_id
    WHERE employment.organization_id = ? AND ${PERIOD_CONDITIONS[period]}`;
}

/** For `{organizationId, period, date}`, pages the employments there, each with its `contact`. */
export const useOrganizationStaff = defineLocalPagedQuery({
  entities: ['employments', 'contacts'],
  async run(database, { organizationId, period, date }, cursor) {
    const offset = cursor ?? 0;
    const rows = await selectRecords(
      database,
      `SELECT employment.data, contact.first_name AS firstName, contact.last_name AS lastName
       ${buildStaffSource(period)}
       ORDER BY ${period === 'former' ? 'end_date DESC,' : ''} contact.sort_key, employment.id
       LIMIT ? OFFSET ?`,
      [date, organizationId, PAGE_SIZE, offset],
    );
    return {
      items: rows.map(({ firstName, lastName, ...employment }) => ({
        ...employment,
        contact: { id: employment.contactId, firstName, lastName },
      })),
      nextCursor: rows.length === PAGE_SIZE ? offset + PAGE_SIZE : null,
    };
  },
});

/** For `{organizationId, period, date}`, counts the people among those employments. */
export const useStaffCount = defineLocalQuery({
  entities: ['employments', 'contacts'],
  async run(database, { organizationId, period, date }) {
    const [{ contactCount }] = await database.executeSql(
      `SELECT count(DISTINCT contact.id) AS contactCount ${buildStaffSource(period)}`,
      [date, organizationId],
    );
    return contactCount;
  },
});

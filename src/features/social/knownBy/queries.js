import { selectRecords } from '../../../database';
import { defineLocalQuery } from '../../../sync';
import { getToday } from '../../../utils/format';

/** For a contact's id, returns its acquaintances with `userName`, longest known first. */
export const useAcquaintances = defineLocalQuery({
  entities: ['acquaintances', 'users'],
  run: (database, contactId) =>
    selectRecords(
      database,
      `SELECT acquaintance.data, colleague.name AS userName
       FROM acquaintances AS acquaintance
       CROSS JOIN users AS colleague ON colleague.id = acquaintance.user_id AND colleague.active
       WHERE acquaintance.contact_id = ?
       ORDER BY acquaintance.since NULLS LAST, colleague.name`,
      [contactId],
    ),
});

/**
 * For an organization's id, returns the colleagues who know a current employee, each as
 * `{id, name, contacts}`, best connected first.
 */
export const useColleaguesWithContacts = defineLocalQuery({
  entities: ['acquaintances', 'contacts', 'employments', 'users'],
  async run(database, organizationId) {
    const rows = await database.executeSql(
      `SELECT colleague.id AS userId, colleague.name AS userName, acquaintance.since,
         contact.id, contact.first_name AS firstName, contact.last_name AS lastName,
         employment.role_title AS roleTitle
       FROM employments AS employment
       CROSS JOIN acquaintances AS acquaintance ON acquaintance.contact_id = employment.contact_id
       CROSS JOIN contacts AS contact ON contact.id = employment.contact_id
       CROSS JOIN users AS colleague ON colleague.id = acquaintance.user_id AND colleague.active
       WHERE employment.organization_id = ?
         AND (employment.end_date IS NULL OR employment.end_date > ?)
       GROUP BY colleague.id, contact.id
       ORDER BY colleague.name, contact.sort_key`,
      [organizationId, getToday()],
    );
    const colleagues = new Map();
    for (const { userId, userName, ...contact } of rows) {
      if (!colleagues.has(userId)) {
        colleagues.set(userId, { id: userId, name: userName, contacts: [] });
      }
      colleagues.get(userId).contacts.push(contact);
    }
    return [...colleagues.values()].sort(
      (left, right) => right.contacts.length - left.contacts.length,
    );
  },
});

import { attachPositions } from '../../../components';
import { selectRecords, selectRecordsByIds } from '../../../database';
import { defineLocalPagedQuery } from '../../../sync';
import { foldText } from '../../../utils/foldText';
import { getToday } from '../../../utils/format';

const PAGE_SIZE = 30;

function buildScopeCondition({ contactId, userId }) {
  if (contactId) {
    return { sql: 'suggestion.contact_id = ?', parameters: [contactId] };
  }
  if (userId) {
    const sql = `(contact.owner_id = ?
      OR EXISTS (SELECT 1 FROM acquaintances WHERE contact_id = contact.id AND user_id = ?))`;
    return { sql, parameters: [userId, userId] };
  }
  return { sql: 'TRUE', parameters: [] };
}

/**
 * Pages the open suggestions, each with its `contact` and that contact's `position`. The argument
 * is `{contactId}`, or `{userId}` for the contacts that the user owns or knows; null is everyone.
 * A suggestion whose job someone has entered by hand is left out.
 */
export const useJobSuggestions = defineLocalPagedQuery({
  entities: ['job-suggestions', 'acquaintances', 'contacts', 'employments', 'organizations'],
  async run(database, scope, cursor) {
    const offset = cursor ?? 0;
    const condition = buildScopeCondition(scope);
    const suggestions = await selectRecords(
      database,
      `SELECT suggestion.data FROM job_suggestions AS suggestion
       CROSS JOIN contacts AS contact ON contact.id = suggestion.contact_id
       WHERE suggestion.status = 'open' AND ${condition.sql} AND NOT EXISTS (
         SELECT 1 FROM employments AS employment
         CROSS JOIN organizations AS employer ON employer.id = employment.organization_id
         WHERE employment.contact_id = contact.id
           AND (employment.end_date IS NULL
             OR employment.end_date >= date(suggestion.data ->> 'createdAt'))
           AND employment.role_title = suggestion.data ->> 'position' COLLATE NOCASE
           AND (employer.id = suggestion.data ->> 'organizationId'
             OR employer.name = suggestion.data ->> 'company' COLLATE NOCASE))
       ORDER BY suggestion.created_at DESC, suggestion.id DESC LIMIT ? OFFSET ?`,
      [...condition.parameters, PAGE_SIZE, offset],
    );
    const contactIds = suggestions.map((suggestion) => suggestion.contactId);
    const contacts = await attachPositions(
      database,
      await selectRecordsByIds(database, 'contacts', contactIds),
    );
    return {
      items: suggestions
        .map((suggestion) => ({
          ...suggestion,
          contact: contacts.find(({ id }) => id === suggestion.contactId),
        }))
        .filter((suggestion) => suggestion.contact),
      nextCursor: suggestions.length === PAGE_SIZE ? offset + PAGE_SIZE : null,
    };
  },
});

/** Returns the id of the suggested employer, which may have been added since the import, or null. */
export async function selectEmployerId(database, { organizationId, company }) {
  const [row] = await database.executeSql(
    'SELECT id FROM organizations WHERE id = ? OR sort_key = ? ORDER BY id IS ? DESC LIMIT 1',
    [organizationId, foldText(company), organizationId],
  );
  return row?.id ?? null;
}

/** Returns the id of the contact's current employment at an organization, or null. */
export async function selectCurrentEmploymentId(database, contactId, organizationId) {
  const [row] = await database.executeSql(
    `SELECT id FROM employments
     WHERE contact_id = ? AND organization_id = ? AND (end_date IS NULL OR end_date > ?)
     ORDER BY is_primary DESC LIMIT 1`,
    [contactId, organizationId, getToday()],
  );
  return row?.id ?? null;
}

import { selectRecords } from '../../database';

const PAGE_SIZE = 50;

/** The entities that selectActivities reads. */
export const ACTIVITY_ENTITIES = [
  'activities',
  'activity-types',
  'contacts',
  'organizations',
  'users',
];

/**
 * Selects activities with the names that a row shows: contactName, organizationName, ownerName,
 * customTypeName and customTypeIcon. `where` and `orderBy` call the table `activity`.
 * `indexName` selects a partial index that SQLite would pass over.
 */
export function selectActivities(
  database,
  { where, parameters, orderBy = 'activity.start_at', limit, offset = 0, indexName },
) {
  return selectRecords(
    database,
    `SELECT activity.data,
       trim(coalesce(contact.first_name, '') || ' ' || contact.last_name) AS contactName,
       organization.name AS organizationName,
       owner.name AS ownerName,
       custom_type.name AS customTypeName,
       json_extract(custom_type.data, '$.icon') AS customTypeIcon
     FROM activities AS activity ${indexName ? `INDEXED BY ${indexName}` : ''}
     LEFT JOIN contacts AS contact ON contact.id = activity.contact_id
     LEFT JOIN organizations AS organization ON organization.id = activity.organization_id
     LEFT JOIN users AS owner ON owner.id = activity.owner_id
     LEFT JOIN activity_types AS custom_type
       ON custom_type.id = json_extract(activity.data, '$.customTypeId')
     WHERE ${where}
     ORDER BY ${orderBy}
     LIMIT ? OFFSET ?`,
    [...parameters, limit, offset],
  );
}

/** Selects one page for defineLocalPagedQuery; the cursor is an offset. */
export async function selectActivityPage(database, options, cursor) {
  const offset = cursor ?? 0;
  const rows = await selectActivities(database, { ...options, limit: PAGE_SIZE + 1, offset });
  return {
    items: rows.slice(0, PAGE_SIZE),
    nextCursor: rows.length > PAGE_SIZE ? offset + PAGE_SIZE : null,
  };
}

/** Joins `{where, parameters}` conditions with AND, skipping falsy ones. */
export function combineConditions(...conditions) {
  const presentConditions = conditions.filter(Boolean);
  return {
    where: presentConditions.map(({ where }) => `(${where})`).join(' AND '),
    parameters: presentConditions.flatMap(({ parameters = [] }) => parameters),
  };
}

export const OPEN_CONDITION = { where: 'activity.done = 0' };

export function createStartCondition({ start, end }) {
  return { where: 'activity.start_at >= ? AND activity.start_at < ?', parameters: [start, end] };
}

/** Returns no condition for a null `ownerIds`, which stands for everyone. */
export function createOwnerCondition(ownerIds) {
  return (
    ownerIds && {
      where: `activity.owner_id IN (${ownerIds.map(() => '?').join(', ')})`,
      parameters: ownerIds,
    }
  );
}

/** Matches the activities of a sale, else of a contact (as attendee too), else of an organization. */
export function createLinkCondition({ saleId, contactId, organizationId }) {
  if (saleId) {
    return { where: 'activity.sale_id = ?', parameters: [saleId] };
  }
  if (contactId) {
    return {
      where: `activity.id IN (
        SELECT id FROM activities WHERE contact_id = ?
        UNION SELECT activity_id FROM activity_attendees WHERE contact_id = ?)`,
      parameters: [contactId, contactId],
    };
  }
  return { where: 'activity.organization_id = ?', parameters: [organizationId] };
}

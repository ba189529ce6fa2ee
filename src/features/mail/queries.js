import { getContactName } from '../../components';
import { selectRecords, selectRecordsByIds } from '../../database';
import {
  defineLocalPagedQuery,
  defineLocalQuery,
  defineServerPagedQuery,
  defineServerQuery,
} from '../../sync';
import { joinConditions } from '../../utils/joinConditions';

/** @typedef {import('../../api/schema').components['schemas']['Correspondence']} Correspondence */

const PAGE_SIZE = 40;
const NAMED_ENTITIES = ['correspondence', 'contacts', 'organizations', 'users'];

async function loadNames(database, entity, ids, getName) {
  const records = await selectRecordsByIds(database, entity, [...new Set(ids.filter(Boolean))]);
  return new Map(records.map((record) => [record.id, getName(record)]));
}

/**
 * Adds `contactName`, `organizationName` and `userName` to each item.
 *
 * @param {Correspondence[]} items
 */
async function attachNames(database, items) {
  const listIds = (fieldName) => items.map((item) => item[fieldName]);
  const getName = (record) => record.name;
  const contactNames = await loadNames(database, 'contacts', listIds('contactId'), getContactName);
  const organizationNames = await loadNames(
    database,
    'organizations',
    listIds('organizationId'),
    getName,
  );
  const userNames = await loadNames(database, 'users', listIds('userId'), getName);
  return items.map((item) => ({
    ...item,
    contactName: contactNames.get(item.contactId) ?? '',
    organizationName: organizationNames.get(item.organizationId) ?? '',
    userName: userNames.get(item.userId) ?? '',
  }));
}

const useAttachedNames = defineLocalQuery({ entities: ['contacts'], run: attachNames });

/** Returns `items`, such as the results of a server search, with their cached names. */
export function useItemsWithNames(items) {
  return useAttachedNames(items).currentData ?? items;
}

/** Returns the conditions that select the archived items of a list, for the table `alias`. */
function buildScope(alias, { contactId, organizationId, saleId, userId, channel }) {
  return [
    [`${alias}.status = 'archived'`],
    contactId && [
      `EXISTS (SELECT 1 FROM correspondence_contacts
        WHERE contact_id = ? AND correspondence_id = ${alias}.id)`,
      contactId,
    ],
    organizationId && [`${alias}.organization_id = ?`, organizationId],
    saleId && [`${alias}.sale_id = ?`, saleId],
    userId && [`${alias}.user_id = ?`, userId],
    channel && [`${alias}.channel = ?`, channel],
  ];
}

function getNextCursor(items) {
  const lastItem = items[PAGE_SIZE - 1];
  return lastItem && { sentAt: new Date(lastItem.sentAt).toISOString(), id: lastItem.id };
}

/** Returns the SQL and parameters that select one page of `useThreads`. */
function buildThreadQuery(filter, cursor) {
  const later = joinConditions([
    ['later.thread_id = item.thread_id AND (later.sent_at, later.id) > (item.sent_at, item.id)'],
    // An automatic reply neither answers a mail nor asks for an answer.
    filter.lastDirection && [`later.kind = 'personal'`],
    ...buildScope('later', filter),
  ]);
  const { sql, parameters } = joinConditions([
    ...buildScope('item', filter),
    filter.lastDirection && [
      `item.direction = ? AND item.kind = 'personal' AND +item.channel = 'email'`,
      filter.lastDirection,
    ],
    cursor && ['(item.sent_at, item.id) < (?, ?)', cursor.sentAt, cursor.id],
    [
      `NOT EXISTS (SELECT 1 FROM correspondence AS later INDEXED BY correspondence_thread
        WHERE ${later.sql})`,
      ...later.parameters,
    ],
  ]);
  // CROSS JOIN makes SQLite start from the contact's few messages.
  const source = filter.contactId
    ? `correspondence_contacts AS link CROSS JOIN correspondence AS item
       ON link.contact_id = ? AND item.id = link.correspondence_id`
    : 'correspondence AS item';
  return [
    `SELECT item.data, (SELECT count(*) FROM correspondence INDEXED BY correspondence_thread
        WHERE thread_id = item.thread_id AND status <> 'dismissed') AS messageCount
     FROM ${source} WHERE ${sql} ORDER BY item.sent_at DESC, item.id DESC LIMIT ${PAGE_SIZE}`,
    filter.contactId ? [filter.contactId, ...parameters] : parameters,
  ];
}

/**
 * Lists threads as their newest item, with `messageCount`. The filter has any of `contactId`,
 * `organizationId`, `saleId`, `userId`, `channel` and `lastDirection`.
 */
export const useThreads = defineLocalPagedQuery({
  entities: NAMED_ENTITIES,
  async run(database, filter, cursor) {
    const items = await selectRecords(database, ...buildThreadQuery(filter, cursor));
    return { items: await attachNames(database, items), nextCursor: getNextCursor(items) };
  },
});

function buildLinkCondition({ saleId, contactId, organizationId }) {
  if (saleId) {
    return [`sale_id = ? AND status = 'archived'`, saleId];
  }
  if (contactId) {
    // The plus sign keeps SQLite from scanning the index of statuses.
    return [
      `id IN (SELECT correspondence_id FROM correspondence_contacts WHERE contact_id = ?)
       AND +status = 'archived'`,
      contactId,
    ];
  }
  return [`organization_id = ? AND status = 'archived'`, organizationId];
}

/**
 * Returns `{sql, parameters}` that select `id` and `sent_at` of the one-to-one correspondence of a
 * sale, else of a contact, else of an organization.
 */
export function buildPersonalMailSelection(links) {
  const { sql, parameters } = joinConditions([buildLinkCondition(links), [`kind = 'personal'`]]);
  return { sql: `SELECT id, sent_at FROM correspondence WHERE ${sql}`, parameters };
}

export async function selectMailByIds(database, ids) {
  return attachNames(database, await selectRecordsByIds(database, 'correspondence', ids));
}

/** Returns the items of the thread of the item `id`, oldest first. */
export const useThread = defineLocalQuery({
  entities: NAMED_ENTITIES,
  async run(database, id) {
    const items = await selectRecords(
      database,
      `SELECT data FROM correspondence
       WHERE thread_id = (SELECT thread_id FROM correspondence WHERE id = ?)
         AND (status <> 'dismissed' OR id = ?)
       ORDER BY sent_at, id`,
      [id, id],
    );
    return attachNames(database, items);
  },
});

export const useReviewItems = defineLocalPagedQuery({
  entities: ['correspondence'],
  async run(database, _argument, cursor) {
    const { sql, parameters } = joinConditions([
      [`status = 'review'`],
      cursor && ['(sent_at, id) < (?, ?)', cursor.sentAt, cursor.id],
    ]);
    const items = await selectRecords(
      database,
      `SELECT data FROM correspondence WHERE ${sql} ORDER BY sent_at DESC, id DESC LIMIT ${PAGE_SIZE}`,
      parameters,
    );
    return { items, nextCursor: getNextCursor(items) };
  },
});

export const useReviewCount = defineLocalQuery({
  entities: ['correspondence'],
  async run(database) {
    const [{ itemCount }] = await database.executeSql(
      `SELECT count(*) AS itemCount FROM correspondence WHERE status = 'review'`,
    );
    return itemCount;
  },
});

/** Returns the contacts whose main address is among `emails`, in that order. */
export function selectContactsByEmails(database, emails) {
  return selectRecords(
    database,
    `SELECT contacts.data FROM json_each(?) AS requested
     CROSS JOIN contacts ON contacts.email_key = lower(requested.value)`,
    [JSON.stringify(emails)],
  );
}

export const useContactsByEmails = defineLocalQuery({
  entities: ['contacts'],
  run: selectContactsByEmails,
});

/** Returns the flags of those of `emails` that have bounced. */
export const useBounces = defineLocalQuery({
  entities: ['bounces'],
  run: (database, emails) =>
    selectRecords(
      database,
      'SELECT data FROM bounces WHERE email IN (SELECT lower(value) FROM json_each(?))',
      [JSON.stringify(emails)],
    ),
});

/** Lists the sales of an organization, and the sale `includedId`, as options. */
export const useSaleOptions = defineLocalQuery({
  entities: ['sales'],
  run: (database, { organizationId, includedId }) =>
    database.executeSql(
      `SELECT id AS value, title AS label FROM sales WHERE organization_id = ? OR id = ?
       ORDER BY is_open DESC, sort_key`,
      [organizationId, includedId],
    ),
});

/** Reads the text and HTML of an item, or of its attached message, and keeps it for offline use. */
export const useMailContent = defineServerQuery({
  entities: ({ isEditable }) => (isEditable ? ['correspondence'] : []),
  isStored: true,
  request: ({ id, attachmentId }) => ({
    url: `/correspondence/${id}/content`,
    params: { attachmentId },
  }),
});

/** Lists the matches of `search`, or the mailings of `bulkContactId`, newest first. */
export const useMailSearch = defineServerPagedQuery({
  entities: ['correspondence'],
  request: ({ search = '', bulkContactId }, cursor) => ({
    url: '/correspondence',
    params: { search, bulkContactId, cursor, limit: PAGE_SIZE },
  }),
});

export const useMailboxSettings = defineServerQuery({
  entities: ['mailboxes'],
  request: () => ({ url: '/mailboxes' }),
});

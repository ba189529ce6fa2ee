import { selectRecords } from '../../database';
import { defineLocalPagedQuery, defineLocalQuery } from '../../sync';

const PAGE_SIZE = 50;

/** Lists the user's notifications, newest first. */
export const useNotifications = defineLocalPagedQuery({
  entities: ['notifications'],
  async run(database, { isUnreadOnly }, cursor) {
    const conditions = [
      isUnreadOnly ? 'read_at IS NULL' : 'TRUE',
      cursor ? '(created_at, id) < (?, ?)' : 'TRUE',
    ];
    const items = await selectRecords(
      database,
      `SELECT data FROM notifications WHERE ${conditions.join(' AND ')}
       ORDER BY created_at DESC, id DESC LIMIT ?`,
      [...(cursor ? [cursor.createdAt, cursor.id] : []), PAGE_SIZE],
    );
    const lastItem = items[PAGE_SIZE - 1];
    return { items, nextCursor: lastItem && { createdAt: lastItem.createdAt, id: lastItem.id } };
  },
});

export const useUnreadCount = defineLocalQuery({
  entities: ['notifications'],
  async run(database) {
    const [{ unreadCount }] = await database.executeSql(
      'SELECT count(*) AS unreadCount FROM notifications WHERE read_at IS NULL',
    );
    return unreadCount;
  },
});

export async function selectUnreadIds(database) {
  const rows = await database.executeSql('SELECT id FROM notifications WHERE read_at IS NULL');
  return rows.map((row) => row.id);
}

import { showErrorToast } from '../../components';
import { useAccount } from '../../sync';
import { formatCount } from '../../utils/format';
import { selectUnreadIds } from './queries';

const MAX_IDS_PER_REQUEST = 500;

/** Returns `markRead(ids)` and `markAllRead()`. Both work offline and show a failure as a toast. */
export function useMarkRead() {
  const { database, recordWriter } = useAccount();

  async function enqueueMarkRead(allIds) {
    const fields = { readAt: new Date().toISOString() };
    for (let index = 0; index < allIds.length; index += MAX_IDS_PER_REQUEST) {
      const ids = allIds.slice(index, index + MAX_IDS_PER_REQUEST);
      await recordWriter.runAction({
        title: `Mark ${formatCount(ids.length, 'notification')} as read`,
        path: '/notifications/mark-read',
        body: { ids },
        effects: ids.map((id) => ({ entity: 'notifications', id, type: 'update', fields })),
      });
    }
  }

  return {
    markRead: (ids) => enqueueMarkRead(ids).catch(showErrorToast),
    markAllRead: () => selectUnreadIds(database).then(enqueueMarkRead).catch(showErrorToast),
  };
}

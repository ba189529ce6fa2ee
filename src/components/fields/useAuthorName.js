import { useAllRecords } from '../../sync';

/** Returns the name of the user who made a change. A null `userId` is the server itself. */
export function useAuthorName(userId) {
  const user = useAllRecords('users').find(({ id }) => id === userId);
  // Users are never deleted, so a missing one is still loading.
  return userId ? (user?.name ?? '…') : 'Entente';
}

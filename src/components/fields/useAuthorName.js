import { useRecord } from '../../sync';

/** Returns the name of the user who made a change. A null `userId` is the server itself. */
export function useAuthorName(userId) {
  const { data: user } = useRecord('users', userId);
  return userId ? (user?.name ?? 'Someone') : 'Entente';
}

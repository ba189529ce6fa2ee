import { useAllRecords } from '../../../sync';

/** Returns `getUserName(id)`, which also knows deactivated users. */
export function useUserNames() {
  const users = useAllRecords('users');
  return (id) => users.find((user) => user.id === id)?.name ?? 'A colleague';
}

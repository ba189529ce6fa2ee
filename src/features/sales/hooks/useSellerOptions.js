import { useUserOptions } from '../../../components';
import { useAllRecords } from '../../../sync';

/** Returns the users who can own a sale, and the user `includedUserId` in any case, as options. */
export function useSellerOptions(includedUserId) {
  const users = useAllRecords('users');
  const isInMarketing = (id) => users.some((user) => user.id === id && user.role === 'marketing');
  return useUserOptions(includedUserId).filter(
    ({ value }) => value === includedUserId || !isInMarketing(value),
  );
}

import { useCallback, useState } from 'react';

import { useAccount } from './SessionContext';

/** Returns the `refreshing` and `onRefresh` props of a list that syncs when pulled down. */
export function useRefresh() {
  const { synchronize } = useAccount();
  const [refreshing, setRefreshing] = useState(false);

  const onRefresh = useCallback(async () => {
    setRefreshing(true);
    await synchronize();
    setRefreshing(false);
  }, [synchronize]);

  return { refreshing, onRefresh };
}

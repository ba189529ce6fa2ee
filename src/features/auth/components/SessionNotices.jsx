import { useEffect, useState } from 'react';

import { showErrorToast } from '../../../components';
import { Banner, ListRow, RowGroup } from '../../../design-system';
import { usePlatform } from '../../../platform';
import { useSession, useSessionActions } from '../../../sync';

const END_MESSAGES = {
  expired: 'Your session has expired. Sign in again; changes that haven’t synced are kept.',
  revoked: 'This phone was signed out, and its saved data has been removed.',
};

/** Says why the user is signed out or cannot sign in, and offers an expired session's data. */
export function SessionNotices() {
  const { connectivity } = usePlatform();
  const { endReason, user } = useSession();
  const { openSavedData } = useSessionActions();
  const [isOnline, setIsOnline] = useState(true);

  useEffect(() => connectivity.subscribe(setIsOnline), [connectivity]);

  return (
    <>
      {isOnline ? null : (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          message="You’re offline. Signing in needs a connection."
        />
      )}
      {endReason ? <Banner message={END_MESSAGES[endReason]} /> : null}
      {user ? (
        <RowGroup>
          <ListRow
            icon="cellphone-lock"
            tone="primary"
            title="View saved data"
            subtitle={`Read-only, as ${user.name}`}
            showChevron
            onPress={() => openSavedData().catch(showErrorToast)}
          />
        </RowGroup>
      ) : null}
    </>
  );
}

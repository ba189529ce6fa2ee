import { Banner } from '../design-system';
import { useIsOnline } from '../sync';

/** Shows `message` while the phone is offline, on a screen whose action needs the server. */
export function OfflineNotice({ message, style }) {
  return useIsOnline() ? null : (
    <Banner tone="warning" icon="cloud-off-outline" message={message} style={style} />
  );
}

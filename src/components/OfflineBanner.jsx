import { useNavigation } from '@react-navigation/native';

import { Banner } from '../design-system';
import {
  useAccount,
  useIsOnline,
  useIsReadOnly,
  useOutbox,
  usePullError,
  useSessionActions,
} from '../sync';
import { formatCount } from '../utils/format';

/** Shows the most urgent fact about syncing, or nothing when all is well. */
export function OfflineBanner({ style }) {
  const bannerProps = useBannerProps();
  return bannerProps ? <Banner {...bannerProps} style={style} /> : null;
}

function useBannerProps() {
  const navigation = useNavigation();
  const { closeAccount } = useSessionActions();
  const { synchronize } = useAccount();
  const isReadOnly = useIsReadOnly();
  const isOnline = useIsOnline();
  const pullError = usePullError();
  const outbox = useOutbox();
  const failedCount = outbox.filter((mutation) => mutation.status !== 'queued').length;
  const openPendingChanges = () => navigation.navigate('PendingChanges');

  if (isReadOnly) {
    return {
      tone: 'info',
      icon: 'lock-outline',
      message: 'Saved data, read-only.',
      actionLabel: 'Sign in',
      onAction: closeAccount,
    };
  }
  if (!isOnline) {
    return {
      tone: 'warning',
      icon: 'cloud-off-outline',
      message: "You're offline. Changes will sync later.",
      actionLabel: outbox.length > 0 ? `${outbox.length} waiting` : undefined,
      onAction: openPendingChanges,
    };
  }
  if (failedCount > 0) {
    const verb = failedCount === 1 ? 'needs' : 'need';
    return {
      tone: 'danger',
      message: `${formatCount(failedCount, 'change')} ${verb} your attention.`,
      actionLabel: 'Review',
      onAction: openPendingChanges,
    };
  }
  if (pullError) {
    const message = "Couldn't load the latest changes.";
    return { tone: 'warning', message, actionLabel: 'Retry', onAction: synchronize };
  }
  return null;
}

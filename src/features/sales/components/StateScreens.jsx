import { OfflineState } from '../../../components';
import { EmptyState, Header, Screen, ScreenScrollView, SkeletonList } from '../../../design-system';
import { useHasPulled, useIsOnline } from '../../../sync';

function StateScreen({ title, children }) {
  return (
    <Screen>
      <Header title={title} />
      <ScreenScrollView>{children}</ScreenScrollView>
    </Screen>
  );
}

export function NoAccessScreen({ title, heading = 'You can’t change this', message }) {
  return (
    <StateScreen title={title}>
      <EmptyState icon="lock-outline" tone="neutral" title={heading} message={message} />
    </StateScreen>
  );
}

/** Stands in for a screen whose records are still being read, or have not been pulled yet. */
export function WaitingScreen({ title }) {
  const isOnline = useIsOnline();
  const hasWorkspace = useHasPulled('workspaces');

  return (
    <StateScreen title={title}>
      {hasWorkspace || isOnline ? <SkeletonList rowCount={4} /> : <OfflineState />}
    </StateScreen>
  );
}

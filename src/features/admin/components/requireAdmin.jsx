import { EmptyState, Header, Screen } from '../../../design-system';
import { useCurrentUser } from '../../../sync';

/** Wraps a screen so that other roles see why it is closed, as after a demotion while it is open. */
export function requireAdmin(AdminOnlyScreen) {
  return function GuardedScreen(props) {
    if (useCurrentUser().role === 'admin') {
      return <AdminOnlyScreen {...props} />;
    }
    return (
      <Screen>
        <Header title="Admin" />
        <EmptyState
          icon="shield-lock-outline"
          tone="neutral"
          title="For administrators"
          message="Ask an administrator of your workspace to make this change."
        />
      </Screen>
    );
  };
}

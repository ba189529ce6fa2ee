import { useEffect } from 'react';
import { AppState } from 'react-native';

import { SignedInNavigator } from '../navigation/SignedInNavigator';
import { SignedOutNavigator } from '../navigation/SignedOutNavigator';
import { usePlatform } from '../platform';
import { useSession, useSessionActions } from '../sync';
import { AccountContext } from '../sync/hooks/SessionContext';
import { FailureScreen } from './FailureScreen';

/** Shows the screens that fit the session. Everything below it mounts again for another user. */
export function SessionSwitch({ features }) {
  const { splash } = usePlatform();
  const { status, user } = useSession();
  const sessionManager = useSessionActions();
  const isLoading = status === 'loading';

  useEffect(() => {
    if (!isLoading) {
      splash.hide();
    }
  }, [isLoading, splash]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      sessionManager.getAccount()?.setIsInForeground(appState !== 'background'),
    );
    return () => subscription.remove();
  }, [sessionManager]);

  switch (status) {
    case 'loading':
      return null;
    case 'failed':
      return (
        <FailureScreen
          title="Entente can't open your saved data"
          message="Nothing has been deleted. Check that your phone has free space and that the app is up to date."
          onRetry={sessionManager.restoreSession}
        />
      );
    case 'signedOut':
      return <SignedOutNavigator features={features} />;
    default:
      return (
        <AccountContext key={`${user.id}:${status}`} value={sessionManager.getAccount()}>
          <SignedInNavigator features={features} />
        </AccountContext>
      );
  }
}

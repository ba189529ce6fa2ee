import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { AppearanceProvider } from '../components/AppearanceProvider';
import { ToastHost } from '../design-system';
import { ExtensionProvider } from '../extensions';
import { PlatformProvider } from '../platform';
import { createStore } from '../sync/createStore';
import { coreEntities } from '../sync/entities';
import { SessionContext } from '../sync/hooks/SessionContext';
import { ErrorBoundary } from './ErrorBoundary';
import { SessionSwitch } from './SessionSwitch';

export function AppRoot({ platform, features }) {
  const [{ store, sessionManager }] = useState(() => {
    const featureEntities = features.flatMap((feature) => feature.entities ?? []);
    return createStore({ platform, entityDefinitions: [...coreEntities, ...featureEntities] });
  });

  useEffect(() => {
    sessionManager.restoreSession();
    return () => {
      sessionManager.closeAccount();
    };
  }, [sessionManager]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <PlatformProvider platform={platform}>
        <Provider store={store}>
          <SessionContext value={sessionManager}>
            <ExtensionProvider features={features}>
              <SafeAreaProvider>
                <KeyboardProvider>
                  <AppearanceProvider>
                    <ErrorBoundary>
                      <SessionSwitch features={features} />
                    </ErrorBoundary>
                    <ToastHost />
                  </AppearanceProvider>
                </KeyboardProvider>
              </SafeAreaProvider>
            </ExtensionProvider>
          </SessionContext>
        </Provider>
      </PlatformProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

import { useNavigation } from '@react-navigation/native';
import { act, configure, render, waitFor } from '@testing-library/react-native';

import { AppRoot } from '../app/AppRoot';
import { features } from '../app/features';
import { useAccount } from '../sync';
import { createTestDevice } from './createTestDevice';

// The default of one second is less than a first render takes on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

/**
 * Renders the whole app on the real store and real SQLite, signed in and synced.
 *
 * @param {object} [options]
 * @param {Object<string, object[]>} [options.records] The server's records, by entity name.
 * @param {string} [options.role]
 * @param {[string, object?]} [options.route] The route to open, and its parameters.
 * @param {boolean} [options.isOnline] False takes the device offline after the first pull.
 * @param {boolean} [options.isSignedIn]
 * @param {(device: {platform: object, network: object}) => void} [options.prepare] Runs before the
 *   app starts.
 */
export async function renderApp({ route, isOnline = true, prepare, ...deviceOptions } = {}) {
  const device = await createTestDevice(deviceOptions);
  await prepare?.(device);

  const captured = {};
  function CaptureContext() {
    captured.navigation = useNavigation();
    captured.account = useAccount();
    return null;
  }
  const captureFeature = { services: [{ key: 'capture', Component: CaptureContext }] };
  await render(<AppRoot platform={device.platform} features={[...features, captureFeature]} />);

  const navigate = (name, params) => act(async () => captured.navigation.navigate(name, params));
  const setOnline = (value) => act(async () => device.platform.connectivity.setOnline(value));
  const synchronize = () => act(() => captured.account.synchronize());

  if (deviceOptions.isSignedIn !== false) {
    await waitFor(() => expect(captured.account).toBeDefined());
    await synchronize();
    if (!isOnline) {
      await setOnline(false);
    }
    if (route) {
      await navigate(...route);
    }
  }
  return { ...device, navigate, setOnline, synchronize, getAccount: () => captured.account };
}

import { Platform } from 'react-native';

import { defaultServerUrl } from '../../../app.json';
import { version } from '../../../package.json';

function getDeviceName() {
  if (Platform.OS === 'android') {
    return Platform.constants.Model;
  }
  return Platform.isPad ? 'iPad' : 'iPhone';
}

// The server of `npm run dev`, as the Android emulator and the iOS simulator reach it.
const DEBUG_SERVER_URL = `http://${Platform.OS === 'android' ? '10.0.2.2' : 'localhost'}:8080`;

export const config = {
  defaultServerUrl: __DEV__ ? DEBUG_SERVER_URL : defaultServerUrl,
  allowsInsecureServer: __DEV__,
  deviceName: getDeviceName(),
  appVersion: version,
};

import { Platform } from 'react-native';

import { defaultServerUrl } from '../../../app.json';
import { version } from '../../../package.json';

function getDeviceName() {
  if (Platform.OS === 'android') {
    return Platform.constants.Model;
  }
  return Platform.isPad ? 'iPad' : 'iPhone';
}

export const config = {
  defaultServerUrl,
  allowsInsecureServer: __DEV__,
  deviceName: getDeviceName(),
  appVersion: version,
};

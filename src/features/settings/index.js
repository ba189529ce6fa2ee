import { SettingsRow } from './components/SettingsRow';
import { AttentionThresholdScreen } from './screens/AttentionThresholdScreen';
import { DevicesScreen } from './screens/DevicesScreen';
import { PasswordScreen } from './screens/PasswordScreen';
import { ProfileScreen } from './screens/ProfileScreen';
import { SettingsScreen } from './screens/SettingsScreen';

export const settingsFeature = {
  screens: {
    Settings: SettingsScreen,
    AttentionThreshold: AttentionThresholdScreen,
    Profile: ProfileScreen,
    Password: PasswordScreen,
    Devices: DevicesScreen,
  },
  moreRows: [{ key: 'settings', order: 92, group: 'workspace', Component: SettingsRow }],
};

import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';

import { config } from './config';
import { createUuid } from './createUuid';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { haptics } from './haptics';
import { createIncomingShares, links } from './links';
import { location } from './location';
import { NativeDatePicker } from './NativeDatePicker';
import { isMapAvailable, NativeMap } from './NativeMap';
import { NativeRichTextEditor } from './NativeRichTextEditor';
import { NativeWebView } from './NativeWebView';
import { createNotifications } from './notifications';
import { secureStorage } from './secureStorage';
import { share, viewCapture } from './share';
import { sqlite } from './sqlite';

/**
 * Creates the platform of a phone. Call it once, before the app is registered, because Notifee
 * requires its background listener to be set outside any component.
 *
 * @returns {import('../index').Platform}
 */
export function createNativePlatform() {
  // The sync engine finds out whether the server answers, so NetInfo need not probe a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    config,
    secureStorage,
    sqlite,
    connectivity: {
      subscribe: (listener) =>
        NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
    },
    network: {
      httpAdapter: 'xhr',
      createWebSocket: (url, protocols) => new WebSocket(url, protocols),
    },
    createUuid,
    haptics,
    openUrl: (url) => Linking.openURL(url),
    links,
    notifications: createNotifications(secureStorage),
    documentPicker,
    files,
    share,
    incomingShares: createIncomingShares(),
    clipboard: {
      getText: () => Clipboard.getString(),
      setText: async (text) => Clipboard.setString(text),
    },
    location,
    viewCapture,
    splash: { hide: () => BootSplash.hide({ fade: true }) },
    DatePicker: NativeDatePicker,
    RichTextEditor: NativeRichTextEditor,
    WebView: NativeWebView,
    Map: isMapAvailable ? NativeMap : null,
  };
}

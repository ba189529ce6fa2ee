import packageManifest from '../../../package.json';
import { BrowserDatePicker } from './BrowserDatePicker';
import { BrowserMap } from './BrowserMap';
import { BrowserRichTextEditor } from './BrowserRichTextEditor';
import { BrowserWebView } from './BrowserWebView';
import { clipboard, connectivity, location, secureStorage } from './device';
import { documentPicker, files, share, viewCapture } from './files';
import { createIncomingShares, links, openUrl } from './links';
import { createNotifications } from './notifications';
import { createSqlite } from './sqlite';
import './standIns.css';

/**
 * Creates the browser stand-ins for everything that is native on a phone.
 *
 * @param {{serverUrl: string}} options
 * @returns {import('../../../src/platform').Platform}
 */
export function createBrowserPlatform({ serverUrl }) {
  return {
    config: {
      defaultServerUrl: serverUrl,
      allowsInsecureServer: true,
      deviceName: 'Browser preview',
      appVersion: packageManifest.version,
    },
    secureStorage,
    sqlite: createSqlite(),
    connectivity,
    network: {
      httpAdapter: 'xhr',
      createWebSocket: (url, protocols) => new WebSocket(url, protocols),
    },
    createUuid: () => crypto.randomUUID(),
    haptics: { trigger() {} },
    openUrl,
    links,
    notifications: createNotifications(),
    documentPicker,
    files,
    share,
    incomingShares: createIncomingShares(),
    clipboard,
    location,
    viewCapture,
    splash: { async hide() {} },
    DatePicker: BrowserDatePicker,
    RichTextEditor: BrowserRichTextEditor,
    WebView: BrowserWebView,
    Map: BrowserMap,
  };
}

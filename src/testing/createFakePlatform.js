import { randomUUID } from 'node:crypto';

import { createBufferedEmitter } from '../platform/createBufferedEmitter';
import { createFakeSqlite } from './createFakeSqlite';
import { FakeDatePicker, FakeMap, FakeRichTextEditor, FakeWebView } from './fakePlatformComponents';

/**
 * Creates a Platform for Jest. Its functions are jest.fn, so a test can assert on their calls or
 * change their results. Members that send events have extra controls: `connectivity.setOnline`,
 * `links.emit`, `incomingShares.emit`, `notifications.press` and `notifications.setPermission`.
 *
 * @param {Partial<import('../platform').Platform>} [overrides] Members to replace, such as `network`.
 */
export function createFakePlatform(overrides = {}) {
  return {
    config: {
      defaultServerUrl: 'https://crm.example',
      allowsInsecureServer: false,
      deviceName: 'Test phone',
      appVersion: '1.0.0',
    },
    secureStorage: createFakeSecureStorage(),
    sqlite: createFakeSqlite(),
    connectivity: createFakeConnectivity(),
    createUuid: randomUUID,
    haptics: { trigger: jest.fn() },
    openUrl: jest.fn(async () => {}),
    links: { ...createBufferedEmitter(), getInitialUrl: jest.fn(async () => null) },
    notifications: createFakeNotifications(),
    documentPicker: { pickFile: jest.fn(async () => null) },
    files: createFakeFiles(),
    share: { shareFile: jest.fn(async () => {}), shareText: jest.fn(async () => {}) },
    incomingShares: createBufferedEmitter(),
    clipboard: createFakeClipboard(),
    location: { getCurrentPosition: jest.fn(async () => null) },
    viewCapture: {
      captureView: jest.fn(async (viewRef, { name }) =>
        createFakeFile({ name, mimeType: 'image/png' }),
      ),
    },
    splash: { hide: jest.fn(async () => {}) },
    DatePicker: FakeDatePicker,
    RichTextEditor: FakeRichTextEditor,
    WebView: FakeWebView,
    Map: FakeMap,
    ...overrides,
  };
}

/** @returns {import('../platform').LocalFile} */
export function createFakeFile({ name, mimeType = 'application/octet-stream', sizeBytes = 1024 }) {
  return { uri: `file:///cache/${name}`, name, mimeType, sizeBytes };
}

function createFakeSecureStorage() {
  const valuesByKey = new Map();
  return {
    getItem: jest.fn(async (key) => valuesByKey.get(key) ?? null),
    setItem: jest.fn(async (key, value) => {
      valuesByKey.set(key, value);
    }),
    removeItem: jest.fn(async (key) => {
      valuesByKey.delete(key);
    }),
  };
}

function createFakeConnectivity() {
  const listeners = new Set();
  let isOnline = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => {
        listeners.delete(listener);
      };
    },
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}

function createFakeNotifications() {
  const notificationsById = new Map();
  const presses = createBufferedEmitter();
  let permissionStatus = 'granted';
  return {
    getPermissionStatus: jest.fn(async () => permissionStatus),
    requestPermission: jest.fn(async () => {
      if (permissionStatus === 'undetermined') {
        permissionStatus = 'granted';
      }
      return permissionStatus;
    }),
    openSettings: jest.fn(async () => {}),
    canScheduleExactAlarms: jest.fn(async () => true),
    openExactAlarmSettings: jest.fn(async () => {}),
    listScheduled: jest.fn(async () => [...notificationsById.values()]),
    schedule: jest.fn(async (notification) => {
      notificationsById.set(notification.id, notification);
    }),
    cancel: jest.fn(async (id) => {
      notificationsById.delete(id);
    }),
    cancelAll: jest.fn(async () => notificationsById.clear()),
    subscribeToPresses: presses.subscribe,
    press: presses.emit,
    setPermission(status) {
      permissionStatus = status;
    },
  };
}

function createFakeFiles() {
  const textsByUri = new Map();
  return {
    upload: jest.fn(async () => ({ status: 201, body: '{}' })),
    download: jest.fn(async ({ name, mimeType }) => createFakeFile({ name, mimeType })),
    exists: jest.fn(async () => true),
    open: jest.fn(async () => {}),
    writeText: jest.fn(async ({ name, mimeType, text }) => {
      const file = createFakeFile({ name, mimeType, sizeBytes: text.length });
      textsByUri.set(file.uri, text);
      return file;
    }),
    readText: jest.fn(async (file) => textsByUri.get(file.uri) ?? ''),
    clearCache: jest.fn(async () => textsByUri.clear()),
  };
}

function createFakeClipboard() {
  let clipboardText = '';
  return {
    getText: jest.fn(async () => clipboardText),
    setText: jest.fn(async (text) => {
      clipboardText = text;
    }),
  };
}

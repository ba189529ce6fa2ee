export { PlatformProvider, usePlatform } from './PlatformContext';
export { isTransferCancelled } from './transferErrors';

/**
 * Everything that the app needs from the device. The entry point builds one and passes it to
 * <App>; no other module imports a library with native code that does more than render.
 *
 * @typedef {object} Platform
 * @property {PlatformConfig} config
 * @property {SecureStorage} secureStorage
 * @property {Sqlite} sqlite
 * @property {{subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe}} connectivity
 *   Calls the listener once with the current state, then on every change.
 * @property {{httpAdapter: *, createWebSocket: (url: string, protocols: string[]) => WebSocket}}
 *   network `httpAdapter` is the value of axios's `adapter` option.
 * @property {() => string} createUuid Returns a random version 4 UUID.
 * @property {Haptics} haptics
 * @property {(url: string) => Promise<void>} openUrl Hands a URL (https:, tel:, mailto:, ...) to
 *   another app. Rejects when no app accepts it.
 * @property {Links} links
 * @property {Notifications} notifications
 * @property {DocumentPicker} documentPicker
 * @property {Files} files
 * @property {Share} share
 * @property {{subscribe: (listener: (share: IncomingShare) => void) => Unsubscribe}} incomingShares
 *   Shares that arrive without a listener, as on a cold start, go to the next subscriber.
 * @property {{getText: () => Promise<string>, setText: (text: string) => Promise<void>}} clipboard
 * @property {{getCurrentPosition: () => Promise<Coordinates | null>}} location Asks for
 *   permission; resolves to null when it is denied, and rejects when there is no position.
 * @property {ViewCapture} viewCapture
 * @property {{hide: () => Promise<void>}} splash
 * @property {import('react').ComponentType<DatePickerProps>} DatePicker
 * @property {import('react').ComponentType<RichTextEditorProps>} RichTextEditor
 * @property {import('react').ComponentType<WebViewProps>} WebView
 * @property {?import('react').ComponentType<MapProps>} Map Null in an Android build without a key.
 */

/** @typedef {() => void} Unsubscribe */
/** @typedef {{latitude: number, longitude: number}} Coordinates */

/**
 * @typedef {object} PlatformConfig
 * @property {string} defaultServerUrl Empty when the build has none.
 * @property {boolean} allowsInsecureServer Whether an http:// server address is accepted.
 * @property {string} deviceName
 * @property {string} appVersion
 */

/**
 * @typedef {object} SecureStorage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 */

/**
 * SQLite with JSON and FTS5. Parameters are positional strings, numbers or null. Calls on one
 * database run in call order.
 *
 * @typedef {object} Sqlite
 * @property {(fileName: string) => Promise<SqliteDatabase>} openDatabase
 * @property {(fileName: string) => Promise<void>} deleteDatabase Close the database first.
 *
 * @typedef {object} SqliteDatabase
 * @property {(sql: string, parameters?: Array) => Promise<object[]>} executeSql One statement.
 * @property {(statements: Array<[string, Array?]>) => Promise<void>} executeBatch Atomic.
 * @property {() => Promise<void>} close
 */

/**
 * @typedef {object} Haptics
 * @property {(type: 'selection' | 'light' | 'medium' | 'success' | 'warning' | 'error') => void}
 *   trigger
 */

/**
 * Incoming entente:// links, in the shape of React Navigation's `linking` option.
 *
 * @typedef {object} Links
 * @property {() => Promise<string | null>} getInitialUrl
 * @property {(listener: (url: string) => void) => Unsubscribe} subscribe
 */

/**
 * @typedef {'granted' | 'denied' | 'undetermined'} PermissionStatus
 *
 * @typedef {object} ScheduledNotification
 * @property {string} id Scheduling an id again replaces the earlier notification.
 * @property {string} title
 * @property {string} body
 * @property {number} timestamp Milliseconds since the epoch, in the future.
 * @property {Object<string, string>} data Passed to the press listener.
 *
 * @typedef {object} Notifications
 * @property {() => Promise<PermissionStatus>} getPermissionStatus
 * @property {() => Promise<PermissionStatus>} requestPermission
 * @property {() => Promise<void>} openSettings Opens the system's settings for this app.
 * @property {() => Promise<boolean>} canScheduleExactAlarms False when Android may deliver late.
 * @property {() => Promise<void>} openExactAlarmSettings
 * @property {() => Promise<ScheduledNotification[]>} listScheduled
 * @property {(notification: ScheduledNotification) => Promise<void>} schedule
 * @property {(id: string) => Promise<void>} cancel
 * @property {() => Promise<void>} cancelAll Also removes delivered notifications.
 * @property {(listener: (data: Object<string, string>) => void) => Unsubscribe} subscribeToPresses
 *   Presses that arrive without a listener, as on a cold start, go to the next subscriber.
 */

/**
 * A file that the app can read. It is serializable, so it can be a route parameter.
 *
 * @typedef {{uri: string, name: string, mimeType: string, sizeBytes: number}} LocalFile
 *
 * @typedef {{type: 'file', file: LocalFile} | {type: 'text', text: string}} IncomingShare
 *
 * @typedef {object} DocumentPicker
 * @property {(options?: {extensions?: string[]}) => Promise<LocalFile | null>} pickFile Resolves
 *   to null on cancel. `extensions`, such as ['eml', 'msg'], is a hint: check the result.
 */

/**
 * A transfer rejects on a network error, on a timeout and when `signal` aborts; see
 * isTransferCancelled.
 *
 * @typedef {object} TransferOptions
 * @property {string} url
 * @property {Object<string, string>} [headers]
 * @property {(fraction: number) => void} [onProgress] From 0 to 1.
 * @property {AbortSignal} [signal]
 * @property {number} [timeoutMs] Ten minutes by default.
 *
 * @typedef {object} Files
 * @property {(options: TransferOptions & {file: LocalFile, fields?: Object<string, string>,
 *   method?: 'POST' | 'PUT'}) => Promise<{status: number, body: string}>} upload Sends multipart
 *   `fields`, then the part `file`. Resolves for every HTTP status.
 * @property {(options: TransferOptions & {name: string, mimeType: string}) => Promise<LocalFile>}
 *   download Stores the response in the cache. Rejects with `error.status` outside 200-299.
 * @property {(file: LocalFile) => Promise<boolean>} exists The system may empty the cache.
 * @property {(file: LocalFile) => Promise<void>} open Shows the file in the system viewer.
 *   Rejects when no app can show it.
 * @property {(options: {name: string, mimeType: string, text: string}) => Promise<LocalFile>}
 *   writeText Writes UTF-8 to the cache.
 * @property {(file: LocalFile) => Promise<string>} readText Reads UTF-8.
 * @property {() => Promise<void>} clearCache Deletes every picked, shared and downloaded file.
 */

/**
 * Both functions open the system's share sheet and also resolve when the user dismisses it.
 *
 * @typedef {object} Share
 * @property {(file: LocalFile) => Promise<void>} shareFile
 * @property {(text: string) => Promise<void>} shareText
 */

/**
 * @typedef {object} ViewCapture
 * @property {(viewRef: import('react').RefObject, options: {name: string}) => Promise<LocalFile>}
 *   captureView Renders a View that has `collapsable={false}` to a PNG file called `name`.
 */

/**
 * A modal picker that is open while it is mounted. It calls either onConfirm or onCancel.
 *
 * @typedef {object} DatePickerProps
 * @property {'date' | 'time'} mode The other half of `value` is kept in the result.
 * @property {Date} value
 * @property {string} title
 * @property {Date} [minimumDate]
 * @property {Date} [maximumDate]
 * @property {(value: Date) => void} onConfirm
 * @property {() => void} onCancel
 */

/**
 * An uncontrolled HTML editor without a toolbar. It grows with its content.
 *
 * @typedef {'bold' | 'italic' | 'underline' | 'unorderedList' | 'orderedList'} RichTextFormat
 *
 * @typedef {object} RichTextEditorHandle
 * @property {() => void} focus
 * @property {(html: string) => void} setHtml
 * @property {(format: RichTextFormat) => void} toggleFormat
 * @property {(text: string) => void} insertText Replaces the selection.
 * @property {(link: {text: string, url: string}) => void} insertLink Replaces the selection.
 *
 * @typedef {object} RichTextEditorProps
 * @property {import('react').Ref<RichTextEditorHandle>} [ref]
 * @property {string} initialHtml
 * @property {(html: string) => void} onChangeHtml
 * @property {(formats: Object<RichTextFormat, boolean>) => void} [onChangeFormats] At the cursor.
 * @property {() => void} [onFocus]
 * @property {() => void} [onBlur]
 * @property {string} accessibilityLabel
 * @property {string} [placeholder]
 * @property {string} [placeholderTextColor]
 * @property {string} [linkColor]
 * @property {object} [style] Box styles, color, fontFamily, fontSize and lineHeight.
 */

/**
 * Shows either `url`, a web page with scripts, or `html`, untrusted markup without scripts whose
 * links go to onOpenLink. It fills the size that `style` gives it.
 *
 * @typedef {object} WebViewProps
 * @property {string} [url]
 * @property {string} [html] Block remote content with a Content-Security-Policy meta element.
 * @property {(url: string) => void} [onOpenLink]
 * @property {() => void} [onLoadEnd]
 * @property {() => void} [onError]
 * @property {string} accessibilityLabel
 * @property {object} [style]
 */

/**
 * An uncontrolled map that fills the size that `style` gives it.
 *
 * @typedef {Coordinates & {latitudeDelta: number, longitudeDelta: number}} MapRegion
 *
 * @typedef {object} MapMarker
 * @property {string} key Change it when `content` changes, which Android draws only once.
 * @property {Coordinates} coordinates Where the centre of `content` goes.
 * @property {string} label The accessible name.
 * @property {import('react').ReactNode} content
 * @property {() => void} [onPress]
 *
 * @typedef {object} MapProps
 * @property {import('react').Ref<{moveTo: (region: MapRegion) => void}>} [ref]
 * @property {MapRegion} initialRegion
 * @property {MapMarker[]} markers
 * @property {boolean} isDark
 * @property {boolean} [isStatic] A picture that lets touches through to its scroll view.
 * @property {(region: MapRegion) => void} [onRegionChange] Called when a movement has ended.
 * @property {(coordinates: Coordinates) => void} [onPress] Not called for a press on a marker.
 * @property {string} accessibilityLabel
 * @property {object} [style]
 */

import {Appearance, Linking} from 'react-native';
import {createCrashReporter} from './crashReporter';
import DateTimePicker from './DateTimePicker';
import {files} from './files';
import {pdf} from './pdf';
import {photos} from './photos';
import {createPushService} from './pushService';
import {share} from './share';
import SignaturePad from './SignaturePad';
import {socialLogin} from './socialLogin';
import {tokenStore} from './tokenStore';

/**
 * Everything that only a phone can do. Screens read it with `usePlatform()`;
 * the browser preview and the tests hand in stand-ins of the same shape.
 *
 * @typedef {object} Platform
 * @property {TokenStore} tokenStore
 * @property {{setColorScheme(scheme: 'light'|'dark'|'system'): void}} appearance
 *   Themes the system's own dialogs and keyboard.
 * @property {() => Promise<void>} openSettings Opens the system's settings
 *   for this app, where a denied permission can be granted.
 * @property {Share} share
 * @property {Files} files
 * @property {Photos} photos
 * @property {Pdf} pdf
 * @property {React.ComponentType<DateTimePickerProps>} DateTimePicker Open
 *   while it is mounted.
 * @property {React.ComponentType<SignaturePadProps>} SignaturePad Fills its
 *   parent, which must not scroll.
 * @property {PushService} pushService
 * @property {SocialLogin} socialLogin
 * @property {{recordError(error: unknown): void}} crashReporter Reports the
 *   error's type, code and stack frames, never its message.
 */

/**
 * @typedef {object} TokenStore
 * @property {() => Promise<?string>} getToken
 * @property {(token: string) => Promise<void>} setToken
 * @property {() => Promise<void>} clearToken
 */

/**
 * Both functions resolve when the user cancels too, because Android cannot
 * tell a cancellation from a share.
 *
 * @typedef {object} Share
 * @property {(item: {message: string, title?: string}) => Promise<void>} shareText
 * @property {(item: {path: string, mimeType: string, message?: string, title?: string}) => Promise<void>} shareFile
 * @property {boolean} mayDropImageOrText The receiving app may keep only one.
 */

/**
 * Every file is in the app's cache, which the system may empty. A path is
 * opaque. `directory` is relative, such as "account/<eventId>"; see
 * src/utils/accountFiles.js. Writing replaces a file of the same name.
 *
 * @typedef {{directory: string, fileName: string}} Destination
 *
 * @typedef {object} Files
 * @property {(request: Destination & {url: string, headers?: object}) => Promise<string>} downloadFile
 *   Rejects with `error.status` when the status is not 2xx.
 * @property {(file: Destination) => Promise<?string>} getFileUri The URI for an
 *   Image or an upload; null when the file does not exist.
 * @property {(file: Destination & {path: string}) => Promise<string>} moveFile
 * @property {(pathOrUri: string) => Promise<boolean>} fileExists
 * @property {(directory: string) => Promise<void>} removeDirectory
 * @property {(file: {uri: string, mimeType: string, fileName: string}) => Promise<unknown>} createUploadPart
 *   Returns a value for `FormData.append`; `uri` may be a data URI.
 */

/**
 * @typedef {{status: 'picked', uri: string}
 *   | {status: 'cancelled', mayBeDenied: boolean}
 *   | {status: 'denied'|'unavailable'}} PhotoResult
 *
 * @typedef {object} Photos
 * @property {(source: 'library'|'camera') => Promise<PhotoResult>} pickPhoto
 *   `uri` is a JPEG without metadata, within the limits of photoEncoding.js.
 *   Rejects when the image cannot be read.
 */

/**
 * @typedef {object} Pdf
 * @property {(document: {html: string, fileName: string}) => Promise<{path: string, pageCount: number}>} createPdf
 *   Makes an A4 PDF; `fileName` has no extension. Calls run one at a time.
 *   Rejects with `error.code` 'timeout' or 'failed'.
 * @property {boolean} usesCssPageMargin When false, the converter ignores
 *   `@page` and applies a margin of 36 pt.
 * @property {React.ComponentType<{path: string, style: object, onLoad(pageCount: number): void, onError(error: Error): void}>} PdfViewer
 */

/**
 * @typedef {object} DateTimePickerProps
 * @property {'date'|'time'} mode
 * @property {Date} value
 * @property {Date} [maximumDate]
 * @property {string} title
 * @property {(date: Date) => void} onConfirm
 * @property {() => void} onDismiss
 */

/**
 * @typedef {object} SignaturePadProps
 * @property {React.Ref<{clear(): void}>} ref
 * @property {(signature: ?{dataUri: string, pointCount: number}) => void} onChange
 *   `dataUri` is a PNG cropped to its strokes, within MAX_SIGNATURE_SIZE. Its
 *   background may be transparent, so show it on white.
 */

/**
 * @typedef {object} PushService
 * @property {() => Promise<boolean>} register Asks for the permission; true
 *   when it is granted.
 * @property {(isEnabled: boolean) => void} setEnabled
 * @property {(listener: (tap: {eventId: string}) => void) => () => void} onMessage
 *   Subscribes to taps. A tap that precedes every listener goes to the first.
 * @property {(notification: {id: string, title: string, body: string, eventId: string, channelName: string}) => Promise<void>} showNotification
 *   Does nothing unless enabled.
 */

/**
 * @typedef {object} SocialLogin
 * @property {(buildStartUrl: (codeChallenge: string) => string) => Promise<{code: string, codeVerifier: string} | {error: 'cancelled'|'denied'|'unverified_email'|'failed'}>} authorize
 */

/**
 * Call once, while the entry module loads: it installs global handlers.
 * @returns {Platform}
 */
export function createPlatform() {
  return {
    crashReporter: createCrashReporter(),
    tokenStore,
    appearance: {
      setColorScheme(scheme) {
        Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme);
      },
    },
    openSettings: () => Linking.openSettings(),
    share,
    files,
    photos,
    pdf,
    DateTimePicker,
    SignaturePad,
    pushService: createPushService(),
    socialLogin,
  };
}

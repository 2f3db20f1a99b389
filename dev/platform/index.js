import DateTimePicker from './DateTimePicker';
import {createFakePushService} from './fakePushService';
import {files} from './files';
import {createPdfStandIn} from './pdf';
import {createPhotosStandIn} from './photos';
import {createShareStandIn} from './share';
import SignaturePad from './SignaturePad';
import {socialLogin} from './socialLogin';

const TOKEN_KEY = 'podeIrPreview.token';

/**
 * Builds the browser preview's `platform` (documented in src/platform/index.js).
 * `window.podeIrPreview` holds what the stand-ins were asked and their switches.
 */
export function createPreviewPlatform() {
  const pushService = createFakePushService();
  const preview = {
    sharedItems: [],
    createdPdfs: [],
    notifications: pushService.notifications,
    recordedErrors: [],
    openedSettingsCount: 0,
    // Switches. A test may preset them on `window.podeIrPreview` before the app loads.
    isPhotoPermissionDenied: false,
    pdfErrorCode: null,
    pushService,
    ...window.podeIrPreview,
  };
  window.podeIrPreview = preview;

  return {
    tokenStore: {
      getToken: async () => window.localStorage.getItem(TOKEN_KEY),
      setToken: async token => window.localStorage.setItem(TOKEN_KEY, token),
      clearToken: async () => window.localStorage.removeItem(TOKEN_KEY),
    },
    appearance: {
      setColorScheme(scheme) {
        window.document.documentElement.style.colorScheme =
          scheme === 'system' ? 'light dark' : scheme;
      },
    },
    async openSettings() {
      preview.openedSettingsCount += 1;
    },
    share: createShareStandIn(preview),
    files,
    photos: createPhotosStandIn(preview),
    pdf: createPdfStandIn(preview),
    DateTimePicker,
    SignaturePad,
    pushService,
    socialLogin,
    crashReporter: {
      recordError(error) {
        preview.recordedErrors.push(error);
      },
    },
  };
}

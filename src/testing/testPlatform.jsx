import {useImperativeHandle} from 'react';
import {View} from 'react-native';
import {createFakePushService} from '../../dev/platform/fakePushService';
import {INVITATION_JPEG} from './media';

function createFiles() {
  const contents = new Map();
  function storeFile({directory, fileName}, content) {
    const path = `${directory}/${fileName}`;
    contents.set(path, content);
    return path;
  }
  return {
    /** Path to Buffer or string, for assertions. */
    contents,
    async downloadFile({url, headers, ...target}) {
      const response = await fetch(url, {headers});
      if (!response.ok) {
        const {status} = response;
        throw Object.assign(new Error(`HTTP status ${status}`), {status});
      }
      return storeFile(target, Buffer.from(await response.arrayBuffer()));
    },
    writeTextFile: async ({text, ...target}) => storeFile(target, text),
    async moveFile({path, ...target}) {
      const content = contents.get(path);
      contents.delete(path);
      return storeFile(target, content);
    },
    fileExists: async path => contents.has(path),
    async getFileUri({directory, fileName}) {
      const path = `${directory}/${fileName}`;
      return contents.has(path) ? path : null;
    },
    async removeDirectory(directory) {
      [...contents.keys()]
        .filter(path => path.startsWith(`${directory}/`))
        .forEach(path => contents.delete(path));
    },
    createUploadPart: async ({uri, mimeType}) =>
      uri.startsWith('data:')
        ? (await fetch(uri)).blob()
        : new Blob([contents.get(uri)], {type: mimeType}),
  };
}

/** Drive it with `fireEvent(screen.getByTestId('signature-pad'), 'change', …)`. */
function SignaturePad({ref, onChange}) {
  useImperativeHandle(ref, () => ({clear: () => onChange(null)}));
  return <View testID="signature-pad" onChange={onChange} />;
}

/** Drive it with `fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date)`. */
function DateTimePicker(props) {
  return <View testID="date-time-picker" {...props} />;
}

/** Drive it with `fireEvent(screen.getByTestId('pdf-viewer'), 'load', pageCount)`. */
function PdfViewer(props) {
  return <View testID="pdf-viewer" {...props} />;
}

/** An in-memory `platform` whose outward calls are Jest mock functions. */
export function createTestPlatform() {
  const files = createFiles();
  let token = null;
  return {
    tokenStore: {
      getToken: async () => token,
      async setToken(newToken) {
        token = newToken;
      },
      async clearToken() {
        token = null;
      },
    },
    appearance: {setColorScheme: jest.fn()},
    openSettings: jest.fn(),
    share: {
      shareText: jest.fn().mockResolvedValue(),
      shareFile: jest.fn().mockResolvedValue(),
      mayDropImageOrText: false,
    },
    files,
    photos: {
      pickPhoto: jest.fn(async () => {
        files.contents.set('picked.jpg', INVITATION_JPEG);
        return {status: 'picked', uri: 'picked.jpg'};
      }),
    },
    pdf: {
      createPdf: jest.fn(async ({html, fileName}) => ({
        path: await files.writeTextFile({
          directory: 'account/pdf',
          fileName: `${fileName}.pdf`,
          text: html,
        }),
        pageCount: 1,
      })),
      usesCssPageMargin: true,
      PdfViewer,
    },
    DateTimePicker,
    SignaturePad,
    pushService: createFakePushService(),
    socialLogin: {authorize: jest.fn()},
    crashReporter: {recordError: jest.fn()},
  };
}

import {Platform} from 'react-native';
import {generatePDF} from 'react-native-html-to-pdf';
import {files} from './files';
import PdfViewer from './PdfViewer';

// Android's converter stops itself after 30 s; the iOS one has no timeout.
const CONVERSION_TIMEOUT_MS = 60000;
const TIMEOUT_CODE = 'PDF_CONVERSION_TIMEOUT';

const CONVERTER_OPTIONS = {
  // The converter restricts names, so the file is renamed afterwards.
  fileName: 'document',
  // A4, in points.
  width: 595,
  height: 842,
  // iOS only. Without `bgColor` its paper is beige.
  padding: 36,
  bgColor: '#FFFFFF',
  shouldPrintBackgrounds: true,
};

function generateWithTimeout(html) {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => {
      const error = new Error(`No PDF after ${CONVERSION_TIMEOUT_MS} ms`);
      reject(Object.assign(error, {code: TIMEOUT_CODE}));
    }, CONVERSION_TIMEOUT_MS);
    generatePDF({...CONVERTER_OPTIONS, html})
      .then(resolve, reject)
      .finally(() => clearTimeout(timeoutId));
  });
}

async function convertDocument({html, fileName}) {
  try {
    const {filePath, numberOfPages} = await generateWithTimeout(html);
    // iOS resolves even when its write failed; `moveFile` then rejects.
    const path = await files.moveFile({
      path: filePath,
      directory: 'account/pdf',
      fileName: `${fileName}.pdf`,
    });
    return {path, pageCount: Number(numberOfPages)};
  } catch (cause) {
    const code = cause.code === TIMEOUT_CODE ? 'timeout' : 'failed';
    throw Object.assign(new Error(`PDF conversion: ${code}`, {cause}), {code});
  }
}

let previousConversion = Promise.resolve();

/** Queues the conversion: a concurrent one is refused on Android and crashes iOS. */
function createPdf(document) {
  const conversion = previousConversion.then(() => convertDocument(document));
  previousConversion = Promise.allSettled([conversion]);
  return conversion;
}

export const pdf = {
  createPdf,
  usesCssPageMargin: Platform.OS === 'android',
  PdfViewer,
};

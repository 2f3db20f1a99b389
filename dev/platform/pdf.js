import {writeBlob} from './files';
import PdfViewer, {countPages} from './PdfViewer';

/** A browser cannot write a PDF, so the stored "PDF" is the document's HTML. */
export function createPdfStandIn(preview) {
  return {
    usesCssPageMargin: true,
    PdfViewer,
    async createPdf({html, fileName}) {
      if (preview.pdfErrorCode) {
        const error = new Error(`Simulated PDF error: ${preview.pdfErrorCode}`);
        throw Object.assign(error, {code: preview.pdfErrorCode});
      }
      preview.createdPdfs.push({html, fileName});
      const path = await writeBlob({
        directory: 'account/pdf',
        fileName: `${fileName}.pdf`,
        blob: new Blob([html], {type: 'text/html'}),
      });
      return {path, pageCount: countPages(html)};
    },
  };
}

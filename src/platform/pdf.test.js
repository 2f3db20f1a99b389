import BlobUtil from 'react-native-blob-util';
import {generatePDF} from 'react-native-html-to-pdf';
import {pdf} from './pdf';

jest.mock('react-native-blob-util', () =>
  require('../testing/nativeLibraryMocks').createBlobUtilMock(),
);
jest.mock('react-native-html-to-pdf', () => ({generatePDF: jest.fn()}));
jest.mock('react-native-pdf', () => 'Pdf');

const document = {html: '<p>Ana</p>', fileName: 'bus-list'};

async function writePdf({html}) {
  BlobUtil.contentByPath.set('/tmp/document4711.pdf', html);
  return {filePath: '/tmp/document4711.pdf', numberOfPages: '3'};
}

beforeEach(() => {
  jest.useFakeTimers();
  BlobUtil.reset();
  generatePDF.mockReset().mockImplementation(writePdf);
});

afterEach(() => jest.useRealTimers());

test('the PDF gets its own name and a numeric page count', async () => {
  expect(await pdf.createPdf(document)).toEqual({
    path: '/cache/account/pdf/bus-list.pdf',
    pageCount: 3,
  });
});

test('the paper is white A4', async () => {
  await pdf.createPdf(document);

  expect(generatePDF.mock.calls[0][0]).toMatchObject({
    width: 595,
    height: 842,
    bgColor: '#FFFFFF',
  });
});

test('a second conversion starts only after the first', async () => {
  let finishFirst;
  generatePDF.mockImplementationOnce(
    options =>
      new Promise(resolve => (finishFirst = () => resolve(writePdf(options)))),
  );
  const conversions = [pdf.createPdf(document), pdf.createPdf(document)];

  await jest.advanceTimersByTimeAsync(1000);
  expect(generatePDF).toHaveBeenCalledTimes(1);

  finishFirst();
  await Promise.all(conversions);
  expect(generatePDF).toHaveBeenCalledTimes(2);
});

test('a conversion that never settles times out, and the next one runs', async () => {
  generatePDF.mockReturnValueOnce(new Promise(() => {}));
  const results = Promise.allSettled([
    pdf.createPdf(document),
    pdf.createPdf(document),
  ]);

  await jest.advanceTimersByTimeAsync(60000);

  expect(await results).toMatchObject([
    {reason: {code: 'timeout'}},
    {value: {pageCount: 3}},
  ]);
});

test.each([
  ['PDF_CONVERSION_TIMEOUT', 'timeout'],
  ['PDF_WRITE_FAILED', 'failed'],
])('the native code %s becomes %s', async (nativeCode, code) => {
  generatePDF.mockRejectedValue(Object.assign(new Error(), {code: nativeCode}));

  await expect(pdf.createPdf(document)).rejects.toMatchObject({code});
});

test('a result whose file is missing is a failure', async () => {
  generatePDF.mockResolvedValue({
    filePath: '/tmp/missing.pdf',
    numberOfPages: '1',
  });

  await expect(pdf.createPdf(document)).rejects.toMatchObject({code: 'failed'});
});

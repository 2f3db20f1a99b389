import {execFileSync} from 'node:child_process';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Runs a Poppler tool on `pdf` and returns its output. */
function runPoppler(tool, args, pdf) {
  return execFileSync(tool, args, {
    input: pdf,
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
}

function readPages(pdf, mode) {
  return runPoppler('pdftotext', [mode, '-', '-'], pdf)
    .split('\f')
    .slice(0, -1);
}

/**
 * Prints `html` in a new tab and reads the PDF back. `pages` and `text` keep
 * the layout; `flatText` is in source order with single spaces.
 */
export async function printPdf(browserContext, html, {fontFamily} = {}) {
  const page = await browserContext.newPage();
  await page.setContent(html);
  if (fontFamily) {
    await page.addStyleTag({content: `body {font-family: '${fontFamily}'}`});
  }
  const pdf = await page.pdf({preferCSSPageSize: true});
  await page.close();
  const info = runPoppler('pdfinfo', ['-'], pdf);
  const pages = readPages(pdf, '-layout');
  return {
    bytes: pdf,
    pageCount: Number(/^Pages:\s+(\d+)/m.exec(info)[1]),
    paperSize: /^Page size:.*\((\w+)\)/m.exec(info)?.[1],
    fonts: runPoppler('pdffonts', ['-'], pdf),
    pages,
    text: pages.join('\n'),
    flatText: readPages(pdf, '-raw').join(' ').replace(/\s+/g, ' '),
  };
}

/** Returns the size and encoding of each image in `pdf`, masks included. */
export function listImages(pdf) {
  const lines = runPoppler('pdfimages', ['-list', '-'], pdf).trim().split('\n');
  return lines.slice(2).map(line => {
    const [, , , width, height, , , , encoding] = line.trim().split(/ +/);
    return {width: Number(width), height: Number(height), encoding};
  });
}

/** Returns the cells of each numbered row in `text`, without the number. */
export function readListRows(text) {
  return Array.from(text.matchAll(/^ *\d+ +(\p{Lu}.*)$/gmu), match =>
    match[1].trim().split(/ {2,}/),
  );
}

export function readListNames(text) {
  return readListRows(text).map(([name]) => name);
}

function findLabelIndex(text, label, fromIndex) {
  const index = text.indexOf(label, fromIndex);
  if (index === -1) {
    throw new Error(`The PDF does not contain "${label}"`);
  }
  return index;
}

/** Returns the part of `text` from `startLabel` up to `endLabel` or its end. */
export function sliceText(text, startLabel, endLabel) {
  const startIndex = findLabelIndex(text, startLabel, 0);
  const endIndex = endLabel
    ? findLabelIndex(text, endLabel, startIndex)
    : undefined;
  return text.slice(startIndex, endIndex);
}

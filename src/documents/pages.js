// The parts that every document shares: its head, masthead and terms.

import {formatDate, formatInstant} from '../utils/dates';
import {joinParts} from '../utils/formatting';
import {formatSchedule} from './formatting';
import {renderHtmlDocument} from './layout/html';
import {paginateRows} from './layout/paginate';
import {createRow, createText, renderPage} from './layout/rows';
import {CONTENT_HEIGHT, TEXT_STYLES} from './layout/styles';
import {measureText} from './layout/textMetrics';

/**
 * @typedef {object} DocumentContext
 * @property {import('i18next').TFunction} t
 * @property {Date} generatedAt
 * @property {boolean} usesCssPageMargin From `platform.pdf`.
 * @property {string} [heading] The organizer's own, such as "Bus 1".
 *
 * @typedef {{html: string, pageCount: number}} RenderedDocument
 */

// From the most readable to the most compact.
const TERMS_LAYOUTS = [
  {textStyle: 'body', rowStyle: 'paragraph', hasTitle: true},
  {textStyle: 'small', rowStyle: 'paragraph', hasTitle: true},
  {textStyle: 'finePrint', rowStyle: 'paragraph', hasTitle: true},
  {textStyle: 'densePrint', rowStyle: 'denseParagraph', hasTitle: false},
];

const MIN_CLASS_WIDTH = 46;
const MAX_CLASS_WIDTH = 72;

function formatOrigin({t, generatedAt}) {
  const time = formatInstant(generatedAt, t);
  return joinParts([t('common:appName'), t('documents:generatedAt', {time})]);
}

function createRunningHead({origin, heading, pageLabel}) {
  return createRow('runningHead', [
    {width: 190, items: [createText('caption', origin)]},
    {align: 'center', items: [createText('captionStrong', heading)]},
    {width: 190, align: 'right', items: [createText('caption', pageLabel)]},
  ]);
}

/** `details` is an event or a terms version. */
export function listMastheadItems(
  documentName,
  details,
  t,
  titleStyle = 'title',
) {
  return [
    createText('smallStrong', documentName.toUpperCase()),
    createText(titleStyle, details.title),
    createText('small', formatSchedule(details, t)),
  ];
}

/** The width of a cell in which no ordinary word of `classNames` is broken. */
export function getClassWidth(classNames, styleName) {
  const widths = classNames
    .filter(Boolean)
    .flatMap(className => className.split(' '))
    .map(word => Math.ceil(measureText(word, TEXT_STYLES[styleName])));
  return Math.min(Math.max(MIN_CLASS_WIDTH, ...widths), MAX_CLASS_WIDTH);
}

export function createSectionRow(title) {
  return createRow('section', [{items: [createText('smallStrong', title)]}], {
    keepWithNext: true,
  });
}

/** Returns the rows of the terms once for each of `TERMS_LAYOUTS`. */
export function listTermsVariants({kind, description}, t) {
  const paragraphs = description.split(/\n\s*\n/).filter(Boolean);
  if (paragraphs.length === 0) {
    return [[]];
  }
  const titleRow = createSectionRow(t(`documents:${kind}.terms`));
  const dividerRow = createRow('answer', [{items: []}]);
  return TERMS_LAYOUTS.map(({textStyle, rowStyle, hasTitle}) => [
    hasTitle ? titleRow : dividerRow,
    ...paragraphs.map(paragraph =>
      createRow(rowStyle, [{items: [createText(textStyle, paragraph)]}], {
        isSplittable: true,
      }),
    ),
  ]);
}

/**
 * Returns `paginate(subject, rowVariants)`, which lays out the first of the
 * variants that need the fewest pages, and labels each page after the first as
 * a continuation of `subject`. `details` is an event or a terms version.
 */
export function createPaginator(details, context) {
  const {t, heading} = context;
  const eventLine = joinParts([
    details.title,
    formatDate(details.date, 'medium', t),
  ]);
  const runningHead = createRunningHead({
    origin: formatOrigin(context),
    heading,
  });
  const pageHeight = CONTENT_HEIGHT - runningHead.height;
  return function paginate(subject, rowVariants) {
    const items = [
      createText('bodyStrong', t('documents:continued', {subject})),
      createText('small', eventLine),
    ];
    const continuationRows = [createRow('block', [{items}])];
    let bestPages;
    for (const rows of rowVariants) {
      const pages = paginateRows(rows, {pageHeight, continuationRows});
      if (pages.length === 1) {
        return pages;
      }
      if (!bestPages || pages.length < bestPages.length) {
        bestPages = pages;
      }
    }
    return bestPages;
  };
}

/** @returns {RenderedDocument} */
export function renderDocument({title, pages}, context) {
  const {t, heading, usesCssPageMargin} = context;
  const origin = formatOrigin(context);
  const pageCount = pages.length;
  const html = renderHtmlDocument({
    title,
    language: t('documents:language'),
    usesCssPageMargin,
    pages: pages.map((rows, index) => {
      const pageLabel = t('documents:page', {pageNumber: index + 1, pageCount});
      return renderPage([
        createRunningHead({origin, heading, pageLabel}),
        ...rows,
      ]);
    }),
  });
  return {html, pageCount};
}

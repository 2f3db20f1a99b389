// The parts that every document shares: its head, masthead and terms.

import {formatDate, formatInstant} from '../utils/dates';
import {formatSchedule, joinParts} from './formatting';
import {renderHtmlDocument} from './layout/html';
import {paginateRows} from './layout/paginate';
import {createRow, createText, renderRow} from './layout/rows';
import {CONTENT_HEIGHT} from './layout/styles';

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
const TERMS_STYLE_NAMES = ['body', 'small', 'finePrint'];

function createRunningHead({t, generatedAt, heading}, pageLabel) {
  const generated = t('documents:generatedAt', {
    time: formatInstant(generatedAt, t),
  });
  const origin = joinParts([t('common:appName'), generated]);
  return createRow('runningHead', [
    {width: 190, items: [createText('caption', origin)]},
    {align: 'center', items: [createText('captionStrong', heading)]},
    {width: 190, align: 'right', items: [createText('caption', pageLabel)]},
  ]);
}

/** `details` is an event or a terms version. */
export function listMastheadItems(documentName, details, t) {
  return [
    createText('smallStrong', documentName.toUpperCase()),
    createText('title', details.title),
    createText('small', formatSchedule(details, t)),
  ];
}

export function createSectionRow(title) {
  return createRow('section', [{items: [createText('smallStrong', title)]}], {
    keepWithNext: true,
  });
}

/** Returns the rows of the terms once for each type size, largest first. */
export function listTermsVariants({kind, description}, t) {
  const paragraphs = description.split(/\n\s*\n/).filter(Boolean);
  if (paragraphs.length === 0) {
    return [[]];
  }
  return TERMS_STYLE_NAMES.map(styleName => [
    createSectionRow(t(`documents:${kind}.terms`)),
    ...paragraphs.map(paragraph =>
      createRow('paragraph', [{items: [createText(styleName, paragraph)]}], {
        isSplittable: true,
      }),
    ),
  ]);
}

/**
 * Paginates the first of `rowVariants` among those that need the fewest pages.
 * Each page after the first is labelled as a continuation of `subject`.
 */
export function paginateDocument({rowVariants, subject, details}, context) {
  const {t} = context;
  const eventLine = joinParts([
    details.title,
    formatDate(details.date, 'medium', t),
  ]);
  const continuationRow = createRow('block', [
    {
      items: [
        createText('bodyStrong', t('documents:continued', {subject})),
        createText('small', eventLine),
      ],
    },
  ]);
  const options = {
    pageHeight: CONTENT_HEIGHT - createRunningHead(context).height,
    continuationRows: [continuationRow],
  };
  return rowVariants
    .map(rows => paginateRows(rows, options))
    .reduce((best, pages) => (pages.length < best.length ? pages : best));
}

/** @returns {RenderedDocument} */
export function renderDocument({title, pages}, context) {
  const {t, usesCssPageMargin} = context;
  const pageCount = pages.length;
  const html = renderHtmlDocument({
    title,
    language: t('documents:language'),
    usesCssPageMargin,
    pages: pages.map((rows, index) => {
      const pageLabel = t('documents:page', {pageNumber: index + 1, pageCount});
      return [createRunningHead(context, pageLabel), ...rows]
        .map(renderRow)
        .join('');
    }),
  });
  return {html, pageCount};
}

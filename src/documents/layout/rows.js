// A document is a list of rows. A row holds cells side by side, and a cell
// stacks items: text, which can break between lines, or a graphic, which cannot.

import {escapeHtml} from './html';
import {
  CELL_GAP,
  CONTENT_HEIGHT,
  CONTENT_WIDTH,
  ROW_STYLES,
  TEXT_STYLES,
} from './styles';
import {wrapText} from './textMetrics';

/**
 * @typedef {object} Cell
 * @property {Array | ((width: number) => Array)} items Falsy items are skipped.
 * @property {number} [width] A fixed width, in points.
 * @property {number} [weight] Without `width`, the share of the remaining width.
 * @property {'center' | 'right'} [align]
 */

/** `styleName` is a key of `TEXT_STYLES`. Empty text makes no item. */
export function createText(styleName, text) {
  return text ? {styleName, text} : null;
}

/** `html` is trusted markup that is exactly `height` points tall. */
export function createGraphic(html, height) {
  return {html, lines: [''], lineHeight: height};
}

function sumValues(values) {
  return values.reduce((total, value) => total + value, 0);
}

function measureItem(item, width) {
  if (item.html) {
    return item;
  }
  const style = TEXT_STYLES[item.styleName];
  return {
    styleName: item.styleName,
    lines: wrapText(item.text, style, width),
    lineHeight: style.lineHeight,
  };
}

function getItemHeight({lines, lineHeight}) {
  return lines.length * lineHeight;
}

function getFrameHeight(styleName) {
  const {marginTop, paddingY, borderTop, borderBottom} = ROW_STYLES[styleName];
  return marginTop + 2 * paddingY + borderTop + borderBottom;
}

function replaceCells(row, cells) {
  const heights = cells.map(cell => sumValues(cell.items.map(getItemHeight)));
  const height = getFrameHeight(row.styleName) + Math.max(...heights);
  return {...row, cells, height};
}

/**
 * Measures a row. Falsy cells are skipped.
 * @param {string} styleName A key of `ROW_STYLES`.
 * @param {Cell[]} cells
 * @param {{width?: number, isSplittable?: boolean, keepWithNext?: boolean,
 *   repeatedRows?: object[]}} [options] `repeatedRows` precede the row when it
 *   is the first on a page.
 */
export function createRow(styleName, cells, options = {}) {
  const {width: rowWidth = CONTENT_WIDTH, ...paginationOptions} = options;
  const {paddingX, borderSide} = ROW_STYLES[styleName];
  const presentCells = cells.filter(Boolean);
  const remainingWidth =
    rowWidth -
    2 * (paddingX + borderSide) -
    CELL_GAP * (presentCells.length - 1) -
    sumValues(presentCells.map(cell => cell.width ?? 0));
  const totalWeight = sumValues(
    presentCells.map(({width, weight = 1}) => (width ? 0 : weight)),
  );
  const measuredCells = presentCells.map(cell => {
    const {items, weight = 1, align = 'left'} = cell;
    const width =
      cell.width ?? Math.floor((remainingWidth * weight) / totalWeight);
    const cellItems = typeof items === 'function' ? items(width) : items;
    return {
      width,
      align,
      items: cellItems.filter(Boolean).map(item => measureItem(item, width)),
    };
  });
  return replaceCells({styleName, ...paginationOptions}, measuredCells);
}

function splitItems(items, maxHeight) {
  const head = [];
  let remainingHeight = maxHeight;
  for (const [index, item] of items.entries()) {
    if (getItemHeight(item) > remainingHeight) {
      const lineCount = Math.floor(remainingHeight / item.lineHeight);
      if (lineCount > 0) {
        head.push({...item, lines: item.lines.slice(0, lineCount)});
      }
      const remainder = {...item, lines: item.lines.slice(lineCount)};
      return [head, [remainder, ...items.slice(index + 1)]];
    }
    head.push(item);
    remainingHeight -= getItemHeight(item);
  }
  return [head, []];
}

/** Returns the part of `row` that fits `maxHeight`, and the remainder. */
export function splitRow(row, maxHeight) {
  const contentHeight = Math.max(maxHeight - getFrameHeight(row.styleName), 0);
  const splits = row.cells.map(cell => splitItems(cell.items, contentHeight));
  return [0, 1].map(partIndex =>
    replaceCells(
      row,
      row.cells.map((cell, index) => ({
        ...cell,
        items: splits[index][partIndex],
      })),
    ),
  );
}

function renderItem({html, styleName, lines}) {
  return html ?? `<p class="${styleName}">${escapeHtml(lines.join(''))}</p>`;
}

function renderCell({width, align, items}) {
  const content = items.map(renderItem).join('');
  return `<div class="${align}" style="width:${width}pt">${content}</div>`;
}

/** `stretchRatio` is the share of the row's `marginStretch` to apply. */
function renderRow({styleName, cells}, stretchRatio = 0) {
  const {marginTop, marginStretch} = ROW_STYLES[styleName];
  const margin = marginTop + Math.floor(marginStretch * stretchRatio);
  const content = cells.map(renderCell).join('');
  return `<div class="row ${styleName}" style="margin-top:${margin}pt">${content}</div>`;
}

/** Lays `cells` side by side inside a cell that is `width` points wide. */
export function createNestedRow(cells, width) {
  const row = createRow('plain', cells, {width});
  return createGraphic(renderRow(row), row.height);
}

export function getTotalHeight(rows) {
  return sumValues(rows.map(row => row.height));
}

/** Renders one page, spacing its rows out as far as its spare height allows. */
export function renderPage(rows) {
  const spareHeight = CONTENT_HEIGHT - getTotalHeight(rows);
  const totalStretch = sumValues(
    rows.map(row => ROW_STYLES[row.styleName].marginStretch),
  );
  const stretchRatio =
    spareHeight < totalStretch ? spareHeight / totalStretch : 1;
  return rows.map(row => renderRow(row, stretchRatio)).join('');
}

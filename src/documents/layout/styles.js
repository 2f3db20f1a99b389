// The style sheet and the height estimates both come from these tables.
// Lengths are in points. Line heights and borders are whole CSS pixels
// (multiples of 0.75 pt), which no browser engine rounds.

const PAGE_MARGIN = 36;

/** A4 less its margins. */
export const CONTENT_WIDTH = 522;

/** A4 less its margins is 770 pt; the rest is a reserve for estimation errors. */
export const CONTENT_HEIGHT = 758;

export const CELL_GAP = 8;

export const TEXT_STYLES = {
  verdict: {size: 18, lineHeight: 22.5, isBold: true},
  title: {size: 16, lineHeight: 19.5, isBold: true},
  heading: {size: 12, lineHeight: 15, isBold: true},
  body: {size: 10, lineHeight: 13.5},
  bodyStrong: {size: 10, lineHeight: 13.5, isBold: true},
  small: {size: 9, lineHeight: 12},
  smallStrong: {size: 9, lineHeight: 12, isBold: true},
  finePrint: {size: 8, lineHeight: 10.5},
  densePrint: {size: 8, lineHeight: 9},
  caption: {size: 8, lineHeight: 10.5, isMuted: true},
  captionStrong: {size: 8, lineHeight: 10.5, isBold: true},
};

const DEFAULT_ROW_STYLE = {
  marginTop: 0,
  // The most that `marginTop` grows on a page with room to spare.
  marginStretch: 0,
  paddingX: 0,
  paddingY: 0,
  borderTop: 0,
  borderSide: 0,
  borderBottom: 0,
  borderColor: '#111',
  alignItems: 'flex-start',
};

const HAIRLINE = {borderBottom: 0.75, borderColor: '#aaa'};
const BOX = {paddingX: 9, borderSide: 1.5};

const ROW_STYLE_OVERRIDES = {
  plain: {},
  runningHead: {paddingY: 3, borderBottom: 1.5},
  block: {marginTop: 4.5, marginStretch: 13.5},
  paragraph: {marginTop: 3.75, marginStretch: 3.75},
  denseParagraph: {marginTop: 1.5, marginStretch: 6},
  writing: {marginTop: 3.75, marginStretch: 15},
  signature: {marginTop: 6, marginStretch: 30, alignItems: 'flex-end'},
  section: {
    marginTop: 6,
    marginStretch: 18,
    paddingY: 2.25,
    borderBottom: 0.75,
  },
  group: {marginTop: 15, marginStretch: 9, alignItems: 'baseline'},
  tableHead: {paddingY: 3.75, borderBottom: 1.5, alignItems: 'flex-end'},
  tableRow: {...HAIRLINE, paddingY: 3.75},
  writingAnswer: {paddingY: 3.75, alignItems: 'flex-end'},
  answer: {...HAIRLINE, paddingY: 1.5},
  box: {
    ...BOX,
    marginTop: 4.5,
    marginStretch: 13.5,
    paddingY: 4.5,
    borderTop: 1.5,
    borderBottom: 1.5,
    alignItems: 'center',
  },
  boxItem: {...BOX, paddingY: 3.75, borderBottom: 0.75},
};

export const ROW_STYLES = Object.fromEntries(
  Object.entries(ROW_STYLE_OVERRIDES).map(([name, overrides]) => [
    name,
    {...DEFAULT_ROW_STYLE, ...overrides},
  ]),
);

function buildTextRule([name, {size, lineHeight, isBold, isMuted}]) {
  return `p.${name} {
    font-size: ${size}pt; line-height: ${lineHeight}pt;
    font-weight: ${isBold ? 700 : 400}; color: ${isMuted ? '#444' : '#111'};
  }`;
}

function buildRowRule([name, style]) {
  return `.row.${name} {
    padding: ${style.paddingY}pt ${style.paddingX}pt;
    border: solid ${style.borderColor};
    border-width: ${style.borderTop}pt ${style.borderSide}pt ${style.borderBottom}pt;
    align-items: ${style.alignItems};
  }`;
}

/** Rules use borders and no backgrounds, which some converters leave out. */
export function buildStyleSheet({usesCssPageMargin}) {
  return `
  @page {size: A4; margin: ${usesCssPageMargin ? PAGE_MARGIN : 0}pt}
  html {-webkit-text-size-adjust: none; text-size-adjust: none}
  body {margin: 0; font-family: Helvetica, Arial, Roboto, sans-serif}
  section {width: ${CONTENT_WIDTH}pt}
  section + section {page-break-before: always}
  p {margin: 0; white-space: pre-wrap; overflow-wrap: break-word; tab-size: 2}
  img, svg {display: block}
  img {width: 100%; object-fit: contain; object-position: left bottom}
  .row {display: flex; gap: ${CELL_GAP}pt; page-break-inside: avoid}
  .row > div {flex: none}
  .center {text-align: center}
  .right {text-align: right}
  .checkbox, .rule {box-sizing: border-box; border: 0.75pt solid #111}
  .checkbox {margin: auto; border-radius: 2pt}
  .rule {border-width: 0 0 0.75pt}
  ${Object.entries(TEXT_STYLES).map(buildTextRule).join('\n')}
  ${Object.entries(ROW_STYLES).map(buildRowRule).join('\n')}`;
}

// Widths are upper bounds, in em, over Helvetica (iOS), Roboto (Android) and
// Arial, so a converter needs at most as many lines as `wrapText` returns.
const WIDTH_GROUPS = [
  {characters: "ijl'|", regular: 0.28, bold: 0.29},
  {characters: ' .,:;!I·’‘', regular: 0.28, bold: 0.34},
  {characters: 'frt()[]-`“”', regular: 0.36, bold: 0.51},
  {characters: 'cksvxyz"*/\\{}^ºª°', regular: 0.525, bold: 0.585},
  {characters: 'abdeghnopqu0123456789$?_JL', regular: 0.57, bold: 0.615},
  {characters: 'ABEFKPSTVXYZ#&+<=>~–', regular: 0.68, bold: 0.73},
  {characters: 'CDGHNOQRUw', regular: 0.78, bold: 0.78},
  {characters: 'mM%', regular: 0.89, bold: 0.9},
  {characters: 'W@—…', regular: 1.02, bold: 1.02},
];

// Covers emoji and other scripts, which come from fallback fonts.
const FALLBACK_WIDTHS = {regular: 1.4, bold: 1.4};

const CHARACTER_WIDTHS = new Map(
  WIDTH_GROUPS.flatMap(group =>
    Array.from(group.characters, character => [character, group]),
  ),
);

function getCharacterWidths(character) {
  return (
    CHARACTER_WIDTHS.get(character) ??
    CHARACTER_WIDTHS.get(character.normalize('NFD')[0]) ??
    FALLBACK_WIDTHS
  );
}

export function measureText(text, {size, isBold}) {
  let width = 0;
  for (const character of text) {
    const {regular, bold} = getCharacterWidths(character);
    width += isBold ? bold : regular;
  }
  return width * size;
}

function wrapLine(text, style, maxWidth) {
  const lines = [''];
  let lineWidth = 0;

  function startLineIfFull(width) {
    if (lineWidth > 0 && lineWidth + width > maxWidth) {
      lines.push('');
      lineWidth = 0;
    }
  }

  function appendText(fragment, width) {
    lines[lines.length - 1] += fragment;
    lineWidth += width;
  }

  for (const token of text.match(/ +|[^ ]+/g) ?? []) {
    const tokenWidth = measureText(token, style);
    // Spaces hang past the end of a line.
    if (token.startsWith(' ')) {
      appendText(token, tokenWidth);
      continue;
    }
    startLineIfFull(tokenWidth);
    for (const fragment of tokenWidth > maxWidth ? token : [token]) {
      const fragmentWidth = measureText(fragment, style);
      startLineIfFull(fragmentWidth);
      appendText(fragment, fragmentWidth);
    }
  }
  return lines;
}

/**
 * Breaks `text` as `white-space: pre-wrap; overflow-wrap: break-word` does.
 * @returns {string[]} Lines that concatenate to `text` plus a final newline.
 */
export function wrapText(text, style, maxWidth) {
  return text.split('\n').flatMap(line => {
    const lines = wrapLine(line, style, maxWidth);
    lines[lines.length - 1] += '\n';
    return lines;
  });
}

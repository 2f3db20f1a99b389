// Combining marks, invisible characters, apostrophes and ordinal indicators.
const IGNORED_CHARACTERS = /[\p{M}\p{Cf}'’‘`´ʼºª°]/gu;
// `%` and `_` stay literal, so that neither can pass for a wildcard.
const SEPARATORS = /(?:(?![%_])[\p{P}\s])+/gu;

/** Folds case, accents and punctuation as the server does for `searchText`. */
export function normalizeText(text) {
  return text
    .normalize('NFD')
    .replace(IGNORED_CHARACTERS, '')
    .toLowerCase()
    .replace(SEPARATORS, ' ')
    .trim();
}

/**
 * Returns a predicate that is true for normalized text containing every word
 * of `query`.
 * @param {string} query
 * @returns {(searchText: string) => boolean}
 */
export function createSearchMatcher(query) {
  const words = normalizeText(query).split(' ');
  return searchText => words.every(word => searchText.includes(word));
}

export function collapseWhitespace(text) {
  return text.trim().replace(/\s+/g, ' ');
}

/** Counts code points in NFC, which is how the server measures lengths. */
export function countCharacters(text) {
  return Array.from(text.normalize('NFC')).length;
}

/** Equal for `5º B` and `5b`; empty without a class. */
export function getClassKey(className) {
  return normalizeText(className ?? '').replace(/ /g, '');
}

/**
 * An earlier spelling of an option joins that option. Two current options stay
 * apart even when they normalize alike, as `Van` and `Van*` do.
 */
export function getTransportKey(transport, options) {
  if (!transport || options.includes(transport)) {
    return transport ?? '';
  }
  const normalized = normalizeText(transport);
  return (
    options.find(option => normalizeText(option) === normalized) ?? transport
  );
}

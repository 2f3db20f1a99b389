const CODE = /^[2-9A-HJ-NP-Z]{6}$/;
const CODE_IN_LINK = /\/E\/([2-9A-HJ-NP-Z]{6})(?![0-9A-Z])/;

/**
 * Finds the event code in a typed code, a link or a whole pasted message.
 * @param {string} text
 * @returns {string | null} null when `text` holds no code, or several.
 */
export function parseEventCode(text) {
  const upperCaseText = text.replace(/\p{Cf}/gu, '').toUpperCase();
  const linkMatch = CODE_IN_LINK.exec(upperCaseText);
  if (linkMatch) {
    return linkMatch[1];
  }
  const compactText = upperCaseText.replace(/[\s-]/g, '');
  if (CODE.test(compactText)) {
    return compactText;
  }
  // Within a sentence, only a digit distinguishes a code from a six-letter word.
  const candidates = new Set(
    upperCaseText
      .split(/[^\p{L}\p{N}]+/u)
      .filter(word => CODE.test(word) && /\d/.test(word)),
  );
  return candidates.size === 1 ? [...candidates][0] : null;
}

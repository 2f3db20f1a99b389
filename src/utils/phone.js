const NATIONAL_NUMBER = /^[1-9]{2}(\d{8}|9\d{8})$/;
const COMPLETE_NUMBER = /^\d{2}([2-5]\d{7}|9\d{8})$/;
const INTERNATIONAL_PREFIX = /^00(\d{2})??(?=55)/;
const LEADING_PLUS = /^\D*\+/;

function extractDigits(text) {
  return text.replace(/\D/g, '');
}

/** Returns the digits after the country code, or null for another country. */
function removeCountryCode(text) {
  const digits = extractDigits(text);
  if (LEADING_PLUS.test(text) || INTERNATIONAL_PREFIX.test(digits)) {
    const international = digits.replace(INTERNATIONAL_PREFIX, '');
    return international.startsWith('55') ? international.slice(2) : null;
  }
  // 55 is also an area code, so only the length marks it as the country code.
  return digits.startsWith('55') && digits.length > 11
    ? digits.slice(2)
    : digits;
}

/** Removes the trunk prefix 0 and the two-digit carrier code that may follow. */
function removeTrunkPrefix(digits) {
  if (!digits.startsWith('0')) {
    return digits;
  }
  return digits.slice(digits.length > 12 ? 3 : 1);
}

/**
 * Parses a Brazilian phone number as typed, pasted or autofilled.
 * @param {string} text
 * @returns {{digits: string} | {error: 'required' | 'missing_area_code' | 'invalid_phone'}}
 */
export function parsePhone(text) {
  if (text.trim() === '') {
    return {error: 'required'};
  }
  const digits = removeTrunkPrefix(removeCountryCode(text) ?? '');
  if (NATIONAL_NUMBER.test(digits)) {
    return {digits};
  }
  const isLocalNumber = digits.length === 8 || digits.length === 9;
  return {error: isLocalNumber ? 'missing_area_code' : 'invalid_phone'};
}

/** Formats complete or partial national digits as `(11) 98765-4321`. */
export function formatPhone(digits) {
  if (digits.length <= 2) {
    return digits && `(${digits}`;
  }
  const hyphenIndex = digits.length > 10 ? 7 : 6;
  const start = `(${digits.slice(0, 2)}) ${digits.slice(2, hyphenIndex)}`;
  const end = digits.slice(hyphenIndex);
  return end ? `${start}-${end}` : start;
}

/**
 * Returns the national digits of a field's text, or null while a prefix makes
 * them ambiguous: masking `+55 11 9` would turn 55 into the area code.
 */
export function getMaskableDigits(text) {
  const digits = extractDigits(text);
  if (digits.startsWith('0')) {
    return null;
  }
  if (!LEADING_PLUS.test(text) && digits.length <= 11) {
    return digits;
  }
  const nationalDigits = parsePhone(text).digits ?? '';
  return COMPLETE_NUMBER.test(nationalDigits) ? nationalDigits : null;
}

/** Masks a phone field's text after each keystroke, without losing a digit. */
export function formatPhoneInput(text) {
  const digits = getMaskableDigits(text);
  return digits === null ? text : formatPhone(digits);
}

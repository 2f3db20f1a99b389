import {formatWithMask, Masks} from 'react-native-mask-input';
import {getMaskableDigits} from '../../utils/phone';

const LANDLINE_DIGIT_COUNT = 10;
const LANDLINE_MASK = [...'(00) 0000-0000'].map(character =>
  character === '0' ? /\d/ : character,
);

/** Masks a phone field's text. A prefix is removed first, so no digit is lost. */
export function maskPhone(text) {
  const digits = getMaskableDigits(text);
  if (digits === null) {
    return text;
  }
  const mask =
    digits.length > LANDLINE_DIGIT_COUNT ? Masks.BRL_PHONE : LANDLINE_MASK;
  return formatWithMask({text: digits, mask}).masked;
}

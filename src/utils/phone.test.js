import fc from 'fast-check';
import fixture from '../../fixtures/phone.json';
import {formatPhone, formatPhoneInput, parsePhone} from './phone';

function typeByKeystroke(text) {
  return [...text].reduce((value, key) => formatPhoneInput(value + key), '');
}

test.each(fixture.accepted)('$input parses as $digits', ({input, digits}) => {
  expect(parsePhone(input)).toEqual({digits});
});

test.each(fixture.refused)('"$input" is refused: $error', ({input, error}) => {
  expect(parsePhone(input)).toEqual({error});
});

test.each(fixture.accepted)('$input survives a paste', ({input, digits}) => {
  expect(parsePhone(formatPhoneInput(input))).toEqual({digits});
});

test.each(fixture.accepted)('$input survives typing', ({input, digits}) => {
  expect(parsePhone(typeByKeystroke(input))).toEqual({digits});
});

test('a pasted country code is removed before masking', () => {
  expect(formatPhoneInput('+55 11 98765-4321')).toBe('(11) 98765-4321');
});

test('a landline is grouped four and four', () => {
  expect(formatPhone('1134567890')).toBe('(11) 3456-7890');
});

test('any mobile number typed after any prefix keeps its digits', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^[1-9]{2}9\d{8}$/),
      fc.constantFrom('', '+55 ', '0', '0 15 ', '0055 '),
      (digits, prefix) => {
        const text = typeByKeystroke(prefix + formatPhone(digits));
        expect(parsePhone(text)).toEqual({digits});
      },
    ),
    {seed: 20270319},
  );
});

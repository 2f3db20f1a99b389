import phoneCases from '../../../fixtures/phone.json';
import {parsePhone} from '../../utils/phone';
import {maskPhone} from './maskPhone';

function typeCharacters(text) {
  return [...text].reduce(
    (value, character) => maskPhone(value + character),
    '',
  );
}

describe.each(phoneCases.accepted)('$input', ({input, digits}) => {
  test('keeps its number when pasted', () => {
    expect(parsePhone(maskPhone(input))).toEqual({digits});
  });

  test('keeps its number when typed', () => {
    expect(parsePhone(typeCharacters(input))).toEqual({digits});
  });
});

test.each(phoneCases.refused)('"$input" stays refused', ({input}) => {
  expect(parsePhone(maskPhone(input))).toHaveProperty('error');
});

test.each([
  ['+55 11 98765-4321', '(11) 98765-4321'],
  ['1134567890', '(11) 3456-7890'],
])('%s is shown as %s', (input, expectedText) => {
  expect(maskPhone(input)).toBe(expectedText);
});

test('backspace removes the separators with the digits', () => {
  expect(['(11) 9876-', '(11) ', '('].map(maskPhone)).toEqual([
    '(11) 9876',
    '(11',
    '',
  ]);
});

import fc from 'fast-check';
import fixture from '../../fixtures/event-code.json';
import {parseEventCode} from './eventCode';

test.each(fixture.accepted)('$input opens $code', ({input, code}) => {
  expect(parseEventCode(input)).toBe(code);
});

test.each(fixture.refused)('"%s" holds no event code', input => {
  expect(parseEventCode(input)).toBeNull();
});

test('any code is found in its link, whatever text surrounds the link', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^[2-9A-HJ-NP-Z]{6}$/),
      fc.lorem(),
      (code, text) => {
        const message = `${text} https://podeir.example/e/${code} ${text}`;
        expect(parseEventCode(message)).toBe(code);
      },
    ),
    {seed: 20270319},
  );
});

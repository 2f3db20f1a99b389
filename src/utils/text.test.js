import fc from 'fast-check';
import fixture from '../../fixtures/search.json';
import {createSearchMatcher, normalizeText} from './text';

test.each(fixture.normalized)(
  '"$input" normalizes to "$expected"',
  ({input, expected}) => {
    expect(normalizeText(input)).toBe(expected);
  },
);

test.each(fixture.searches)('"$query" finds $expected', ({query, expected}) => {
  const isMatch = createSearchMatcher(query);
  const names = fixture.responses
    .filter(response => isMatch(response.searchText))
    .map(response => response.participantName);
  expect(names).toEqual(expected);
});

test('any text is found by its own decomposed form', () => {
  fc.assert(
    fc.property(fc.string({unit: 'grapheme'}), text => {
      const isMatch = createSearchMatcher(text.normalize('NFD'));
      expect(isMatch(normalizeText(text))).toBe(true);
    }),
    {seed: 20270319},
  );
});

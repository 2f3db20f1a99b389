import {resources} from './createI18n';

/** Lists each string's key with the placeholders that it interpolates. */
function listKeys(strings, prefix = '') {
  return Object.entries(strings).flatMap(([key, value]) => {
    if (typeof value !== 'string') {
      return listKeys(value, `${prefix}${key}.`);
    }
    // A plural form may spell out its count.
    const placeholders = value.match(/{{(?!count}})\w+/g) ?? [];
    return `${prefix}${key} ${[...new Set(placeholders)].sort()}`;
  });
}

test('English and Portuguese have the same keys and placeholders', () => {
  expect(listKeys(resources['pt-BR']).sort()).toEqual(
    listKeys(resources.en).sort(),
  );
});

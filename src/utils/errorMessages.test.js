import {createI18n} from '../locales/createI18n';
import {getErrorMessage} from './errorMessages';

test.each([
  ['eventCount', /Delete an old one/],
  ['termsVersion', /Duplicate it/],
])('reaching the limit of %s says what to do next', (path, expected) => {
  const error = {
    code: 'validation_failed',
    fieldErrors: {[path]: 'limit_reached'},
  };
  expect(getErrorMessage(error, createI18n('en').t)).toMatch(expected);
});

import {createI18n} from '../../locales/createI18n';
import ApiError from '../../services/ApiError';
import {getSubmitErrorMessage} from './messages';

const {t} = createI18n('en');

test.each([
  [
    {code: 'rate_limited', retryAfterSeconds: 170},
    'Too many attempts. Try again in 3 minutes.',
  ],
  [
    {code: 'validation_failed', fieldErrors: {responseCount: 'limit_reached'}},
    'This event can’t take more answers.',
  ],
])('the error %j is explained', (details, expectedMessage) => {
  expect(getSubmitErrorMessage(new ApiError(details), t)).toBe(expectedMessage);
});

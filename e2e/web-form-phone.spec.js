import phoneCases from '../fixtures/phone.json';
import {parsePhone} from '../src/utils/phone';
import {expect, test} from './support/webFormFixtures';

const MESSAGES = {
  missing_area_code: 'Add the area code (DDD) before the number',
  invalid_phone: 'Enter a Brazilian phone number, such as (11) 91234-5678',
};

// The mask drops letters, so input without a digit leaves the field empty.
const REFUSED_NUMBERS = phoneCases.refused.filter(({input}) =>
  /\d/.test(input),
);

const INPUT_METHODS = {
  typed: (field, text) => field.pressSequentially(text),
  pasted: (field, text) => field.fill(text),
};

test.beforeEach(async ({form}) => {
  await form.pressMainButton();
  await form.fillIdentity();
});

for (const [method, enterText] of Object.entries(INPUT_METHODS)) {
  test(`the mask keeps each accepted number when ${method}`, async ({form}) => {
    const field = form.getField('guardianPhone');
    for (const {input, digits} of phoneCases.accepted) {
      await field.clear();
      await enterText(field, input);

      expect(parsePhone(await field.inputValue()), input).toEqual({digits});
    }
  });

  test(`each refused number names its cause when ${method}`, async ({form}) => {
    const field = form.getField('guardianPhone');
    for (const {input, error} of REFUSED_NUMBERS) {
      await field.clear();
      await enterText(field, input);
      await form.pressMainButton();

      await expect(field, input).toHaveAccessibleDescription(MESSAGES[error]);
    }
  });
}

test('a number with the country code is stored without it', async ({
  form,
  organizer,
  event,
}) => {
  await form.pressBrowserBack();
  await form.fillAndSign({guardianPhone: '+55 55 99876-5432'});

  await form.submitForReceipt();

  expect(await organizer.listResponses(event)).toMatchObject([
    {guardianPhone: '55998765432'},
  ]);
});

test('a digit typed in the middle is inserted at the caret', async ({
  page,
  form,
}) => {
  const field = form.getField('guardianPhone');
  await field.focus();
  await field.evaluate(input => input.setSelectionRange(3, 3));

  await page.keyboard.press('Backspace');
  await page.keyboard.type('9');

  await expect(field).toHaveValue('(19) 98765-4321');
});

import {parseLocalDate} from '../../utils/dates';
import {buildEventInput, createBlankValues, createQuestion} from './formValues';
import {createLabelList} from './labelList';
import {groupErrorsByField, validateEventInput} from './validation';

const BLANK_VALUES = createBlankValues('America/Sao_Paulo');

function buildInput(overrides) {
  return buildEventInput({
    ...BLANK_VALUES,
    title: 'Trip to the zoo',
    description: 'I authorize the visit.',
    date: '2027-05-14',
    startTime: '09:00',
    location: 'São Paulo Zoo',
    ...overrides,
  });
}

function validateForPublishing(overrides) {
  return validateEventInput(buildInput(overrides), {isPublished: true});
}

function buildDeadline(date, time) {
  return parseLocalDate(date, time).toISOString();
}

test('a letter with a combining accent counts as one character', () => {
  expect(
    validateForPublishing({title: 'ã'.normalize('NFD').repeat(120)}),
  ).toEqual({});
});

test('a blank draft is valid', () => {
  const input = buildEventInput(BLANK_VALUES);
  expect(validateEventInput(input, {isPublished: false})).toEqual({});
});

test('publishing requires a title, terms, date, start time and location', () => {
  expect(validateForPublishing(BLANK_VALUES)).toEqual({
    title: 'required',
    description: 'required',
    date: 'required',
    startTime: 'required',
    location: 'required',
  });
});

test.each([
  ['a waiver without terms', {kind: 'waiver', description: ''}],
  ['a title of 120 emoji', {title: '🦁'.repeat(120)}],
  [
    'a deadline late on the day',
    {deadline: buildDeadline('2027-05-14', '23:00')},
  ],
])('%s can be published', (name, overrides) => {
  expect(validateForPublishing(overrides)).toEqual({});
});

test.each([
  [{title: ' Zo '}, {title: 'too_short'}],
  [{title: 'x'.repeat(121)}, {title: 'too_long'}],
  [{description: 'x'.repeat(5001)}, {description: 'too_long'}],
  [{endTime: '09:00'}, {endTime: 'end_not_after_start'}],
  [
    {deadline: buildDeadline('2027-05-15', '00:00')},
    {deadline: 'deadline_after_event'},
  ],
  [{classes: createLabelList(['x'.repeat(41)])}, {classes: 'too_long'}],
  [{questions: [createQuestion({})]}, {'questions.0.label': 'required'}],
])(
  'invalid input %# gets the code that the server gives',
  (overrides, errors) => {
    expect(validateForPublishing(overrides)).toEqual(errors);
  },
);

test.each([
  [' 30 ', 30],
  ['1.200', 1200],
  ['1,200', 1200],
  ['', null],
])('the expected count %j is %j', (expectedCount, expectedValue) => {
  expect(buildInput({expectedCount}).expectedCount).toBe(expectedValue);
});

test.each(['0', '-3', '2,5', '1e3', 'thirty', '10001'])(
  'the expected count %j is refused',
  expectedCount => {
    expect(validateForPublishing({expectedCount})).toEqual({
      expectedCount: 'out_of_range',
    });
  },
);

test('the server error of a list item belongs to its list', () => {
  expect(groupErrorsByField({'questions.1.options.2': 'duplicate'})).toEqual({
    'questions.1.options': 'duplicate',
  });
});

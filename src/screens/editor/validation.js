// The server owns these rules; they are repeated here for early feedback. Errors
// are `{[path]: code}`, with the server's paths and codes.
import {getTimeZone} from 'react-native-localize';
import * as yup from 'yup';
import {toDateString} from '../../utils/dates';
import {countCharacters} from '../../utils/text';
import {LIST_RULES} from './labelList';

export const MAX_QUESTION_COUNT = 20;
const MIN_TITLE_LENGTH = 3;
const MIN_OPTION_COUNT = 2;
const MAX_EXPECTED_COUNT = 10000;

/** The limits of each field, by the last segment of its path. */
export const FIELD_LIMITS = {
  ...LIST_RULES,
  title: {minLength: MIN_TITLE_LENGTH, maxLength: 120},
  description: {maxLength: 5000},
  location: {maxLength: 200},
  label: {maxLength: 120},
};

function buildTextSchema({minLength = 0, maxLength}) {
  return yup
    .string()
    .test(
      'min',
      'too_short',
      text => !text || countCharacters(text) >= minLength,
    )
    .test('max', 'too_long', text => countCharacters(text) <= maxLength);
}

function buildListSchema({maxCount, maxLength}) {
  return yup.array(buildTextSchema({maxLength})).max(maxCount, 'too_many');
}

function isEndAfterStart(endTime, {parent: {startTime}}) {
  return !endTime || !startTime || endTime > startTime;
}

function isDeadlineByEventDate(deadline, {parent: {date, timeZone}}) {
  // Only the server can tell the deadline's day in a zone other than the device's.
  if (!deadline || !date || timeZone !== getTimeZone()) {
    return true;
  }
  return toDateString(new Date(deadline)) <= date;
}

const questionSchema = yup.object({
  label: buildTextSchema(FIELD_LIMITS.label).required('required'),
  options: buildListSchema(LIST_RULES.options).when('type', {
    is: 'choice',
    then: schema => schema.min(MIN_OPTION_COUNT, 'too_few_options'),
  }),
});

const draftSchema = yup.object({
  title: buildTextSchema(FIELD_LIMITS.title),
  description: buildTextSchema(FIELD_LIMITS.description),
  location: buildTextSchema(FIELD_LIMITS.location),
  transportOptions: buildListSchema(LIST_RULES.transportOptions),
  classes: buildListSchema(LIST_RULES.classes),
  expectedCount: yup
    .number()
    .typeError('out_of_range')
    .nullable()
    .min(1, 'out_of_range')
    .max(MAX_EXPECTED_COUNT, 'out_of_range'),
  questions: yup.array(questionSchema),
});

const publishedSchema = draftSchema.shape({
  title: draftSchema.fields.title.required('required'),
  description: draftSchema.fields.description.when('kind', {
    is: 'permission',
    then: schema => schema.required('required'),
  }),
  date: yup.string().required('required'),
  startTime: yup.string().required('required'),
  endTime: yup
    .string()
    .nullable()
    .test('order', 'end_not_after_start', isEndAfterStart),
  location: draftSchema.fields.location.required('required'),
  deadline: yup
    .string()
    .nullable()
    .test('order', 'deadline_after_event', isDeadlineByEventDate),
});

/** Moves the error of a list item, such as `classes.2`, to its list. */
export function groupErrorsByField(fieldErrors) {
  return Object.fromEntries(
    Object.entries(fieldErrors).map(([path, code]) => [
      path.replace(/\.\d+$/, ''),
      code,
    ]),
  );
}

/** Checks an EventInput against a draft's limits and, if `isPublished`, the publish rules. */
export function validateEventInput(input, {isPublished}) {
  const schema = isPublished ? publishedSchema : draftSchema;
  try {
    schema.validateSync(input, {strict: true, abortEarly: false});
    return {};
  } catch (error) {
    if (!yup.ValidationError.isError(error)) {
      throw error;
    }
    const entries = error.inner.map(({path, message}) => [
      path.replace(/\[(\d+)\]/g, '.$1'),
      message,
    ]);
    return groupErrorsByField(Object.fromEntries(entries));
  }
}

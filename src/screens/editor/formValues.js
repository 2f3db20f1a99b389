import uuid from 'react-native-uuid';
import {collapseWhitespace} from '../../utils/text';
import {createLabelList, getAllLabels, LIST_RULES} from './labelList';

/** A change to one of these asks the families to sign again. */
export const SCHEDULE_FIELDS = ['date', 'startTime', 'endTime', 'location'];

/** A change to one of these stores a new version of the terms. */
export const TERMS_FIELDS = [
  ...SCHEDULE_FIELDS,
  'kind',
  'title',
  'description',
  'transportOptions',
  'questions',
];

const GROUPED_INTEGER = /^(\d+|\d{1,3}([., ]\d{3})+)$/;

export function createBlankValues(timeZone) {
  return {
    kind: 'permission',
    title: '',
    description: '',
    date: null,
    startTime: null,
    endTime: null,
    timeZone,
    location: '',
    transportOptions: createLabelList(),
    classes: createLabelList(),
    expectedCount: '',
    deadline: null,
    // `uri` is a photo picked on this device; `key` is set once it is uploaded.
    invitation: {key: null, uri: null},
    questions: [],
  };
}

export function createQuestion({label = '', type = 'text', required = false}) {
  return {id: uuid.v4(), label, type, options: createLabelList(), required};
}

/** @param {import('../../services/schema').components['schemas']['Event']} event */
export function convertEventToValues(event) {
  return {
    kind: event.kind,
    title: event.title,
    description: event.description,
    date: event.date,
    startTime: event.startTime,
    endTime: event.endTime,
    timeZone: event.timeZone,
    location: event.location,
    transportOptions: createLabelList(event.transportOptions),
    classes: createLabelList(event.classes),
    expectedCount: String(event.expectedCount ?? ''),
    deadline: event.deadline,
    invitation: {key: event.inviteImageKey, uri: null},
    questions: event.questions.map(question => ({
      ...question,
      options: createLabelList(question.options),
    })),
  };
}

/** Text that is not an integer is returned as it is, for validation to refuse. */
function parseCount(text) {
  const trimmedText = text.trim();
  return GROUPED_INTEGER.test(trimmedText)
    ? Number(trimmedText.replace(/\D/g, ''))
    : trimmedText || null;
}

function buildQuestionInput({id, label, type, options, required}) {
  return {
    id,
    label: collapseWhitespace(label),
    type,
    options: type === 'choice' ? getAllLabels(options, LIST_RULES.options) : [],
    required,
  };
}

/** @returns {import('../../services/schema').components['schemas']['EventInput']} */
export function buildEventInput({invitation, ...values}) {
  return {
    ...values,
    title: collapseWhitespace(values.title),
    description: values.description.trim(),
    location: collapseWhitespace(values.location),
    transportOptions: getAllLabels(
      values.transportOptions,
      LIST_RULES.transportOptions,
    ),
    classes: getAllLabels(values.classes, LIST_RULES.classes),
    expectedCount: parseCount(values.expectedCount),
    deadline: values.deadline && new Date(values.deadline).toISOString(),
    inviteImageKey: invitation.key,
    questions: values.questions.map(buildQuestionInput),
  };
}

function buildComparableValues(values) {
  const {key, uri} = values.invitation;
  return {...buildEventInput(values), invitation: key ?? uri};
}

/** The names of the fields that would be saved differently. */
export function findChangedFields(baseValues, values) {
  const [before, after] = [baseValues, values].map(buildComparableValues);
  return Object.keys(values).filter(
    field => JSON.stringify(before[field]) !== JSON.stringify(after[field]),
  );
}

/** Applies the fields edited since `baseValues` on top of `newerValues`. */
export function mergeValues({baseValues, values, newerValues}) {
  const editedEntries = findChangedFields(baseValues, values).map(field => [
    field,
    values[field],
  ]);
  return {...newerValues, ...Object.fromEntries(editedEntries)};
}

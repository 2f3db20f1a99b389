/**
 * The guardian's form, shared by the app and the web form. The server owns the
 * rules; these checks give early feedback with its paths and error codes.
 *
 * @typedef {object} FormValues
 * @property {string} guardianName
 * @property {string} guardianPhone As typed.
 * @property {string} participantName
 * @property {string} className Empty until chosen.
 * @property {boolean | null} authorized Null until chosen.
 * @property {string} transport Empty until chosen.
 * @property {Record<string, string>} answers By question id.
 * @property {boolean} adultConfirmed
 *
 * @typedef {Record<string, string>} FieldErrors Error code by field path.
 */
import {parsePhone} from './phone';
import {MIN_SIGNATURE_POINT_COUNT} from './signature';
import {collapseWhitespace, countCharacters} from './text';

const MIN_NAME_LENGTH = 2;
const MAX_NAME_LENGTH = 100;
const MAX_ANSWER_LENGTH = 500;

export const FORM_STEPS = ['identity', 'decision', 'signature'];

const STEP_BY_FIELD = {
  guardianName: 'identity',
  guardianPhone: 'identity',
  participantName: 'identity',
  className: 'identity',
  authorized: 'decision',
  transport: 'decision',
  answers: 'decision',
};

const YES_NO_OPTIONS = ['yes', 'no'];

/**
 * @param {{name: string, phone: string} | null} [guardian]
 * @returns {FormValues}
 */
export function createFormValues(guardian) {
  return {
    guardianName: guardian?.name ?? '',
    guardianPhone: guardian?.phone ?? '',
    participantName: '',
    className: '',
    authorized: null,
    transport: '',
    answers: {},
    adultConfirmed: false,
  };
}

function validateName(name) {
  const length = countCharacters(collapseWhitespace(name));
  if (length === 0) {
    return 'required';
  }
  if (length < MIN_NAME_LENGTH) {
    return 'too_short';
  }
  return length > MAX_NAME_LENGTH ? 'too_long' : undefined;
}

function validateOption(value, options) {
  if (options.length === 0 || options.includes(value)) {
    return undefined;
  }
  return value === '' ? 'required' : 'not_an_option';
}

function getAnswer(values, question) {
  return (values.answers[question.id] ?? '').trim();
}

function validateAnswer(answer, question) {
  if (answer === '') {
    return question.required ? 'required' : undefined;
  }
  if (question.type === 'text') {
    return countCharacters(answer) > MAX_ANSWER_LENGTH ? 'too_long' : undefined;
  }
  const options = question.type === 'yesno' ? YES_NO_OPTIONS : question.options;
  return validateOption(answer, options);
}

function omitValidFields(codeByPath) {
  const fieldErrors = {};
  for (const [path, code] of Object.entries(codeByPath)) {
    if (code) {
      fieldErrors[path] = code;
    }
  }
  return fieldErrors;
}

/** @returns {FieldErrors} */
export function validateIdentityStep(values, event) {
  return omitValidFields({
    guardianName: validateName(values.guardianName),
    guardianPhone: parsePhone(values.guardianPhone).error,
    participantName: validateName(values.participantName),
    className: validateOption(values.className, event.classes),
  });
}

/** @returns {FieldErrors} */
export function validateDecisionStep(values, event) {
  if (values.authorized === null) {
    return {authorized: 'required'};
  }
  if (!values.authorized) {
    return {};
  }
  const codeByPath = {
    transport: validateOption(values.transport, event.transportOptions),
  };
  for (const question of event.questions) {
    codeByPath[`answers.${question.id}`] = validateAnswer(
      getAnswer(values, question),
      question,
    );
  }
  return omitValidFields(codeByPath);
}

function validateSignature(pointCount) {
  if (pointCount === 0) {
    return 'required';
  }
  return pointCount < MIN_SIGNATURE_POINT_COUNT
    ? 'signature_too_short'
    : undefined;
}

/** @returns {FieldErrors} */
export function validateSignatureStep(values, signaturePointCount) {
  return omitValidFields({
    signatureKey: validateSignature(signaturePointCount),
    adultConfirmed: values.adultConfirmed ? undefined : 'required',
  });
}

/** @returns {FieldErrors} The errors of all three steps. */
export function validateForm(values, event, signaturePointCount) {
  return {
    ...validateIdentityStep(values, event),
    ...validateDecisionStep(values, event),
    ...validateSignatureStep(values, signaturePointCount),
  };
}

/** Returns the earliest of FORM_STEPS with an error, or undefined. */
export function findFirstInvalidStep(fieldErrors) {
  const invalidSteps = Object.keys(fieldErrors).map(
    path => STEP_BY_FIELD[path.split('.')[0]] ?? 'signature',
  );
  return FORM_STEPS.find(step => invalidSteps.includes(step));
}

function buildAnswers(values, event) {
  const answers = {};
  for (const question of event.questions) {
    const answer = getAnswer(values, question);
    if (answer !== '') {
      answers[question.id] = answer;
    }
  }
  return answers;
}

function getOfferedOption(value, options) {
  return options.includes(value) ? value : null;
}

/**
 * Builds the body of `POST /public/events/:code/responses` from valid values.
 * It leaves out what `event` does not ask for, and a decline's transport and
 * answers.
 */
export function buildSubmission({
  id,
  event,
  values,
  signatureKey,
  signaturePointCount,
  source,
  replacesReceiptToken = null,
}) {
  return {
    id,
    termsVersion: event.termsVersion,
    guardianName: collapseWhitespace(values.guardianName),
    guardianPhone: parsePhone(values.guardianPhone).digits,
    participantName: collapseWhitespace(values.participantName),
    className: getOfferedOption(values.className, event.classes),
    authorized: values.authorized,
    transport: values.authorized
      ? getOfferedOption(values.transport, event.transportOptions)
      : null,
    answers: values.authorized ? buildAnswers(values, event) : {},
    signatureKey,
    signaturePointCount,
    adultConfirmed: values.adultConfirmed,
    source,
    replacesReceiptToken,
  };
}

/** Returns the `replacesReceiptToken` that corrects the receipt's response. */
export function getReceiptToken(receiptUrl) {
  return receiptUrl.split('/').pop();
}

export function getGivenName(fullName) {
  return collapseWhitespace(fullName).split(' ')[0];
}

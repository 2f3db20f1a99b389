// Moves form values and errors between the draft and the controls. A control's
// `name` and its wrapper's `data-field` are the server's field path.
import {formatPhoneInput} from '../../src/utils/phone';
import {selectAll} from './dom';

const ANSWER_PREFIX = 'answers.';

function getQuestionId(path) {
  return path.startsWith(ANSWER_PREFIX) && path.slice(ANSWER_PREFIX.length);
}

function getFieldValue(values, path) {
  const questionId = getQuestionId(path);
  return questionId ? (values.answers[questionId] ?? '') : values[path];
}

export function setFieldValue(values, path, value) {
  const questionId = getQuestionId(path);
  if (questionId) {
    values.answers[questionId] = value;
  } else {
    values[path] = value;
  }
}

export function readControl(control) {
  if (control.type === 'checkbox') {
    return control.checked;
  }
  return control.name === 'authorized'
    ? control.value === 'true'
    : control.value;
}

export function fillControls(values) {
  for (const control of selectAll('[data-field] [name]')) {
    const value = getFieldValue(values, control.name);
    if (control.type === 'checkbox') {
      control.checked = value;
    } else if (control.type === 'radio') {
      control.checked = control.value === String(value);
    } else {
      control.value = value;
    }
  }
}

/**
 * Masks the phone field. Replacing its text moves the caret to the end, so an
 * edit in the middle is masked only once the guardian leaves the field.
 */
export function maskPhoneControl(control, domEvent) {
  const isCaretAtEnd = control.selectionStart === control.value.length;
  if (isCaretAtEnd || domEvent.type === 'change') {
    control.value = formatPhoneInput(control.value);
  }
}

/** Shows each error beside its field and clears those of the other fields. */
export function renderFieldErrors(fieldErrors, messages) {
  for (const field of selectAll('[data-field]')) {
    const code = fieldErrors[field.dataset.field];
    const message = field.querySelector('.field-error');
    const control = field.querySelector('[aria-describedby]');
    const text = code
      ? (message.getAttribute(`data-${code}`) ??
        messages[code] ??
        messages.invalid)
      : '';
    if (message.textContent !== text) {
      message.textContent = text;
    }
    control.setAttribute('aria-invalid', String(Boolean(code)));
  }
}

export function focusFirstError() {
  const message = document.querySelector(
    '[data-view]:not([hidden]) .field-error:not(:empty)',
  );
  const field = message?.closest('[data-field]');
  field
    ?.querySelector('input, select, textarea, .signature-sheet')
    .focus({preventScroll: true});
  field?.scrollIntoView({block: 'center'});
}

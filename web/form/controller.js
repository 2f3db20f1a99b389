// Holds the page's state and the transitions between its views.
import {findFirstInvalidStep} from '../../src/utils/submission';
import {fetchEventPage} from './api';
import {focusFirstError} from './fields';
import {ROOT_VIEW, createHistoryUpdater} from './navigation';
import {renderState, renderView, replaceEventPage} from './render';
import {forgetReplacedReceipt, getActiveDraft, saveSession} from './session';
import {createSignaturePad} from './signaturePad';
import {createState, readPageData, resolveView} from './state';
import {submitDraft} from './submit';

export const state = createState();

const updateHistory = createHistoryUpdater(showView);
let signaturePad = null;

export function getDraft() {
  return getActiveDraft(state.session);
}

export function commitState() {
  saveSession(state.event.code, state.session);
  renderState(state);
}

export function updateDraft(changes) {
  Object.assign(getDraft(), changes);
  if (changes.strokes) {
    delete state.fieldErrors.signatureKey;
  }
  commitState();
}

export function showView(requestedView) {
  const previousView = state.view;
  state.view = resolveView(requestedView, state);
  if (state.view === 'pad') {
    signaturePad ??= createSignaturePad(
      document.getElementById('signature-pad'),
      strokes => updateDraft({strokes}),
    );
    signaturePad.setStrokes(getDraft().strokes);
  }
  const element = renderView(state);
  updateHistory(state.view);

  if (previousView === 'pad' && state.view === 'signature') {
    const sheet = element.querySelector('.signature-sheet');
    sheet.focus({preventScroll: true});
    sheet.closest('.card').scrollIntoView();
  } else if (previousView !== state.view) {
    window.scrollTo(0, 0);
    element.querySelector('h1').focus({preventScroll: true});
  }
}

/** Opens the first step with an error. Returns whether there is any. */
export function showFieldErrors(fieldErrors) {
  state.fieldErrors = fieldErrors;
  const step = findFirstInvalidStep(fieldErrors);
  if (step) {
    showView(step);
    focusFirstError();
  }
  return Boolean(step);
}

/** Whether `error` means that the event is no longer as this page shows it. */
function isEventOutdated({code, fieldErrors}) {
  return (
    code === 'terms_changed' ||
    code === 'responses_closed' ||
    fieldErrors?.className !== undefined
  );
}

async function submitOrRefresh() {
  try {
    await submitDraft(state.session, state.event);
  } catch (error) {
    if (isEventOutdated(error)) {
      // Unlike a reload, this keeps the input where storage is unavailable.
      replaceEventPage(await fetchEventPage(state.event.code));
      Object.assign(state, readPageData());
      signaturePad = null;
    }
    throw error;
  }
}

function showFailure(failure) {
  state.failure = failure;
  renderState(state);
}

function handleValidationError(error) {
  if (error.fieldErrors.replacesReceiptToken) {
    // The organizer erased the response to correct; a retry adds a new one.
    forgetReplacedReceipt(state.session);
    commitState();
    showFailure({code: 'correction_unavailable'});
  } else if (error.fieldErrors.responseCount) {
    showFailure({code: 'limit_reached'});
  } else {
    showFieldErrors(error.fieldErrors);
    if (!document.querySelector('.field-error:not(:empty)')) {
      showFailure(error);
    }
  }
}

function handleSubmitError(error) {
  if (error.code === 'not_found') {
    window.location.reload();
  } else if (error.code === 'validation_failed') {
    handleValidationError(error);
  } else if (isEventOutdated(error)) {
    showView(ROOT_VIEW);
  } else {
    showFailure(error);
  }
}

export async function submitForm() {
  Object.assign(state, {isSubmitting: true, failure: null, fieldErrors: {}});
  renderState(state);
  try {
    await submitOrRefresh();
    Object.assign(state, {isSubmitting: false, receiptUrl: null});
    showView('receipt');
  } catch (error) {
    state.isSubmitting = false;
    handleSubmitError(error);
  }
}

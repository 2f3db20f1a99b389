// The handlers that the templates name in `data-action`, on a button or a form.
import {
  validateDecisionStep,
  validateIdentityStep,
} from '../../src/utils/submission';
import {
  commitState,
  getDraft,
  showFieldErrors,
  showView,
  state,
  submitForm,
  updateDraft,
} from './controller';
import {setFieldValue} from './fields';
import {ROOT_VIEW, getParentView} from './navigation';
import {
  cancelCorrection,
  createSession,
  discardActiveDraft,
  startCorrection,
  startDraft,
} from './session';
import {getSelectedReceipt} from './state';

function openForm() {
  Object.assign(state, {fieldErrors: {}, failure: null});
  commitState();
  showView('identity');
}

function completeStep(validateStep, nextView) {
  if (!showFieldErrors(validateStep(getDraft().values, state.event))) {
    showView(nextView);
  }
}

function setFlag(name, value) {
  state[name] = value;
  commitState();
}

export const actions = {
  goBack: () => showView(getParentView(state.view)),
  openView: ({dataset}) => showView(dataset.target),

  startForm() {
    if (!getDraft()) {
      startDraft(state.session, state.event);
    }
    getDraft().reviewedEvent = state.event;
    openForm();
  },

  completeIdentityStep: () => completeStep(validateIdentityStep, 'decision'),
  completeDecisionStep: () => completeStep(validateDecisionStep, 'signature'),
  submitForm,

  clearAnswer(button) {
    const field = button.closest('[data-field]');
    setFieldValue(getDraft().values, field.dataset.field, '');
    commitState();
    showView(state.view);
    field.querySelector('input').focus();
  },

  clearSignature() {
    updateDraft({strokes: []});
    showView(state.view);
  },

  toggleTerms: () => setFlag('isTermsExpanded', !state.isTermsExpanded),

  toggleZoom() {
    const viewport = document.getElementById('invitation-viewport');
    const isZoomed = viewport.classList.toggle('is-zoomed');
    viewport.scrollLeft = (viewport.scrollWidth - viewport.clientWidth) / 2;
    document
      .getElementById('zoom-button')
      .setAttribute('aria-pressed', isZoomed);
  },

  openReceipt({dataset}) {
    state.receiptUrl = dataset.receiptUrl;
    showView('receipt');
  },

  addChild() {
    cancelCorrection(state.session);
    startDraft(state.session, state.event);
    openForm();
  },

  correctAnswer() {
    startCorrection(state.session, state.event, getSelectedReceipt(state));
    openForm();
  },

  cancelCorrection() {
    discardActiveDraft(state.session);
    commitState();
    showView(ROOT_VIEW);
  },

  confirmForget() {
    setFlag('isConfirmingForget', true);
    document.getElementById('forget-prompt').focus();
  },

  cancelForget() {
    setFlag('isConfirmingForget', false);
    document.getElementById('forget-button').focus();
  },

  forgetSession() {
    state.session = createSession();
    commitState();
    // A reload also empties the hidden views, which still hold the input.
    window.location.reload();
  },
};

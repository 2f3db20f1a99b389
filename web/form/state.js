import {
  validateDecisionStep,
  validateIdentityStep,
} from '../../src/utils/submission';
import {hasUnreviewedChanges} from '../../src/utils/eventChanges';
import {ROOT_VIEW} from './navigation';
import {getActiveDraft, loadSession} from './session';

/** Reads the PublicEvent and the translated strings that the server embeds. */
export function readPageData() {
  const {event, messages} = document.getElementById('event-page').dataset;
  return {event: JSON.parse(event), messages: JSON.parse(messages)};
}

export function createState() {
  const pageData = readPageData();
  return {
    ...pageData,
    session: loadSession(pageData.event.code),
    view: ROOT_VIEW,
    /** The receipt on display; null selects the newest. */
    receiptUrl: null,
    fieldErrors: {},
    /** The RequestError of the last attempt to submit. */
    failure: null,
    isSubmitting: false,
    isTermsExpanded: false,
    isConfirmingForget: false,
  };
}

export function getSelectedReceipt({session, receiptUrl}) {
  return (
    session.receipts.find(receipt => receipt.receiptUrl === receiptUrl) ??
    session.receipts[session.receipts.length - 1]
  );
}

function hasErrors(fieldErrors) {
  return Object.keys(fieldErrors).length > 0;
}

function resolveFormView(view, {event, session}) {
  const draft = getActiveDraft(session);
  if (
    !draft ||
    !event.acceptingResponses ||
    hasUnreviewedChanges(draft, event)
  ) {
    return ROOT_VIEW;
  }
  if (
    view === 'identity' ||
    hasErrors(validateIdentityStep(draft.values, event))
  ) {
    return 'identity';
  }
  return hasErrors(validateDecisionStep(draft.values, event))
    ? 'decision'
    : view;
}

/**
 * Returns `view`, or the view before it whose input is still missing: a reload
 * or the Forward button can ask for any view.
 */
export function resolveView(view, state) {
  if (state.isSubmitting) {
    return state.view;
  }
  switch (view) {
    case ROOT_VIEW:
      return view;
    case 'invitation':
      return state.event.inviteImageKey ? view : ROOT_VIEW;
    case 'receipt':
      return getSelectedReceipt(state) ? view : ROOT_VIEW;
    default:
      return resolveFormView(view, state);
  }
}

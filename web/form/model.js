// Derives the values that the templates' data-if, data-unless and data-text
// attributes refer to.
import {createFormValues, getGivenName} from '../../src/utils/submission';
import {
  hasUnreviewedChanges,
  listChangedDetails,
} from '../../src/utils/eventChanges';
import {interpolate} from './dom';
import {getActiveDraft, isSessionEmpty} from './session';
import {getSelectedReceipt} from './state';

function joinParts(parts) {
  return parts.filter(Boolean).join(' · ');
}

function formatInstant(instant, timeZone) {
  const locale = document.documentElement.lang === 'en' ? 'en-GB' : 'pt-BR';
  return new Date(instant).toLocaleString(locale, {
    day: 'numeric',
    month: locale === 'pt-BR' ? '2-digit' : 'short',
    year: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
    timeZone,
  });
}

export function buildReceiptModel({receiptNo, signedAt, submission}, event) {
  return {
    receiptNo,
    receiptSignedAt: formatInstant(signedAt, event.timeZone),
    receiptAuthorized: submission.authorized,
    receiptGivenName: getGivenName(submission.participantName),
    receiptParticipant: joinParts([
      submission.participantName,
      submission.className,
    ]),
    receiptTransport: submission.transport,
    receiptGuardianName: submission.guardianName,
  };
}

function buildDraftModel(draft, event, messages) {
  const values = draft?.values ?? createFormValues();
  const model = {
    guardianName: values.guardianName,
    givenName: getGivenName(values.participantName),
    isAuthorized: values.authorized === true,
    isDeclined: values.authorized === false,
    summaryTitle: interpolate(
      values.authorized ? messages.summary_yes : messages.summary_no,
      values,
    ),
    summaryDetails: joinParts([
      event.classes.includes(values.className) && values.className,
      values.authorized &&
        event.transportOptions.includes(values.transport) &&
        values.transport,
    ]),
    hasSignature: draft?.strokes.length > 0,
    isCorrection: Boolean(draft?.replacesReceiptUrl),
    isUnconfirmed: Boolean(draft?.pendingSubmission),
  };
  for (const [questionId, answer] of Object.entries(values.answers)) {
    model[`answers.${questionId}`] = answer;
  }
  return model;
}

function buildChangesModel(draft, event, messages) {
  if (!hasUnreviewedChanges(draft, event)) {
    return {};
  }
  const details = listChangedDetails(draft.reviewedEvent, event);
  const model = {
    hasChanges: true,
    changedDetails: details
      .map(detail => messages[`detail_${detail}`])
      .join(', '),
  };
  for (const detail of details) {
    model[`changed.${detail}`] = true;
  }
  return model;
}

function describeFailure({code, retryAfterSeconds}, messages) {
  const minutes = Math.ceil(retryAfterSeconds / 60);
  if (code === 'rate_limited' && minutes > 1) {
    return interpolate(messages.rate_limited_minutes, {minutes});
  }
  return messages[code] ?? messages.unavailable;
}

// "Add another child" creates a draft that holds only the guardian.
function isDraftStarted(draft) {
  return Boolean(draft?.values.participantName);
}

function getStartLabel({session, messages}) {
  if (isDraftStarted(getActiveDraft(session))) {
    return messages.resume_form;
  }
  return session.receipts.length > 0 ? messages.add_child : messages.fill_form;
}

function getSubmitLabel({isSubmitting, failure, messages}) {
  if (isSubmitting) {
    return messages.submitting;
  }
  return failure ? messages.retry : messages.submit;
}

export function buildModel(state) {
  const {event, messages, session, failure} = state;
  const draft = getActiveDraft(session);
  const receipt = getSelectedReceipt(state);
  return {
    ...buildDraftModel(draft, event, messages),
    ...buildChangesModel(draft, event, messages),
    ...(receipt && buildReceiptModel(receipt, event)),
    hasReceipts: session.receipts.length > 0,
    canForget: !isSessionEmpty(session) && !state.isConfirmingForget,
    hasUnsentDraft: isDraftStarted(draft) && !draft.pendingSubmission,
    failureMessage: failure && describeFailure(failure, messages),
    hasResendFailure: Boolean(failure && draft?.pendingSubmission),
    startLabel: getStartLabel(state),
    submitLabel: getSubmitLabel(state),
    resendLabel: state.isSubmitting ? messages.submitting : messages.resend,
    isOffline: !navigator.onLine,
    isSubmitting: state.isSubmitting,
    isTermsExpanded: state.isTermsExpanded,
    isConfirmingForget: state.isConfirmingForget,
  };
}

import {
  buildSubmission,
  createFormValues,
  validateDecisionStep,
  validateIdentityStep,
} from '../../utils/submission';

/** Form values, prefilled from `rosterEntry` when there is one. */
export function createPaperValues(rosterEntry, event) {
  const className = rosterEntry?.className;
  return {
    ...createFormValues(),
    participantName: rosterEntry?.participantName ?? '',
    className: event.classes.includes(className) ? className : '',
  };
}

/** The guardian's rules, without a signature and with an optional phone. */
export function validatePaperAnswer(values, event) {
  const fieldErrors = {
    ...validateIdentityStep(values, event),
    ...validateDecisionStep(values, event),
  };
  if (fieldErrors.guardianPhone === 'required') {
    delete fieldErrors.guardianPhone;
  }
  return fieldErrors;
}

/** Builds the body of `POST /events/:id/responses` from valid values. */
export function buildPaperAnswer({id, event, values, rosterEntry}) {
  const submission = buildSubmission({id, event, values});
  // An edited name may be another child's, so the server matches it instead.
  const isRosterName = values.participantName === rosterEntry?.participantName;
  return {
    id,
    guardianName: submission.guardianName,
    guardianPhone: submission.guardianPhone ?? null,
    participantName: submission.participantName,
    className: submission.className,
    authorized: submission.authorized,
    transport: submission.transport,
    answers: submission.answers,
    rosterEntryId: isRosterName ? rosterEntry.id : null,
  };
}

/**
 * What this browser holds for one event.
 *
 * @typedef {object} Draft
 * @property {import('../../src/utils/submission').FormValues} values
 * @property {import('../../src/utils/signature').Stroke[]} strokes
 * @property {object} reviewedEvent The PublicEvent that the guardian last read.
 * @property {string | null} replacesReceiptUrl Set on a correction.
 * @property {object | null} pendingSubmission Sent, with an unknown outcome.
 * @property {string | null} sentInput Tells whether the draft was edited since.
 * @property {number} createdAt Milliseconds since the epoch.
 *
 * @typedef {object} Session
 * @property {Draft | null} draft
 * @property {Draft | null} correction Takes precedence over `draft`, which
 *   resumes when the correction ends.
 * @property {{receiptNo: string, receiptUrl: string, signedAt: string, submission: object}[]} receipts
 */
import {formatPhone} from '../../src/utils/phone';
import {createFormValues} from '../../src/utils/submission';
import {listStoredEventCodes, readStorage, writeStorage} from './storage';

// The privacy page states both periods.
const DAY_MS = 24 * 60 * 60 * 1000;
const DRAFT_LIFETIME_MS = 7 * DAY_MS;
const RECEIPT_LIFETIME_MS = 180 * DAY_MS;

/** @returns {Session} */
export function createSession() {
  return {draft: null, correction: null, receipts: []};
}

/** @returns {Session} The stored session, without its expired parts. */
export function loadSession(eventCode) {
  const {draft, correction, receipts} =
    readStorage(eventCode) ?? createSession();
  const omitExpired = stored =>
    stored && Date.now() - stored.createdAt < DRAFT_LIFETIME_MS ? stored : null;
  return {
    draft: omitExpired(draft),
    correction: omitExpired(correction),
    receipts: receipts.filter(
      ({signedAt}) => Date.now() - Date.parse(signedAt) < RECEIPT_LIFETIME_MS,
    ),
  };
}

export function isSessionEmpty(session) {
  return !getActiveDraft(session) && session.receipts.length === 0;
}

export function saveSession(eventCode, session) {
  writeStorage(eventCode, isSessionEmpty(session) ? null : session);
}

export function removeExpiredSessions() {
  for (const eventCode of listStoredEventCodes()) {
    saveSession(eventCode, loadSession(eventCode));
  }
}

/** @returns {Draft | null} */
export function getActiveDraft(session) {
  return session.correction ?? session.draft;
}

function createDraft(event, values, replacesReceiptUrl) {
  return {
    values,
    strokes: [],
    reviewedEvent: event,
    replacesReceiptUrl,
    pendingSubmission: null,
    sentInput: null,
    createdAt: Date.now(),
  };
}

/** Starts a draft, with the newest receipt's guardian, unless one exists. */
export function startDraft(session, event) {
  const previous = session.receipts[session.receipts.length - 1]?.submission;
  const guardian = previous && {
    name: previous.guardianName,
    phone: formatPhone(previous.guardianPhone),
  };
  session.draft ??= createDraft(event, createFormValues(guardian), null);
}

/** Drops the correction, unless the server may already have stored it. */
export function cancelCorrection(session) {
  if (!session.correction?.pendingSubmission) {
    session.correction = null;
  }
}

/** Starts a correction with the receipt's answers. It is signed anew. */
export function startCorrection(session, event, {receiptUrl, submission}) {
  if (session.correction?.replacesReceiptUrl !== receiptUrl) {
    cancelCorrection(session);
  }
  const values = {
    guardianName: submission.guardianName,
    guardianPhone: formatPhone(submission.guardianPhone),
    participantName: submission.participantName,
    className: submission.className ?? '',
    authorized: submission.authorized,
    transport: submission.transport ?? '',
    answers: {...submission.answers},
    adultConfirmed: false,
  };
  session.correction ??= createDraft(event, values, receiptUrl);
}

/** Drops the receipt that the active draft corrects, if there is one. */
export function forgetReplacedReceipt(session) {
  const draft = getActiveDraft(session);
  session.receipts = session.receipts.filter(
    ({receiptUrl}) => receiptUrl !== draft.replacesReceiptUrl,
  );
  draft.replacesReceiptUrl = null;
}

/**
 * Records the receipt of the active draft's pending submission, in place of the
 * one that it corrects. Sending the draft again would correct this receipt.
 */
export function recordReceipt(session, receipt) {
  const draft = getActiveDraft(session);
  forgetReplacedReceipt(session);
  session.receipts.push({...receipt, submission: draft.pendingSubmission});
  draft.replacesReceiptUrl = receipt.receiptUrl;
  draft.pendingSubmission = null;
}

export function discardActiveDraft(session) {
  if (session.correction) {
    session.correction = null;
  } else {
    session.draft = null;
  }
}

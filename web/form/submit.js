import {countStrokePoints} from '../../src/utils/signature';
import {
  buildSubmission,
  getReceiptToken,
  validateForm,
} from '../../src/utils/submission';
import {RequestError, postSubmission, uploadSignature} from './api';
import {
  discardActiveDraft,
  getActiveDraft,
  recordReceipt,
  saveSession,
} from './session';
import {encodeSignature} from './signatureImage';
import {createUuid} from './uuid';

// The server looks for a replay before these checks, so each of them proves
// that the submission is not stored. Any other failure leaves that unknown.
const REFUSAL_CODES = [
  'not_found',
  'responses_closed',
  'terms_changed',
  'validation_failed',
];

const TRANSIENT_CODES = ['network_error', 'internal_error', 'unavailable'];

async function sendPendingSubmission(session, event) {
  const draft = getActiveDraft(session);
  try {
    const receipt = await postSubmission(event.code, draft.pendingSubmission);
    recordReceipt(session, receipt);
  } catch (error) {
    if (REFUSAL_CODES.includes(error.code)) {
      draft.pendingSubmission = null;
    }
    throw error;
  } finally {
    saveSession(event.code, session);
  }
}

/** Returns whether the resent submission holds everything in the draft. */
async function resendPendingSubmission(session, event) {
  const draft = getActiveDraft(session);
  try {
    await sendPendingSubmission(session, event);
  } catch (error) {
    // The signature upload may have expired; a new submission uploads it again.
    if (error.code === 'validation_failed') {
      return false;
    }
    throw error;
  }
  return draft.sentInput === serializeInput(draft);
}

function serializeInput({values, strokes}) {
  return JSON.stringify([values, countStrokePoints(strokes)]);
}

async function uploadStrokes(eventCode, strokes) {
  try {
    return await uploadSignature(eventCode, await encodeSignature(strokes));
  } catch (error) {
    throw TRANSIENT_CODES.includes(error.code)
      ? new RequestError('upload_failed')
      : error;
  }
}

async function sendNewSubmission(session, event) {
  const draft = getActiveDraft(session);
  const {values, strokes, replacesReceiptUrl} = draft;
  const signaturePointCount = countStrokePoints(strokes);
  const fieldErrors = validateForm(values, event, signaturePointCount);
  if (Object.keys(fieldErrors).length > 0) {
    throw new RequestError('validation_failed', {fieldErrors});
  }

  const signatureKey = await uploadStrokes(event.code, strokes);
  draft.sentInput = serializeInput(draft);
  draft.pendingSubmission = buildSubmission({
    id: createUuid(),
    event: {...event, termsVersion: draft.reviewedEvent.termsVersion},
    values,
    signatureKey,
    signaturePointCount,
    source: 'web',
    replacesReceiptToken:
      replacesReceiptUrl && getReceiptToken(replacesReceiptUrl),
  });
  saveSession(event.code, session);
  await sendPendingSubmission(session, event);
}

/**
 * Submits the active draft, whose receipt becomes the session's newest. A
 * submission with an unknown outcome is resent first, and input edited since
 * then follows as its correction, so a retry never adds a second valid response.
 *
 * @throws {RequestError} The draft is kept.
 */
export async function submitDraft(session, event) {
  const isStored =
    getActiveDraft(session).pendingSubmission !== null &&
    (await resendPendingSubmission(session, event));
  if (!isStored) {
    await sendNewSubmission(session, event);
  }
  discardActiveDraft(session);
  saveSession(event.code, session);
}

import uuid from 'react-native-uuid';
import ApiError from '../services/ApiError';
import {uploadMedia} from '../services/mediaService';
import {submitResponse} from '../services/publicEventService';
import {formatPhone} from '../utils/phone';
import {
  buildSubmission,
  createFormValues,
  getReceiptToken,
} from '../utils/submission';
import {
  draftCreated,
  receiptIssued,
  selectDraft,
  selectEditedDrafts,
  serializeInput,
  submissionRefused,
  submissionStarted,
} from './guardianSlice';

const REFUSAL_CODES = [
  'not_found',
  'responses_closed',
  'terms_changed',
  'validation_failed',
];

/**
 * Whether `error` proves that a submission is not stored: the server looks for
 * a replay before it refuses one. Any other failure leaves the outcome unknown.
 */
function isRefusal(error) {
  return REFUSAL_CODES.includes(error.code);
}

function getCorrectionValues(submission) {
  return {
    ...createFormValues({
      name: submission.guardianName,
      phone: formatPhone(submission.guardianPhone),
    }),
    participantName: submission.participantName,
    className: submission.className ?? '',
    authorized: submission.authorized,
    transport: submission.transport ?? '',
    answers: submission.answers,
  };
}

/**
 * Returns the id of the draft for a new answer to `event`, or for the
 * correction of `receipt`. An unfinished draft of that purpose is resumed.
 */
export function openDraft(event, receipt = null) {
  return (dispatch, getState) => {
    const replacesReceiptUrl = receipt?.receiptUrl ?? null;
    const unfinishedDraft = selectEditedDrafts(getState(), event.code).find(
      draft => draft.replacesReceiptUrl === replacesReceiptUrl,
    );
    if (unfinishedDraft) {
      return unfinishedDraft.id;
    }
    const values = receipt
      ? getCorrectionValues(receipt.submission)
      : createFormValues(getState().guardian.lastGuardian);
    const action = draftCreated({event, values, replacesReceiptUrl});
    return dispatch(action).payload.draftId;
  };
}

/** Sends the draft's pending submission and resolves to its receipt. */
export function sendPendingSubmission(draftId) {
  return async (dispatch, getState) => {
    const {code, pendingSubmission} = selectDraft(getState(), draftId);
    try {
      const receipt = await submitResponse(code, pendingSubmission);
      dispatch(receiptIssued({draftId, receipt}));
      return receipt;
    } catch (error) {
      if (isRefusal(error)) {
        dispatch(submissionRefused({draftId, fieldErrors: error.fieldErrors}));
      }
      throw error;
    }
  };
}

async function uploadSignature({code, signature}, files) {
  const file = await files.createUploadPart({
    uri: signature.dataUri,
    mimeType: 'image/png',
    fileName: 'signature.png',
  });
  try {
    return await uploadMedia({file, eventCode: code});
  } catch (error) {
    const {message, status} = error;
    if (status === 413 || status === 415 || error.fieldErrors.file) {
      const fieldErrors = {signatureKey: 'invalid_media'};
      throw new ApiError({code: 'validation_failed', message, fieldErrors});
    }
    throw error.code === 'network' || status >= 500
      ? new ApiError({code: 'upload_failed', message, status})
      : error;
  }
}

function sendNewSubmission(draft, event) {
  return async (dispatch, getState, {platform}) => {
    const {id: draftId, replacesReceiptUrl} = draft;
    const submission = buildSubmission({
      id: uuid.v4(),
      event: {...event, termsVersion: draft.reviewedEvent.termsVersion},
      values: draft.values,
      signatureKey: await uploadSignature(draft, platform.files),
      signaturePointCount: draft.signature.pointCount,
      source: 'app',
      replacesReceiptToken:
        replacesReceiptUrl && getReceiptToken(replacesReceiptUrl),
    });
    const sentInput = serializeInput(draft);
    dispatch(submissionStarted({draftId, submission, sentInput}));
    await dispatch(sendPendingSubmission(draftId));
  };
}

/**
 * Submits a valid draft. A submission with an unknown outcome is resent first,
 * and input edited since then follows as its correction, so a retry never adds
 * a second valid response.
 *
 * @throws {ApiError} The draft is kept.
 */
export function submitDraft(draftId, event) {
  return async (dispatch, getState) => {
    if (selectDraft(getState(), draftId)?.pendingSubmission) {
      // Its upload or terms may have expired, which a new submission resolves.
      await dispatch(sendPendingSubmission(draftId)).catch(error => {
        if (!isRefusal(error)) {
          throw error;
        }
      });
    }
    const remainingDraft = selectDraft(getState(), draftId);
    if (remainingDraft) {
      await dispatch(sendNewSubmission(remainingDraft, event));
    }
  };
}

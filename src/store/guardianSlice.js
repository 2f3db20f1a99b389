/**
 * What this device holds for a guardian. It belongs to no account.
 *
 * @typedef {object} Draft
 * @property {string} id
 * @property {string} code The event's code.
 * @property {import('../utils/submission').FormValues} values
 * @property {?{dataUri: string, pointCount: number}} signature
 * @property {import('../utils/submission').FieldErrors} fieldErrors
 * @property {object} reviewedEvent The PublicEvent that the guardian last read.
 * @property {boolean} isEdited False while it holds only prefilled values.
 * @property {?string} replacesReceiptUrl Set on a correction.
 * @property {?object} pendingSubmission Sent, with an unknown outcome.
 * @property {?string} sentInput `serializeInput` at the time of sending.
 *
 * @typedef {object} StoredReceipt The server's Receipt, and:
 * @property {string} draftId
 * @property {{code: string, kind: string, title: string}} event
 * @property {object} submission
 */
import {createSelector, createSlice, current, nanoid} from '@reduxjs/toolkit';
import {setIn} from 'formik';
import {formatPhone} from '../utils/phone';

const MAX_RECENT_EVENT_COUNT = 10;

const initialState = {
  lastGuardian: null,
  recentEvents: [],
  drafts: [],
  receipts: [],
};

/** Equal for two states of a draft that would give the same response. */
export function serializeInput({values, signature, reviewedEvent}) {
  return JSON.stringify([
    values,
    signature?.pointCount,
    reviewedEvent.termsVersion,
  ]);
}

/** Builds a case reducer for the draft `payload.draftId`, which may be gone. */
function createDraftReducer(updateDraft) {
  return (state, {payload}) => {
    const draft = state.drafts.find(({id}) => id === payload.draftId);
    if (draft) {
      updateDraft(draft, payload, state);
    }
  };
}

function removeDraft(state, draftId) {
  state.drafts = state.drafts.filter(({id}) => id !== draftId);
}

function storeReceipt(draft, {receipt}, state) {
  const submission = draft.pendingSubmission;
  const {code, kind, title} = draft.reviewedEvent;
  state.receipts = state.receipts
    .filter(({receiptUrl}) => receiptUrl !== draft.replacesReceiptUrl)
    .concat({
      ...receipt,
      draftId: draft.id,
      event: {code, kind, title},
      submission,
    });
  state.lastGuardian = {
    name: submission.guardianName,
    phone: formatPhone(submission.guardianPhone),
  };
  if (draft.sentInput === serializeInput(draft)) {
    removeDraft(state, draft.id);
  } else {
    // Input edited since the submission was sent becomes its correction.
    draft.replacesReceiptUrl = receipt.receiptUrl;
    draft.pendingSubmission = null;
  }
}

export const guardianSlice = createSlice({
  name: 'guardian',
  initialState,
  reducers: {
    eventOpened(state, {payload: {code, title, date}}) {
      const recentEvents = [
        {code, title, date},
        ...state.recentEvents.filter(event => event.code !== code),
      ];
      state.recentEvents = recentEvents.slice(0, MAX_RECENT_EVENT_COUNT);
      // Drafts hold images, and Android cannot read back a value of about 2 MB.
      state.drafts = state.drafts.filter(
        draft =>
          draft.pendingSubmission ||
          state.recentEvents.some(event => event.code === draft.code),
      );
    },
    eventDataCleared(state, {payload: code}) {
      state.lastGuardian = null;
      state.drafts = state.drafts.filter(draft => draft.code !== code);
      state.receipts = state.receipts.filter(({event}) => event.code !== code);
    },
    guardianDataCleared: () => initialState,

    draftCreated: {
      prepare: payload => ({payload: {...payload, draftId: nanoid()}}),
      reducer(state, {payload: {draftId, event, values, replacesReceiptUrl}}) {
        state.drafts = state.drafts
          .filter(draft => draft.isEdited)
          .concat({
            id: draftId,
            code: event.code,
            values,
            signature: null,
            fieldErrors: {},
            reviewedEvent: event,
            isEdited: false,
            replacesReceiptUrl,
            pendingSubmission: null,
            sentInput: null,
          });
      },
    },
    draftDiscarded(state, {payload: {draftId}}) {
      removeDraft(state, draftId);
    },
    eventReviewed: createDraftReducer((draft, {event}) => {
      draft.reviewedEvent = event;
      draft.fieldErrors = {};
    }),
    fieldChanged: createDraftReducer((draft, {path, value}) => {
      draft.values = setIn(current(draft.values), path, value);
      draft.isEdited = true;
      delete draft.fieldErrors[path];
    }),
    signatureChanged: createDraftReducer((draft, {signature}) => {
      draft.signature = signature;
      draft.isEdited = true;
      delete draft.fieldErrors.signatureKey;
    }),
    draftValidated: createDraftReducer((draft, {fieldErrors}) => {
      draft.fieldErrors = fieldErrors;
    }),

    submissionStarted: createDraftReducer((draft, {submission, sentInput}) => {
      draft.pendingSubmission = submission;
      draft.sentInput = sentInput;
    }),
    submissionRefused: createDraftReducer((draft, {fieldErrors}) => {
      draft.pendingSubmission = null;
      // The organizer erased the response to correct; a retry adds a new one.
      if (fieldErrors.replacesReceiptToken) {
        draft.replacesReceiptUrl = null;
      }
    }),
    receiptIssued: createDraftReducer(storeReceipt),
  },
});

export const {
  eventOpened,
  eventDataCleared,
  guardianDataCleared,
  draftCreated,
  draftDiscarded,
  eventReviewed,
  fieldChanged,
  signatureChanged,
  draftValidated,
  submissionStarted,
  submissionRefused,
  receiptIssued,
} = guardianSlice.actions;

/** @returns {Draft | undefined} */
export const selectDraft = (state, draftId) =>
  state.guardian.drafts.find(draft => draft.id === draftId);

const selectCode = (state, code) => code;

/** The event's drafts that hold input, oldest first. */
export const selectEditedDrafts = createSelector(
  [state => state.guardian.drafts, selectCode],
  (drafts, code) =>
    drafts.filter(draft => draft.code === code && draft.isEdited),
);

/** The event's receipts, oldest first. */
export const selectReceipts = createSelector(
  [state => state.guardian.receipts, selectCode],
  (receipts, code) => receipts.filter(({event}) => event.code === code),
);

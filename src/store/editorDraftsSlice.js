import {createSlice} from '@reduxjs/toolkit';
import {eventRemoved, sessionEnded} from './actions';

/**
 * Unsaved editor input, as `{[userId]: {[eventId]: {eventId, base, values}}}`.
 * `base` is the `{revision, values}` that was edited; its `revision` is null
 * until the server has the event.
 */
export const editorDraftsSlice = createSlice({
  name: 'editorDrafts',
  initialState: {},
  reducers: {
    draftStored(state, {payload: {userId, draft}}) {
      state[userId] ??= {};
      state[userId][draft.eventId] = draft;
    },
    draftRemoved(state, {payload: {userId, eventId}}) {
      delete state[userId]?.[eventId];
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionEnded, (state, {payload: {userId, reason}}) => {
      if (reason !== 'expired') {
        delete state[userId];
      }
    });
    builder.addCase(eventRemoved, (state, {payload: eventId}) => {
      for (const drafts of Object.values(state)) {
        delete drafts[eventId];
      }
    });
  },
});

export const {draftStored, draftRemoved} = editorDraftsSlice.actions;

/** The draft of `eventId`, or of the user's new event when it is undefined. */
export function selectDraft(state, {userId, eventId}) {
  const drafts = state.editorDrafts[userId] ?? {};
  return eventId
    ? drafts[eventId]
    : Object.values(drafts).find(draft => draft.base.revision === null);
}

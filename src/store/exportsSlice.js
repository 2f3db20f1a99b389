import {createSlice} from '@reduxjs/toolkit';
import {eventRemoved, sessionEnded} from './actions';

const initialState = {byEventId: {}};
const NO_EXPORTS = {};

/**
 * The last PDF of each document type of each event, as
 * `{type, directory, path, pageCount, scope, generatedAt}`.
 */
export const exportsSlice = createSlice({
  name: 'exports',
  initialState,
  reducers: {
    exportSaved(state, {payload: {eventId, savedExport}}) {
      state.byEventId[eventId] ??= {};
      state.byEventId[eventId][savedExport.type] = savedExport;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionEnded, () => initialState)
      .addCase(eventRemoved, (state, {payload: eventId}) => {
        delete state.byEventId[eventId];
      }),
});

/** Returns the event's saved exports by document type. */
export function selectSavedExports(state, eventId) {
  return state.exports.byEventId[eventId] ?? NO_EXPORTS;
}

/** Records `savedExport` and removes the file of the export that it replaces. */
export function saveExport(eventId, savedExport) {
  return async (dispatch, getState, {platform}) => {
    const previous = selectSavedExports(getState(), eventId)[savedExport.type];
    dispatch(exportsSlice.actions.exportSaved({eventId, savedExport}));
    if (previous) {
      await platform.files.removeDirectory(previous.directory);
    }
  };
}

import {createSlice} from '@reduxjs/toolkit';
import {getEventDirectory} from '../utils/accountFiles';
import {eventRemoved, sessionEnded} from './actions';

const initialState = {byEventId: {}};
const NO_EXPORTS = {};

function removeEventEntry(state, {payload: eventId}) {
  delete state.byEventId[eventId];
}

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
    exportsRemoved: removeEventEntry,
  },
  extraReducers: builder =>
    builder
      .addCase(sessionEnded, () => initialState)
      .addCase(eventRemoved, removeEventEntry),
});

/** The `platform.files` directory of the event's PDFs and spreadsheet. */
export function getExportDirectory(eventId) {
  return `${getEventDirectory(eventId)}/exports`;
}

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

/** Removes the event's exported PDFs and spreadsheet from the device. */
export function removeSavedExports(eventId) {
  return async (dispatch, getState, {platform}) => {
    dispatch(exportsSlice.actions.exportsRemoved(eventId));
    await platform.files.removeDirectory(getExportDirectory(eventId));
  };
}

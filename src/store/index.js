import AsyncStorage from '@react-native-async-storage/async-storage';
import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {connectivitySlice} from './connectivitySlice';
import {editorDraftsSlice} from './editorDraftsSlice';
import {exportsSlice} from './exportsSlice';
import {guardianSlice} from './guardianSlice';
import {preferencesSlice} from './preferencesSlice';
import {sessionSlice} from './sessionSlice';

const PERSISTED_SLICES = [
  sessionSlice,
  preferencesSlice,
  editorDraftsSlice,
  guardianSlice,
  exportsSlice,
];

function getStorageKey(slice) {
  return `store.${slice.name}`;
}

/** Reads a slice; fields added since it was stored take their initial values. */
async function loadSlice(slice, crashReporter) {
  try {
    const storedState = JSON.parse(
      await AsyncStorage.getItem(getStorageKey(slice)),
    );
    return {...slice.getInitialState(), ...storedState};
  } catch (error) {
    crashReporter.recordError(error);
    return slice.getInitialState();
  }
}

function persistChanges(store, crashReporter) {
  let previousState = store.getState();
  store.subscribe(() => {
    const state = store.getState();
    for (const slice of PERSISTED_SLICES) {
      if (state[slice.name] !== previousState[slice.name]) {
        AsyncStorage.setItem(
          getStorageKey(slice),
          JSON.stringify(state[slice.name]),
        ).catch(error => crashReporter.recordError(error));
      }
    }
    previousState = state;
  });
}

/**
 * Creates the store from the state on the device and saves each later change.
 * Thunks receive `dependencies`: `{platform, queryClient, accountCache}`.
 */
export async function loadStore(dependencies) {
  const {crashReporter} = dependencies.platform;
  const entries = await Promise.all(
    PERSISTED_SLICES.map(async slice => [
      slice.name,
      await loadSlice(slice, crashReporter),
    ]),
  );
  const store = configureStore({
    reducer: combineSlices(connectivitySlice, ...PERSISTED_SLICES),
    preloadedState: Object.fromEntries(entries),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({thunk: {extraArgument: dependencies}}),
  });
  persistChanges(store, crashReporter);
  return store;
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import {ACCOUNT_DIRECTORY} from '../utils/accountFiles';
import {eventKeys, getEventIdOfKey} from './queryKeys';

const STORAGE_KEY = 'accountCache';
// Android cannot read back a stored value of about 2 MB.
const MAX_SERIALIZED_LENGTH = 1500000;

function isPersistedQuery({queryKey, state}) {
  return queryKey[0] === eventKeys.all[0] && state.data !== undefined;
}

function getPriority({queryKey, state}) {
  return getEventIdOfKey(queryKey) ? state.dataUpdatedAt : Number.MAX_VALUE;
}

/** Keeps the events list, then the newest queries that fit the size limit. */
export function serializeWithinLimit(persistedClient) {
  let remainingLength = MAX_SERIALIZED_LENGTH;
  const queries = [...persistedClient.clientState.queries]
    .sort((first, second) => getPriority(second) - getPriority(first))
    .filter(query => {
      const {length} = JSON.stringify(query);
      const isWithinLimit = length <= remainingLength;
      remainingLength -= isWithinLimit ? length : 0;
      return isWithinLimit;
    });
  return JSON.stringify({
    ...persistedClient,
    clientState: {mutations: [], queries},
  });
}

/** Stores one account's queries on the device, for reading offline. */
export function createAccountCache({queryClient, platform}) {
  let stopSaving = null;

  async function open(userId) {
    // A save that completed after the previous session ended has cached its reply.
    queryClient.removeQueries({queryKey: eventKeys.all});
    let isSaving = true;
    const storage = {
      getItem: key => AsyncStorage.getItem(key),
      removeItem: key => AsyncStorage.removeItem(key),
      // Saves are throttled, so one can still be pending after `close`.
      setItem: (key, value) => isSaving && AsyncStorage.setItem(key, value),
    };
    const options = {
      queryClient,
      buster: userId,
      maxAge: Infinity,
      persister: createAsyncStoragePersister({
        storage,
        key: STORAGE_KEY,
        serialize: serializeWithinLimit,
      }),
      dehydrateOptions: {
        shouldDehydrateQuery: isPersistedQuery,
        shouldDehydrateMutation: () => false,
      },
    };
    await persistQueryClientRestore(options).catch(error =>
      platform.crashReporter.recordError(error),
    );
    const unsubscribe = persistQueryClientSubscribe(options);
    stopSaving = () => {
      isSaving = false;
      unsubscribe();
    };
  }

  function close() {
    stopSaving?.();
    queryClient.clear();
  }

  async function erase() {
    close();
    await Promise.all([
      AsyncStorage.removeItem(STORAGE_KEY),
      platform.files.removeDirectory(ACCOUNT_DIRECTORY),
    ]);
  }

  return {open, close, erase};
}

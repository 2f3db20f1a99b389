import NetInfo from '@react-native-community/netinfo';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {AppState} from 'react-native';
import {createAccountCache} from './hooks/accountCache';
import {createQueryClient} from './hooks/queryClient';
import {createI18n} from './locales/createI18n';
import {getDeviceLanguage} from './locales/deviceLanguage';
import {configureApi} from './services/api';
import {loadStore} from './store';
import {connectivityChanged} from './store/connectivitySlice';
import {removeEventData} from './store/eventThunks';
import {endSession, restoreSession} from './store/sessionThunks';

function watchConnectivity(store) {
  // iOS would otherwise probe a third-party host every minute.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return NetInfo.addEventListener(({isConnected}) => {
    const isOnline = isConnected !== false;
    onlineManager.setOnline(isOnline);
    store.dispatch(connectivityChanged(isOnline));
  });
}

function watchForeground() {
  const subscription = AppState.addEventListener('change', state => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') {
      NetInfo.refresh();
    }
  });
  return () => subscription.remove();
}

/** Applies the stored preferences to the system now and on each change. */
function watchPreferences(store, platform) {
  let appliedTheme;
  let wasPushEnabled;
  function applyPreferences() {
    const {preferences, session} = store.getState();
    const isPushEnabled =
      preferences.areNotificationsEnabled && session.user !== null;
    if (preferences.theme !== appliedTheme) {
      appliedTheme = preferences.theme;
      platform.appearance.setColorScheme(appliedTheme);
    }
    if (isPushEnabled !== wasPushEnabled) {
      wasPushEnabled = isPushEnabled;
      platform.pushService.setEnabled(isPushEnabled);
    }
  }
  applyPreferences();
  return store.subscribe(applyPreferences);
}

/**
 * Loads everything that the first frame depends on: theme, session and cache.
 * @returns {Promise<{store, queryClient, i18n, stop: () => void}>}
 */
export async function startApp({platform, config}) {
  const i18n = createI18n(getDeviceLanguage());
  const queryClient = createQueryClient({
    onEventNotFound: eventId => store.dispatch(removeEventData(eventId)),
  });
  const accountCache = createAccountCache({queryClient, platform});
  const store = await loadStore({platform, queryClient, accountCache});
  configureApi({
    apiUrl: config.apiUrl,
    language: i18n.language,
    onUnauthorized: () => store.dispatch(endSession('expired')),
  });
  const stopFunctions = [
    watchPreferences(store, platform),
    watchConnectivity(store),
    watchForeground(),
    accountCache.close,
  ];
  await store
    .dispatch(restoreSession())
    .catch(error => platform.crashReporter.recordError(error));
  const stop = () => stopFunctions.forEach(stopFunction => stopFunction());
  return {store, queryClient, i18n, stop};
}

import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import ErrorBoundary from './src/components/ErrorBoundary';
import ToastHost from './src/components/ToastHost';
import {PlatformContext} from './src/hooks/usePlatform';
import RootNavigator from './src/navigation/RootNavigator';
import {startApp} from './src/startApp';
import ThemeProvider from './src/theme/ThemeProvider';

/**
 * @param {{platform: object, config: {apiUrl: string}}} props `platform` is
 *   documented in src/platform/index.js.
 */
export default function App({platform, config}) {
  const [runtime, setRuntime] = useState(null);

  useEffect(() => {
    const startup = startApp({platform, config});
    startup.then(setRuntime);
    return () => {
      startup.then(({stop}) => stop());
    };
  }, [platform, config]);

  // The launch screen's background shows until the stored theme is known.
  if (!runtime) {
    return null;
  }
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <PlatformContext value={platform}>
          <StoreProvider store={runtime.store}>
            <QueryClientProvider client={runtime.queryClient}>
              <I18nextProvider i18n={runtime.i18n}>
                <ThemeProvider>
                  <ErrorBoundary
                    onError={error =>
                      platform.crashReporter.recordError(error)
                    }>
                    <RootNavigator />
                  </ErrorBoundary>
                  <ToastHost />
                </ThemeProvider>
              </I18nextProvider>
            </QueryClientProvider>
          </StoreProvider>
        </PlatformContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1},
});

import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';
import {redactError} from './redactError';

export function createCrashReporter() {
  // A debug build keeps LogBox, and a build without Firebase's files has no app.
  if (__DEV__ || getApps().length === 0) {
    return {recordError() {}};
  }

  // This call installs Crashlytics' global handler. It reports a crash and ends
  // the app; firebase.json turns off the chaining that would report it twice.
  const crashlytics = getCrashlytics();
  const reportCrash = ErrorUtils.getGlobalHandler();
  const recordedErrors = new WeakSet();

  function recordOnce(error) {
    if (recordedErrors.has(error)) {
      return;
    }
    if (error instanceof Error) {
      recordedErrors.add(error);
    }
    recordError(crashlytics, redactError(error));
  }

  ErrorUtils.setGlobalHandler((error, isFatal) =>
    isFatal ? reportCrash(redactError(error), isFatal) : recordOnce(error),
  );

  // Crashlytics tracks only the `promise` package, which Hermes does not use.
  global.HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (rejectionId, reason) => recordOnce(reason),
  });

  return {recordError: recordOnce};
}

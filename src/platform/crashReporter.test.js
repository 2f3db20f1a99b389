import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';
import {createCrashReporter} from './crashReporter';

jest.mock('@react-native-firebase/app', () => ({getApps: jest.fn()}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const crashlyticsHandler = jest.fn();
const originalHandler = ErrorUtils.getGlobalHandler();
const getRecordedMessages = () =>
  recordError.mock.calls.map(([, error]) => error.message);

function rejectWithoutHandler(reason) {
  global.HermesInternal.enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(
    1,
    reason,
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  global.__DEV__ = false;
  global.HermesInternal = {enablePromiseRejectionTracker: jest.fn()};
  getApps.mockReturnValue([{name: '[DEFAULT]'}]);
  getCrashlytics.mockImplementation(() =>
    ErrorUtils.setGlobalHandler(crashlyticsHandler),
  );
});

afterEach(() => {
  global.__DEV__ = true;
  ErrorUtils.setGlobalHandler(originalHandler);
});

test('without Firebase settings Crashlytics is never called', () => {
  getApps.mockReturnValue([]);

  createCrashReporter().recordError(new Error('failure'));

  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});

test("a fatal error goes to Crashlytics' own handler only, redacted", () => {
  createCrashReporter();

  ErrorUtils.reportFatalError(new TypeError('Ana Souza'));

  expect(crashlyticsHandler.mock.calls).toEqual([
    [new Error('TypeError'), true],
  ]);
  expect(recordError).not.toHaveBeenCalled();
});

test('a non-fatal error is recorded and does not end the app', () => {
  createCrashReporter();

  ErrorUtils.reportError(new RangeError('Ana Souza'));

  expect(getRecordedMessages()).toEqual(['RangeError']);
  expect(crashlyticsHandler).not.toHaveBeenCalled();
});

test('an unhandled rejection is recorded', () => {
  createCrashReporter();

  rejectWithoutHandler('Ana Souza');

  expect(getRecordedMessages()).toEqual(['A value of type string was thrown']);
});

test('an error that is recorded and then rethrown is reported once', () => {
  const error = new Error('failure');

  createCrashReporter().recordError(error);
  rejectWithoutHandler(error);

  expect(recordError).toHaveBeenCalledTimes(1);
});

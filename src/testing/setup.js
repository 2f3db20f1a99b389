import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {timeoutManager} from '@tanstack/react-query';
import {configure} from '@testing-library/react-native';
import WebSocket from 'ws';
import {device} from './device';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-clipboard/clipboard', () => ({
  __esModule: true,
  default: require('./device').clipboard,
}));
jest.mock('@react-native-community/netinfo', () => ({
  __esModule: true,
  default: require('./device').netInfo,
}));
jest.mock('react-native-localize', () => require('./device').localize);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native/Libraries/Modal/Modal', () => require('./MockModal'));

// React Native's WebSocket does not throw on an unhandled connection error.
global.WebSocket = class extends WebSocket {
  onerror = null;

  constructor(url) {
    super(url);
    this.on('error', error => this.onerror?.(error));
  }
};

// The cache persister's throttle cannot be cancelled. Its 1 s timer fires after a
// file's last test, and Jest gives a worker only 500 ms to exit.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay),
  clearInterval: timer => clearInterval(timer),
});

configure({asyncUtilTimeout: 20000});

beforeEach(async () => {
  // A real server's replies arrive outside act(); tests await their effects.
  global.IS_REACT_ACT_ENVIRONMENT = false;
  device.reset();
  await AsyncStorage.clear();
});

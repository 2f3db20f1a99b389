import AsyncStorage from '@react-native-async-storage/async-storage';
import Keychain from 'react-native-keychain';
import {tokenStore} from './tokenStore';

jest.mock('react-native-keychain', () => {
  let credentials = false;
  return {
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    getGenericPassword: jest.fn(async () => credentials),
    setGenericPassword: async (username, password) =>
      (credentials = {password}),
    resetGenericPassword: async () => (credentials = false),
  };
});

beforeEach(() => tokenStore.setToken('secret-token'));

test('a stored token is read back', async () => {
  expect(await tokenStore.getToken()).toBe('secret-token');
});

test('a cleared token reads as null', async () => {
  await tokenStore.clearToken();

  expect(await tokenStore.getToken()).toBeNull();
});

test('the token of an earlier installation is removed', async () => {
  await AsyncStorage.clear();

  expect(await tokenStore.getToken()).toBeNull();
  expect(await Keychain.getGenericPassword()).toBe(false);
});

test('an unreadable token reads as null', async () => {
  Keychain.getGenericPassword.mockRejectedValueOnce(
    new Error('E_CRYPTO_FAILED'),
  );

  expect(await tokenStore.getToken()).toBeNull();
});

import {TurboModuleRegistry} from 'react-native';
import {getApiUrl} from './apiUrl';

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
  jest.restoreAllMocks();
});

test('the setting is used, without a trailing slash', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://podeir.example/';

  expect(getApiUrl()).toBe('https://podeir.example');
});

test("without the setting the server is on Metro's host", () => {
  const scriptURL = 'http://10.0.2.2:8081/index.bundle?platform=android';
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockReturnValue({getConstants: () => ({scriptURL})});

  expect(getApiUrl()).toBe('http://10.0.2.2:8080');
});

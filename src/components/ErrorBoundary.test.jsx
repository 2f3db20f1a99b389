import {screen} from '@testing-library/react-native';
import {pressControl, renderApp} from '../testing/renderApp';

const mockFailure = {error: null};

jest.mock('../screens/auth/SocialLoginButtons', () => () => {
  if (mockFailure.error) {
    throw mockFailure.error;
  }
  return null;
});

beforeEach(() => {
  mockFailure.error = new Error('Render failed');
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

test('a render failure is reported', async () => {
  const {platform} = await renderApp();
  await screen.findByText('Something went wrong');
  expect(platform.crashReporter.recordError).toHaveBeenCalledWith(
    mockFailure.error,
  );
});

test('Restart shows the app again after a render failure', async () => {
  await renderApp();
  mockFailure.error = null;
  await pressControl('Restart');
  expect(await screen.findByText('Send me a code')).toBeOnTheScreen();
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import {Linking} from 'react-native';
import App from '../../App';
import {device} from './device';
import {buildStoredSession} from './storedSession';
import {createTestPlatform} from './testPlatform';
import {startTestServer} from './testServer';

/** The test file's own server; its fields are set before the first test. */
export const server = {};

beforeAll(async () => Object.assign(server, await startTestServer()));
afterEach(() => server.setFault('none'));
afterAll(() => server.stop());

/**
 * Renders the whole app against `server`, signed in when `organizer` is given.
 * `restart()` remounts it with the same storage and platform.
 */
export async function renderApp({
  organizer,
  initialUrl = null,
  platform = createTestPlatform(),
} = {}) {
  if (organizer) {
    await AsyncStorage.setItem(...buildStoredSession(organizer.user));
    await platform.tokenStore.setToken(organizer.token);
  }
  async function mountApp(url) {
    Linking.getInitialURL.mockResolvedValue(url);
    render(<App platform={platform} config={{apiUrl: server.url}} />);
    await screen.findAllByRole('heading');
  }
  async function restart() {
    screen.unmount();
    await mountApp(null);
  }
  await mountApp(initialUrl);
  return {platform, restart};
}

/** Waits for the control named `name` and presses it. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, {name}));
}

/** Presses a button of the open dialog or sheet. */
export async function pressInModal(name, role = 'button') {
  const modal = await screen.findByTestId('modal');
  fireEvent.press(await within(modal).findByRole(role, {name}));
}

/** Waits for the input labelled `label` and replaces its text. */
export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function setConnected(isConnected) {
  return act(async () => device.setConnected(isConnected));
}

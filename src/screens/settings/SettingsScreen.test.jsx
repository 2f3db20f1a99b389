import AsyncStorage from '@react-native-async-storage/async-storage';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  fillField,
  pressControl,
  pressInModal,
  renderApp,
  server,
  setConnected,
} from '../../testing/renderApp';
import {themes} from '../../theme';

let organizer;

beforeEach(async () => {
  organizer = await server.createOrganizer();
});

async function openSettings() {
  const app = await renderApp({organizer});
  await pressControl('Settings', 'tab');
  return app;
}

async function turnOnNotifications() {
  fireEvent(await screen.findByRole('switch'), 'valueChange', true);
}

async function signOut() {
  await pressControl('Sign out');
  await pressInModal('Sign out');
  await screen.findByText('Send me a code');
}

async function readStorage() {
  const keys = await AsyncStorage.getAllKeys();
  return JSON.stringify(await AsyncStorage.multiGet(keys));
}

test('acceptance check 12: the dark theme stays after a restart', async () => {
  const {platform, restart} = await openSettings();
  await pressControl('Dark', 'radio');
  platform.appearance.setColorScheme.mockClear();
  await restart();
  expect(await screen.findByText('No events yet')).toHaveStyle({
    color: themes.dark.colors.text,
  });
  expect(platform.appearance.setColorScheme.mock.calls).toEqual([['dark']]);
});

test('notification permission is asked only when the toggle is turned on', async () => {
  const {platform} = await openSettings();
  expect(platform.pushService.permissionRequestCount).toBe(0);
  await turnOnNotifications();
  await waitFor(() => expect(screen.getByRole('switch')).toBeChecked());
  expect(platform.pushService.permissionRequestCount).toBe(1);
});

test('a tap on the toggle’s label turns it on', async () => {
  await openSettings();
  fireEvent.press(await screen.findByText('New responses'));
  await waitFor(() => expect(screen.getByRole('switch')).toBeChecked());
});

test('a denied notification permission is explained and leaves the toggle off', async () => {
  const {platform} = await openSettings();
  platform.pushService.isPermissionGranted = false;
  await turnOnNotifications();
  await screen.findByRole('button', {name: 'Open Settings'});
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('a new response shows a notification once they are turned on', async () => {
  const event = await organizer.publishEvent();
  const {platform} = await openSettings();
  await turnOnNotifications();
  // The edit's arrival proves that the socket is connected.
  await organizer.updateEvent(event, {expectedCount: 31});
  await screen.findByText('0 of 31 answered', {includeHiddenElements: true});
  await server.signForm(event);
  await waitFor(() =>
    expect(platform.pushService.notifications).toMatchObject([
      {eventId: event.id, body: 'New response: João Lima is authorized'},
    ]),
  );
});

test('the display name can be changed', async () => {
  await openSettings();
  await pressControl(/Helena Duarte/);
  await fillField('Name that families see', 'Prof.ª Helena');
  await pressInModal('Save');
  await screen.findByText('Prof.ª Helena');
  expect(await organizer.request('GET', '/me')).toMatchObject({
    displayName: 'Prof.ª Helena',
  });
});

test('signing out ends the session on the server', async () => {
  await openSettings();
  await signOut();
  await waitFor(() =>
    expect(organizer.request('GET', '/me')).rejects.toMatchObject({
      status: 401,
    }),
  );
});

test('signing out removes the account’s data from the device, offline too', async () => {
  const event = await organizer.publishEvent();
  const {platform} = await openSettings();
  await waitFor(async () => expect(await readStorage()).toContain(event.title));
  await setConnected(false);
  await signOut();
  expect(await readStorage()).not.toContain(event.title);
  expect(await readStorage()).not.toContain(organizer.user.email);
  expect(await platform.tokenStore.getToken()).toBeNull();
});

test('a confirmation that is not the account’s e-mail deletes nothing', async () => {
  await openSettings();
  await pressControl('Delete account');
  await fillField('Type your e-mail to confirm', 'other@school.example');
  await pressControl('Delete my account');
  await screen.findByText('This is not the account’s e-mail');
  expect(await organizer.request('GET', '/me')).toEqual(organizer.user);
});

test('the typed e-mail deletes the account and its events', async () => {
  const event = await organizer.publishEvent();
  await openSettings();
  await pressControl('Delete account');
  await fillField('Type your e-mail to confirm', organizer.user.email);
  await pressControl('Delete my account');
  await screen.findByText('Account deleted');
  await expect(
    server.send('GET', `/public/events/${event.code}`),
  ).rejects.toMatchObject({status: 404});
  expect(screen.queryByText('Your session has ended')).toBeNull();
});

test('signed out, Settings offers Sign in', async () => {
  await renderApp();
  await pressControl('Continue without account');
  await pressControl('Settings', 'tab');
  await pressControl('Sign in');
  expect(await screen.findByText('Send me a code')).toBeOnTheScreen();
});

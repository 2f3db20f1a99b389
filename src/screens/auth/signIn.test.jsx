import {screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import ApiError from '../../services/ApiError';
import * as authService from '../../services/authService';
import {
  fillField,
  pressControl,
  renderApp,
  server,
} from '../../testing/renderApp';

async function requestCode(typedEmail) {
  await fillField('E-mail', typedEmail);
  await pressControl('Send me a code');
  await screen.findByLabelText('6-digit code');
  return server.readSignInCode(typedEmail.trim().toLowerCase());
}

test('the e-mailed code signs in and opens Events', async () => {
  await renderApp();
  await fillField('6-digit code', await requestCode('Marta@Example.com '));
  expect(await screen.findByText('No events yet')).toBeOnTheScreen();
});

test('a pasted sentence that contains the code signs in', async () => {
  await renderApp();
  const code = await requestCode('paste@example.com');
  await fillField('6-digit code', `For 10 minutes, your code is ${code}.`);
  expect(await screen.findByText('No events yet')).toBeOnTheScreen();
});

test('the session survives a restart', async () => {
  const {restart} = await renderApp();
  await fillField('6-digit code', await requestCode('restart@example.com'));
  await screen.findByText('No events yet');
  await restart();
  expect(await screen.findByText('No events yet')).toBeOnTheScreen();
});

test('an earlier code signs in when a new one is refused', async () => {
  const {restart} = await renderApp();
  const code = await requestCode('inbox@example.com');
  // The dev server's rate limits are too wide to reach.
  jest
    .spyOn(authService, 'requestSignInCode')
    .mockRejectedValueOnce(
      new ApiError({code: 'rate_limited', message: 'Too many requests'}),
    );
  await restart();
  await fillField('E-mail', 'inbox@example.com');
  await pressControl('Send me a code');
  await pressControl('I already have a code');
  await fillField('6-digit code', code);
  expect(await screen.findByText('No events yet')).toBeOnTheScreen();
});

test('a wrong code is explained beside the field', async () => {
  await renderApp();
  const code = await requestCode('wrong@example.com');
  await fillField('6-digit code', code === '000000' ? '111111' : '000000');
  expect(
    await screen.findByText('That code is wrong or has expired'),
  ).toBeOnTheScreen();
});

test('an incomplete address is explained beside the field', async () => {
  await renderApp();
  await fillField('E-mail', 'marta@example');
  await pressControl('Send me a code');
  expect(await screen.findByText(/Enter an address such as/)).toBeOnTheScreen();
});

test('a field’s error is announced to screen readers', async () => {
  await renderApp();
  AccessibilityInfo.announceForAccessibility.mockClear();
  await fillField('E-mail', 'marta@example');
  await pressControl('Send me a code');
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringMatching(/Enter an address such as/),
    ),
  );
});

test('Continue without account opens the Sign tab, without Events', async () => {
  await renderApp();
  await pressControl('Continue without account');
  expect(await screen.findByRole('tab', {name: 'Sign'})).toBeSelected();
  expect(screen.queryByRole('tab', {name: 'Events'})).toBeNull();
});

test('an ended session leads to Sign-in and removes the token', async () => {
  const organizer = await server.createOrganizer();
  const {platform} = await renderApp({organizer});
  await screen.findByText('No events yet');
  await organizer.request('POST', '/auth/sign-out');
  expect(await screen.findByText('Your session has ended')).toBeOnTheScreen();
  expect(await platform.tokenStore.getToken()).toBeNull();
});

test('a refused social login is explained', async () => {
  const {platform} = await renderApp();
  platform.socialLogin.authorize.mockResolvedValue({error: 'unverified_email'});
  await pressControl(/Continue with [A-Z]/);
  expect(await screen.findByText(/no verified e-mail/)).toBeOnTheScreen();
});

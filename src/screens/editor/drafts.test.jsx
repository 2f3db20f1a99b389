import {screen, waitFor} from '@testing-library/react-native';
import {
  addPhoto,
  chooseMenuItem,
  openDetail,
  openEditor,
  openNewEvent,
  saveEvent,
  waitForDetail,
} from '../../testing/editor';
import {
  fillField,
  pressControl,
  pressInModal,
  server,
} from '../../testing/renderApp';

const RESTORED_TITLE = 'Continuing where you stopped';

async function reopenNewEvent() {
  await pressControl('New event');
  return screen.findByLabelText('Title');
}

/** Signs in through the screens, with the newly mailed code. */
async function signIn(email) {
  const usedCodeCount = await countCodes(email);
  await fillField('E-mail', email);
  await pressControl('Send me a code');
  await waitFor(async () =>
    expect(await countCodes(email)).toBe(usedCodeCount + 1),
  );
  await fillField('6-digit code', await server.readSignInCode(email));
}

async function countCodes(email) {
  const {messages} = await server.send('GET', '/dev/mail');
  return messages.filter(({to}) => to === email).length;
}

async function typeUntilSessionExpires() {
  const {organizer} = await openNewEvent();
  await fillField('Title', 'Museum');
  await organizer.request('POST', '/auth/sign-out');
  await screen.findByText('Your session has ended');
  return organizer;
}

test('the draft survives a restart', async () => {
  const {restart} = await openNewEvent();
  await fillField('Title', 'Museum');
  await fillField('Classes', '5B');
  await restart();

  expect(await reopenNewEvent()).toHaveDisplayValue('Museum');
  expect(screen.getByLabelText('Classes')).toHaveDisplayValue('5B');
  expect(screen.getByText(RESTORED_TITLE)).toBeOnTheScreen();
});

test('the draft survives going back', async () => {
  await openNewEvent();
  await fillField('Title', 'Museum');
  await pressControl('Back');

  expect(await screen.findByText(/kept on this phone/)).toBeOnTheScreen();
  expect(await reopenNewEvent()).toHaveDisplayValue('Museum');
});

test('the draft survives an expired session', async () => {
  const organizer = await typeUntilSessionExpires();
  await signIn(organizer.user.email);
  expect(await reopenNewEvent()).toHaveDisplayValue('Museum');
});

test('a picked photo survives an expired session', async () => {
  const {organizer, platform} = await openNewEvent();
  await addPhoto(platform);
  await organizer.request('POST', '/auth/sign-out');
  await screen.findByText('Your session has ended');
  await signIn(organizer.user.email);
  await reopenNewEvent();
  await pressControl('Save');
  await waitForDetail();
  const {events} = await server.send('GET', '/events', {
    token: await platform.tokenStore.getToken(),
  });
  expect(events[0].inviteImageKey).not.toBeNull();
});

test('signing out removes a picked photo from the device', async () => {
  const {platform} = await openNewEvent();
  await addPhoto(platform);
  await pressControl('Back');
  await pressControl('Settings', 'tab');
  await pressControl('Sign out');
  await pressInModal('Sign out');
  await waitFor(() => expect(platform.files.contents.size).toBe(0));
});

test('another account does not get the draft of an expired session', async () => {
  await typeUntilSessionExpires();
  await signIn('colleague@school.example');
  expect(await reopenNewEvent()).toHaveDisplayValue('');
});

test('saving removes the draft', async () => {
  const {organizer} = await openNewEvent();
  await fillField('Title', 'Museum');
  await saveEvent(organizer);
  await pressControl('Back');
  expect(await reopenNewEvent()).toHaveDisplayValue('');
});

test('discarding restored changes returns to the saved event', async () => {
  const organizer = await server.createOrganizer();
  await openEditor(organizer, await organizer.publishEvent());
  await fillField('Title', 'Museum');
  await pressControl('Back');
  await chooseMenuItem('Edit');
  await pressControl('Discard changes');
  await pressInModal('Discard');

  expect(await screen.findByDisplayValue('Trip to the zoo')).toBeOnTheScreen();
  expect(screen.queryByText(RESTORED_TITLE)).not.toBeOnTheScreen();
});

test('Publish on the detail shows unsaved changes instead of publishing them', async () => {
  const organizer = await server.createOrganizer();
  await openEditor(organizer, await organizer.createDraft());
  await fillField('Title', 'Museum');
  await pressControl('Back');
  await pressControl('Publish');

  expect(await screen.findByText(RESTORED_TITLE)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Publish'})).not.toBeBusy();
});

test('a draft older than the event on the server keeps its input and says so', async () => {
  const organizer = await server.createOrganizer();
  const event = await organizer.publishEvent();
  const {restart} = await openEditor(organizer, event);
  await fillField('Title', 'Museum');
  await pressControl('Back');
  await organizer.updateEvent(event, {location: 'Gate 2'});
  await restart();
  await openDetail(event);
  await chooseMenuItem('Edit');

  expect(
    await screen.findByText('This event has a newer version'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Museum');
});

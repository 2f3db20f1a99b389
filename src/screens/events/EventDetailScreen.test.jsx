import {screen, waitFor} from '@testing-library/react-native';
import {Image} from 'react-native';
import {device} from '../../testing/device';
import {chooseMenuItem} from '../../testing/editor';
import {INVITATION_JPEG} from '../../testing/media';
import {
  pressControl,
  pressInModal,
  renderApp,
  server,
  setConnected,
} from '../../testing/renderApp';

let organizer;

beforeEach(async () => {
  organizer = await server.createOrganizer();
});

async function openEvent(event) {
  const app = await renderApp({organizer});
  await pressControl(new RegExp(event.title));
  await screen.findByText(event.code);
  return app;
}

async function readSharedItem(shareFunction) {
  await waitFor(() => expect(shareFunction).toHaveBeenCalled());
  return shareFunction.mock.calls[0][0];
}

describe('an event with an invitation', () => {
  let event;
  let platform;

  beforeEach(async () => {
    event = await organizer.publishEvent({
      date: '2099-03-19',
      inviteImageKey: await organizer.uploadInvitation(),
    });
    ({platform} = await openEvent(event));
  });

  test('acceptance check 9: Share invite shares the image with the title, date, place and link', async () => {
    await pressControl('Share invite');
    const {path, message} = await readSharedItem(platform.share.shareFile);
    expect(platform.files.contents.get(path)).toEqual(INVITATION_JPEG);
    expect(message).toContain('Trip to the zoo');
    expect(message).toContain('Thursday, 19 March 2099');
    expect(message).toContain('Zoológico de São Paulo');
    expect(message).toContain(event.publicUrl);
  });

  test('Share invite also puts the message on the clipboard', async () => {
    await pressControl('Share invite');
    const {message} = await readSharedItem(platform.share.shareFile);
    expect(device.clipboardText).toBe(message);
  });

  test('a failed download of the invitation is reported', async () => {
    await server.setFault('refusal');
    await pressControl('Share invite');
    expect(await screen.findByText(/Could not share/)).toBeOnTheScreen();
  });
});

test('Share invite without an invitation shares the message alone', async () => {
  const event = await organizer.publishEvent();
  const {platform} = await openEvent(event);
  await pressControl('Share invite');
  const {message} = await readSharedItem(platform.share.shareText);
  expect(message).toContain(event.publicUrl);
});

test('Copy link puts the link on the clipboard', async () => {
  const event = await organizer.publishEvent();
  await openEvent(event);
  await pressControl('Copy link');
  expect(device.clipboardText).toBe(event.publicUrl);
});

test('a child who answered twice counts once toward the number waiting', async () => {
  const event = await organizer.publishEvent({expectedCount: 30});
  for (const name of 'ABCDEFGHIJKK') {
    await server.signForm(event, {participantName: `Aluno ${name}`});
  }
  await openEvent(event);
  expect(screen.getByText('12 of 30 answered')).toBeOnTheScreen();
  expect(screen.getByLabelText('Waiting: 19')).toBeOnTheScreen();
});

test('answers that disagree are named', async () => {
  const event = await organizer.publishEvent();
  await server.signForm(event);
  await server.signForm(event, {authorized: false});
  await openEvent(event);
  expect(
    await screen.findByText('João Lima (5B) has answers that disagree.'),
  ).toBeOnTheScreen();
});

test('answers signed for an earlier date lead to sharing the change', async () => {
  const event = await organizer.publishEvent();
  await server.signForm(event);
  await organizer.updateEvent(event, {date: '2099-03-26'});
  const {platform} = await openEvent(event);
  await pressControl('Share the change');
  const {message} = await readSharedItem(platform.share.shareText);
  expect(message).toMatch(/26 March 2099.*please sign again/s);
});

test('Close responses closes the event', async () => {
  const event = await organizer.publishEvent();
  await openEvent(event);
  await chooseMenuItem('Close responses');
  await screen.findByText('Closed');
  expect(await organizer.getEvent(event)).toMatchObject({status: 'closed'});
});

test('Reopen opens a closed event', async () => {
  const event = await organizer.publishEvent();
  await organizer.request('POST', `/events/${event.id}/close`);
  await openEvent(event);
  await chooseMenuItem('Reopen');
  await screen.findByText('Open');
  expect(await organizer.getEvent(event)).toMatchObject({status: 'open'});
});

test('reopening past the deadline offers to move it', async () => {
  const event = await organizer.publishEvent();
  await organizer.updateEvent(event, {deadline: '2020-03-01T12:00:00Z'});
  await openEvent(event);
  await chooseMenuItem('Reopen');
  expect(
    await screen.findByRole('button', {name: 'Move deadline'}),
  ).toBeOnTheScreen();
});

test('Delete returns to the list without the event', async () => {
  await openEvent(await organizer.publishEvent());
  await chooseMenuItem('Delete');
  await screen.findByText('Delete this event?');
  await pressInModal('Delete');
  expect(await screen.findByText('No events yet')).toBeOnTheScreen();
});

test('an event deleted on another device shows "Event not found"', async () => {
  const event = await organizer.publishEvent();
  await openEvent(event);
  await organizer.request('DELETE', `/events/${event.id}`);
  expect(await screen.findByText('Event not found')).toBeOnTheScreen();
});

test('the actions that need the server are disabled offline', async () => {
  await openEvent(await organizer.publishEvent());
  await setConnected(false);
  await pressControl('More actions');
  for (const name of ['Close responses', 'Duplicate', 'Delete']) {
    expect(await screen.findByRole('button', {name})).toBeDisabled();
  }
});

describe('the invitation', () => {
  let event;
  let app;

  beforeEach(async () => {
    // Android's implementation rejects every data URI.
    jest
      .spyOn(Image, 'getSize')
      .mockImplementation((uri, onSuccess, onFailure) =>
        uri.startsWith('data:') ? onFailure() : onSuccess(1200, 1600),
      );
    const inviteImageKey = await organizer.uploadInvitation();
    event = await organizer.publishEvent({inviteImageKey});
    app = await openEvent(event);
  });

  const findInvitation = () =>
    screen.findByRole('button', {name: 'View the invitation'});

  test('is shown on Android', async () => {
    expect(await findInvitation()).toBeOnTheScreen();
  });

  test('is downloaded once, across a restart', async () => {
    await findInvitation();
    const downloadFile = jest.spyOn(app.platform.files, 'downloadFile');
    await app.restart();
    await pressControl(new RegExp(event.title));
    await findInvitation();
    expect(downloadFile).not.toHaveBeenCalled();
  });
});

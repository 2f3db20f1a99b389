import {screen, waitFor} from '@testing-library/react-native';
import {
  addPhoto,
  openEditor,
  openNewEvent,
  saveEvent,
} from '../../testing/editor';
import {pressControl, server} from '../../testing/renderApp';

test('a denied permission is explained, with a way to Settings', async () => {
  const {platform} = await openNewEvent();
  platform.photos.pickPhoto.mockResolvedValue({status: 'denied'});
  await pressControl('Camera');

  expect(await screen.findByText(/no access to the camera/)).toBeOnTheScreen();
  await pressControl('Open Settings');
  expect(platform.openSettings).toHaveBeenCalledTimes(1);
});

test('a device without a camera is told to use the library', async () => {
  const {platform} = await openNewEvent();
  platform.photos.pickPhoto.mockResolvedValue({status: 'unavailable'});
  await pressControl('Camera');
  expect(await screen.findByText(/no camera available/)).toBeOnTheScreen();
});

test('an unreadable image is explained and keeps the earlier photo', async () => {
  const {platform, organizer} = await openNewEvent();
  await addPhoto(platform);
  platform.photos.pickPhoto.mockRejectedValue(new Error('Decoding failed'));
  await pressControl('Library');

  expect(await screen.findByText(/could not be read/)).toBeOnTheScreen();
  expect((await saveEvent(organizer)).inviteImageKey).not.toBeNull();
});

test('a photo cleared from the cache is reported and blocks saving', async () => {
  const {platform, organizer, restart} = await openNewEvent();
  await addPhoto(platform);
  platform.files.contents.clear();
  await restart();
  await pressControl('New event');

  expect(await screen.findByText(/no longer available/)).toBeOnTheScreen();
  await pressControl('Save');
  await screen.findByText('Could not save');
  expect(await organizer.listEvents()).toEqual([]);
});

test('saving waits for a photo that is still being prepared', async () => {
  const {platform} = await openNewEvent();
  let resolvePick;
  platform.photos.pickPhoto.mockReturnValue(
    new Promise(resolve => (resolvePick = resolve)),
  );
  await pressControl('Library');
  await screen.findByRole('button', {name: 'Library', busy: true});
  expect(screen.getByRole('button', {name: 'Publish'})).toBeDisabled();

  resolvePick({status: 'cancelled', mayBeDenied: false});
  await waitFor(() =>
    expect(screen.getByRole('button', {name: 'Publish'})).toBeEnabled(),
  );
});

test('saving removes the picked photo from the device', async () => {
  const {platform, organizer} = await openNewEvent();
  await addPhoto(platform);
  const [pickedPath] = platform.files.contents.keys();
  await saveEvent(organizer);
  expect(await platform.files.fileExists(pickedPath)).toBe(false);
});

describe('a stored invitation', () => {
  let organizer;
  let platform;
  let inviteImageKey;

  beforeEach(async () => {
    organizer = await server.createOrganizer();
    inviteImageKey = await organizer.uploadInvitation();
    const event = await organizer.publishEvent({inviteImageKey});
    ({platform} = await openEditor(organizer, event));
  });

  test('is kept by a save', async () => {
    expect(await saveEvent(organizer)).toMatchObject({inviteImageKey});
  });

  test('can be removed', async () => {
    await pressControl('Remove photo');
    expect((await saveEvent(organizer)).inviteImageKey).toBeNull();
  });

  test('can be replaced', async () => {
    await addPhoto(platform);
    const event = await saveEvent(organizer);
    expect([null, inviteImageKey]).not.toContain(event.inviteImageKey);
  });
});

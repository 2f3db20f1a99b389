import {screen} from '@testing-library/react-native';
import {api} from '../../services/api';
import {
  addPhoto,
  fillRequiredFields,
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
  setConnected,
} from '../../testing/renderApp';

afterEach(() => {
  api.interceptors.request.clear();
  api.interceptors.response.clear();
});

/** The server processes the next write to `urlPattern`, but its reply is lost. */
function dropNextReply(urlPattern) {
  const id = api.interceptors.response.use(response => {
    if (
      response.config.method !== 'get' &&
      urlPattern.test(response.config.url)
    ) {
      api.interceptors.response.eject(id);
      throw new Error('The connection dropped before the reply');
    }
    return response;
  });
}

/** Awaits `intercept(config)` before the next request of `method` to an event. */
function interceptNextWrite(method, intercept) {
  const id = api.interceptors.request.use(async config => {
    if (config.method === method && config.url.startsWith('/events')) {
      api.interceptors.request.eject(id);
      await intercept(config);
    }
    return config;
  });
}

function recordWriteUrls() {
  const urls = [];
  api.interceptors.request.use(config => {
    if (config.method !== 'get') {
      urls.push(config.url);
    }
    return config;
  });
  return urls;
}

async function retryUntilDetail() {
  await pressControl('Retry');
  await waitForDetail();
}

test('a retry after a lost reply makes no second event and no second upload', async () => {
  const {organizer, platform} = await openNewEvent();
  const urls = recordWriteUrls();
  await addPhoto(platform);
  dropNextReply(/^\/events$/);
  await pressControl('Save');
  await retryUntilDetail();

  expect(urls).toEqual(['/media', '/events', '/events']);
  expect(await organizer.listEvents()).toMatchObject([
    {inviteImageKey: expect.any(String)},
  ]);
});

test('a save after a lost reply and a restart makes no second event', async () => {
  const {organizer, restart} = await openNewEvent();
  await fillField('Title', 'Museum');
  dropNextReply(/^\/events$/);
  await pressControl('Save');
  await screen.findByText('Could not save');
  await restart();
  await pressControl('New event');
  await fillField('Title', 'Science museum');
  await saveEvent(organizer);

  expect(await organizer.listEvents()).toMatchObject([
    {title: 'Science museum'},
  ]);
});

test('a retry after a lost reply to Publish gives one open event', async () => {
  const {organizer} = await openNewEvent();
  await fillRequiredFields();
  dropNextReply(/publish$/);
  await pressControl('Publish');
  await retryUntilDetail();

  expect(await organizer.listEvents()).toMatchObject([{status: 'open'}]);
});

test('a save that fails is not sent again when the connection returns', async () => {
  await openNewEvent();
  const urls = recordWriteUrls();
  await server.setFault('refusal');
  await pressControl('Save');
  await screen.findByText('Could not save');
  await setConnected(false);
  await server.setFault('none');
  await setConnected(true);

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeEnabled();
  expect(urls).toEqual(['/events']);
});

test('a failed upload blocks saving and says so', async () => {
  const {platform} = await openNewEvent();
  const urls = recordWriteUrls();
  await addPhoto(platform);
  await server.setFault('refusal');
  await pressControl('Save');

  expect(
    await screen.findByText('The photo was not uploaded, so nothing was saved'),
  ).toBeOnTheScreen();
  expect(urls).toEqual(['/media']);
});

test('a photo whose upload expired before the next save is uploaded again', async () => {
  const {organizer, platform} = await openNewEvent();
  const urls = recordWriteUrls();
  await addPhoto(platform);
  interceptNextWrite('post', () => {
    throw new Error('The connection dropped before the request');
  });
  await pressControl('Save');
  await screen.findByText('Could not save');
  // The server refuses an unknown key as it does an expired one.
  interceptNextWrite('post', ({data}) => {
    data.inviteImageKey = [...data.inviteImageKey].reverse().join('');
  });

  expect((await saveEvent(organizer)).inviteImageKey).not.toBeNull();
  expect(urls).toEqual(['/media', '/events', '/media', '/events']);
});

test('an untouched form takes the version that refused its save', async () => {
  const organizer = await server.createOrganizer();
  const event = await organizer.createDraft();
  await openEditor(organizer, event);
  interceptNextWrite('put', () =>
    organizer.updateEvent(event, {location: 'Gate 2'}),
  );
  await pressControl('Save');

  expect(
    await screen.findByText(/This is its newest version/),
  ).toBeOnTheScreen();
  expect(await screen.findByDisplayValue('Gate 2')).toBeOnTheScreen();
});

describe('when another device saves just before Save', () => {
  let organizer;

  beforeEach(async () => {
    organizer = await server.createOrganizer();
    const event = await organizer.createDraft();
    await openEditor(organizer, event);
    await fillField('Title', 'Museum');
    interceptNextWrite('put', () =>
      organizer.updateEvent(event, {title: 'Aquarium', location: 'Gate 2'}),
    );
    await pressControl('Save');
    await screen.findByText(
      'Changed since you started editing: Title, Location.',
    );
  });

  test('cancelling keeps the input', async () => {
    await pressInModal('Cancel');
    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Museum');
  });

  test('"Keep my changes" saves them on top of the newer version', async () => {
    await pressInModal('Continue');
    await screen.findByDisplayValue('Gate 2');
    expect(await saveEvent(organizer)).toMatchObject({
      title: 'Museum',
      location: 'Gate 2',
    });
  });

  test('"Use the newer version" replaces the input', async () => {
    await pressInModal(/Use the newer version/, 'radio');
    await pressInModal('Continue');
    expect(await screen.findByDisplayValue('Aquarium')).toBeOnTheScreen();
  });
});

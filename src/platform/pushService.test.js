import notifee, {EventType} from '@notifee/react-native';
import {Platform} from 'react-native';
import {createPushService} from './pushService';

jest.mock('@notifee/react-native', () => ({
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  __esModule: true,
  default: {
    cancelDisplayedNotifications: jest.fn(),
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    requestPermission: jest.fn(),
  },
}));

const notification = {id: 'response-1', data: {eventId: 'event-1'}};
const newResponse = {
  id: 'response-1',
  title: 'Zoo',
  body: 'Ana <b>& Bia',
  eventId: 'event-1',
  channelName: 'Responses',
};

function emitEvent(subscription, type = EventType.PRESS) {
  return subscription.mock.lastCall[0]({type, detail: {notification}});
}

function addListener(service) {
  const listener = jest.fn();
  service.onMessage(listener);
  return listener;
}

function createEnabledService() {
  const service = createPushService();
  service.setEnabled(true);
  return service;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  notifee.getInitialNotification.mockResolvedValue(null);
});

test.each([
  [-1, false],
  [0, false],
  [1, true],
  [2, true],
])(
  'authorization status %i registers as %s',
  async (authorizationStatus, expected) => {
    notifee.requestPermission.mockResolvedValue({authorizationStatus});

    expect(await createPushService().register()).toBe(expected);
  },
);

test('nothing is shown until the service is enabled', async () => {
  await createPushService().showNotification(newResponse);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test("a notification passes notifee's own validation and opens the app", async () => {
  const validateNotification = jest.requireActual(
    '@notifee/react-native/dist/validators/validateNotification',
  ).default;

  await createEnabledService().showNotification(newResponse);

  const [displayed] = notifee.displayNotification.mock.lastCall;
  expect(validateNotification(displayed).data).toEqual({eventId: 'event-1'});
  expect(displayed.android.pressAction).toEqual({id: 'default'});
});

test.each([
  ['android', 'Ana &lt;b>&amp; Bia'],
  ['ios', 'Ana <b>& Bia'],
])('on %s markup in a name is shown literally', async (system, body) => {
  jest.replaceProperty(Platform, 'OS', system);

  await createEnabledService().showNotification(newResponse);

  expect(notifee.displayNotification.mock.lastCall[0].body).toBe(body);
});

test('disabling removes the displayed notifications', () => {
  createEnabledService().setEnabled(false);

  expect(notifee.cancelDisplayedNotifications).toHaveBeenCalledTimes(1);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'a tap from %s reaches the listener',
  async name => {
    const listener = addListener(createPushService());

    await emitEvent(notifee[name]);

    expect(listener.mock.calls).toEqual([[{eventId: 'event-1'}]]);
  },
);

test('a dismissal is not a tap', async () => {
  const listener = addListener(createPushService());

  await emitEvent(notifee.onForegroundEvent, EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

test('a cold-start tap goes to the first listener only', async () => {
  notifee.getInitialNotification.mockResolvedValue({notification});
  const service = createPushService();
  await notifee.getInitialNotification();

  expect(addListener(service).mock.calls).toEqual([[{eventId: 'event-1'}]]);
  expect(addListener(service)).not.toHaveBeenCalled();
});

test('a cold-start tap that is reported twice is delivered once', async () => {
  notifee.getInitialNotification.mockResolvedValue({notification});
  const listener = addListener(createPushService());

  await emitEvent(notifee.onBackgroundEvent);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a notification that is shown again can be tapped again', async () => {
  const listener = addListener(createPushService());

  await emitEvent(notifee.onForegroundEvent);
  await emitEvent(notifee.onForegroundEvent, EventType.DELIVERED);
  await emitEvent(notifee.onForegroundEvent);

  expect(listener).toHaveBeenCalledTimes(2);
});

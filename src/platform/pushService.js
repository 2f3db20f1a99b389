import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import {Platform} from 'react-native';

const CHANNEL_ID = 'responses';

/** On Android notifee parses text as HTML, and names are typed by guardians. */
function formatText(text) {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}

/** Subscribes to notifee's taps and returns the `onMessage` that relays them. */
function relayTaps() {
  const listeners = new Set();
  let pendingTap = null;
  let lastTappedId = null;

  function handleTap({id, data}) {
    // Android reports a cold-start tap as an event and as the initial notification.
    if (id === lastTappedId) {
      return;
    }
    lastTappedId = id;
    const tap = {eventId: data.eventId};
    pendingTap = listeners.size === 0 ? tap : null;
    listeners.forEach(listener => listener(tap));
  }

  async function handleEvent({type, detail}) {
    if (type === EventType.PRESS) {
      handleTap(detail.notification);
    } else if (type === EventType.DELIVERED) {
      lastTappedId = null;
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then(initial => initial && handleTap(initial.notification));
  }

  return function onMessage(listener) {
    listeners.add(listener);
    if (pendingTap) {
      listener(pendingTap);
      pendingTap = null;
    }
    return () => listeners.delete(listener);
  };
}

export function createPushService() {
  let isEnabled = false;

  return {
    onMessage: relayTaps(),

    async register() {
      const {authorizationStatus} = await notifee.requestPermission();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },

    setEnabled(nextIsEnabled) {
      if (isEnabled && !nextIsEnabled) {
        // They name children, so they must not outlast a sign-out.
        notifee.cancelDisplayedNotifications();
      }
      isEnabled = nextIsEnabled;
    },

    async showNotification({id, title, body, eventId, channelName}) {
      if (!isEnabled) {
        return;
      }
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.DEFAULT,
      });
      await notifee.displayNotification({
        id,
        title: formatText(title),
        body: formatText(body),
        data: {eventId},
        android: {
          channelId: CHANNEL_ID,
          smallIcon: 'ic_notification',
          pressAction: {id: 'default'},
        },
        ios: {threadId: eventId},
      });
    },
  };
}

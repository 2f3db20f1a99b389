/**
 * A `PushService` that keeps its notifications in memory. It has no DOM
 * dependency, so the browser preview and Jest share it.
 */
export function createFakePushService({isPermissionGranted = true} = {}) {
  const tapListeners = new Set();

  const service = {
    isPermissionGranted,
    isEnabled: false,
    permissionRequestCount: 0,
    notifications: [],

    async register() {
      service.permissionRequestCount += 1;
      return service.isPermissionGranted;
    },

    setEnabled(isEnabled) {
      service.isEnabled = isEnabled;
    },

    onMessage(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },

    async showNotification(notification) {
      if (service.isEnabled) {
        service.notifications.push(notification);
      }
    },

    /** Shows a "new response" notification without a server. */
    emitNewResponse({eventId, title = 'New response', body = ''}) {
      const id = `notification-${service.notifications.length + 1}`;
      return service.showNotification({id, title, body, eventId});
    },

    /** Simulates a tap on a notification, by default the newest one. */
    tapNotification({eventId} = service.notifications.at(-1)) {
      tapListeners.forEach(listener => listener({eventId}));
    },
  };
  return service;
}

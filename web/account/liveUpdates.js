import {refreshLiveRegions, showConnectionNotice} from './liveRegions';

/** A burst of responses costs one request in this interval. */
const REFRESH_INTERVAL_MS = 1000;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30000;
const SESSION_ENDED_CLOSE_CODE = 4401;

/** Refreshes the page's live regions when the server reports a change. */
export function enableLiveUpdates() {
  if (!document.querySelector('[data-live]')) {
    return;
  }
  const eventId = document.querySelector('[data-event-id]')?.dataset.eventId;
  let reconnectDelay = MIN_RECONNECT_DELAY_MS;
  let refreshTimer;

  function scheduleRefresh() {
    refreshTimer ??= setTimeout(() => {
      refreshTimer = undefined;
      refreshLiveRegions();
    }, REFRESH_INTERVAL_MS);
  }

  function handleMessage({data}) {
    const message = JSON.parse(data);
    // `ready` refreshes too, for what changed while no socket was open.
    if (message.type === 'ready') {
      reconnectDelay = MIN_RECONNECT_DELAY_MS;
      scheduleRefresh();
    } else if (!eventId || message.eventId === eventId) {
      scheduleRefresh();
    }
  }

  function handleClose({code}) {
    if (code === SESSION_ENDED_CLOSE_CODE) {
      scheduleRefresh();
    }
    setTimeout(openSocket, reconnectDelay);
    reconnectDelay = Math.min(reconnectDelay * 2, MAX_RECONNECT_DELAY_MS);
  }

  function openSocket() {
    const origin = window.location.origin.replace(/^http/, 'ws');
    const socket = new WebSocket(`${origin}/ws`);
    socket.addEventListener('message', handleMessage);
    socket.addEventListener('close', handleClose);
  }

  window.addEventListener('offline', () => showConnectionNotice(true));
  window.addEventListener('online', scheduleRefresh);
  openSocket();
}

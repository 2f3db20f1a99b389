// In-app browsers and private windows may refuse localStorage, on any access.
// The form then works from memory and only loses its recovery after a reload.

const KEY_PREFIX = 'podeir.form.';

export function getStorageKey(eventCode) {
  return KEY_PREFIX + eventCode;
}

/** Returns the event's stored value, or null. */
export function readStorage(eventCode) {
  try {
    return JSON.parse(window.localStorage.getItem(getStorageKey(eventCode)));
  } catch {
    return null;
  }
}

/** Stores `value`, or removes the entry for null. */
export function writeStorage(eventCode, value) {
  try {
    const key = getStorageKey(eventCode);
    if (value === null) {
      window.localStorage.removeItem(key);
    } else {
      window.localStorage.setItem(key, JSON.stringify(value));
    }
  } catch {
    // The value remains in memory.
  }
}

export function listStoredEventCodes() {
  try {
    return Object.keys(window.localStorage)
      .filter(key => key.startsWith(KEY_PREFIX))
      .map(key => key.slice(KEY_PREFIX.length));
  } catch {
    return [];
  }
}

// In-app browsers and private windows may refuse localStorage, on any access.
// The form then works from memory and only loses its recovery after a reload.

const KEY_PREFIX = 'podeir.form.';

function parseStoredValue(key) {
  return JSON.parse(window.localStorage.getItem(key));
}

export function getStorageKey(eventCode) {
  return KEY_PREFIX + eventCode;
}

/** Returns the event's stored value, or null. */
export function readStorage(eventCode) {
  try {
    return parseStoredValue(getStorageKey(eventCode));
  } catch {
    return null;
  }
}

/** Stores `value`, or removes the entry for null. Returns whether it did. */
export function writeStorage(eventCode, value) {
  try {
    const key = getStorageKey(eventCode);
    if (value === null) {
      window.localStorage.removeItem(key);
    } else {
      window.localStorage.setItem(key, JSON.stringify(value));
    }
    return true;
  } catch {
    return false;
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

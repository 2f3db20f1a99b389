/** The `platform.files` directory that is removed when the session ends. */
export const ACCOUNT_DIRECTORY = 'account';

/** The `platform.files` directory that is removed with its event. */
export function getEventDirectory(eventId) {
  return `${ACCOUNT_DIRECTORY}/${eventId}`;
}

/** The `platform.files` directory that is removed when the session ends. */
export const ACCOUNT_DIRECTORY = 'account';

/** The `platform.files` directory that is removed with its event. */
export function getEventDirectory(eventId) {
  return `${ACCOUNT_DIRECTORY}/${eventId}`;
}

/**
 * The `platform.files` directory of photos picked for unsaved input. Like that
 * input, it outlives an expired session but not a sign-out.
 */
export function getDraftsDirectory(userId) {
  return `drafts/${userId}`;
}

export function getEventDraftDirectory(userId, eventId) {
  return `${getDraftsDirectory(userId)}/${eventId}`;
}

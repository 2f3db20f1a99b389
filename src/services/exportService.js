import {api, buildApiUrl, getSessionToken, sendRequest} from './api';
import ApiError from './ApiError';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const MAX_SIGNED_FORMS_PER_REQUEST = 100;

/**
 * Fetches those of `responseIds` that are valid, with signatures and terms.
 * @returns {Promise<Schemas['SignedFormPage']>}
 */
export function listSignedForms(eventId, responseIds, {signal} = {}) {
  return sendRequest({
    url: `/events/${eventId}/signed-forms`,
    params: {responseIds: responseIds.join(',')},
    signal,
  });
}

/**
 * Saves the server's CSV byte for byte: decoding it as text would drop the
 * byte-order mark that Excel needs.
 * @param {{files: object, directory: string, fileName: string}} destination
 *   `files` is `platform.files`.
 * @returns {Promise<string>} The file's path.
 * @throws {ApiError}
 */
export async function downloadResponsesCsv(eventId, {files, ...destination}) {
  try {
    return await files.downloadFile({
      url: buildApiUrl(`/events/${eventId}/responses.csv`),
      headers: {
        Authorization: `Bearer ${getSessionToken()}`,
        'Accept-Language': api.defaults.headers.common['Accept-Language'],
      },
      ...destination,
    });
  } catch ({message, status}) {
    const code = status ? 'unavailable' : 'network';
    throw new ApiError({code, message, status});
  }
}

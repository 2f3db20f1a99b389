import {downloadToFile, sendRequest} from './api';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const MAX_SIGNED_FORMS_PER_REQUEST = 100;

/**
 * Fetches those of `responseIds` that are valid, with signatures and terms.
 * @returns {Promise<Schemas['SignedFormPage']>}
 */
export function listSignedForms(eventId, responseIds, {signal} = {}) {
  return sendRequest({
    url: `/events/${eventId}/signed-forms`,
    params: {responseIds: responseIds.join(','), signatureFormat: 'jpeg'},
    signal,
  });
}

/** Decoding the CSV as text would drop the byte-order mark that Excel needs. */
export function downloadResponsesCsv(eventId, destination) {
  return downloadToFile(`/events/${eventId}/responses.csv`, destination);
}

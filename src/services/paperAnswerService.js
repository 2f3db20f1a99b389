import {sendRequest} from './api';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {string} eventId
 * @param {Schemas['PaperAnswer']} answer A repeated `id` stores nothing more.
 * @returns {Promise<Schemas['Response']>}
 */
export function recordPaperAnswer(eventId, answer) {
  return sendRequest({
    method: 'POST',
    url: `/events/${eventId}/responses`,
    data: answer,
  });
}

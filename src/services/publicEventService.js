import {sendRequest} from './api';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PublicEvent']>} For a closed event too. */
export function getPublicEvent(code, {signal} = {}) {
  return sendRequest({url: `/public/events/${code}`, isPublic: true, signal});
}

/**
 * @param {string} code
 * @param {Schemas['Submission']} submission A replay returns the same receipt.
 * @returns {Promise<Schemas['Receipt']>}
 */
export function submitResponse(code, submission) {
  return sendRequest({
    method: 'POST',
    url: `/public/events/${code}/responses`,
    data: submission,
    isPublic: true,
  });
}

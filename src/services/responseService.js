import {sendRequest} from './api';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Response'][]>} Newest first, void included. */
export async function listResponses(eventId, {signal} = {}) {
  const url = `/events/${eventId}/responses`;
  const {responses} = await sendRequest({url, signal});
  return responses;
}

/** @returns {Promise<Schemas['TermsVersion'][]>} */
export async function listTermsVersions(eventId, {signal} = {}) {
  const url = `/events/${eventId}/terms-versions`;
  const {termsVersions} = await sendRequest({url, signal});
  return termsVersions;
}

/** @returns {Promise<Schemas['Response']>} */
export function voidResponse(responseId, reason) {
  const url = `/responses/${responseId}/void`;
  return sendRequest({method: 'POST', url, data: {reason}});
}

/** Erases a void response and its signature. */
export function eraseResponse(responseId) {
  return sendRequest({method: 'DELETE', url: `/responses/${responseId}`});
}

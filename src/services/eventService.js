import {sendRequest} from './api';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Event'][]>} */
export async function listEvents({signal} = {}) {
  const {events} = await sendRequest({url: '/events', signal});
  return events;
}

/** @returns {Promise<Schemas['Event']>} */
export function getEvent(eventId, {signal} = {}) {
  return sendRequest({url: `/events/${eventId}`, signal});
}

/**
 * @param {Schemas['EventInput']} input A repeated `id` creates no second draft.
 * @returns {Promise<Schemas['Event']>}
 */
export function createEvent(input) {
  return sendRequest({method: 'POST', url: '/events', data: input});
}

/**
 * @param {string} eventId
 * @param {Schemas['EventInput']} input Carries the `revision` that was edited.
 * @returns {Promise<Schemas['Event']>}
 */
export function updateEvent(eventId, input) {
  return sendRequest({method: 'PUT', url: `/events/${eventId}`, data: input});
}

/**
 * @param {string} eventId
 * @param {'publish' | 'close' | 'reopen'} transition
 * @returns {Promise<Schemas['Event']>}
 */
export function changeEventStatus(eventId, transition) {
  return sendRequest({method: 'POST', url: `/events/${eventId}/${transition}`});
}

/**
 * @param {string} eventId
 * @param {string} copyId A repeated `copyId` creates no second copy.
 * @returns {Promise<Schemas['Event']>}
 */
export function duplicateEvent(eventId, copyId) {
  return sendRequest({
    method: 'POST',
    url: `/events/${eventId}/duplicate`,
    data: {id: copyId},
  });
}

export function deleteEvent(eventId) {
  return sendRequest({method: 'DELETE', url: `/events/${eventId}`});
}

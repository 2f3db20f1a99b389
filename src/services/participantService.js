import {sendRequest} from './api';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @returns {Promise<{participants: Schemas['Participant'][],
 *   unansweredRosterEntries: Schemas['RosterEntry'][]}>} Both in name order.
 */
export function listParticipants(eventId, {signal} = {}) {
  return sendRequest({url: `/events/${eventId}/participants`, signal});
}

import {sendRequest} from './api';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @returns {Promise<{participants: Schemas['Participant'][],
 *   unansweredRosterEntries: Schemas['RosterEntry'][]}>} Both in name order.
 */
export function listParticipants(eventId, {signal} = {}) {
  return sendRequest({url: `/events/${eventId}/participants`, signal});
}

/** Makes `responseId` decide the participant's consent; null undoes that. */
export function selectResponse(eventId, participantId, responseId) {
  const url = `/events/${eventId}/participants/${participantId}/selection`;
  return sendRequest({method: 'PUT', url, data: {responseId}});
}

/** Moves the responses of `sourceParticipantId` to `participantId`. */
export function mergeParticipants(eventId, participantId, sourceParticipantId) {
  const url = `/events/${eventId}/participants/${participantId}/merge`;
  return sendRequest({method: 'POST', url, data: {sourceParticipantId}});
}

/** Gives the response a participant of its own. */
export function splitResponse(responseId) {
  return sendRequest({method: 'POST', url: `/responses/${responseId}/split`});
}

/** Links the participant to `rosterEntryId`; null unlinks it. */
export function setRosterEntry(eventId, participantId, rosterEntryId) {
  const url = `/events/${eventId}/participants/${participantId}/roster-entry`;
  return sendRequest({method: 'PUT', url, data: {rosterEntryId}});
}

/** Stops suggesting `rosterEntryIds` for the participant. */
export function dismissSuggestions(eventId, participantId, rosterEntryIds) {
  const url = `/events/${eventId}/participants/${participantId}/dismissed-suggestions`;
  return sendRequest({method: 'POST', url, data: {rosterEntryIds}});
}

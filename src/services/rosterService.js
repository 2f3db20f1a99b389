import {sendRequest} from './api';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['RosterEntry'][]>} In name order. */
export async function listRosterEntries(eventId, {signal} = {}) {
  const url = `/events/${eventId}/roster`;
  const {entries} = await sendRequest({url, signal});
  return entries;
}

/**
 * Parses a pasted list and stores nothing.
 * @returns {Promise<Schemas['RosterPreview']>}
 */
export function previewRoster(eventId, text) {
  const url = `/events/${eventId}/roster/preview`;
  return sendRequest({method: 'POST', url, data: {text}});
}

/**
 * @param {string} eventId
 * @param {Schemas['RosterEntryInput'][]} entries Those already stored are skipped.
 */
export function addRosterEntries(eventId, entries) {
  const url = `/events/${eventId}/roster/entries`;
  return sendRequest({method: 'POST', url, data: {entries}});
}

export function removeRosterEntry(eventId, entryId) {
  const url = `/events/${eventId}/roster/entries/${entryId}`;
  return sendRequest({method: 'DELETE', url});
}

/**
 * @param {string} eventId
 * @param {Schemas['RosterEntryInput'][]} entries An unchanged entry keeps its link.
 */
export function replaceRoster(eventId, entries) {
  const url = `/events/${eventId}/roster`;
  return sendRequest({method: 'PUT', url, data: {entries}});
}

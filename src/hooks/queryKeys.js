/** Every key under `eventKeys.all` belongs to the account and is persisted. */
export const eventKeys = {
  all: ['events'],
  list: ['events', 'list'],
  event: eventId => ['events', 'byId', eventId],
  detail: eventId => [...eventKeys.event(eventId), 'detail'],
  responses: eventId => [...eventKeys.event(eventId), 'responses'],
  participants: eventId => [...eventKeys.event(eventId), 'participants'],
  termsVersions: eventId => [...eventKeys.event(eventId), 'termsVersions'],
  roster: eventId => [...eventKeys.event(eventId), 'roster'],
};

/** Returns the event that `queryKey` belongs to, or null. */
export function getEventIdOfKey([resource, scope, eventId]) {
  return resource === 'events' && scope === 'byId' ? eventId : null;
}

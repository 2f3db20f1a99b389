import {patchQuery, refetchCoalesced} from './cacheUpdates';
import {eventKeys} from './queryKeys';

function insertResponse(responses, newResponse) {
  if (responses.some(response => response.id === newResponse.id)) {
    return responses;
  }
  const isDuplicated = response =>
    newResponse.possibleDuplicate &&
    response.status === 'valid' &&
    response.participantId === newResponse.participantId;
  return [
    newResponse,
    ...responses.map(response =>
      isDuplicated(response)
        ? {...response, possibleDuplicate: true}
        : response,
    ),
  ];
}

/** Adds a new response and its counts to the cache without refetching a list. */
export function applyResponseCreated(queryClient, {eventId, response, counts}) {
  const updateCounts = event =>
    event.id === eventId ? {...event, ...counts} : event;
  patchQuery(queryClient, eventKeys.responses(eventId), responses =>
    insertResponse(responses, response),
  );
  patchQuery(queryClient, eventKeys.detail(eventId), updateCounts);
  patchQuery(queryClient, eventKeys.list, events => events.map(updateCounts));
  refetchCoalesced(queryClient, eventKeys.participants(eventId));
}

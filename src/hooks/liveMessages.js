import {eventKeys} from './queryKeys';

/** The request in flight for `queryKey`, as a promise that never rejects, or null. */
function findPendingFetch(queryClient, queryKey) {
  const query = queryClient.getQueryCache().find({queryKey, exact: true});
  return query?.state.fetchStatus === 'fetching'
    ? Promise.allSettled([query.promise])
    : null;
}

/**
 * Applies an idempotent `update` to cached data. A request in flight may have
 * been answered before the change, so the update is repeated on its result.
 */
function patchQuery(queryClient, queryKey, update) {
  const applyUpdate = () =>
    queryClient.setQueryData(queryKey, data => data && update(data));
  applyUpdate();
  findPendingFetch(queryClient, queryKey)?.then(applyUpdate);
}

/** Changes that arrive during one request share the single request after it. */
async function refetchCoalesced(queryClient, queryKey) {
  await findPendingFetch(queryClient, queryKey);
  queryClient.invalidateQueries({queryKey}, {cancelRefetch: false});
}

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

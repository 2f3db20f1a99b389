// A request in flight may have been answered before a change. These functions
// keep its late reply from undoing that change in the cache.
import {eventKeys} from './queryKeys';

/** The request in flight for `queryKey`, as a promise that never rejects, or null. */
function findPendingFetch(queryClient, queryKey) {
  const query = queryClient.getQueryCache().find({queryKey, exact: true});
  return query?.state.fetchStatus === 'fetching'
    ? Promise.allSettled([query.promise])
    : null;
}

/** Applies an idempotent `update` to cached data, and to a pending reply. */
export function patchQuery(queryClient, queryKey, update) {
  const applyUpdate = () =>
    queryClient.setQueryData(queryKey, data => data && update(data));
  applyUpdate();
  findPendingFetch(queryClient, queryKey)?.then(applyUpdate);
}

/** Changes that arrive during one request share the single request after it. */
export async function refetchCoalesced(queryClient, queryKey) {
  await findPendingFetch(queryClient, queryKey);
  queryClient.invalidateQueries({queryKey}, {cancelRefetch: false});
}

/** Refetches every query under `queryKey` with a request that starts from now. */
export async function refetchUnderKey(queryClient, queryKey) {
  // Invalidating restarts a refetch, but joins a query's first fetch.
  const joinedQueries = queryClient.getQueryCache().findAll({
    queryKey,
    fetchStatus: 'fetching',
    predicate: query => query.state.data === undefined,
  });
  await queryClient.invalidateQueries({queryKey});
  await queryClient.invalidateQueries({
    predicate: query =>
      joinedQueries.includes(query) && query.state.status === 'success',
  });
}

/** Refetches everything about one event, and the list that shows its counts. */
export function invalidateEvent(queryClient, eventId) {
  return Promise.all([
    refetchUnderKey(queryClient, eventKeys.event(eventId)),
    refetchUnderKey(queryClient, eventKeys.list),
  ]);
}

import {createAccountCache, serializeWithinLimit} from './accountCache';
import {createQueryClient} from './queryClient';
import {eventKeys} from './queryKeys';

function buildQuery(queryKey, dataUpdatedAt, length) {
  return {queryKey, state: {dataUpdatedAt, data: 'x'.repeat(length)}};
}

test('a cache over the size limit keeps the events list and the newest queries', () => {
  const queries = [
    buildQuery(eventKeys.responses('older'), 2, 900000),
    buildQuery(eventKeys.responses('newer'), 3, 900000),
    buildQuery(eventKeys.list, 1, 1000),
  ];
  const {clientState} = JSON.parse(
    serializeWithinLimit({clientState: {queries}}),
  );
  expect(clientState.queries.map(query => query.queryKey)).toEqual([
    eventKeys.list,
    eventKeys.responses('newer'),
  ]);
});

test('a reply cached after a session has ended does not reach the next account', async () => {
  const queryClient = createQueryClient({onEventNotFound() {}});
  const accountCache = createAccountCache({queryClient, platform: {}});
  queryClient.setQueryData(eventKeys.detail('event'), {title: 'Museum'});

  await accountCache.open('next-user');

  expect(queryClient.getQueryData(eventKeys.detail('event'))).toBeUndefined();
  accountCache.close();
});

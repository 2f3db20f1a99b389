import {QueryObserver} from '@tanstack/react-query';
import {createTestPlatform} from '../testing/testPlatform';
import {removeEventData} from '../store/eventThunks';
import {invalidateEvent} from './cacheUpdates';
import {createQueryClient} from './queryClient';
import {eventKeys} from './queryKeys';

let queryClient;

/** Starts the first fetch of `queryKey`, as a screen does when it mounts. */
function observeQuery(queryKey, queryFn) {
  new QueryObserver(queryClient, {queryKey, queryFn}).subscribe(() => {});
}

async function removeEvent(eventId) {
  const getState = () => ({session: {user: {id: 'user'}}});
  const dependencies = {platform: createTestPlatform(), queryClient};
  await removeEventData(eventId)(jest.fn(), getState, dependencies);
  await new Promise(setImmediate);
}

beforeEach(() => {
  queryClient = createQueryClient({onEventNotFound() {}});
});

test('a change during the first fetch is fetched after it', async () => {
  const queryKey = eventKeys.detail('zoo');
  const queryFn = jest
    .fn()
    .mockResolvedValueOnce({status: 'open'})
    .mockResolvedValueOnce({status: 'closed'});
  observeQuery(queryKey, queryFn);
  await invalidateEvent(queryClient, 'zoo');
  expect(queryClient.getQueryData(queryKey)).toEqual({status: 'closed'});
});

test('a pending reply does not return a deleted event to the list', async () => {
  observeQuery(eventKeys.list, async () => [{id: 'zoo'}, {id: 'museum'}]);
  await removeEvent('zoo');
  expect(queryClient.getQueryData(eventKeys.list)).toEqual([{id: 'museum'}]);
});

test('a pending reply does not restore a deleted event’s responses', async () => {
  const queryKey = eventKeys.responses('zoo');
  observeQuery(queryKey, async () => [{id: 'response'}]);
  await removeEvent('zoo');
  expect(queryClient.getQueryData(queryKey)).toBeUndefined();
});

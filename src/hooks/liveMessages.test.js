import {QueryObserver} from '@tanstack/react-query';
import {applyResponseCreated} from './liveMessages';
import {createQueryClient} from './queryClient';
import {eventKeys} from './queryKeys';

const queryKey = eventKeys.responses('event');
const storedResponse = {id: 'stored', participantId: 'joao', status: 'valid'};
const newResponse = {id: 'new', participantId: 'ana', status: 'valid'};

let queryClient;

function receiveResponse(response) {
  applyResponseCreated(queryClient, {eventId: 'event', response, counts: {}});
}

beforeEach(() => {
  queryClient = createQueryClient({onEventNotFound() {}});
  queryClient.setQueryData(queryKey, [storedResponse]);
});

test('a new response leaves the identity of the other rows unchanged', () => {
  const [storedRow] = queryClient.getQueryData(queryKey);
  receiveResponse(newResponse);
  expect(queryClient.getQueryData(queryKey)[1]).toBe(storedRow);
});

test('a response received twice is listed once', () => {
  receiveResponse(newResponse);
  receiveResponse(newResponse);
  expect(queryClient.getQueryData(queryKey)).toHaveLength(2);
});

test('a duplicate flags the participant’s earlier response', () => {
  receiveResponse({
    ...newResponse,
    participantId: 'joao',
    possibleDuplicate: true,
  });
  expect(queryClient.getQueryData(queryKey)[1].possibleDuplicate).toBe(true);
});

test('a response received during a fetch survives that fetch’s older reply', async () => {
  const fetching = queryClient.fetchQuery({
    queryKey,
    queryFn: async () => [storedResponse],
  });
  receiveResponse(newResponse);
  await fetching;
  await new Promise(setImmediate);
  expect(queryClient.getQueryData(queryKey)).toEqual([
    newResponse,
    storedResponse,
  ]);
});

test('responses received during a fetch of the participants cause one more fetch', async () => {
  const queryFn = jest.fn(async () => ({participants: []}));
  const unsubscribe = new QueryObserver(queryClient, {
    queryKey: eventKeys.participants('event'),
    queryFn,
  }).subscribe(() => {});

  ['first', 'second', 'third'].forEach(id =>
    receiveResponse({...newResponse, id}),
  );
  await new Promise(setImmediate);

  expect(queryFn).toHaveBeenCalledTimes(2);
  unsubscribe();
});

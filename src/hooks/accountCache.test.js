import {serializeWithinLimit} from './accountCache';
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

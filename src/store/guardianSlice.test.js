import {createFormValues} from '../utils/submission';
import {
  draftCreated,
  eventOpened,
  guardianSlice,
  submissionStarted,
} from './guardianSlice';

function openEvents(codes) {
  return codes.map(code =>
    eventOpened({code, title: code, date: '2027-05-09'}),
  );
}

function reduceActions(actions) {
  return actions.reduce(guardianSlice.reducer, undefined);
}

function listRecentCodes(actions) {
  return reduceActions(actions).recentEvents.map(event => event.code);
}

test('the 10 newest events are kept, newest first', () => {
  expect(listRecentCodes(openEvents([...'ABCDEFGHJKL']))).toEqual([
    ...'LKJHGFEDCB',
  ]);
});

test('an event opened again moves to the top', () => {
  expect(listRecentCodes(openEvents([...'ABA']))).toEqual([...'AB']);
});

describe('when an event leaves the recent events', () => {
  const creation = draftCreated({
    event: {code: 'A'},
    values: createFormValues(),
    replacesReceiptUrl: null,
  });
  const eviction = openEvents([...'ABCDEFGHJKL']);

  test('its draft is removed', () => {
    expect(reduceActions([creation, ...eviction]).drafts).toEqual([]);
  });

  test('a draft with a pending submission is kept', () => {
    const {draftId} = creation.payload;
    const start = submissionStarted({draftId, submission: {id: 'pending'}});
    const {drafts} = reduceActions([creation, start, ...eviction]);
    expect(drafts).toMatchObject([{id: draftId}]);
  });
});

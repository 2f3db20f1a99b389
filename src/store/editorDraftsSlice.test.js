import {eventRemoved, sessionEnded} from './actions';
import {draftStored, editorDraftsSlice, selectDraft} from './editorDraftsSlice';

const OWNER = {userId: 'helena', eventId: 'zoo'};
const DRAFT = {eventId: 'zoo', base: {revision: 1}, values: {title: 'Zoo'}};

function reduceAfterStoring(action) {
  const actions = [draftStored({userId: OWNER.userId, draft: DRAFT}), action];
  return {editorDrafts: actions.reduce(editorDraftsSlice.reducer, undefined)};
}

test.each(['signed_out', 'account_deleted'])(
  'a session that ends as %s removes its drafts',
  reason => {
    const state = reduceAfterStoring(sessionEnded({userId: 'helena', reason}));
    expect(selectDraft(state, OWNER)).toBeUndefined();
  },
);

test('another user signing out keeps the draft', () => {
  const action = sessionEnded({userId: 'paulo', reason: 'signed_out'});
  expect(selectDraft(reduceAfterStoring(action), OWNER)).toEqual(DRAFT);
});

test('deleting an event removes its draft', () => {
  const state = reduceAfterStoring(eventRemoved('zoo'));
  expect(selectDraft(state, OWNER)).toBeUndefined();
});

test('the draft of a stored event is not offered for a new event', () => {
  const state = reduceAfterStoring(eventRemoved('museum'));
  expect(selectDraft(state, {userId: 'helena'})).toBeUndefined();
});

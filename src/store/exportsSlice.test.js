import {createTestPlatform} from '../testing/testPlatform';
import {loadStore} from '.';
import {eventRemoved, sessionEnded} from './actions';
import {
  getExportDirectory,
  removeSavedExports,
  saveExport,
  selectSavedExports,
} from './exportsSlice';

let platform;
let store;

function listEventIdsWithExports() {
  return ['zoo', 'museum'].filter(
    eventId => selectSavedExports(store.getState(), eventId).busList,
  );
}

beforeEach(async () => {
  platform = createTestPlatform();
  store = await loadStore({platform});
  for (const eventId of ['zoo', 'museum']) {
    const directory = `${getExportDirectory(eventId)}/first`;
    const path = await platform.files.writeTextFile({
      directory,
      fileName: 'list.pdf',
      text: eventId,
    });
    await store.dispatch(
      saveExport(eventId, {type: 'busList', directory, path}),
    );
  }
});

test('removeSavedExports removes the records and files of one event', async () => {
  await store.dispatch(removeSavedExports('zoo'));
  expect(listEventIdsWithExports()).toEqual(['museum']);
  expect([...platform.files.contents.values()]).toEqual(['museum']);
});

test('a removed event loses its records', () => {
  store.dispatch(eventRemoved('zoo'));
  expect(listEventIdsWithExports()).toEqual(['museum']);
});

test('the end of the session removes every record', () => {
  store.dispatch(sessionEnded({userId: 'helena', reason: 'signed_out'}));
  expect(listEventIdsWithExports()).toEqual([]);
});

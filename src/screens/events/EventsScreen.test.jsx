import AsyncStorage from '@react-native-async-storage/async-storage';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {getFutureDate} from '../../testing/apiClient';
import {
  fillField,
  pressControl,
  pressInModal,
  renderApp,
  server,
  setConnected,
} from '../../testing/renderApp';

let organizer;

beforeEach(async () => {
  organizer = await server.createOrganizer();
});

async function requestDeletion(title) {
  const card = await screen.findByRole('button', {name: new RegExp(title)});
  fireEvent(card, 'accessibilityAction', {nativeEvent: {actionName: 'delete'}});
}

function waitUntilCached(text) {
  return waitFor(async () =>
    expect(await AsyncStorage.getItem('accountCache')).toContain(text),
  );
}

test('acceptance check 1: a new account shows the empty state and a create button', async () => {
  await renderApp({organizer});
  expect(await screen.findByText('No events yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Create event'})).toBeEnabled();
});

test('See drafts lists the draft of an account without published events', async () => {
  await organizer.createDraft({title: 'Museum'});
  await renderApp({organizer});
  await pressControl('See drafts');
  expect(await screen.findByText('Museum')).toBeOnTheScreen();
});

test('the list follows the last draft to Upcoming once it is published', async () => {
  const {id} = await organizer.createDraft({title: 'Museum'});
  await renderApp({organizer});
  await pressControl('Drafts', 'radio');
  await screen.findByText('Not published');
  await organizer.request('POST', `/events/${id}/publish`);
  expect(await screen.findByText('0 answered')).toBeOnTheScreen();
  expect(screen.getByRole('radio', {name: 'Upcoming'})).toBeChecked();
});

test('a card counts the answers against the expected total', async () => {
  await server.signForm(await organizer.publishEvent({expectedCount: 30}));
  await renderApp({organizer});
  expect(await screen.findByText('1 of 30 answered')).toBeOnTheScreen();
});

test('a card without an expected total shows the count alone', async () => {
  await server.signForm(await organizer.publishEvent());
  await renderApp({organizer});
  expect(await screen.findByText('1 answered')).toBeOnTheScreen();
});

test.each([
  ['Upcoming', 'Event of today'],
  ['Past', 'Event of yesterday'],
  ['Drafts', 'Event in draft'],
])('the %s filter shows only "%s"', async (filter, expectedTitle) => {
  await organizer.publishEvent({
    title: 'Event of today',
    date: getFutureDate(0),
    startTime: '00:00',
    endTime: '00:01',
  });
  await organizer.publishEvent({
    title: 'Event of yesterday',
    date: getFutureDate(-1),
  });
  await organizer.createDraft({title: 'Event in draft'});
  await renderApp({organizer});
  await pressControl(filter, 'radio');
  await screen.findByText(expectedTitle);
  expect(screen.getAllByText(/^Event (of|in) /)).toHaveLength(1);
});

test('search finds a title in any filter, ignoring accents', async () => {
  await organizer.publishEvent({title: 'Museu Catavento'});
  await organizer.createDraft({title: 'Festival de natação'});
  await renderApp({organizer});
  await screen.findByText('Museu Catavento');
  await fillField('Search events', 'NATACAO');
  expect(await screen.findByText('Festival de natação')).toBeOnTheScreen();
  expect(screen.queryByText('Museu Catavento')).toBeNull();
});

test('the deletion dialog says how many signed forms are deleted with the event', async () => {
  const event = await organizer.publishEvent();
  await server.signForm(event);
  await server.signForm(event, {participantName: 'Ana Souza'});
  await renderApp({organizer});
  await requestDeletion(event.title);
  expect(await screen.findByText(/its 2 signed forms/)).toBeOnTheScreen();
});

test('acceptance check 10: a deleted event leaves the list and its code is not found', async () => {
  const event = await organizer.publishEvent();
  await server.signForm(event);
  await renderApp({organizer});
  await requestDeletion(event.title);
  await pressInModal('Delete');
  expect(await screen.findByText('No events yet')).toBeOnTheScreen();

  await pressControl('Sign', 'tab');
  await fillField('Code or link', event.code);
  await pressControl('Open');

  expect(await screen.findByText('Event not found')).toBeOnTheScreen();
});

test('a refused deletion is explained in the dialog', async () => {
  const event = await organizer.publishEvent();
  await renderApp({organizer});
  await requestDeletion(event.title);
  await server.setFault('refusal');
  await pressInModal('Delete');
  expect(await screen.findByText(/service is unavailable/)).toBeOnTheScreen();
});

test('Retry loads the list after a failure', async () => {
  await organizer.publishEvent();
  await server.setFault('refusal');
  await renderApp({organizer});
  await screen.findByText('Could not load');
  await server.setFault('none');
  await pressControl('Retry');
  expect(await screen.findByText('Trip to the zoo')).toBeOnTheScreen();
});

test('the list is readable offline after a restart, with its last-updated time', async () => {
  await organizer.publishEvent();
  const {restart} = await renderApp({organizer});
  await waitUntilCached('Trip to the zoo');
  await setConnected(false);
  await restart();
  expect(await screen.findByText('Trip to the zoo')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(
    /^No connectionUpdated .*\d\d:\d\d$/,
  );
});

test('a new response raises the count without a refresh', async () => {
  const event = await organizer.publishEvent({expectedCount: 30});
  await renderApp({organizer});
  await screen.findByText('0 of 30 answered');
  await server.signForm(event);
  expect(await screen.findByText('1 of 30 answered')).toBeOnTheScreen();
});

test('an event deleted on another device loses its files on this one', async () => {
  const event = await organizer.publishEvent();
  const {platform} = await renderApp({organizer});
  await screen.findByText(event.title);
  const path = await platform.files.writeTextFile({
    directory: `account/${event.id}`,
    fileName: 'bus-list.pdf',
    text: 'João Lima',
  });
  await organizer.request('DELETE', `/events/${event.id}`);
  await screen.findByText('No events yet');
  expect(await platform.files.fileExists(path)).toBe(false);
});

test('a card opens after the swiped card in its position has left the list', async () => {
  await organizer.publishEvent({title: 'Swiped event'});
  await organizer.createDraft({title: 'Event in draft'});
  await renderApp({organizer});
  fireEvent(await screen.findByText('Swiped event'), 'swipeableOpenStartDrag');
  await pressControl('Drafts', 'radio');
  await pressControl(/Event in draft/);
  expect(await screen.findByRole('heading', {name: 'Event'})).toBeOnTheScreen();
});

test('a waiver’s card counts acceptances', async () => {
  await server.signForm(await organizer.publishEvent({kind: 'waiver'}));
  await renderApp({organizer});
  expect(await screen.findByText('1 accepted')).toBeOnTheScreen();
});

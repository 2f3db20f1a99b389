import {screen, waitFor} from '@testing-library/react-native';
import {getFutureDate} from '../../testing/apiClient';
import {fillField, pressControl, server} from '../../testing/renderApp';
import {
  arrangeEvent,
  expectNames,
  listParticipants,
  openEvent,
  openResponses,
} from '../../testing/responseScenarios';

const ANA = {participantName: 'Ana Clara de Souza', className: '4A'};
const DAVI = {participantName: 'Davi Melo', className: '5B'};
const JOAO = {participantName: 'João Lima', className: '5B'};
const ROSTER = [DAVI, JOAO, ANA];
const HEADINGS_AND_NAMES =
  /^(\d[AB] \(\d+\)|Ana Clara de Souza|Davi Melo|João Lima)$/;

async function openWaiting(scenario) {
  const app = await openResponses(scenario);
  await pressControl(/Waiting/, 'tab');
  return app;
}

test('an event without a roster has no Waiting tab', async () => {
  await openResponses(await arrangeEvent({responses: [JOAO]}));
  await screen.findByText('João Lima · 5B');
  expect(screen.queryByRole('tab')).toBeNull();
});

test('Event detail names who has not answered', async () => {
  await openEvent(await arrangeEvent({roster: ROSTER, responses: [JOAO]}));
  await screen.findByText('2 have not answered');
  expect(screen.getByText('Davi Melo')).toBeOnTheScreen();
  expect(screen.queryByText(/João Lima/)).toBeNull();
});

test('See all lists who has not answered by class', async () => {
  await openEvent(await arrangeEvent({roster: ROSTER, responses: [JOAO]}));
  await pressControl('See all');
  await expectNames(
    ['4A (1)', 'Ana Clara de Souza', '5B (1)', 'Davi Melo'],
    HEADINGS_AND_NAMES,
  );
});

test('the search narrows the waiting list', async () => {
  await openWaiting(await arrangeEvent({roster: ROSTER}));
  await fillField('Name or class', 'joao');
  await expectNames(['5B (1)', 'João Lima'], HEADINGS_AND_NAMES);
});

test('the last response empties the waiting list live', async () => {
  const scenario = await arrangeEvent({roster: [JOAO]});
  await openWaiting(scenario);
  await screen.findByText('João Lima');
  await server.signForm(scenario.event, JOAO);
  expect(await screen.findByText('No one is missing')).toBeOnTheScreen();
});

test('Remind shares the deadline and the link, and names no child', async () => {
  const details = {deadline: `${getFutureDate(10)}T15:00:00Z`};
  const scenario = await arrangeEvent({details, roster: ROSTER});
  const {platform} = await openWaiting(scenario);
  await pressControl('Remind');
  await waitFor(() => expect(platform.share.shareText).toHaveBeenCalled());
  const [{message}] = platform.share.shareText.mock.lastCall;
  expect(message).toContain('Sign by');
  expect(message).toContain(scenario.event.publicUrl);
  expect(message).not.toMatch(/Ana|Davi|João/);
});

test('the pencil opens a paper answer for that child', async () => {
  await openWaiting(await arrangeEvent({roster: ROSTER}));
  await pressControl('Record a paper answer for Davi Melo');
  expect(await screen.findByDisplayValue('Davi Melo')).toBeOnTheScreen();
});

test('a closed event offers no reminder', async () => {
  const {organizer, event} = await arrangeEvent({roster: ROSTER});
  await organizer.request('POST', `/events/${event.id}/close`);
  await openWaiting({organizer, event});
  await screen.findByText(/Reopen the event to remind/);
  expect(screen.queryByRole('button', {name: 'Remind'})).toBeNull();
});

test('after the date moves, earlier signers are marked and listed', async () => {
  const {organizer, event} = await arrangeEvent({responses: [JOAO, DAVI]});
  await organizer.updateEvent(event, {date: getFutureDate(37)});
  await openResponses({organizer, event});
  expect(await screen.findAllByText('Before the change')).toHaveLength(2);
  await pressControl('Sign again (2)', 'tab');
  await expectNames(['5B (2)', 'Davi Melo', 'João Lima'], HEADINGS_AND_NAMES);
});

test('a family that declined is not asked to sign again', async () => {
  const responses = [JOAO, {...DAVI, authorized: false}];
  const {organizer, event} = await arrangeEvent({responses});
  await organizer.updateEvent(event, {date: getFutureDate(37)});
  await openResponses({organizer, event});
  await pressControl('Sign again (1)', 'tab');
  await expectNames(['5B (1)', 'João Lima'], HEADINGS_AND_NAMES);
});

test('the Waiting tab keeps the count of Event detail after the date moves', async () => {
  const {organizer, event} = await arrangeEvent({
    roster: ROSTER,
    responses: [JOAO],
  });
  await organizer.updateEvent(event, {date: getFutureDate(37)});
  await openEvent({organizer, event});
  await screen.findByLabelText('Waiting: 2');
  await pressControl('Responses');
  expect(
    await screen.findByRole('tab', {name: 'Waiting (2)'}),
  ).toBeOnTheScreen();
  expect(screen.getByRole('tab', {name: 'Sign again (1)'})).toBeOnTheScreen();
});

test('See all opens Sign again when everyone has answered once', async () => {
  const {organizer, event} = await arrangeEvent({
    roster: [JOAO],
    responses: [JOAO],
  });
  await organizer.updateEvent(event, {date: getFutureDate(37)});
  await openEvent({organizer, event});
  await pressControl('See all');
  expect(
    await screen.findByRole('tab', {name: 'Sign again (1)'}),
  ).toBeSelected();
});

test('a near name stays waiting until one tap confirms it', async () => {
  const responses = [{participantName: 'Ana Souza', className: '4A'}];
  await openWaiting(await arrangeEvent({roster: [ANA], responses}));
  await screen.findByRole('tab', {name: 'Waiting (1)'});
  await pressControl('It is Ana Clara de Souza · 4A');
  expect(await screen.findByText('No one is missing')).toBeOnTheScreen();
});

test('a name that fits two entries shows both', async () => {
  const roster = [ANA, {participantName: 'Ana Beatriz Souza', className: '4A'}];
  const responses = [{participantName: 'Ana Souza', className: '4A'}];
  await openWaiting(await arrangeEvent({roster, responses}));
  expect(await screen.findAllByRole('button', {name: /^It is/})).toHaveLength(
    2,
  );
});

test.each([
  ['Not the same child', [ANA]],
  ['None of these', [ANA, {...ANA, participantName: 'Ana Beatriz Souza'}]],
])('"%s" moves the answer to those off the list', async (label, roster) => {
  const responses = [{participantName: 'Ana Souza', className: '4A'}];
  await openWaiting(await arrangeEvent({roster, responses}));
  await pressControl(label);
  await screen.findByText('Answered, but not on your list');
  expect(screen.queryByText('Names to confirm')).toBeNull();
});

test('a dismissed name can still be chosen from the class list', async () => {
  const responses = [{participantName: 'Ana Souza', className: '4A'}];
  const scenario = await arrangeEvent({roster: [ANA], responses});
  await openWaiting(scenario);
  await pressControl('Not the same child');
  await pressControl(/Ana Souza · 4A/);
  await pressControl(/Choose from the class list/);
  await pressControl(/Ana Clara de Souza/);
  await screen.findByRole('button', {name: 'Unlink'});
  expect(await listParticipants(scenario)).toMatchObject([ANA]);
});

test('a nickname can be linked to any unanswered name', async () => {
  const responses = [{participantName: 'Joca'}];
  const scenario = await arrangeEvent({roster: ROSTER, responses});
  await openWaiting(scenario);
  await pressControl(/Joca · 5B/);
  await pressControl(/Choose from the class list/);
  await pressControl(/João Lima/);
  await screen.findByRole('button', {name: 'Unlink'});
  expect(await listParticipants(scenario)).toMatchObject([JOAO]);
});

test('Unlink takes the answer off the roster entry', async () => {
  const scenario = await arrangeEvent({roster: ROSTER, responses: [JOAO]});
  await openResponses(scenario);
  await pressControl(/João Lima · 5B/);
  await pressControl(/Compare, merge or split/);
  await pressControl('Unlink');
  await screen.findByText('Not linked to any name yet');
  expect(await listParticipants(scenario)).toMatchObject([
    {rosterEntryId: null},
  ]);
});

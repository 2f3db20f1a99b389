import {screen} from '@testing-library/react-native';
import {
  fillField,
  pressControl,
  pressInModal,
  server,
  setConnected,
} from '../../testing/renderApp';
import {
  arrangeEvent,
  expectNames,
  openEvent,
  openResponses,
} from '../../testing/responseScenarios';

const SEARCH = 'Participant, guardian or class';
const JOAO = {participantName: 'João Lima', className: '5B'};
const ANA = {
  participantName: 'Ana Souza',
  guardianName: 'Paulo Souza',
  className: '4A',
  transport: 'Own transport',
};
const DAVI = {participantName: 'Davi Melo', className: '4A', authorized: false};

test('acceptance check 7: "joao" and "5b" each show only João’s row', async () => {
  await openResponses(await arrangeEvent({responses: [JOAO, ANA]}));
  await expectNames(['Ana Souza · 4A', 'João Lima · 5B']);
  await fillField(SEARCH, 'joao');
  await expectNames(['João Lima · 5B']);
  await fillField(SEARCH, '');
  await expectNames(['Ana Souza · 4A', 'João Lima · 5B']);
  await fillField(SEARCH, '5b');
  await expectNames(['João Lima · 5B']);
});

test('a search without a match offers to show everyone', async () => {
  await openResponses(await arrangeEvent({responses: [JOAO]}));
  await fillField(SEARCH, 'jo%o');
  await pressControl('Show everyone');
  await expectNames(['João Lima · 5B']);
});

test.each([
  ['Answer', 'Not authorized', ['Davi Melo · 4A']],
  ['Transport', 'School bus', ['João Lima · 5B']],
  ['Class', '4A', ['Davi Melo · 4A', 'Ana Souza · 4A']],
])('the %s filter keeps "%s"', async (filter, option, expectedNames) => {
  await openResponses(await arrangeEvent({responses: [JOAO, ANA, DAVI]}));
  await pressControl(filter);
  await pressInModal(option, 'radio');
  await expectNames(expectedNames);
});

test('two spellings of one child are both flagged, newest first', async () => {
  const responses = [JOAO, {...JOAO, participantName: ' joao  LIMA '}];
  await openResponses(await arrangeEvent({responses}));
  await expectNames(['joao LIMA · 5B', 'João Lima · 5B']);
  expect(screen.getAllByText('Possible duplicate')).toHaveLength(2);
});

test.each([
  ['siblings', {participantName: 'Luísa Lima', className: '4A'}],
  ['twins', {participantName: 'Alice Lima', className: '5B'}],
])('%s with one guardian are not flagged', async (_, sibling) => {
  const responses = [{participantName: 'Ana Lima', className: '5B'}, sibling];
  await openResponses(await arrangeEvent({responses}));
  await screen.findByText('Ana Lima · 5B');
  expect(screen.queryByText('Possible duplicate')).toBeNull();
});

test('a waiver is accepted, not authorized', async () => {
  const details = {kind: 'waiver'};
  await openResponses(await arrangeEvent({details, responses: [JOAO, DAVI]}));
  expect(await screen.findByText('Accepted')).toBeOnTheScreen();
  expect(screen.getByText('Not accepted')).toBeOnTheScreen();
});

test('the empty state shares the link', async () => {
  const {organizer, event} = await arrangeEvent();
  const {platform} = await openResponses({organizer, event});
  await screen.findByText('No responses yet — share the link');
  await pressControl('Share link');
  await screen.findByRole('button', {name: 'Share link', busy: false});
  const [{message}] = platform.share.shareText.mock.lastCall;
  expect(message).toContain(event.publicUrl);
});

test('a failed load recovers with Retry', async () => {
  await openEvent(await arrangeEvent({responses: [JOAO]}));
  await server.setFault('refusal');
  await pressControl('Responses');
  await screen.findByText('Could not load');
  await server.setFault('none');
  await pressControl('Retry');
  await expectNames(['João Lima · 5B']);
  expect(screen.queryByText('Could not refresh')).toBeNull();
});

test('the list stays searchable offline', async () => {
  await openResponses(await arrangeEvent({responses: [JOAO, ANA]}));
  await screen.findByText('João Lima · 5B');
  await setConnected(false);
  await fillField(SEARCH, 'paulo');
  await expectNames(['Ana Souza · 4A']);
  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

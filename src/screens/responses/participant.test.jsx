import {fireEvent, screen} from '@testing-library/react-native';
import {
  fillField,
  pressControl,
  pressInModal,
  server,
} from '../../testing/renderApp';
import {
  arrangeEvent,
  expectNames,
  listParticipants,
  openEvent,
  openResponses,
} from '../../testing/responseScenarios';

const MOTHER = {participantName: 'Cecília Araújo', guardianName: 'Renata'};
const FATHER = {participantName: 'Cecília Araújo', guardianName: 'Tiago'};
const DISAGREEMENT = [MOTHER, {...FATHER, authorized: false}];

async function openConflict(responses) {
  const scenario = await arrangeEvent({responses});
  await openEvent(scenario);
  await pressControl('Choose which one holds');
  await screen.findByRole('heading', {name: '2 responses'});
  return scenario;
}

async function selectOldestResponse() {
  const buttons = screen.getAllByRole('button', {name: 'Use this answer'});
  fireEvent.press(buttons.at(-1));
  await screen.findByRole('button', {name: 'Undo', disabled: false});
}

async function openParticipant(scenario, name) {
  await openResponses(scenario);
  await pressControl(name);
  await pressControl(/Compare, merge or split/);
}

test('selecting a response resolves an authorization and a decline', async () => {
  const scenario = await openConflict(DISAGREEMENT);
  await selectOldestResponse();
  expect(await listParticipants(scenario)).toMatchObject([
    {consentStatus: 'authorized', selectedResponseId: scenario.receipts[0].id},
  ]);
});

test('selecting a response resolves different transport', async () => {
  const scenario = await openConflict([
    MOTHER,
    {...FATHER, transport: 'Own transport'},
  ]);
  expect(screen.getByText(/The answers differ in transport/)).toBeOnTheScreen();
  await selectOldestResponse();
  expect(await listParticipants(scenario)).toMatchObject([
    {transport: 'School bus'},
  ]);
});

test('Undo brings the conflict back', async () => {
  await openConflict(DISAGREEMENT);
  await selectOldestResponse();
  await pressControl('Undo');
  expect(await screen.findByText('Answers disagree')).toBeOnTheScreen();
});

test('a new response ends the selection', async () => {
  const {event} = await openConflict(DISAGREEMENT);
  await selectOldestResponse();
  await server.signForm(event, {...MOTHER, authorized: false});
  expect(await screen.findByText('Answers disagree')).toBeOnTheScreen();
});

test('a failed selection is reported', async () => {
  await openConflict(DISAGREEMENT);
  await server.setFault('refusal');
  fireEvent.press(screen.getAllByRole('button', {name: 'Use this answer'})[0]);
  expect(await screen.findByText(/service is unavailable/)).toBeOnTheScreen();
});

test('splitting makes two children of namesakes', async () => {
  const scenario = await openConflict(DISAGREEMENT);
  fireEvent.press(screen.getAllByRole('button', {name: /different child/})[0]);
  await pressInModal('Split');
  await screen.findByText('Now listed as separate children');
  expect(await listParticipants(scenario)).toHaveLength(2);
});

test('a similar declined name can be merged, which makes a conflict', async () => {
  const responses = [
    {participantName: 'Ana Souza'},
    {participantName: 'Ana Clara de Souza', authorized: false},
  ];
  await openEvent(await arrangeEvent({responses}));
  await pressControl('Check if it is the same child');
  await pressControl('Yes, merge them');
  await pressInModal('Merge');
  expect(await screen.findByText('Answers disagree')).toBeOnTheScreen();
});

test('a participant found in the picker can be merged', async () => {
  const responses = ['João Lima', 'Joca', 'Ana Souza'].map(participantName => ({
    participantName,
  }));
  await openParticipant(await arrangeEvent({responses}), /João Lima · 5B/);
  await pressControl(/Merge with another participant/);
  await fillField('Name or class', 'joca');
  await pressControl(/Joca/);
  await pressInModal('Merge');
  expect(await screen.findByText(/Written as Joca · 5B/)).toBeOnTheScreen();
});

test('the picker lists the others in Portuguese order', async () => {
  const names = ['Zeca', 'Érica', 'ana', 'Álvaro', 'Bruno', 'João Lima'];
  const responses = names.map(participantName => ({participantName}));
  await openParticipant(await arrangeEvent({responses}), /João Lima · 5B/);
  await pressControl(/Merge with another participant/);
  await expectNames(
    ['Álvaro', 'ana', 'Bruno', 'Érica', 'Zeca'].map(name => `${name} · 5B`),
  );
});

test('a participant whose only response is voided elsewhere is not found', async () => {
  const scenario = await arrangeEvent({responses: [{}]});
  await openParticipant(scenario, /João Lima · 5B/);
  await screen.findByRole('heading', {name: '1 response'});
  const path = `/responses/${scenario.receipts[0].id}/void`;
  await scenario.organizer.request('POST', path, {reason: 'Test'});
  expect(await screen.findByText('Participant not found')).toBeOnTheScreen();
});

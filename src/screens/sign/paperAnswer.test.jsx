import {screen} from '@testing-library/react-native';
import {dropNextSubmissionReply} from '../../testing/guardianForm';
import {fillField, pressControl, pressInModal} from '../../testing/renderApp';
import {
  arrangeEvent,
  listParticipants,
  openResponses,
} from '../../testing/responseScenarios';

let scenario;

beforeEach(async () => {
  scenario = await arrangeEvent({
    roster: [{participantName: 'Ana Clara de Souza', className: '4A'}],
  });
  await openResponses(scenario);
  await pressControl(/Waiting/, 'tab');
  await pressControl('Record a paper answer for Ana Clara de Souza');
  await fillField('Guardian’s full name', 'Paulo Souza');
});

function listResponses() {
  return scenario.organizer.listResponses(scenario.event);
}

async function recordAnswer(buttonName = 'Record answer') {
  await pressControl(buttonName);
  await screen.findByText('Paper answer recorded');
}

async function recordDeclineWithLostReply() {
  await pressControl('Not authorized', 'radio');
  dropNextSubmissionReply();
  await pressControl('Record answer');
  await screen.findByText(/The connection dropped/);
}

test('a roster entry is recorded without a phone or a signature', async () => {
  await pressControl('Authorized', 'radio');
  await pressControl('School bus', 'radio');
  await recordAnswer();
  expect(await listResponses()).toMatchObject([
    {
      source: 'paper',
      guardianName: 'Paulo Souza',
      guardianPhone: null,
      participantName: 'Ana Clara de Souza',
      className: '4A',
      transport: 'School bus',
    },
  ]);
});

test('recording returns to Responses without a confirmation dialog', async () => {
  await pressControl('Not authorized', 'radio');
  await recordAnswer();
  expect(await screen.findByRole('tab', {name: /Waiting/})).toBeVisible();
});

test('another child’s name is not linked to the roster entry', async () => {
  await fillField('Participant’s full name', 'Bruno Reis');
  await pressControl('Not authorized', 'radio');
  await recordAnswer();
  expect(await listParticipants(scenario)).toMatchObject([
    {participantName: 'Bruno Reis', rosterEntryId: null},
  ]);
});

test('a phone that is given must be valid', async () => {
  await fillField('Phone (optional)', '98765-4321');
  await pressControl('Record answer');
  expect(await screen.findByText(/Add the area code/)).toBeVisible();
});

test('Retry after a lost reply stores one response', async () => {
  await recordDeclineWithLostReply();
  await recordAnswer('Retry');
  expect(await listResponses()).toHaveLength(1);
});

test('an edit after a lost reply is explained, not stored twice', async () => {
  await recordDeclineWithLostReply();
  await fillField('Guardian’s full name', 'Paula Souza');
  await pressControl('Retry');
  expect(await screen.findByText(/earlier attempt was recorded/)).toBeVisible();
  expect(await listResponses()).toHaveLength(1);
});

test('Back keeps the input unless it is discarded', async () => {
  await pressControl('Back');
  await pressInModal('Keep editing');
  expect(screen.getByDisplayValue('Paulo Souza')).toBeVisible();
});

test('Discard leaves the form', async () => {
  await pressControl('Back');
  await pressInModal('Discard');
  expect(await screen.findByRole('tab', {name: /Waiting/})).toBeVisible();
});

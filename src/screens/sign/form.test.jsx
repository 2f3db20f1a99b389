import {fireEvent, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {
  confirmAdult,
  continueTo,
  drawOnPad,
  fillIdentity,
  fillUntilReview,
  openPublishedEvent,
  openSignedForm,
  pickOption,
  resumeForm,
  signForm,
  submitForReceipt,
} from '../../testing/guardianForm';
import {fillField, pressControl, server} from '../../testing/renderApp';

const QUESTIONS = [
  {label: 'Allergies', type: 'text', options: []},
  {label: 'Photos', type: 'yesno', options: []},
  {label: 'Lunch', type: 'choice', options: ['Packed', 'Canteen']},
].map(question => ({...question, id: crypto.randomUUID(), required: true}));

async function openForm(overrides) {
  const context = await openPublishedEvent(overrides);
  await pressControl('Fill form');
  return context;
}

async function openDecisionStep(overrides) {
  const context = await openForm(overrides);
  await fillIdentity();
  await continueTo('Your answer');
  return context;
}

async function openUnsignedForm() {
  const context = await openForm();
  await fillUntilReview();
  await confirmAdult();
  return context;
}

test('every field reaches the organizer', async () => {
  const {listResponses} = await openForm({questions: QUESTIONS});
  await fillIdentity({phone: '+55 11 98765-4321'});
  await continueTo('Your answer');
  await pressControl('I authorize', 'radio');
  await pressControl('Own transport', 'radio');
  await fillField('Allergies', 'Peanuts');
  await pressControl('No', 'radio');
  await pickOption('Lunch', 'Canteen');
  await continueTo('Review and sign');
  await signForm();
  const receiptNo = await submitForReceipt();
  expect(await listResponses()).toMatchObject([
    {
      receiptNo,
      source: 'app',
      guardianName: 'Marta Lima',
      guardianPhone: '11987654321',
      participantName: 'João Lima',
      className: '5B',
      authorized: true,
      transport: 'Own transport',
      answers: {
        [QUESTIONS[0].id]: 'Peanuts',
        [QUESTIONS[1].id]: 'no',
        [QUESTIONS[2].id]: 'Canteen',
      },
    },
  ]);
});

test.each([
  ['98765-4321', /Add the area code/],
  ['+1 415 955 2671', /Enter a Brazilian phone/],
])('the phone %s is refused with its cause', async (phone, expectedMessage) => {
  await openForm();
  await fillIdentity({phone});
  await pressControl('Continue');
  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

test('an error is cleared when its field is edited', async () => {
  await openForm();
  await pressControl('Continue');
  await screen.findByText('Enter the child’s name');
  await fillField('Child’s full name', 'J');
  expect(screen.queryByText('Enter the child’s name')).toBeNull();
});

test('the decision starts unselected and is required', async () => {
  await openDecisionStep();
  await pressControl('Continue');
  expect(await screen.findByText(/Choose one of the two/)).toBeVisible();
});

test('a decline needs no transport and no answers', async () => {
  const {listResponses} = await openDecisionStep({questions: QUESTIONS});
  await pressControl('I do not authorize', 'radio');
  await continueTo('Review and sign');
  await signForm();
  await submitForReceipt();
  expect(screen.getByText('You did not authorize João')).toBeVisible();
  expect(await listResponses()).toMatchObject([
    {authorized: false, transport: null},
  ]);
});

test('a waiver is accepted, not authorized', async () => {
  await openDecisionStep({kind: 'waiver'});
  expect(screen.getByText('Do you accept this waiver for João?')).toBeVisible();
});

test('the adult confirmation is required', async () => {
  await openSignedForm();
  await confirmAdult();
  await pressControl('Submit');
  expect(await screen.findByText(/Confirm that you are/)).toBeVisible();
});

test('Privacy opens the server’s privacy page', async () => {
  await openUnsignedForm();
  await pressControl('Privacy', 'link');
  expect(Linking.openURL).toHaveBeenLastCalledWith(`${server.url}/privacy`);
});

test('a restart keeps the input and the signature', async () => {
  const {restart, listResponses} = await openSignedForm();
  await restart();
  await pressControl('Continue without account');
  await pressControl(/Trip to the zoo/);
  await resumeForm();
  await submitForReceipt();
  expect(await listResponses()).toMatchObject([{participantName: 'João Lima'}]);
});

describe('signature', () => {
  test('a cleared drawing gives "Signature required"', async () => {
    const {listResponses} = await openUnsignedForm();
    await pressControl('Tap to sign');
    await drawOnPad();
    await pressControl('Clear');
    await pressControl('Done');
    await pressControl('Submit');
    expect(await screen.findByText('Signature required')).toBeVisible();
    expect(await listResponses()).toEqual([]);
  });

  test('the pad asks for more when the drawing has 19 points', async () => {
    await openUnsignedForm();
    await pressControl('Tap to sign');
    await drawOnPad(19);
    await pressControl('Done');
    expect(await screen.findByText(/This one is too short/)).toBeVisible();
  });

  test('Back on the pad keeps the drawing', async () => {
    await openUnsignedForm();
    await pressControl('Tap to sign');
    await drawOnPad();
    await pressControl('Back');
    expect(await screen.findByLabelText(/Signature of Marta/)).toBeVisible();
  });

  test('reopening the pad and tapping it keeps the signature', async () => {
    const {listResponses} = await openSignedForm();
    await pressControl(/Draw the signature again/);
    fireEvent(await screen.findByTestId('signature-pad'), 'change', null);
    await drawOnPad(1);
    await pressControl('Back');
    await submitForReceipt();
    expect(await listResponses()).toHaveLength(1);
  });
});

import {fireEvent, screen} from '@testing-library/react-native';
import {getFutureDate} from '../../testing/apiClient';
import {
  continueTo,
  dropNextSubmission,
  dropNextSubmissionReply,
  fillUntilReview,
  openPublishedEvent,
  openSignedForm,
  pickOption,
  resumeForm,
  signForm,
  submitForReceipt,
} from '../../testing/guardianForm';
import {
  fillField,
  pressControl,
  server,
  setConnected,
} from '../../testing/renderApp';

async function submitUntilFailure() {
  await pressControl('Submit');
  await screen.findByText(/The connection dropped/);
}

function closeEvent({organizer, event}) {
  return organizer.request('POST', `/events/${event.id}/close`);
}

test('two taps on Submit store one response', async () => {
  const {listResponses} = await openSignedForm();
  const button = screen.getByRole('button', {name: 'Submit'});
  fireEvent.press(button);
  fireEvent.press(button);
  await screen.findByText('Receipt number');
  expect(await listResponses()).toHaveLength(1);
});

test('a failed upload is explained and can be retried', async () => {
  const {listResponses} = await openSignedForm();
  await server.setFault('refusal');
  await pressControl('Submit');
  await screen.findByText(/We couldn’t send your signature/);
  await server.setFault('none');
  const receiptNo = await submitForReceipt('Retry');
  expect(await listResponses()).toMatchObject([{receiptNo}]);
});

test('nothing is sent automatically when the connection returns', async () => {
  const {listResponses} = await openSignedForm();
  dropNextSubmission();
  await submitUntilFailure();
  await setConnected(false);
  await setConnected(true);
  expect(await screen.findByRole('button', {name: 'Retry'})).toBeEnabled();
  expect(await listResponses()).toEqual([]);
});

test('a field that only the server refuses is shown on its step', async () => {
  await openPublishedEvent();
  await pressControl('Fill form');
  await fillUntilReview({participantName: '--'});
  await signForm();
  await pressControl('Submit');
  expect(await screen.findByText('Check this value')).toBeVisible();
});

describe('after a lost reply', () => {
  let context;

  beforeEach(async () => {
    context = await openSignedForm();
    dropNextSubmissionReply();
    await submitUntilFailure();
  });

  async function reopenAfterRestart() {
    await context.restart();
    await pressControl('Continue without account');
    await pressControl(/Trip to the zoo/);
  }

  test('Retry gives the receipt of the one stored response', async () => {
    const receiptNo = await submitForReceipt('Retry');
    expect(await context.listResponses()).toMatchObject([{receiptNo}]);
  });

  test('Submit after a restart stores no second response', async () => {
    await reopenAfterRestart();
    await resumeForm();
    const receiptNo = await submitForReceipt();
    expect(await context.listResponses()).toMatchObject([{receiptNo}]);
  });

  test('the receipt can be fetched after the event has closed', async () => {
    await closeEvent(context);
    await reopenAfterRestart();
    const receiptNo = await submitForReceipt('Send again');
    expect(await context.listResponses()).toMatchObject([{receiptNo}]);
  });

  test('edited input corrects the stored response', async () => {
    await pressControl('Change');
    await fillField('Child’s full name', 'João Pedro Lima');
    await continueTo('Your answer');
    await continueTo('Review and sign');
    await submitForReceipt();
    expect(await context.listResponses()).toMatchObject([
      {participantName: 'João Pedro Lima', status: 'valid'},
      {participantName: 'João Lima', status: 'void'},
    ]);
  });
});

describe('when the organizer changes the event meanwhile', () => {
  test('a new date is shown before anything is stored', async () => {
    const {organizer, event, listResponses} = await openSignedForm();
    await organizer.updateEvent(event, {date: getFutureDate(37)});
    await pressControl('Submit');
    expect(await screen.findByText(/What changed: date\./)).toBeVisible();
    expect(await listResponses()).toEqual([]);
  });

  test('the kept input is signed under the new terms', async () => {
    const {organizer, event, listResponses} = await openSignedForm();
    const {termsVersion} = await organizer.updateEvent(event, {
      description: 'New terms.',
    });
    await pressControl('Submit');
    await resumeForm();
    await submitForReceipt();
    expect(await listResponses()).toMatchObject([
      {termsVersion, participantName: 'João Lima'},
    ]);
  });

  test('a renamed class is chosen again', async () => {
    const {organizer, event, listResponses} = await openSignedForm();
    await organizer.updateEvent(event, {classes: ['4A', '6C']});
    await pressControl('Submit');
    await screen.findByText('The options have changed. Choose again');
    await pickOption('Class', '6C');
    await continueTo('Your answer');
    await continueTo('Review and sign');
    await submitForReceipt();
    expect(await listResponses()).toMatchObject([{className: '6C'}]);
  });

  test('a closed event says that the form was not sent', async () => {
    await closeEvent(await openSignedForm());
    await pressControl('Submit');
    expect(await screen.findByText(/device was not sent/)).toBeVisible();
  });

  test('a deleted event gives "Event not found"', async () => {
    const {organizer, event} = await openSignedForm();
    await organizer.request('DELETE', `/events/${event.id}`);
    await pressControl('Submit');
    expect(await screen.findByText(/No event has the code/)).toBeVisible();
  });
});

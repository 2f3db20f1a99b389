import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {
  continueTo,
  fillUntilReview,
  openSignedForm,
  signForm,
  submitForReceipt,
} from '../../testing/guardianForm';
import {pressControl, pressInModal} from '../../testing/renderApp';

let context;
let receiptNo;

beforeEach(async () => {
  context = await openSignedForm();
  receiptNo = await submitForReceipt();
});

async function signDecline() {
  await continueTo('Your answer');
  await pressControl('I do not authorize', 'radio');
  await continueTo('Review and sign');
  await signForm();
}

test('Save a copy opens the page of this receipt', async () => {
  await pressControl('Save a copy');
  const [url] = Linking.openURL.mock.lastCall;
  expect(await (await fetch(url)).text()).toContain(receiptNo);
});

test('Add another child keeps only the guardian', async () => {
  await pressControl('Add another child');
  expect(await screen.findByDisplayValue('Marta Lima')).toBeVisible();
  expect(screen.getByDisplayValue('(11) 98765-4321')).toBeVisible();
  expect(screen.getByLabelText('Child’s full name')).toHaveDisplayValue('');
});

test('a second child gets a second receipt', async () => {
  await pressControl('Add another child');
  await fillUntilReview({participantName: 'Luísa Lima', className: '4A'});
  await signForm();
  const secondReceiptNo = await submitForReceipt();
  expect(await context.listResponses()).toMatchObject([
    {receiptNo: secondReceiptNo, status: 'valid', possibleDuplicate: false},
    {receiptNo, status: 'valid', possibleDuplicate: false},
  ]);
});

test('a correction voids the earlier response', async () => {
  await pressControl('Correct');
  await signDecline();
  await submitForReceipt();
  expect(await context.listResponses()).toMatchObject([
    {authorized: false, status: 'valid'},
    {receiptNo, isReplaced: true},
  ]);
});

test('the correction of an erased response is sent as a new one', async () => {
  const {organizer, listResponses} = context;
  const [{id}] = await listResponses();
  await organizer.request('POST', `/responses/${id}/void`, {reason: 'Test'});
  await organizer.request('DELETE', `/responses/${id}`);
  await pressControl('Correct');
  await signDecline();
  await pressControl('Submit');
  await screen.findByText(/no longer counts/);
  await submitForReceipt('Retry');
  expect(await listResponses()).toMatchObject([{authorized: false}]);
});

test('a discarded correction returns to the event', async () => {
  await pressControl('Correct');
  await pressControl('Discard correction');
  expect(await screen.findByText('Your answers on this device')).toBeVisible();
});

test('the receipt of a closed event offers no correction', async () => {
  const {organizer, event, restart} = context;
  await organizer.request('POST', `/events/${event.id}/close`);
  await restart();
  await pressControl('Continue without account');
  await pressControl('Signed');
  await pressControl(/João Lima · 5B/);
  expect(await screen.findByText(receiptNo)).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Correct'})).toBeNull();
});

test('clearing the event’s data removes the receipt and the guardian', async () => {
  await pressControl('Close');
  await pressControl('Forget my answers on this device');
  await pressInModal('Forget');
  await pressControl('Fill form');
  expect(await screen.findByLabelText('Your full name')).toHaveDisplayValue('');
});

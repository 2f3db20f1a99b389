import {fireEvent, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {getFutureDate} from '../../testing/apiClient';
import {buildQuestion} from '../../testing/documentData';
import {
  fillField,
  pressControl,
  pressInModal,
  server,
  setConnected,
} from '../../testing/renderApp';
import {
  arrangeEvent,
  openResponses,
  recordPaperAnswer,
} from '../../testing/responseScenarios';

async function openResponse(scenario) {
  const app = await openResponses(scenario);
  await pressControl(/João Lima · 5B/);
  await screen.findByRole('heading', {name: 'Guardian'});
  return app;
}

test('the detail shows every answer and the signature', async () => {
  const questions = [
    buildQuestion('Allergies?'),
    buildQuestion('Photos?', {type: 'yesno'}),
    buildQuestion('Medication?'),
  ];
  const answers = {[questions[0].id]: '<b>Nuts', [questions[1].id]: 'no'};
  await openResponse(
    await arrangeEvent({details: {questions}, responses: [{answers}]}),
  );
  for (const text of ['School bus', '<b>Nuts', 'No', 'Left blank']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  const signature = await screen.findByLabelText('Signature of Marta Lima');
  expect(signature.props.source.uri).toMatch(/^data:image\/png;base64,iVBOR/);
});

test('changed terms are named, and the signed ones are shown', async () => {
  const {organizer, event} = await arrangeEvent({responses: [{}]});
  await organizer.updateEvent(event, {
    date: getFutureDate(37),
    description: 'New terms',
  });
  await openResponse({organizer, event});
  expect(screen.getByText(/What changed: date, terms\./)).toBeOnTheScreen();
  expect(screen.getByText(event.description)).toBeOnTheScreen();
});

test.each([
  ['Call', 'tel:+5511987654321'],
  ['WhatsApp', 'https://wa.me/5511987654321'],
])('%s opens %s', async (label, expectedUrl) => {
  Linking.openURL.mockResolvedValue();
  await openResponse(await arrangeEvent({responses: [{}]}));
  await pressControl(label);
  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('a paper answer is marked in the list and in the detail', async () => {
  const scenario = await arrangeEvent();
  await recordPaperAnswer(scenario);
  await openResponses(scenario);
  await pressControl(/Paper, recorded by you/);
  expect(await screen.findByText(/Recorded by the organizer/)).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Call'})).toBeNull();
});

test('Export PDF prints this response alone', async () => {
  const responses = [{}, {participantName: 'Ana Souza'}];
  const {platform} = await openResponse(await arrangeEvent({responses}));
  await pressControl('Export PDF');
  await screen.findByTestId('pdf-viewer');
  const [{html}] = platform.pdf.createPdf.mock.lastCall;
  expect(html).toContain('João Lima');
  expect(html).not.toContain('Ana Souza');
});

test('Void stores the reason and takes the response out of the count', async () => {
  await openResponse(await arrangeEvent({responses: [{}]}));
  await pressControl(/Void this response/);
  await fillField('Reason', 'Signed by an uncle');
  await pressInModal('Void');
  await screen.findByText('Reason: Signed by an uncle');
  await screen.findByText('Response voided');
  await pressControl('Back');
  expect(await screen.findByText('0 answered')).toBeOnTheScreen();
});

test.each([
  ['a blank', ' ', 'Required'],
  ['an overlong', 'x'.repeat(501), 'Use at most 500 characters'],
])('%s reason is refused beside the field', async (_, reason, message) => {
  await openResponse(await arrangeEvent({responses: [{}]}));
  await pressControl(/Void this response/);
  await fillField('Reason', reason);
  await pressInModal('Void');
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a failed Void keeps the reason', async () => {
  await openResponse(await arrangeEvent({responses: [{}]}));
  await pressControl(/Void this response/);
  await pressInModal('Sent twice', 'radio');
  await server.setFault('refusal');
  await pressInModal('Void');
  await screen.findByText(/The service is unavailable/);
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Sent twice');
});

test('Void is disabled offline', async () => {
  await openResponse(await arrangeEvent({responses: [{}]}));
  await setConnected(false);
  expect(screen.getByRole('button', {name: /Void this/})).toBeDisabled();
});

test('a void response can be erased', async () => {
  const {organizer, event, receipts} = await arrangeEvent({responses: [{}]});
  await organizer.request('POST', `/responses/${receipts[0].id}/void`, {
    reason: 'Guardian’s request',
  });
  await openResponse({organizer, event});
  await pressControl(/Erase this response/);
  await pressInModal('Erase');
  await screen.findByText('No responses yet — share the link');
  expect(await organizer.listResponses(event)).toEqual([]);
});

test('erasing removes the exported PDF from the device', async () => {
  const {platform} = await openResponse(await arrangeEvent({responses: [{}]}));
  await pressControl('Export PDF');
  const viewer = await screen.findByTestId('pdf-viewer');
  const {path} = viewer.props;
  fireEvent(viewer, 'load', 1);
  expect(await platform.files.fileExists(path)).toBe(true);
  await pressControl('Back');
  await pressControl(/Void this response/);
  await pressInModal('Guardian’s request', 'radio');
  await pressInModal('Void');
  await screen.findByText('Response voided');
  await pressControl(/Erase this response/);
  await pressInModal('Erase');
  await screen.findByText('Response erased');
  expect(await platform.files.fileExists(path)).toBe(false);
});

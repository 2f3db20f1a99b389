import {fireEvent, screen, within} from '@testing-library/react-native';
import {api} from '../services/api';
import {SIGNATURE_PNG} from './media';
import {
  fillField,
  pressControl,
  pressInModal,
  renderApp,
  server,
} from './renderApp';

const SIGNATURE_URI = `data:image/png;base64,${SIGNATURE_PNG.toString('base64')}`;

afterEach(() => {
  api.interceptors.request.clear();
  api.interceptors.response.clear();
});

/** Publishes an event and opens its link in the signed-out app. */
export async function openPublishedEvent(overrides) {
  const organizer = await server.createOrganizer();
  const event = await organizer.publishEvent(overrides);
  const app = await renderApp({initialUrl: `podeir://e/${event.code}`});
  await screen.findByRole('heading', {name: event.title});
  const listResponses = () => organizer.listResponses(event);
  return {...app, organizer, event, listResponses};
}

/** Chooses `option` on the wheel of the picker labelled `label`. */
export async function pickOption(label, option) {
  await pressControl(new RegExp(`^${label}`));
  const wheel = within(await screen.findByTestId('modal')).getByLabelText(
    label,
  );
  fireEvent(wheel, 'valueChange', option);
  await pressInModal('Done');
}

export async function fillIdentity({
  participantName = 'João Lima',
  className = '5B',
  phone = '11987654321',
} = {}) {
  await fillField('Your full name', 'Marta Lima');
  await fillField('Phone, with area code', phone);
  await fillField('Child’s full name', participantName);
  await pickOption('Class', className);
}

/** Presses Continue and waits for the step titled `nextTitle`. */
export async function continueTo(nextTitle) {
  await pressControl('Continue');
  await screen.findByRole('heading', {name: nextTitle});
}

/** Goes from the first step to the last, authorizing by school bus. */
export async function fillUntilReview(identity) {
  await fillIdentity(identity);
  await continueTo('Your answer');
  await pressControl('I authorize', 'radio');
  await pressControl('School bus', 'radio');
  await continueTo('Review and sign');
}

/** Reports a drawing of `pointCount` points from the open pad. */
export async function drawOnPad(pointCount = 120) {
  const pad = await screen.findByTestId('signature-pad');
  fireEvent(pad, 'change', {dataUri: SIGNATURE_URI, pointCount});
}

export function confirmAdult() {
  return pressControl(/I am an adult/, 'checkbox');
}

export async function signForm() {
  await pressControl('Tap to sign');
  await drawOnPad();
  await pressControl('Done');
  await confirmAdult();
}

/** Opens a new event, and fills and signs its form up to the Submit button. */
export async function openSignedForm(overrides) {
  const context = await openPublishedEvent(overrides);
  await pressControl('Fill form');
  await fillUntilReview();
  await signForm();
  return context;
}

/** Goes from the event to the last step of a form that is already filled in. */
export async function resumeForm() {
  await pressControl('Continue the form');
  await continueTo('Your answer');
  await continueTo('Review and sign');
}

/** Presses `buttonName` and returns the number on the receipt. */
export async function submitForReceipt(buttonName = 'Submit') {
  await pressControl(buttonName);
  return (await screen.findByText(/^\w{4}-\w{4}-\w{4}$/)).props.children;
}

function createConnectionDropper(getConfig) {
  let hasDropped = false;
  return value => {
    const {method, url} = getConfig(value);
    if (hasDropped || method !== 'post' || !url.endsWith('/responses')) {
      return value;
    }
    hasDropped = true;
    throw new Error('Network Error');
  };
}

/** Fails the next submission before it reaches the server. */
export function dropNextSubmission() {
  api.interceptors.request.use(createConnectionDropper(config => config));
}

/** Fails the next submission after the server has stored it. */
export function dropNextSubmissionReply() {
  api.interceptors.response.use(createConnectionDropper(reply => reply.config));
}

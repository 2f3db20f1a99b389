import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {parseLocalDate} from '../utils/dates';
import {getFutureDate} from './apiClient';
import {
  fillField,
  pressControl,
  pressInModal,
  renderApp,
  server,
} from './renderApp';

/** Signs in a new organizer and opens the editor of a new event. */
export async function openNewEvent({platform, ...organizerOptions} = {}) {
  const organizer = await server.createOrganizer(organizerOptions);
  const app = await renderApp({organizer, platform});
  await pressControl('New event');
  await screen.findByLabelText('Title');
  return {organizer, ...app};
}

/** Goes from Events to the detail of `event`. */
export async function openDetail(event) {
  await pressControl(event.status === 'draft' ? 'Drafts' : 'Upcoming', 'radio');
  fireEvent.press(await screen.findByText(event.title));
}

/** Chooses `label` in the menu of Event detail. */
export async function chooseMenuItem(label) {
  await pressControl('More actions');
  await pressInModal(label);
}

/** Renders the app and opens the editor of `event`. */
export async function openEditor(organizer, event) {
  const app = await renderApp({organizer});
  await openDetail(event);
  await chooseMenuItem('Edit');
  await screen.findByLabelText('Title');
  return app;
}

/** Opens the picker of the field `label` and confirms each of `dates` in turn. */
export async function pickDates(label, ...dates) {
  await pressControl(new RegExp(`^${label}(:|$)`));
  for (const date of dates) {
    fireEvent(await screen.findByTestId('date-time-picker'), 'confirm', date);
  }
}

export function pickTime(label, time) {
  return pickDates(label, parseLocalDate(getFutureDate(0), time));
}

export async function fillRequiredFields() {
  await fillField('Title', 'Trip to the zoo');
  await fillField('Terms', 'I authorize the visit.');
  await pickDates('Date', parseLocalDate(getFutureDate(30)));
  await pickTime('Starts', '09:00');
  await fillField('Location', 'São Paulo Zoo');
}

export function waitForDetail() {
  return screen.findByRole('heading', {name: 'Event'});
}

/** Presses Save and returns the organizer's first event once it is stored. */
export async function saveEvent(organizer) {
  await pressControl('Save');
  await waitForDetail();
  return (await organizer.listEvents())[0];
}

/** Picks the sample invitation, which stays in `platform`'s file cache. */
export async function addPhoto(platform) {
  const fileExists = jest.spyOn(platform.files, 'fileExists').mockClear();
  await pressControl('Library');
  // The editor looks for the file once the photo is among its values.
  await waitFor(() => expect(fileExists).toHaveBeenCalled());
}

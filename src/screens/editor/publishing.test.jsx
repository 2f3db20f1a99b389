import {screen} from '@testing-library/react-native';
import {getFutureDate} from '../../testing/apiClient';
import {
  fillRequiredFields,
  openDetail,
  openEditor,
  openNewEvent,
  pickDates,
  pickTime,
  saveEvent,
  waitForDetail,
} from '../../testing/editor';
import {
  fillField,
  pressControl,
  pressInModal,
  renderApp,
  server,
  setConnected,
} from '../../testing/renderApp';
import {parseLocalDate} from '../../utils/dates';

test('acceptance check 2: publishing a draft opens it and shows its code and link', async () => {
  const organizer = await server.createOrganizer();
  const draft = await organizer.createDraft();
  await renderApp({organizer});
  await openDetail(draft);
  await pressControl('Publish');

  const code = await screen.findByText(/^[A-HJ-NP-Z2-9]{6}$/);
  const event = await organizer.getEvent(draft);
  expect(event.status).toBe('open');
  expect(code).toHaveTextContent(event.code);
  expect(screen.getByText('Open')).toBeOnTheScreen();
  expect(screen.getByText(new RegExp(`/e/${event.code}$`))).toBeOnTheScreen();
});

test('acceptance check 3: an end before the start is an inline error and is not published', async () => {
  const {organizer} = await openNewEvent();
  await fillRequiredFields();
  await pickTime('Ends', '08:00');
  await pressControl('Publish');

  expect(await screen.findByText('Must be after the start')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Publish'})).not.toBeBusy();
  expect(await organizer.listEvents()).toEqual([]);
});

test('acceptance check 11: offline, the banner appears and Save is disabled', async () => {
  await openNewEvent();
  await fillField('Title', 'Trip to the zoo');
  await setConnected(false);

  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
  expect(screen.getByRole('button', {name: 'Publish'})).toBeDisabled();
});

test('a new event is published with every field', async () => {
  const {organizer} = await openNewEvent();
  const deadline = parseLocalDate(getFutureDate(20), '18:30');
  await pressControl('Liability waiver', 'radio');
  await fillRequiredFields();
  await pickTime('Ends', '15:00');
  await fillField('Classes', '4A, 4B, 5A');
  await pressControl('Add School bus');
  await fillField('Expected participants', '30');
  await pickDates('Response deadline', deadline, deadline);
  await pressControl('Publish');
  await waitForDetail();

  const [event] = await organizer.listEvents();
  expect(event).toMatchObject({
    status: 'open',
    kind: 'waiver',
    title: 'Trip to the zoo',
    description: 'I authorize the visit.',
    date: getFutureDate(30),
    startTime: '09:00',
    endTime: '15:00',
    timeZone: 'America/Sao_Paulo',
    location: 'São Paulo Zoo',
    classes: ['4A', '4B', '5A'],
    transportOptions: ['School bus'],
    expectedCount: 30,
  });
  expect(new Date(event.deadline)).toEqual(deadline);
});

test('Save keeps an incomplete event as a draft', async () => {
  const {organizer} = await openNewEvent();
  await fillField('Title', 'Museum');
  expect(await saveEvent(organizer)).toMatchObject({
    status: 'draft',
    title: 'Museum',
  });
});

test('Publish on an incomplete draft opens the editor at its missing fields', async () => {
  const organizer = await server.createOrganizer();
  const draft = await organizer.createDraft({description: '', location: ''});
  await renderApp({organizer});
  await openDetail(draft);
  await pressControl('Publish');

  expect(await screen.findByText('Say where it takes place')).toBeOnTheScreen();
  expect(
    screen.getByText('Write what the guardian authorizes'),
  ).toBeOnTheScreen();
});

test('the first publish asks for the name that families see', async () => {
  const {organizer} = await openNewEvent({displayName: null});
  await fillRequiredFields();
  await pressControl('Publish');
  await fillField('Name that families see', 'Ms. Helena');
  await pressInModal('Publish');
  await waitForDetail();

  const [{code}] = await organizer.listEvents();
  const publicEvent = await server.send('GET', `/public/events/${code}`);
  expect(publicEvent.organizerName).toBe('Ms. Helena');
});

test('Back from the detail of a new event leads to Events', async () => {
  const {organizer} = await openNewEvent();
  await fillField('Title', 'Museum');
  await saveEvent(organizer);
  await pressControl('Back');
  expect(await screen.findByRole('heading', {name: 'Events'})).toBeVisible();
});

test('Back from the detail of an edited event leads to Events', async () => {
  const organizer = await server.createOrganizer();
  await openEditor(organizer, await organizer.publishEvent());
  await fillField('Title', 'Museum');
  await saveEvent(organizer);
  await pressControl('Back');
  expect(await screen.findByRole('heading', {name: 'Events'})).toBeVisible();
});

test('text typed in a list but not yet added is saved', async () => {
  const {organizer} = await openNewEvent();
  await fillField('Classes', '4A,');
  await fillField('Classes', '5B');
  expect((await saveEvent(organizer)).classes).toEqual(['4A', '5B']);
});

test('an error that only the server finds appears beside its field', async () => {
  const organizer = await server.createOrganizer();
  const event = await organizer.publishEvent({timeZone: 'Pacific/Kiritimati'});
  await openEditor(organizer, event);
  const deadline = parseLocalDate(getFutureDate(32), '12:00');
  await pickDates('Response deadline', deadline, deadline);
  await pressControl('Save');

  expect(await screen.findByText('Could not save')).toBeOnTheScreen();
  expect(
    await screen.findByText('Must be on or before the event date'),
  ).toBeOnTheScreen();
});

import {screen} from '@testing-library/react-native';
import {getFutureDate} from '../../testing/apiClient';
import {
  chooseMenuItem,
  openDetail,
  openEditor,
  pickDates,
  saveEvent,
  waitForDetail,
} from '../../testing/editor';
import {
  fillField,
  pressControl,
  pressInModal,
  renderApp,
  server,
} from '../../testing/renderApp';
import {parseLocalDate} from '../../utils/dates';

const REVIEW_TITLE = 'Check the invitation and the terms';

let organizer;

beforeEach(async () => {
  organizer = await server.createOrganizer();
});

async function openSignedEvent() {
  const event = await organizer.publishEvent();
  await server.signForm(event);
  return {event, ...(await openEditor(organizer, event))};
}

test('an event with responses warns that earlier signers saw the old terms', async () => {
  await openSignedEvent();
  expect(
    screen.getByText(/Earlier signers saw the old terms/),
  ).toBeOnTheScreen();
});

test('changing the terms after responses is saved once confirmed', async () => {
  const {event} = await openSignedEvent();
  await fillField('Terms', 'New terms');
  await pressControl('Save');
  await pressInModal('Save changes');
  await waitForDetail();

  expect(await organizer.getEvent(event)).toMatchObject({
    description: 'New terms',
    termsVersion: 2,
  });
});

test('a change outside the terms needs no confirmation', async () => {
  await openSignedEvent();
  await fillField('Expected participants', '28');
  expect(await saveEvent(organizer)).toMatchObject({
    expectedCount: 28,
    termsVersion: 1,
  });
});

test('after a change of place, "Share the change" asks families to sign again', async () => {
  const {platform, event} = await openSignedEvent();
  await fillField('Location', 'Gate 2');
  await pressControl('Save');
  await pressInModal('Save changes');
  await screen.findByText('Saved. Tell the families?');
  await pressInModal('Share the change');
  await waitForDetail();

  const [[{message}]] = platform.share.shareText.mock.calls;
  expect(message).toContain('Gate 2');
  expect(message).toContain('please sign again');
  expect(message).toContain(event.publicUrl);
});

test('"Not now" leads to the detail without sharing', async () => {
  const {platform} = await openEditor(
    organizer,
    await organizer.publishEvent(),
  );
  await fillField('Location', 'Gate 2');
  await pressControl('Save');
  await pressInModal('Not now');
  await waitForDetail();
  expect(platform.share.shareText).not.toHaveBeenCalled();
});

test('a published event cannot be saved without its location', async () => {
  await openEditor(organizer, await organizer.publishEvent());
  await fillField('Location', ' ');
  await pressControl('Save');
  expect(await screen.findByText('Say where it takes place')).toBeOnTheScreen();
});

test('a changed date prompts a review of the invitation and the terms', async () => {
  await openEditor(organizer, await organizer.publishEvent());
  await pickDates('Date', parseLocalDate(getFutureDate(37)));
  expect(await screen.findByText(REVIEW_TITLE)).toBeOnTheScreen();
});

describe('a duplicate', () => {
  beforeEach(async () => {
    const event = await organizer.publishEvent();
    await renderApp({organizer});
    await openDetail(event);
    await chooseMenuItem('Duplicate');
  });

  test('prompts a review of the invitation and the terms', async () => {
    expect(await screen.findByText(REVIEW_TITLE)).toBeOnTheScreen();
  });

  test('is saved to its own detail, which leads back to Events', async () => {
    await fillField('Title', 'Second trip');
    await saveEvent(organizer);
    expect(await screen.findByText('Second trip')).toBeOnTheScreen();
    await pressControl('Back');
    expect(await screen.findByRole('heading', {name: 'Events'})).toBeVisible();
  });
});

test('an untouched form follows a change made on another device', async () => {
  const event = await organizer.publishEvent();
  await openEditor(organizer, event);
  await organizer.updateEvent(event, {location: 'Gate 2'});
  expect(await screen.findByDisplayValue('Gate 2')).toBeOnTheScreen();
});

test('removing a deadline that has passed lets families answer again', async () => {
  const deadline = new Date(Date.now() - 3600000).toISOString();
  const event = await organizer.publishEvent({deadline});
  await renderApp({organizer});
  await openDetail(event);
  await chooseMenuItem('Reopen');
  await pressInModal(/deadline/);
  await screen.findByRole('alert', {name: /This deadline has passed/});
  await pressControl('Clear Response deadline');

  expect((await saveEvent(organizer)).acceptingResponses).toBe(true);
});

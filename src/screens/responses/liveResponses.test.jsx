import {act, screen, waitFor} from '@testing-library/react-native';
import {api} from '../../services/api';
import {renderApp, server} from '../../testing/renderApp';
import {
  arrangeEvent,
  expectNames,
  openResponses,
  recordPaperAnswer,
} from '../../testing/responseScenarios';
import * as formatting from '../../utils/formatting';

afterEach(() => jest.restoreAllMocks());

/** A response that arrives live proves that the socket is open. */
async function waitUntilLive(event) {
  await screen.findByText('Updated just now');
  await server.signForm(event, {participantName: 'Bia Reis'});
  await screen.findByText('Bia Reis · 5B');
}

test('a new response appears without a refetch of the list', async () => {
  const {organizer, event} = await arrangeEvent({responses: [{}]});
  await openResponses({organizer, event});
  await waitUntilLive(event);
  const request = jest.spyOn(api, 'request');
  await server.signForm(event, {participantName: 'Ana Souza'});
  await expectNames(['Ana Souza · 5B', 'Bia Reis · 5B', 'João Lima · 5B']);
  expect(screen.getByText('3 answered')).toBeOnTheScreen();
  const urls = request.mock.calls.map(([config]) => config.url);
  expect(urls).not.toContain(`/events/${event.id}/responses`);
});

test('a live update in a list of 500 renders the new row and no other', async () => {
  const scenario = await arrangeEvent();
  for (let index = 0; index < 499; index += 1) {
    await recordPaperAnswer(scenario, {participantName: `Aluno ${index}`});
  }
  await openResponses(scenario);
  await waitUntilLive(scenario.event);
  await screen.findByText('500 answered');
  // Each render of a row formats its name once.
  const formatParticipant = jest.spyOn(formatting, 'formatParticipant');
  const request = jest.spyOn(api, 'request');
  await server.signForm(scenario.event, {participantName: 'Ana Souza'});
  await screen.findByText('501 answered');
  await screen.findByText('Ana Souza · 5B');
  await act(() =>
    Promise.allSettled(request.mock.results.map(result => result.value)),
  );
  expect(
    formatParticipant.mock.calls.map(([row]) => row.participantName),
  ).toEqual(['Ana Souza']);
});

test('a live duplicate flags the earlier response too', async () => {
  const {organizer, event} = await arrangeEvent({responses: [{}]});
  await openResponses({organizer, event});
  await screen.findByText('João Lima · 5B');
  await server.signForm(event, {guardianName: 'Rui Lima'});
  await waitFor(() =>
    expect(screen.getAllByText('Possible duplicate')).toHaveLength(2),
  );
});

test('a notification tap opens that event’s responses', async () => {
  const {organizer, event} = await arrangeEvent({responses: [{}]});
  const otherEvent = await organizer.publishEvent({title: 'Museum'});
  await server.signForm(otherEvent, {participantName: 'Ana Souza'});
  const {platform} = await renderApp({organizer});
  await screen.findByText('Museum');
  act(() => platform.pushService.tapNotification({eventId: event.id}));
  await expectNames(['João Lima · 5B']);
  act(() => platform.pushService.tapNotification({eventId: otherEvent.id}));
  await expectNames(['Ana Souza · 5B']);
});

test('an event deleted elsewhere shows Event not found', async () => {
  const {organizer, event} = await arrangeEvent({responses: [{}]});
  await openResponses({organizer, event});
  await screen.findByText('João Lima · 5B');
  await organizer.request('DELETE', `/events/${event.id}`);
  expect(await screen.findByText('Event not found')).toBeOnTheScreen();
});

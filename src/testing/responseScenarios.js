import {screen, waitFor} from '@testing-library/react-native';
import {pressControl, renderApp, server} from './renderApp';

/** Publishes an event of a new organizer, with `responses` signed in order. */
export async function arrangeEvent({details, roster, responses = []} = {}) {
  const organizer = await server.createOrganizer();
  const event = await organizer.publishEvent(details);
  if (roster) {
    await organizer.request('PUT', `/events/${event.id}/roster`, {
      entries: roster,
    });
  }
  const receipts = [];
  for (const response of responses) {
    receipts.push(await server.signForm(event, response));
  }
  return {organizer, event, receipts};
}

export function recordPaperAnswer({organizer, event}, overrides) {
  return organizer.recordPaperAnswer(event, overrides);
}

export async function listParticipants({organizer, event}) {
  const path = `/events/${event.id}/participants`;
  return (await organizer.request('GET', path)).participants;
}

export async function openEvent({organizer, event}) {
  const app = await renderApp({organizer});
  await pressControl(new RegExp(event.title));
  await screen.findByRole('button', {name: 'Responses'});
  return app;
}

export async function openResponses(scenario) {
  const app = await openEvent(scenario);
  await pressControl('Responses');
  return app;
}

/** FlashList recycles its cells, so their order in the tree is arbitrary. */
function getCellIndex(element) {
  return element.props.index ?? getCellIndex(element.parent);
}

/** Waits until the list's texts that match `pattern` are `expectedNames`. */
export function expectNames(expectedNames, pattern = / · \d[AB]$/) {
  return waitFor(() => {
    const names = screen
      .queryAllByText(pattern)
      .sort((first, second) => getCellIndex(first) - getCellIndex(second))
      .map(text => text.props.children);
    expect(names).toEqual(expectedNames);
  });
}

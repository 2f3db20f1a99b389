import {createSearchMatcher, normalizeText} from '../../utils/text';

export const EVENT_FILTERS = ['upcoming', 'past', 'drafts'];

function getEventFilter(event) {
  if (event.status === 'draft') {
    return 'drafts';
  }
  return event.isUpcoming ? 'upcoming' : 'past';
}

export function hasDrafts(events) {
  return events.some(event => event.status === 'draft');
}

/** A search covers every event, whichever filter is selected. */
export function filterEvents(events, {filter, query}) {
  if (query.trim() === '') {
    return events.filter(event => getEventFilter(event) === filter);
  }
  const isMatch = createSearchMatcher(query);
  return events.filter(event => isMatch(normalizeText(event.title)));
}

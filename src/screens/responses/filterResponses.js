import {
  createSearchMatcher,
  getClassKey,
  getTransportKey,
} from '../../utils/text';

export const NO_FILTERS = {answer: null, transport: null, className: null};

/** Returns 'authorized', 'declined' or 'void'. */
export function getAnswer(response) {
  if (response.status === 'void') {
    return 'void';
  }
  return response.authorized ? 'authorized' : 'declined';
}

// A filter's value is one of these keys, so `5º B` and `5B` are one class.
const KEY_GETTERS = {
  transport: getTransportKey,
  className: getClassKey,
};

/** Normalizes each distinct label once, because thousands of rows share a few. */
function filterByLabel(responses, field, key, eventLabels) {
  if (key === null) {
    return responses;
  }
  const labels = [...new Set(responses.map(response => response[field]))];
  const matchingLabels = labels.filter(
    label => KEY_GETTERS[field](label, eventLabels) === key,
  );
  return responses.filter(response => matchingLabels.includes(response[field]));
}

/** Keeps the responses that match every filter whose value is not null. */
export function filterResponses(
  responses,
  {answer, transport, className},
  transportOptions,
) {
  const byTransport = filterByLabel(
    responses,
    'transport',
    transport,
    transportOptions,
  );
  const byClass = filterByLabel(byTransport, 'className', className);
  return answer === null
    ? byClass
    : byClass.filter(response => getAnswer(response) === answer);
}

/** Runs on each keystroke, so it normalizes only `query`. */
export function searchResponses(responses, query) {
  const isMatch = createSearchMatcher(query);
  return responses.filter(response => isMatch(response.searchText));
}

/**
 * Returns the `{value, label}` options of a filter: the event's `labels`, then
 * those that only earlier responses have.
 * @param {'transport' | 'className'} field
 */
export function listFilterOptions(field, labels, responses) {
  const responseLabels = responses.map(response => response[field]);
  const options = new Map();
  for (const label of new Set([...labels, ...responseLabels])) {
    const value = KEY_GETTERS[field](label, labels);
    if (label !== null && !options.has(value)) {
      options.set(value, {value, label});
    }
  }
  return [...options.values()];
}

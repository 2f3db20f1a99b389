import {
  filterResponses,
  listFilterOptions,
  NO_FILTERS,
  searchResponses,
} from './filterResponses';

const TRANSPORT_OPTIONS = ['School bus', 'Own transport'];

function buildResponse(overrides) {
  return {
    status: 'valid',
    authorized: true,
    transport: 'School bus',
    className: '5º B',
    ...overrides,
  };
}

test('a search normalizes only the query, however many rows there are', () => {
  const responses = Array.from({length: 5000}, (_, index) => ({
    searchText: `aluno ${index} 5b`,
  }));
  const normalize = jest.spyOn(String.prototype, 'normalize');
  const matches = searchResponses(responses, 'ALUNO 4999');
  const callCount = normalize.mock.calls.length;
  normalize.mockRestore();
  expect(matches).toEqual([responses[4999]]);
  expect(callCount).toBe(1);
});

test('a void response is not among the authorized', () => {
  const responses = [buildResponse({status: 'void'}), buildResponse()];
  const filters = {...NO_FILTERS, answer: 'authorized'};
  expect(filterResponses(responses, filters, TRANSPORT_OPTIONS)).toEqual([
    responses[1],
  ]);
});

test('filters combine', () => {
  const responses = [
    buildResponse({className: '4A'}),
    buildResponse({transport: 'Own transport'}),
    buildResponse(),
  ];
  const filters = {answer: null, transport: 'School bus', className: '5b'};
  expect(filterResponses(responses, filters, TRANSPORT_OPTIONS)).toEqual([
    responses[2],
  ]);
});

test('a removed class stays an option, and a respelled one is not repeated', () => {
  const responses = ['5B', '3C', null].map(className => ({className}));
  expect(listFilterOptions('className', ['5º B'], responses)).toEqual([
    {value: '5b', label: '5º B'},
    {value: '3c', label: '3C'},
  ]);
});

describe('the transport filter', () => {
  /** Returns each option's label with the number of responses that it keeps. */
  function listMatchCounts(transportOptions, transports) {
    const responses = transports.map(transport => buildResponse({transport}));
    return listFilterOptions('transport', transportOptions, responses).map(
      ({value, label}) => {
        const filters = {...NO_FILTERS, transport: value};
        return [
          label,
          filterResponses(responses, filters, transportOptions).length,
        ];
      },
    );
  }

  test('keeps options that differ only in punctuation apart', () => {
    expect(listMatchCounts(['Van', 'Van*'], ['Van', 'Van*', 'Van*'])).toEqual([
      ['Van', 1],
      ['Van*', 2],
    ]);
  });

  test('finds an earlier spelling under the corrected option', () => {
    expect(listMatchCounts(['Ônibus'], ['onibus', 'Ônibus', null])).toEqual([
      ['Ônibus', 2],
    ]);
  });
});

import fixture from '../../../fixtures/search.json';
import {createNameSearch, getInitials, groupByClass} from './names';

test.each([
  ['Ana Clara de Souza', 'AS'],
  ['érica', 'É'],
  ['E\u0301rica (Kika) 🌻', 'ÉK'],
])('the initials of %s are %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test.each(['joao', '5b', '5º B lima'])('"%s" finds João Lima', query => {
  const searchRows = createNameSearch(fixture.responses);
  expect(searchRows(query)).toEqual([fixture.responses[0]]);
});

test('groups follow the event’s classes, then other classes, then none', () => {
  const rows = [null, '9Z', '5b', '4A'].map(className => ({className}));
  const groups = groupByClass(rows, ['3C', '4A', '5º B']);
  expect(groups.map(group => group.className)).toEqual([
    '4A',
    '5º B',
    '9Z',
    null,
  ]);
});

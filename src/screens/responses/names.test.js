import fixture from '../../../fixtures/search.json';
import {createNameSearch, getInitials} from './names';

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

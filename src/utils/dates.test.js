import {createI18n} from '../locales/createI18n';
import {formatDate, formatRelativeInstant, toDateString} from './dates';

const {t} = createI18n('en');

test('a long date reads naturally in Portuguese', () => {
  expect(formatDate('2027-03-19', 'long', createI18n('pt-BR').t)).toBe(
    'Sexta-feira, 19 de março de 2027',
  );
});

test('a date picked late in the evening keeps its day', () => {
  expect(toDateString(new Date(2027, 4, 14, 21, 30))).toBe('2027-05-14');
});

test.each([
  [new Date(2027, 2, 15, 11, 59, 30), 'Just now'],
  [new Date(2027, 2, 15, 11, 58), '2 min ago'],
  [new Date(2027, 2, 15, 9, 14), '09:14'],
  [new Date(2027, 2, 14, 23, 59), 'Yesterday'],
  [new Date(2027, 2, 12, 8), '12 Mar'],
  [new Date(2026, 11, 1, 8), '1 Dec 2026'],
])('%s seen at noon on 15 March 2027 reads "%s"', (instant, expected) => {
  const now = new Date(2027, 2, 15, 12);
  expect(formatRelativeInstant(instant, t, now)).toBe(expected);
});

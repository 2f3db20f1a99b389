import {act, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {createI18n} from '../../locales/createI18n';
import EventCard from './EventCard';

const EVENT = {
  kind: 'permission',
  status: 'open',
  title: 'Trip to the zoo',
  date: '2027-05-20',
  deadline: new Date(2027, 4, 14, 18, 0).toISOString(),
  responseCount: 0,
  authorizedCount: 0,
};

function renderCardAt(now) {
  jest.useFakeTimers({now});
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <EventCard event={EVENT} />
    </I18nextProvider>,
  );
}

afterEach(() => jest.useRealTimers());

test('a deadline tomorrow becomes today at midnight', () => {
  renderCardAt(new Date(2027, 4, 13, 23, 59));
  expect(screen.getByText('Closes tomorrow')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(60000));
  expect(screen.getByText('Closes today at 18:00')).toBeOnTheScreen();
});

test('an open event reads Closed once its deadline passes', () => {
  renderCardAt(new Date(2027, 4, 14, 17, 59));
  expect(screen.getByText('Open')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(60000));
  expect(screen.getByText('Closed')).toBeOnTheScreen();
});

import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {ScrollView, View} from 'react-native';
import ScrollContent from './ScrollContent';
import TextField from './TextField';

const VIEWPORT_HEIGHT = 300;
const FIELD_TOP = 400;
const MARGIN = 16;

function fireLayout(element, height) {
  fireEvent(element, 'layout', {nativeEvent: {layout: {height}}});
}

function setFieldHeight(height) {
  View.prototype.measureLayout.mockImplementation((container, onSuccess) =>
    onSuccess(0, FIELD_TOP, 320, height),
  );
}

function waitForFieldAtBottom(height) {
  const y = FIELD_TOP + height + MARGIN - VIEWPORT_HEIGHT;
  return waitFor(() =>
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({y}),
  );
}

beforeEach(() => {
  ScrollView.prototype.scrollTo.mockClear();
  render(
    <ScrollContent testID="content">
      <TextField multiline label="Terms" />
    </ScrollContent>,
  );
  fireLayout(screen.getByTestId('content'), VIEWPORT_HEIGHT);
  setFieldHeight(120);
  fireEvent(screen.getByLabelText('Terms'), 'focus');
});

test('a field focused under an open keyboard scrolls into view', async () => {
  await waitForFieldAtBottom(120);
});

test('a focused field stays in view as it grows', async () => {
  setFieldHeight(200);
  fireLayout(screen.getByText('Terms'), 200);
  await waitForFieldAtBottom(200);
});

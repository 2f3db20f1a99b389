import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {createI18n} from '../locales/createI18n';
import AndroidPicker from './DateTimePicker.android';
import IosPicker from './DateTimePicker.ios';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default(props) {
    const {View} = require('react-native');
    return <View testID="native-picker" {...props} />;
  },
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const MAY_9 = new Date(2027, 4, 9);
const MAY_14 = new Date(2027, 4, 14);
const props = {
  mode: 'date',
  title: 'Date',
  value: MAY_9,
  onConfirm: jest.fn(),
  onDismiss: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  const getDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

  test('a render does not open the dialog again', () => {
    render(<AndroidPicker {...props} />);

    screen.rerender(<AndroidPicker {...props} value={new Date(MAY_9)} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('a change of mode opens the next dialog', () => {
    render(<AndroidPicker {...props} />);

    screen.rerender(<AndroidPicker {...props} mode="time" />);

    expect(getDialog().mode).toBe('time');
  });

  test('the chosen date goes to the newest onConfirm', () => {
    const onConfirm = jest.fn();
    render(<AndroidPicker {...props} />);
    screen.rerender(<AndroidPicker {...props} onConfirm={onConfirm} />);

    getDialog().onValueChange({}, MAY_14);

    expect(onConfirm).toHaveBeenCalledWith(MAY_14);
  });

  test('unmounting closes the dialog', () => {
    render(<AndroidPicker {...props} />).unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('on iOS', () => {
  const renderPicker = extraProps =>
    render(
      <I18nextProvider i18n={createI18n()}>
        <IosPicker {...props} {...extraProps} />
      </I18nextProvider>,
    );
  const pressDone = () =>
    fireEvent.press(screen.getByRole('button', {name: 'Done'}));

  test('Done confirms the changed date', () => {
    renderPicker();

    fireEvent(screen.getByTestId('native-picker'), 'valueChange', {}, MAY_14);
    pressDone();

    expect(props.onConfirm.mock.calls).toEqual([[MAY_14]]);
  });

  test('Done confirms the date that the picker opened on', () => {
    renderPicker();

    pressDone();

    expect(props.onConfirm).toHaveBeenCalledWith(MAY_9);
  });

  test('a value after maximumDate is confirmed as the date shown', () => {
    renderPicker({value: MAY_14, maximumDate: MAY_9});

    pressDone();

    expect(props.onConfirm).toHaveBeenCalledWith(MAY_9);
  });
});

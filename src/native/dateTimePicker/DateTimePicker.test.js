import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PROPS = {
  mode: 'time',
  value: '09:00',
  uses24HourClock: true,
  accentColor: '#6DB0FF',
  backgroundColor: '#1E1E1E',
  colorScheme: 'dark',
  doneLabel: 'Done',
  onChange: jest.fn(),
  onClose: jest.fn(),
};

function getNativeProps() {
  const picker = Platform.select({
    ios: NativeDateTimePicker,
    android: DateTimePickerAndroid.open,
  });
  return picker.mock.lastCall[0];
}

function pickInstant(instant) {
  act(() => getNativeProps().onValueChange({}, new Date(instant)));
}

beforeEach(() => jest.clearAllMocks());

it("shows a time in UTC, with the platform's options", () => {
  render(<DateTimePicker {...PROPS} value="02:30" />);
  expect(getNativeProps()).toMatchObject({
    mode: 'time',
    value: new Date('2001-01-01T02:30:00Z'),
    timeZoneName: 'UTC',
    ...Platform.select({
      ios: { display: 'spinner', accentColor: '#6DB0FF', themeVariant: 'dark' },
      android: { is24Hour: true },
    }),
  });
});

// The process zone, Pacific/Auckland, skips 02:00–03:00 on 2027-09-26.
it('shows a date at local noon', () => {
  render(<DateTimePicker {...PROPS} mode="date" value="2027-09-26" />);
  expect(getNativeProps()).toMatchObject({
    mode: 'date',
    value: new Date('2027-09-26T12:00:00+13:00'),
    ...Platform.select({ ios: { display: 'inline' } }),
  });
});

it.each([
  ['time', '09:00', '2001-01-01T02:30:00Z', '02:30'],
  ['date', '2027-01-11', '2027-09-26T12:00:00+13:00', '2027-09-26'],
])('returns the picked %s as a wall-clock string', (mode, value, instant, expectedValue) => {
  render(<DateTimePicker {...PROPS} mode={mode} value={value} />);
  pickInstant(instant);
  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }
  expect(PROPS.onChange.mock.calls).toEqual([[expectedValue]]);
  expect(PROPS.onClose).toHaveBeenCalledTimes(1);
});

it('closes without a change when dismissed', () => {
  render(<DateTimePicker {...PROPS} />);
  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getByTestId('picker-backdrop'));
  } else {
    getNativeProps().onDismiss();
  }
  expect(PROPS.onChange).not.toHaveBeenCalled();
  expect(PROPS.onClose).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'ios') {
  it('keeps a changed value after a tap outside the sheet', () => {
    render(<DateTimePicker {...PROPS} />);
    pickInstant('2001-01-01T10:15:00Z');
    fireEvent.press(screen.getByTestId('picker-backdrop'));
    expect(PROPS.onChange).toHaveBeenCalledWith('10:15');
  });
}

if (Platform.OS === 'android') {
  it('keeps one dialog across renders and calls the latest onChange', () => {
    const onChange = jest.fn();
    render(<DateTimePicker {...PROPS} />);
    screen.rerender(<DateTimePicker {...PROPS} onChange={onChange} />);
    pickInstant('2001-01-01T10:15:00Z');
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    expect(onChange).toHaveBeenCalledWith('10:15');
  });

  it('dismisses the dialog on unmount', () => {
    render(<DateTimePicker {...PROPS} />).unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
}

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimePicker } from '../../src/device/native/DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const onChange = jest.fn();
const onClose = jest.fn();

beforeEach(() => jest.clearAllMocks());

/** Returns the options that the platform's picker received. */
function renderPicker(mode, value) {
  render(
    <DateTimePicker
      mode={mode}
      value={value}
      onChange={onChange}
      onClose={onClose}
    />,
  );
  return Platform.OS === 'android'
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.UNSAFE_getByType('NativePicker').props;
}

it("opens on the given date in the phone's zone", () => {
  const { value } = renderPicker('date', '2027-03-10');

  expect(value).toEqual(new Date(2027, 2, 10, 12));
});

it('opens on the given wall-clock time', () => {
  const { value } = renderPicker('time', '02:30');

  expect([value.getHours(), value.getMinutes()]).toEqual([2, 30]);
});

it.each([
  { mode: 'date', value: '2027-03-10', expected: '2028-01-09' },
  { mode: 'time', value: '07:00', expected: '17:05' },
])('reports a picked $mode as $expected', ({ mode, value, expected }) => {
  const { onValueChange } = renderPicker(mode, value);

  onValueChange({}, new Date(2028, 0, 9, 17, 5));

  expect(onChange).toHaveBeenCalledWith(expected);
});

if (Platform.OS === 'android') {
  it('closes without a change when the dialog is dismissed', () => {
    renderPicker('time', '07:00').onDismiss();

    expect(onClose).toHaveBeenCalledTimes(1);
    expect(onChange).not.toHaveBeenCalled();
  });

  it('does not reset the dialog when its props change', () => {
    renderPicker('time', '07:00');

    screen.rerender(
      <DateTimePicker
        mode="time"
        value="07:01"
        onChange={jest.fn()}
        onClose={jest.fn()}
      />,
    );

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
}

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import { setTimeZone } from '@/testing/time';
import { TimePicker } from './TimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the props that the platform's picker receives. */
function openPicker(value: string, onChange = jest.fn()) {
  render(
    <TimePicker
      label="Time"
      value={value}
      is24HourClock
      onChange={onChange}
      renderButton={(openDialog) => <Text onPress={openDialog}>Open</Text>}
    />,
  );
  if (Platform.OS === 'ios') return DateTimePicker.mock.lastCall[0];
  fireEvent.press(screen.getByText('Open'));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

describe('TimePicker', () => {
  beforeEach(() => setTimeZone('America/New_York'));

  it('shows its value regardless of the time zone', () => {
    expect(openPicker('18:30')).toMatchObject({
      mode: 'time',
      timeZoneName: 'UTC',
      value: new Date('2000-01-01T18:30Z'),
    });
  });

  it('reports the selected time as HH:mm', () => {
    const onChange = jest.fn();

    openPicker('18:30', onChange).onValueChange({}, new Date('2000-01-01T07:05Z'));

    expect(onChange).toHaveBeenCalledWith('07:05');
  });
});

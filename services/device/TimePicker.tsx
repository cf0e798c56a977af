import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { createTimeOfDay } from '@/domain/calendar/timeOfDay';
import type { TimeOfDay } from '@/types/calendar';
import { logError } from './logError';

export interface TimePickerProps {
  /** For screen readers. */
  label: string;
  value: TimeOfDay;
  is24HourClock: boolean;
  onChange: (time: TimeOfDay) => void;
  /** Renders the button that opens the picker, on a platform whose picker is a dialog. */
  renderButton: (openDialog: () => void) => ReactNode;
}

/** The compact time control on iOS, and a button that opens the clock dialog on Android. */
export function TimePicker({
  label,
  value,
  is24HourClock,
  onChange,
  renderButton,
}: TimePickerProps): ReactNode {
  const pickerProps = {
    mode: 'time',
    // UTC has no DST transition, so every time of day exists.
    timeZoneName: 'UTC',
    value: new Date(`2000-01-01T${value}:00Z`),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(createTimeOfDay(date.getUTCHours(), date.getUTCMinutes())),
  } as const;

  if (Platform.OS === 'android') {
    // The library's component would reopen the dialog each time `onChange` changes.
    return renderButton(() =>
      DateTimePickerAndroid.open({ ...pickerProps, is24Hour: is24HourClock, onError: logError }),
    );
  }
  return <DateTimePicker {...pickerProps} display="compact" accessibilityLabel={label} />;
}

import type { ReactNode } from 'react';
import type { TimePickerProps } from '@/services/device/TimePicker';

export function FakeTimePicker(_props: TimePickerProps): ReactNode {
  return null;
}

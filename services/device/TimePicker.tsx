import type { ReactNode } from 'react';
import type { TimeOfDay } from '@/types/calendar';

export interface TimePickerProps {
  value: TimeOfDay;
}

export function TimePicker(_props: TimePickerProps): ReactNode {
  return null;
}

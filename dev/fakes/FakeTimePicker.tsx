import type { TimePickerProps } from '@/services/device/TimePicker';
import { useState, type ReactNode } from 'react';
import { FakeTimeDialog } from './FakeTimeDialog';

/** Stands in for Android's picker: a button that opens a dialog. */
export function FakeTimePicker({ label, value, onChange, renderButton }: TimePickerProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {renderButton(() => setIsOpen(true))}
      {isOpen && (
        <FakeTimeDialog label={label} value={value} onChange={onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

import { useState, type ReactNode } from 'react';
import type { TimePickerProps } from '@/services/device/TimePicker';
import type { FakeTimeDialogProps } from './FakeTimeDialog';

function renderDialog(props: FakeTimeDialogProps): ReactNode {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Store tests use this fake without React Native.
  const { FakeTimeDialog } = require('./FakeTimeDialog');
  return <FakeTimeDialog {...props} />;
}

/** Stands in for Android's picker: a button that opens a dialog. */
export function FakeTimePicker({ label, value, onChange, renderButton }: TimePickerProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {renderButton(() => setIsOpen(true))}
      {isOpen && renderDialog({ label, value, onChange, onClose: () => setIsOpen(false) })}
    </>
  );
}

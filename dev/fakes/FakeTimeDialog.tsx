import { NameSheet } from '@/components/forms/NameSheet';
import { createLineSchema } from '@/domain/formSchemas';
import type { TimePickerProps } from '@/services/device/TimePicker';
import type { ReactNode } from 'react';

const timeSchema = createLineSchema('HH:mm'.length).matches(
  /^([01]\d|2[0-3]):[0-5]\d$/,
  'Use a time such as 18:30.',
);

interface FakeTimeDialogProps extends Pick<TimePickerProps, 'label' | 'value' | 'onChange'> {
  onClose: () => void;
}

/** Asks for the time as text. */
export function FakeTimeDialog({ label, value, onChange, onClose }: FakeTimeDialogProps): ReactNode {
  async function submitTime(time: string): Promise<boolean> {
    onChange(time);
    return true;
  }

  return (
    <NameSheet
      title={label}
      fieldLabel="Time"
      submitLabel="Set time"
      nameSchema={timeSchema}
      initialName={value}
      onSubmit={submitTime}
      onClose={onClose}
    />
  );
}

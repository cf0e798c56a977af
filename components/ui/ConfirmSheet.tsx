import type { ReactNode } from 'react';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: 'danger' | 'primary';
  /** The sheet closes when this has finished. */
  onConfirm: () => unknown;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  variant = 'danger',
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactNode {
  async function confirmAndClose(): Promise<void> {
    await onConfirm();
    onClose();
  }

  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button label={confirmLabel} variant={variant} onPress={confirmAndClose} />
          <Button label={cancelLabel} variant="text" onPress={onClose} />
        </>
      }
    >
      <Text color="textMuted">{message}</Text>
    </BottomSheet>
  );
}

import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

interface DiscardChangesSheetProps {
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardChangesSheet({ onDiscard, onClose }: DiscardChangesSheetProps): ReactNode {
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="What you’ve entered here isn’t saved yet."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}

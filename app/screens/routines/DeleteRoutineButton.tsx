import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { isSaved } from '@/store/isSaved';
import { useDeleteRoutineMutation } from '@/store/routines/routineEndpoints';

interface DeleteRoutineButtonProps {
  routineId: string;
  onDeleted: () => void;
}

export function DeleteRoutineButton({ routineId, onDeleted }: DeleteRoutineButtonProps): ReactNode {
  const [deleteRoutine] = useDeleteRoutineMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion(): Promise<void> {
    if (await isSaved(deleteRoutine(routineId))) onDeleted();
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label="Delete routine"
        color="danger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Delete this routine?"
          message="It comes off your plan and its reminders stop. You keep its past checklists and your points."
          confirmLabel="Delete routine"
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { MenuSheet, type MenuItem } from '@/components/ui/MenuSheet';
import { useShowToast } from '@/context/ToastContext';
import { getOccurrenceContent, isOccurrenceDone } from '@/domain/routines/occurrences';
import { isSaved } from '@/store/isSaved';
import { useDeleteOccurrenceMutation, useRestoreOccurrenceMutation } from '@/store/plan/planEndpoints';
import type { Occurrence } from '@/types/plan';

interface OccurrenceMenuProps {
  occurrence: Occurrence;
  onMove: () => void;
  onClose: () => void;
}

export function OccurrenceMenu({ occurrence, onMove, onClose }: OccurrenceMenuProps): ReactNode {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const [deleteOccurrence] = useDeleteOccurrenceMutation();
  const [restoreOccurrence] = useRestoreOccurrenceMutation();
  const { kind, routine, checklist, isRepeat } = occurrence;
  // A finished run belongs to the date on which it was done.
  const isMovable = kind === 'checklist' || !isOccurrenceDone(occurrence);

  async function deleteWithUndo(): Promise<void> {
    if (!(await isSaved(deleteOccurrence(occurrence)))) return;
    showToast({
      message: isRepeat ? 'Skipped this time' : 'Removed from your plan',
      action: { label: 'Undo', onPress: () => void restoreOccurrence(occurrence) },
    });
  }

  const items: MenuItem[] = [];
  if (checklist) {
    items.push({
      label: 'Open checklist',
      icon: 'format-list-checks',
      tone: 'success',
      onPress: () => navigation.navigate('Checklist', { checklistId: checklist.id }),
    });
  }
  if (isMovable) {
    items.push(
      { label: 'Change day or note', icon: 'calendar-edit', onPress: onMove },
      {
        label: isRepeat ? 'Skip this time' : 'Remove from plan',
        caption: isRepeat ? 'Other days stay as they are' : `You keep the ${kind}`,
        icon: isRepeat ? 'debug-step-over' : 'calendar-remove-outline',
        tone: 'warning',
        onPress: () => void deleteWithUndo(),
      },
    );
  }
  if (routine) {
    items.push({
      label: 'Edit routine',
      icon: 'pencil-outline',
      tone: 'accent',
      onPress: () => navigation.navigate('RoutineEditor', { routineId: routine.id }),
    });
  }

  return <MenuSheet title={getOccurrenceContent(occurrence).title} items={items} onClose={onClose} />;
}

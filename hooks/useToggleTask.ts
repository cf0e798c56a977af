import { useCallback } from 'react';
import { useServices } from '@/context/ServicesContext';
import { useShowToast } from '@/context/ToastContext';
import { formatFullDate } from '@/domain/calendar/describeDate';
import { setTaskDone } from '@/store/checklists/optimisticUpdates';
import { useRestoreCompletionMutation } from '@/store/checklists/taskEndpoints';
import type { Task } from '@/types/checklist';
import { useAppDispatch } from './useStore';

/**
 * Returns a stable function that ticks or unticks a task. Unticking a task done before today offers
 * Undo, because ticking it again would not restore that streak day.
 */
export function useToggleTask(): (task: Task) => Promise<void> {
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const [restoreCompletion] = useRestoreCompletionMutation();

  return useCallback(
    async (task) => {
      if (!task.done) haptics.playLightImpact();
      const { data: completionTime } = await dispatch(setTaskDone(task, !task.done));
      if (completionTime) {
        const completion = { checklistId: task.checklistId, taskId: task.id, completionTime };
        showToast({
          message: `Unticked a task from ${formatFullDate(completionTime.date)}`,
          action: { label: 'Undo', onPress: () => void restoreCompletion(completion) },
        });
      }
    },
    [dispatch, haptics, restoreCompletion, showToast],
  );
}

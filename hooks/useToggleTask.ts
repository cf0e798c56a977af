import { useCallback } from 'react';
import { useServices } from '@/context/ServicesContext';
import { setTaskDone } from '@/store/checklists/optimisticUpdates';
import type { Task } from '@/types/checklist';
import { useAppDispatch } from './useStore';

/** Returns a stable function that ticks or unticks a task, and resolves to whether that was stored. */
export function useToggleTask(): (task: Task) => Promise<boolean> {
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  return useCallback(
    (task) => {
      if (!task.done) haptics.playLightImpact();
      return dispatch(setTaskDone(task, !task.done));
    },
    [dispatch, haptics],
  );
}

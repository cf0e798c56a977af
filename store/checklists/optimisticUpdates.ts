import { moveItem } from '@/domain/checklists/moveItem';
import { selectToday } from '@/store/clock';
import { isSaved } from '@/store/isSaved';
import type { AppThunk } from '@/store/types';
import type { Task } from '@/types/checklist';
import { checklistApi } from './checklistEndpoints';
import { taskApi } from './taskEndpoints';

interface OptimisticUpdate {
  checklistId: string;
  updateTasks: (tasks: Task[]) => Task[];
  mutation: AppThunk<{ error?: unknown }>;
}

/** Updates the cached tasks at once, and reverts them when `mutation` fails. Resolves to its success. */
function applyOptimisticUpdate({ checklistId, updateTasks, mutation }: OptimisticUpdate): AppThunk<boolean> {
  return async (dispatch, getState) => {
    const { updateQueryData } = checklistApi.util;
    const patches = [
      updateQueryData('getChecklist', checklistId, (checklist) => {
        if (checklist) checklist.tasks = updateTasks(checklist.tasks);
      }),
      updateQueryData('getTodayChecklists', selectToday(getState()), ({ checklists }) => {
        const checklist = checklists.find(({ id }) => id === checklistId);
        if (checklist) checklist.tasks = updateTasks(checklist.tasks);
      }),
    ].map((update) => dispatch(update));

    const wasSaved = await isSaved(dispatch(mutation));
    if (!wasSaved) patches.forEach((patch) => patch.undo());
    return wasSaved;
  };
}

export function setTaskDone({ id: taskId, checklistId }: Task, isDone: boolean): AppThunk<boolean> {
  const changes = { done: isDone, doneAt: isDone ? Date.now() : null };
  return applyOptimisticUpdate({
    checklistId,
    updateTasks: (tasks) => tasks.map((task) => (task.id === taskId ? { ...task, ...changes } : task)),
    mutation: taskApi.endpoints.setTaskDone.initiate({ checklistId, taskId, isDone }),
  });
}

export function moveTask(
  { id: taskId, checklistId }: Task,
  fromIndex: number,
  toIndex: number,
): AppThunk<boolean> {
  return applyOptimisticUpdate({
    checklistId,
    updateTasks: (tasks) => moveItem(tasks, fromIndex, toIndex),
    mutation: taskApi.endpoints.moveTask.initiate({ checklistId, taskId, toIndex }),
  });
}

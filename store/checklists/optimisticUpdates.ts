import { moveItem } from '@/domain/checklists/moveItem';
import { selectToday } from '@/store/clock';
import type { AppThunk } from '@/store/types';
import type { LogicalTime } from '@/types/calendar';
import type { ChecklistWithTasks, Task } from '@/types/checklist';
import { checklistApi } from './checklistEndpoints';
import { taskApi } from './taskEndpoints';

type Mutation<Value> = AppThunk<{ data?: Value; error?: unknown }>;

interface OptimisticUpdate<Value> {
  checklistId: string;
  /** Mutates an Immer draft. Tasks that it leaves alone keep their identity, so their rows do not render. */
  updateDraft: (checklist: ChecklistWithTasks) => void;
  mutation: Mutation<Value>;
}

/** Updates the cached tasks at once, and reverts them when `mutation` fails. Resolves to its result. */
function applyOptimisticUpdate<Value>({
  checklistId,
  updateDraft,
  mutation,
}: OptimisticUpdate<Value>): Mutation<Value> {
  return async (dispatch, getState) => {
    const { updateQueryData } = checklistApi.util;
    const patches = [
      updateQueryData('getChecklist', checklistId, (checklist) => {
        if (checklist) updateDraft(checklist);
      }),
      updateQueryData('getTodayChecklists', selectToday(getState()), ({ checklists }) => {
        const checklist = checklists.find(({ id }) => id === checklistId);
        if (checklist) updateDraft(checklist);
      }),
    ].map((update) => dispatch(update));

    const result = await dispatch(mutation);
    if (result.error) patches.forEach((patch) => patch.undo());
    return result;
  };
}

export function setTaskDone(
  { id: taskId, checklistId }: Task,
  isDone: boolean,
): Mutation<LogicalTime | null> {
  const changes = { done: isDone, doneAt: isDone ? Date.now() : null };
  return applyOptimisticUpdate({
    checklistId,
    updateDraft({ tasks }) {
      const task = tasks.find(({ id }) => id === taskId);
      if (task) Object.assign(task, changes);
    },
    mutation: taskApi.endpoints.setTaskDone.initiate({ checklistId, taskId, isDone }),
  });
}

export function moveTask(
  { id: taskId, checklistId }: Task,
  fromIndex: number,
  toIndex: number,
): Mutation<void> {
  return applyOptimisticUpdate({
    checklistId,
    updateDraft(checklist) {
      checklist.tasks = moveItem(checklist.tasks, fromIndex, toIndex);
    },
    mutation: taskApi.endpoints.moveTask.initiate({ checklistId, taskId, toIndex }),
  });
}

import * as tasks from '@/storage/tasks';
import { createQueryFn } from '@/store/createQueryFn';
import { databaseApi } from '@/store/databaseApi';
import type { LogicalTime } from '@/types/calendar';
import type { Task, TaskContent } from '@/types/checklist';

interface TaskKey {
  checklistId: string;
  taskId: string;
}

/**
 * Any change to a task can complete or reopen its checklist, which changes the score. Queries refetch in
 * the order of these tags, and the score is first because no optimistic update covers it.
 */
function getInvalidatedTags(_result: unknown, _error: unknown, { checklistId }: { checklistId: string }) {
  return ['Score', { type: 'Checklist', id: checklistId }, 'ChecklistList'] as const;
}

export const taskApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    setTaskDone: build.mutation<LogicalTime | null, TaskKey & { isDone: boolean }>({
      queryFn: createQueryFn(tasks.setTaskDone),
      invalidatesTags: getInvalidatedTags,
    }),
    restoreCompletion: build.mutation<void, TaskKey & { completionTime: LogicalTime }>({
      queryFn: createQueryFn(tasks.restoreCompletion),
      invalidatesTags: getInvalidatedTags,
    }),
    moveTask: build.mutation<void, TaskKey & { toIndex: number }>({
      queryFn: createQueryFn(tasks.moveTask),
      invalidatesTags: getInvalidatedTags,
    }),
    addTask: build.mutation<void, { checklistId: string; content: TaskContent }>({
      queryFn: createQueryFn(tasks.addTask),
      invalidatesTags: getInvalidatedTags,
    }),
    updateTask: build.mutation<void, TaskKey & { content: TaskContent }>({
      queryFn: createQueryFn(tasks.updateTask),
      invalidatesTags: getInvalidatedTags,
    }),
    deleteTask: build.mutation<Task, TaskKey>({
      queryFn: createQueryFn(tasks.deleteTask),
      invalidatesTags: getInvalidatedTags,
    }),
    restoreTask: build.mutation<void, Task>({
      queryFn: createQueryFn(tasks.restoreTask),
      invalidatesTags: getInvalidatedTags,
    }),
  }),
});

export const {
  useAddTaskMutation,
  useUpdateTaskMutation,
  useDeleteTaskMutation,
  useRestoreTaskMutation,
  useRestoreCompletionMutation,
} = taskApi;

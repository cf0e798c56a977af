import type { ReactNode } from 'react';
import { TaskSheet } from '@/components/tasks/TaskSheet';
import { useShowToast } from '@/context/ToastContext';
import {
  useDeleteTaskMutation,
  useRestoreTaskMutation,
  useUpdateTaskMutation,
} from '@/store/checklists/taskEndpoints';
import { isSaved } from '@/store/isSaved';
import type { Task } from '@/types/checklist';

export function EditTaskSheet({ task, onClose }: { task: Task; onClose: () => void }): ReactNode {
  const showToast = useShowToast();
  const [updateTask] = useUpdateTaskMutation();
  const [deleteTask] = useDeleteTaskMutation();
  const [restoreTask] = useRestoreTaskMutation();
  const taskKey = { checklistId: task.checklistId, taskId: task.id };

  async function deleteWithUndo(): Promise<void> {
    const { data: deletedTask } = await deleteTask(taskKey);
    if (!deletedTask) return;
    onClose();
    showToast({
      message: 'Task deleted',
      action: { label: 'Undo', onPress: () => void restoreTask(deletedTask) },
    });
  }

  return (
    <TaskSheet
      task={task}
      onSubmit={(content) => isSaved(updateTask({ ...taskKey, content }))}
      onDelete={deleteWithUndo}
      onClose={onClose}
    />
  );
}

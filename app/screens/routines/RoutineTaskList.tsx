import { useFormikContext } from 'formik';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { TaskSheet } from '@/components/tasks/TaskSheet';
import { AddRow } from '@/components/ui/AddRow';
import { ReorderableList } from '@/components/ui/ReorderableList';
import { useShowToast } from '@/context/ToastContext';
import { moveItem } from '@/domain/checklists/moveItem';
import type { TaskContent } from '@/types/checklist';
import { createFormTask, type FormTask, type RoutineFormValues } from './routineFormValues';
import { RoutineTaskRow } from './RoutineTaskRow';

/** Edits the tasks of the routine form. It is the screen's scroller, so the other fields are its `header`. */
export function RoutineTaskList({ header }: { header: ReactElement }): ReactNode {
  const showToast = useShowToast();
  const { values, setValues } = useFormikContext<RoutineFormValues>();
  const [editedTask, setEditedTask] = useState<FormTask | null>(null);
  const [isAdding, setIsAdding] = useState(false);

  const updateTasks = useCallback(
    (update: (tasks: FormTask[]) => FormTask[]) =>
      void setValues((current) => ({ ...current, tasks: update(current.tasks) })),
    [setValues],
  );
  const renderTask = useCallback(
    (task: FormTask) => <RoutineTaskRow task={task} onPress={() => setEditedTask(task)} />,
    [],
  );
  const moveTask = useCallback(
    (_task: FormTask, fromIndex: number, toIndex: number) =>
      updateTasks((tasks) => moveItem(tasks, fromIndex, toIndex)),
    [updateTasks],
  );

  async function addTask(content: TaskContent): Promise<boolean> {
    updateTasks((tasks) => [...tasks, createFormTask(content)]);
    return true;
  }

  async function replaceTask(replacement: FormTask): Promise<boolean> {
    updateTasks((tasks) => tasks.map((task) => (task.id === replacement.id ? replacement : task)));
    return true;
  }

  function deleteWithUndo(task: FormTask): void {
    const index = values.tasks.findIndex(({ id }) => id === task.id);
    const restoreTask = () => updateTasks((tasks) => [...tasks.slice(0, index), task, ...tasks.slice(index)]);
    updateTasks((tasks) => tasks.filter(({ id }) => id !== task.id));
    setEditedTask(null);
    showToast({ message: 'Task deleted', action: { label: 'Undo', onPress: restoreTask } });
  }

  return (
    <>
      <ReorderableList
        items={values.tasks}
        renderRow={renderTask}
        onMove={moveTask}
        header={header}
        lastRow={<AddRow label="Add a task" onPress={() => setIsAdding(true)} />}
      />
      {isAdding && <TaskSheet onSubmit={addTask} onClose={() => setIsAdding(false)} />}
      {editedTask && (
        <TaskSheet
          task={editedTask}
          onSubmit={(content) => replaceTask({ ...content, id: editedTask.id })}
          onDelete={() => deleteWithUndo(editedTask)}
          onClose={() => setEditedTask(null)}
        />
      )}
    </>
  );
}

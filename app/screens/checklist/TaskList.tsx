import { useCallback, useState, type ReactNode } from 'react';
import { SaveAsRoutineButton } from '@/components/checklists/SaveAsRoutineButton';
import { TaskRow } from '@/components/tasks/TaskRow';
import { TaskSheet } from '@/components/tasks/TaskSheet';
import { AddRow } from '@/components/ui/AddRow';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ReorderableList } from '@/components/ui/ReorderableList';
import { useAppDispatch } from '@/hooks/useStore';
import { useToggleTask } from '@/hooks/useToggleTask';
import { moveTask } from '@/store/checklists/optimisticUpdates';
import { useAddTaskMutation } from '@/store/checklists/taskEndpoints';
import { isSaved } from '@/store/isSaved';
import type { ChecklistWithTasks, Task } from '@/types/checklist';
import { ChecklistHero } from './ChecklistHero';
import { EditTaskSheet } from './EditTaskSheet';
import { ShareAssignedButton } from './ShareAssignedButton';

export function TaskList({ checklist }: { checklist: ChecklistWithTasks }): ReactNode {
  const dispatch = useAppDispatch();
  const toggleTask = useToggleTask();
  const [addTask] = useAddTaskMutation();
  const [editedTask, setEditedTask] = useState<Task | null>(null);
  const [isAdding, setIsAdding] = useState(false);

  const renderTask = useCallback(
    (task: Task) => <TaskRow task={task} onToggle={toggleTask} onEdit={setEditedTask} />,
    [toggleTask],
  );
  const handleMove = useCallback(
    (task: Task, fromIndex: number, toIndex: number) => void dispatch(moveTask(task, fromIndex, toIndex)),
    [dispatch],
  );

  return (
    <>
      <ReorderableList
        items={checklist.tasks}
        renderRow={renderTask}
        onMove={handleMove}
        header={<ChecklistHero checklist={checklist} />}
        lastRow={<AddRow label="Add a task" onPress={() => setIsAdding(true)} />}
        footer={
          checklist.tasks.length === 0 ? (
            <EmptyState
              illustration="checklist"
              title="Start with one small thing"
              message="Add a task you could finish in a few minutes."
            />
          ) : (
            <ButtonRow>
              <ShareAssignedButton checklist={checklist} />
              <SaveAsRoutineButton checklist={checklist} variant="secondary" isCompact />
            </ButtonRow>
          )
        }
      />
      {isAdding && (
        <TaskSheet
          onSubmit={(content) => isSaved(addTask({ checklistId: checklist.id, content }))}
          onClose={() => setIsAdding(false)}
        />
      )}
      {editedTask && <EditTaskSheet task={editedTask} onClose={() => setEditedTask(null)} />}
    </>
  );
}

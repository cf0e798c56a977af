import { useEffect, useState, type ReactNode } from 'react';
import { ChecklistLoader } from '@/components/checklists/ChecklistLoader';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useServices } from '@/context/ServicesContext';
import { getFocusTasks } from '@/domain/checklists/today';
import { useAppDispatch } from '@/hooks/useStore';
import { useGetChecklistQuery } from '@/store/checklists/checklistEndpoints';
import { moveTask } from '@/store/checklists/optimisticUpdates';
import type { Task } from '@/types/checklist';
import type { StackScreenProps } from '@/types/navigation';
import { FocusHeader } from './FocusHeader';
import { FocusTask } from './FocusTask';
import { useCompleteTask } from './useCompleteTask';

export function FocusScreen({ navigation, route }: StackScreenProps<'Focus'>): ReactNode {
  const { checklistId } = route.params;
  const { wakeLock } = useServices();
  const dispatch = useAppDispatch();
  const completeTask = useCompleteTask();
  const [postponedTaskIds, setPostponedTaskIds] = useState<string[]>([]);
  const completedAt = useGetChecklistQuery(checklistId).currentData?.completedAt;

  useEffect(() => wakeLock.acquireWakeLock(), [wakeLock]);
  useEffect(() => {
    if (completedAt) navigation.replace('Summary', { checklistId });
  }, [navigation, checklistId, completedAt]);

  function postponeTask(task: Task, tasks: Task[]): void {
    setPostponedTaskIds([...postponedTaskIds, task.id]);
    void dispatch(moveTask(task, tasks.indexOf(task), tasks.length - 1));
  }

  /** A postponed task comes after all others, even after those assigned to someone else. */
  function sortByPostponement(tasks: Task[]): Task[] {
    return tasks.sort(
      (first, second) => postponedTaskIds.lastIndexOf(first.id) - postponedTaskIds.lastIndexOf(second.id),
    );
  }

  return (
    <ChecklistLoader checklistId={checklistId} isOnNavy>
      {(checklist) => {
        const { tasks } = checklist;
        const [task, nextTask] = sortByPostponement(getFocusTasks(tasks));
        return (
          <ScreenFrame variant="navy" header={<FocusHeader checklist={checklist} />}>
            {task && (
              <FocusTask
                key={task.id}
                task={task}
                nextTask={nextTask}
                onDone={() => completeTask(task)}
                onPostpone={() => postponeTask(task, tasks)}
              />
            )}
          </ScreenFrame>
        );
      }}
    </ChecklistLoader>
  );
}

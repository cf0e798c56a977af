import { useEffect, type ReactNode } from 'react';
import { ChecklistLoader } from '@/components/checklists/ChecklistLoader';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useServices } from '@/context/ServicesContext';
import { getOpenTasks } from '@/domain/checklists/progress';
import { useAppDispatch } from '@/hooks/useStore';
import { useGetChecklistQuery } from '@/store/checklists/checklistEndpoints';
import { moveTask } from '@/store/checklists/optimisticUpdates';
import type { StackScreenProps } from '@/types/navigation';
import { FocusHeader } from './FocusHeader';
import { FocusTask } from './FocusTask';

export function FocusScreen({ navigation, route }: StackScreenProps<'Focus'>): ReactNode {
  const { checklistId } = route.params;
  const { wakeLock } = useServices();
  const dispatch = useAppDispatch();
  const completedAt = useGetChecklistQuery(checklistId).currentData?.completedAt;

  useEffect(() => wakeLock.acquireWakeLock(), [wakeLock]);
  useEffect(() => {
    if (completedAt) navigation.replace('Summary', { checklistId });
  }, [navigation, checklistId, completedAt]);

  return (
    <ChecklistLoader checklistId={checklistId} isOnNavy>
      {(checklist) => {
        const { tasks } = checklist;
        const [task, nextTask] = getOpenTasks(tasks);
        return (
          <ScreenFrame variant="navy" header={<FocusHeader checklist={checklist} />}>
            {task && (
              <FocusTask
                key={task.id}
                task={task}
                nextTask={nextTask}
                onPostpone={() => void dispatch(moveTask(task, tasks.indexOf(task), tasks.length - 1))}
              />
            )}
          </ScreenFrame>
        );
      }}
    </ChecklistLoader>
  );
}

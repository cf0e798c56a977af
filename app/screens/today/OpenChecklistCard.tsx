import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ChecklistRow } from '@/components/checklists/ChecklistRow';
import { TaskRow } from '@/components/tasks/TaskRow';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { getOpenTasks } from '@/domain/checklists/progress';
import { getVisibleTasks } from '@/domain/checklists/today';
import { formatCount } from '@/domain/text';
import type { ChecklistWithTasks, Task } from '@/types/checklist';

interface OpenChecklistCardProps {
  checklist: ChecklistWithTasks;
  toggledTaskIds: ReadonlySet<string>;
  onToggleTask: (task: Task) => void;
}

export function OpenChecklistCard({
  checklist,
  toggledTaskIds,
  onToggleTask,
}: OpenChecklistCardProps): ReactNode {
  const navigation = useNavigation();
  const visibleTasks = getVisibleTasks(checklist.tasks, toggledTaskIds);
  const hiddenTaskCount = getOpenTasks(checklist.tasks).length - getOpenTasks(visibleTasks).length;

  return (
    <ListCard>
      <ChecklistRow checklist={checklist} />
      {visibleTasks.map((task) => (
        <TaskRow key={task.id} task={task} onToggle={onToggleTask} />
      ))}
      {hiddenTaskCount > 0 && (
        <Button
          label={formatCount(hiddenTaskCount, 'more task')}
          variant="text"
          isCompact
          onPress={() => navigation.navigate('Checklist', { checklistId: checklist.id })}
        />
      )}
    </ListCard>
  );
}

import type { ReactNode } from 'react';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import type { Task } from '@/types/checklist';

interface ChecklistRingProps {
  tasks: Pick<Task, 'done'>[];
  isOnNavy?: boolean;
}

export function ChecklistRing({ tasks, isOnNavy }: ChecklistRingProps): ReactNode {
  if (tasks.length === 0) return null;
  const doneCount = tasks.filter((task) => task.done).length;
  return (
    <ProgressRing
      fraction={doneCount / tasks.length}
      label={`${doneCount} of ${tasks.length} done`}
      size={isOnNavy ? 58 : 48}
      strokeWidth={isOnNavy ? 6 : 4}
      trackColor={isOnNavy ? 'headerTrack' : 'border'}
    >
      <Text variant="badge" color={isOnNavy ? 'onHeader' : 'text'} maxFontSizeMultiplier={1}>
        {doneCount}/{tasks.length}
      </Text>
    </ProgressRing>
  );
}

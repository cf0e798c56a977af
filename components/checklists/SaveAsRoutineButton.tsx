import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { getTaskContent } from '@/domain/checklists/taskContent';
import type { ChecklistWithTasks } from '@/types/checklist';

interface SaveAsRoutineButtonProps extends Pick<ButtonProps, 'variant' | 'isCompact'> {
  checklist: ChecklistWithTasks;
}

export function SaveAsRoutineButton({ checklist, ...buttonProps }: SaveAsRoutineButtonProps): ReactNode {
  const navigation = useNavigation();
  const draft = { name: checklist.title, tasks: checklist.tasks.map(getTaskContent) };
  return (
    <Button
      {...buttonProps}
      label="Save as routine"
      icon="repeat"
      onPress={() => navigation.navigate('RoutineEditor', { draft })}
    />
  );
}

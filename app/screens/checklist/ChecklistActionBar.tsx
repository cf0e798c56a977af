import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { CompletionCard } from '@/components/checklists/CompletionCard';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { areAllTasksDone } from '@/domain/checklists/progress';
import type { ChecklistWithTasks } from '@/types/checklist';

export function ChecklistActionBar({ checklist }: { checklist: ChecklistWithTasks }): ReactNode {
  const navigation = useNavigation();
  if (checklist.tasks.length === 0) return null;
  return (
    <ActionBar>
      {areAllTasksDone(checklist.tasks) ? (
        <CompletionCard checklist={checklist} />
      ) : (
        <Button
          label="One task at a time"
          icon="play"
          onPress={() => navigation.navigate('Focus', { checklistId: checklist.id })}
        />
      )}
    </ActionBar>
  );
}

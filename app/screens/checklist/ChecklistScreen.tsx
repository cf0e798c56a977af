import type { ReactNode } from 'react';
import { ChecklistLoader } from '@/components/checklists/ChecklistLoader';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StackHeader } from '@/components/ui/StackHeader';
import type { StackScreenProps } from '@/types/navigation';
import { ChecklistActionBar } from './ChecklistActionBar';
import { ChecklistMenu } from './ChecklistMenu';
import { TaskList } from './TaskList';

export function ChecklistScreen({ route }: StackScreenProps<'Checklist'>): ReactNode {
  const { checklistId } = route.params;
  return (
    // The key closes any open sheet when navigation reuses this screen for another checklist.
    <ChecklistLoader key={checklistId} checklistId={checklistId}>
      {(checklist) => (
        <ScreenFrame
          variant="hero"
          header={<StackHeader isOnNavy actions={<ChecklistMenu checklist={checklist} />} />}
          footer={<ChecklistActionBar checklist={checklist} />}
        >
          <TaskList checklist={checklist} />
        </ScreenFrame>
      )}
    </ChecklistLoader>
  );
}

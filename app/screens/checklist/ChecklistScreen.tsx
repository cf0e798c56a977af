import type { ReactNode } from 'react';
import { ChecklistLoader } from '@/components/checklists/ChecklistLoader';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StackHeader } from '@/components/ui/StackHeader';
import type { StackScreenProps } from '@/types/navigation';
import { ChecklistActionBar } from './ChecklistActionBar';
import { ChecklistMenu } from './ChecklistMenu';
import { TaskList } from './TaskList';

export function ChecklistScreen({ route }: StackScreenProps<'Checklist'>): ReactNode {
  return (
    <ChecklistLoader checklistId={route.params.checklistId}>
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

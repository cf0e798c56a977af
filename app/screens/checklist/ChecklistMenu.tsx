import type { ReactNode } from 'react';
import { ChecklistNameSheet } from '@/components/checklists/ChecklistNameSheet';
import { RecordMenu } from '@/components/ui/RecordMenu';
import {
  useDeleteChecklistMutation,
  useRenameChecklistMutation,
} from '@/store/checklists/checklistEndpoints';
import { isSaved } from '@/store/isSaved';
import type { Checklist } from '@/types/checklist';

export function ChecklistMenu({ checklist }: { checklist: Checklist }): ReactNode {
  const [renameChecklist] = useRenameChecklistMutation();
  const [deleteChecklist] = useDeleteChecklistMutation();

  return (
    <RecordMenu
      recordType="checklist"
      title={checklist.title}
      iconColor="onHeader"
      deletionMessage="Its tasks are removed. You keep the points and streak days you earned."
      onDelete={() => isSaved(deleteChecklist(checklist.id))}
      renderRenameSheet={(onClose) => (
        <ChecklistNameSheet
          initialName={checklist.title}
          onSubmit={(title) => isSaved(renameChecklist({ checklistId: checklist.id, title }))}
          onClose={onClose}
        />
      )}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ChecklistNameSheet } from '@/components/checklists/ChecklistNameSheet';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { MenuSheet } from '@/components/ui/MenuSheet';
import {
  useDeleteChecklistMutation,
  useRenameChecklistMutation,
} from '@/store/checklists/checklistEndpoints';
import { isSaved } from '@/store/isSaved';
import type { Checklist } from '@/types/checklist';

export function ChecklistMenu({ checklist }: { checklist: Checklist }): ReactNode {
  const navigation = useNavigation();
  const [renameChecklist] = useRenameChecklistMutation();
  const [deleteChecklist] = useDeleteChecklistMutation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  async function deleteAndGoBack(): Promise<void> {
    if (await isSaved(deleteChecklist(checklist.id))) navigation.goBack();
  }

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label="Checklist options"
        color="onHeader"
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title={checklist.title}
          items={[
            { label: 'Rename', icon: 'pencil-outline', onPress: () => setOpenSheet('rename') },
            {
              label: 'Delete checklist',
              icon: 'trash-can-outline',
              tone: 'danger',
              onPress: () => setOpenSheet('delete'),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'rename' && (
        <ChecklistNameSheet
          initialName={checklist.title}
          onSubmit={(title) => isSaved(renameChecklist({ checklistId: checklist.id, title }))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title="Delete this checklist?"
          message="Its tasks are removed. You keep the points and streak days you earned."
          confirmLabel="Delete checklist"
          onConfirm={deleteAndGoBack}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

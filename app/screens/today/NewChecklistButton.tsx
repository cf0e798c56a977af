import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ChecklistNameSheet } from '@/components/checklists/ChecklistNameSheet';
import { Button } from '@/components/ui/Button';
import { useCreateChecklistMutation } from '@/store/checklists/checklistEndpoints';

export function NewChecklistButton(): ReactNode {
  const navigation = useNavigation();
  const [createChecklist] = useCreateChecklistMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function createAndOpenChecklist(title: string): Promise<boolean> {
    const { data: checklistId } = await createChecklist({ source: 'manual', title, tasks: [] });
    if (checklistId) navigation.navigate('Checklist', { checklistId });
    return checklistId !== undefined;
  }

  return (
    <>
      <Button label="New checklist" icon="plus" variant="text" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <ChecklistNameSheet onSubmit={createAndOpenChecklist} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

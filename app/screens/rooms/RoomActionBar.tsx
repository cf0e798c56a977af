import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useOpenScanForm } from '@/hooks/useOpenScanForm';
import { useToday } from '@/hooks/useToday';
import { useCreateChecklistMutation } from '@/store/checklists/checklistEndpoints';
import type { ChecklistWithTasks, TaskContent } from '@/types/checklist';
import type { Room } from '@/types/scan';

interface RoomActionBarProps {
  room: Room;
  lastChecklist: ChecklistWithTasks | undefined;
}

export function RoomActionBar({ room, lastChecklist }: RoomActionBarProps): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const openScanForm = useOpenScanForm();
  const [createChecklist] = useCreateChecklistMutation();

  async function createCopy(tasks: TaskContent[]): Promise<string | undefined> {
    const { data } = await createChecklist({ source: 'manual', roomId: room.id, title: room.name, tasks });
    return data;
  }

  async function repeatChecklist({ id, source, lastActiveDate, tasks }: ChecklistWithTasks): Promise<void> {
    const isUntouchedCopy =
      source === 'manual' && lastActiveDate === today && tasks.every((task) => !task.done);
    const checklistId = isUntouchedCopy ? id : await createCopy(tasks);
    if (checklistId) navigation.navigate('Checklist', { checklistId });
  }

  return (
    <ActionBar>
      <ButtonRow>
        {lastChecklist && (
          <Button
            label="Repeat last list"
            icon="replay"
            variant="secondary"
            onPress={() => repeatChecklist(lastChecklist)}
          />
        )}
        <Button
          label="Scan again"
          icon="camera-outline"
          onPress={() => openScanForm({ roomName: room.name })}
        />
      </ButtonRow>
    </ActionBar>
  );
}

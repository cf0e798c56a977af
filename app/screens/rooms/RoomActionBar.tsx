import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useOpenScanForm } from '@/hooks/useOpenScanForm';
import { useCreateChecklistMutation } from '@/store/checklists/checklistEndpoints';
import type { Task } from '@/types/checklist';
import type { Room } from '@/types/scan';

interface RoomActionBarProps {
  room: Room;
  /** The tasks of the room's latest checklist. */
  lastTasks: Task[] | undefined;
}

export function RoomActionBar({ room, lastTasks }: RoomActionBarProps): ReactNode {
  const navigation = useNavigation();
  const openScanForm = useOpenScanForm();
  const [createChecklist] = useCreateChecklistMutation();

  async function repeatChecklist(tasks: Task[]): Promise<void> {
    const { data: checklistId } = await createChecklist({
      source: 'manual',
      roomId: room.id,
      title: room.name,
      tasks,
    });
    if (checklistId) navigation.navigate('Checklist', { checklistId });
  }

  return (
    <ActionBar>
      <ButtonRow>
        {lastTasks && (
          <Button
            label="Repeat last list"
            icon="replay"
            variant="secondary"
            onPress={() => repeatChecklist(lastTasks)}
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

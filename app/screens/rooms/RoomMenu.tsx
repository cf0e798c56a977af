import type { ReactNode } from 'react';
import { NameSheet } from '@/components/forms/NameSheet';
import { RecordMenu } from '@/components/ui/RecordMenu';
import { roomNameSchema } from '@/domain/formSchemas';
import { isSameName } from '@/domain/text';
import { useAppDispatch } from '@/hooks/useStore';
import { useListRoomsQuery } from '@/store/rooms/roomEndpoints';
import { deleteRoom, renameRoom } from '@/store/rooms/roomRecords';
import type { Room } from '@/types/scan';

export function RoomMenu({ room }: { room: Room }): ReactNode {
  const dispatch = useAppDispatch();
  const { data: rooms = [] } = useListRoomsQuery();
  const uniqueNameSchema = roomNameSchema.test({
    message: 'Another room already has that name.',
    test: (name) => !rooms.some((other) => other.id !== room.id && isSameName(other.name, name)),
  });

  return (
    <RecordMenu
      recordType="room"
      title={room.name}
      deletionMessage="Its scans and photos are removed from this phone. You keep its checklists and your points."
      onDelete={() => dispatch(deleteRoom(room))}
      renderRenameSheet={(onClose) => (
        <NameSheet
          title="Rename room"
          fieldLabel="Room name"
          submitLabel="Save name"
          initialName={room.name}
          nameSchema={uniqueNameSchema}
          onSubmit={(name) => dispatch(renameRoom(room, name))}
          onClose={onClose}
        />
      )}
    />
  );
}

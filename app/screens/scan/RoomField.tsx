import { useState, type ReactNode } from 'react';
import { NameSheet } from '@/components/forms/NameSheet';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Text } from '@/components/ui/Text';
import { roomNameSchema } from '@/domain/formSchemas';
import { getRoomChoices } from '@/domain/scans/roomChoices';
import { isSameName } from '@/domain/text';
import { useListRoomsQuery } from '@/store/rooms/roomEndpoints';

interface RoomFieldProps {
  value: string;
  /** Resolves to whether the selection was saved. */
  onChange: (roomName: string) => Promise<boolean>;
}

export function RoomField({ value, onChange }: RoomFieldProps): ReactNode {
  const { data: rooms = [] } = useListRoomsQuery();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const savedNames = rooms.map((room) => room.name);

  return (
    <>
      <Text variant="rowTitle">Which room?</Text>
      <ChipGroup label="Room">
        {getRoomChoices(savedNames, value).map((name) => (
          <Chip
            key={name}
            role="radio"
            label={name}
            isSelected={isSameName(name, value)}
            onPress={() => void onChange(name)}
          />
        ))}
        <Chip label="New room" icon="plus" onPress={() => setIsSheetOpen(true)} />
      </ChipGroup>
      {isSheetOpen && (
        <NameSheet
          title="New room"
          fieldLabel="Room name"
          placeholder="Hallway"
          submitLabel="Use this room"
          nameSchema={roomNameSchema}
          onSubmit={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

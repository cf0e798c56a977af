import type { ReactNode } from 'react';
import { StoredPhoto } from '@/components/photos/StoredPhoto';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { describeLastCleaned } from '@/domain/scans/describeLastCleaned';
import { useOpenScanForm } from '@/hooks/useOpenScanForm';
import { useToday } from '@/hooks/useToday';
import { useListRoomSummariesQuery } from '@/store/rooms/roomEndpoints';
import { size } from '@/theme/layout';

/** Suggests the room that has waited longest, unless it was cleaned today. */
export function RoomSuggestion(): ReactNode {
  const today = useToday();
  const openScanForm = useOpenScanForm();
  const room = useListRoomSummariesQuery().data?.[0];
  if (!room || room.lastCleanedDate === today) return null;

  return (
    <>
      <Divider />
      <ListRow
        title={`${room.name} has waited longest`}
        caption={describeLastCleaned(room.lastCleanedDate, today)}
        leading={<StoredPhoto fileName={room.photoUri} size={size.touchTarget} />}
        onPress={() => openScanForm({ roomName: room.name })}
      />
    </>
  );
}

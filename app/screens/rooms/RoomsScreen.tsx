import type { ReactNode } from 'react';
import { StoredPhoto } from '@/components/photos/StoredPhoto';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StackHeader } from '@/components/ui/StackHeader';
import { Text } from '@/components/ui/Text';
import { describeLastCleaned } from '@/domain/scans/describeLastCleaned';
import { useToday } from '@/hooks/useToday';
import { useListRoomSummariesQuery } from '@/store/rooms/roomEndpoints';
import type { StackScreenProps } from '@/types/navigation';

export function RoomsScreen({ navigation }: StackScreenProps<'Rooms'>): ReactNode {
  const today = useToday();
  const query = useListRoomSummariesQuery();
  const rooms = query.data ?? [];

  const emptyState = (
    <EmptyState
      illustration="camera"
      title="No rooms yet"
      message="Each room you scan appears here, with when it was last cleaned."
      action={{
        label: 'Scan a room',
        onPress: () => navigation.popTo('Tabs', { screen: 'Scan', params: { segment: 'room' } }),
      }}
    />
  );

  return (
    <ScreenFrame header={<StackHeader title="Rooms" />}>
      <CardList
        header={
          rooms.length > 1 ? (
            <Text color="textMuted">The one that has waited longest is first.</Text>
          ) : undefined
        }
        sections={[{ data: rooms }]}
        renderRow={(room) => (
          <ListRow
            title={room.name}
            caption={describeLastCleaned(room.lastCleanedDate, today)}
            leading={<StoredPhoto fileName={room.photoUri} size={64} />}
            onPress={() => navigation.navigate('Room', { roomId: room.id })}
          />
        )}
        emptyState={query.data ? emptyState : <QueryPlaceholder query={query} />}
      />
    </ScreenFrame>
  );
}

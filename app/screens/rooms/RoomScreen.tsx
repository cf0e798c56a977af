import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ChecklistRow } from '@/components/checklists/ChecklistRow';
import { StoredPhoto } from '@/components/photos/StoredPhoto';
import { CardList } from '@/components/ui/CardList';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { Screen } from '@/components/ui/Screen';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { StackHeader } from '@/components/ui/StackHeader';
import { Text } from '@/components/ui/Text';
import { describeLastCleaned } from '@/domain/scans/describeLastCleaned';
import { useToday } from '@/hooks/useToday';
import { useListRoomChecklistsInfiniteQuery, useListRoomSummariesQuery } from '@/store/rooms/roomEndpoints';
import { radius } from '@/theme/layout';
import type { StackScreenProps } from '@/types/navigation';
import { RoomActionBar } from './RoomActionBar';
import { RoomMenu } from './RoomMenu';

export function RoomScreen({ route }: StackScreenProps<'Room'>): ReactNode {
  const { roomId } = route.params;
  const today = useToday();
  const roomsQuery = useListRoomSummariesQuery();
  const checklistsQuery = useListRoomChecklistsInfiniteQuery(roomId);
  const room = roomsQuery.data?.find(({ id }) => id === roomId);
  const checklists = checklistsQuery.data?.pages.flat();

  if (!room) {
    return (
      <Screen header={<StackHeader />}>
        <QueryPlaceholder query={roomsQuery} />
      </Screen>
    );
  }

  return (
    <ScreenFrame
      header={<StackHeader title={room.name} actions={<RoomMenu room={room} />} />}
      footer={<RoomActionBar room={room} lastChecklist={checklists?.find(({ tasks }) => tasks.length > 0)} />}
    >
      <CardList
        header={
          <>
            <StoredPhoto fileName={room.photoUri} style={styles.photo} />
            <SectionHeading title="Checklists" caption={describeLastCleaned(room.lastCleanedDate, today)} />
          </>
        }
        sections={[{ data: checklists ?? [] }]}
        renderRow={(checklist) => <ChecklistRow checklist={checklist} showsDate />}
        emptyState={
          checklists ? (
            <Text color="textMuted">None yet. Scan this room to make one.</Text>
          ) : (
            <QueryPlaceholder query={checklistsQuery} />
          )
        }
        onEndReached={checklistsQuery.hasNextPage ? () => void checklistsQuery.fetchNextPage() : undefined}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: 1.7, borderRadius: radius.card } });

import type { ReactNode } from 'react';
import { ChecklistRow } from '@/components/checklists/ChecklistRow';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StackHeader } from '@/components/ui/StackHeader';
import { useToday } from '@/hooks/useToday';
import { useListEarlierChecklistsInfiniteQuery } from '@/store/checklists/checklistEndpoints';
import type { StackScreenProps } from '@/types/navigation';

export function EarlierChecklistsScreen({ navigation }: StackScreenProps<'EarlierChecklists'>): ReactNode {
  const query = useListEarlierChecklistsInfiniteQuery(useToday());

  const emptyState = (
    <EmptyState
      illustration="checklist"
      title="All caught up"
      message="Checklists you haven’t touched for three days wait here."
      action={{ label: 'Back to Today', onPress: navigation.goBack }}
    />
  );

  return (
    <ScreenFrame header={<StackHeader title="Earlier" />}>
      <CardList
        sections={[{ data: query.data?.pages.flat() ?? [] }]}
        renderRow={(checklist) => <ChecklistRow checklist={checklist} showsDate />}
        emptyState={query.data ? emptyState : <QueryPlaceholder query={query} />}
        onEndReached={query.hasNextPage ? () => void query.fetchNextPage() : undefined}
      />
    </ScreenFrame>
  );
}

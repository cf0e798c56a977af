import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hero } from '@/components/ui/Hero';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { StackHeader } from '@/components/ui/StackHeader';
import { useGetChecklistQuery } from '@/store/checklists/checklistEndpoints';
import type { ChecklistWithTasks } from '@/types/checklist';

interface ChecklistLoaderProps {
  checklistId: string;
  /** Keeps a navy screen navy while it loads. */
  isOnNavy?: boolean;
  children: (checklist: ChecklistWithTasks) => ReactNode;
}

/** Renders a screen about one checklist, or its loading, error or deleted state. */
export function ChecklistLoader({ checklistId, isOnNavy, children }: ChecklistLoaderProps): ReactNode {
  const navigation = useNavigation();
  const query = useGetChecklistQuery(checklistId);
  if (query.currentData) return children(query.currentData);

  if (isOnNavy && query.isFetching) {
    return (
      <Screen variant="navy" header={<StackHeader isOnNavy />}>
        <Skeleton color="headerSurface" />
      </Screen>
    );
  }

  return (
    <Screen header={<StackHeader isOnNavy />} hero={<Hero />}>
      {query.currentData === null ? (
        <EmptyState
          illustration="checklist"
          title="This checklist was deleted"
          message="The points you earned from it are still yours."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Screen>
  );
}

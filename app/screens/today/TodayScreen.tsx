import type { ReactNode } from 'react';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { Screen } from '@/components/ui/Screen';
import { useToday } from '@/hooks/useToday';
import { useGetTodayChecklistsQuery } from '@/store/checklists/checklistEndpoints';
import { TodayContent } from './TodayContent';
import { TodayHero } from './TodayHero';

const hero = <TodayHero />;

export function TodayScreen(): ReactNode {
  const query = useGetTodayChecklistsQuery(useToday());
  return (
    <Screen hero={hero}>
      {query.data ? <TodayContent {...query.data} /> : <QueryPlaceholder query={query} />}
    </Screen>
  );
}

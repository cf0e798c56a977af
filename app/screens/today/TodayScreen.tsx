import type { ReactNode } from 'react';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { Screen } from '@/components/ui/Screen';
import { useToday } from '@/hooks/useToday';
import { useUpcomingPlan } from '@/hooks/useUpcomingPlan';
import { useGetTodayChecklistsQuery } from '@/store/checklists/checklistEndpoints';
import { TodayContent } from './TodayContent';
import { TodayHero } from './TodayHero';

const hero = <TodayHero />;

export function TodayScreen(): ReactNode {
  const today = useToday();
  const checklistsQuery = useGetTodayChecklistsQuery(today);
  const planQuery = useUpcomingPlan();

  // Waiting for both queries keeps the task rows from moving when the plan appears above them.
  return (
    <Screen hero={hero}>
      {checklistsQuery.data && planQuery.data ? (
        <TodayContent {...checklistsQuery.data} records={planQuery.data} />
      ) : (
        <QueryPlaceholder query={checklistsQuery.data ? planQuery : checklistsQuery} />
      )}
    </Screen>
  );
}

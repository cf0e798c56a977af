import { useMemo, type ReactNode } from 'react';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { Screen } from '@/components/ui/Screen';
import { getOccurrences } from '@/domain/routines/occurrences';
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
  const records = planQuery.data;
  // A run that was never planned is listed with the other checklists only.
  const occurrences = useMemo(
    () => records && getOccurrences(records, today).filter(({ hasEntry, isRepeat }) => hasEntry || isRepeat),
    [records, today],
  );

  // Waiting for both queries keeps the task rows from moving when the plan appears above them.
  return (
    <Screen hero={hero}>
      {checklistsQuery.data && occurrences ? (
        <TodayContent {...checklistsQuery.data} occurrences={occurrences} />
      ) : (
        <QueryPlaceholder query={checklistsQuery.data ? planQuery : checklistsQuery} />
      )}
    </Screen>
  );
}

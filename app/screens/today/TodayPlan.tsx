import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { OccurrenceRow } from '@/components/plan/OccurrenceRow';
import { useOpenRoutine } from '@/components/plan/useOpenRoutine';
import { useUpcomingPlan } from '@/components/plan/useUpcomingPlan';
import { ListCard } from '@/components/ui/ListCard';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { getOccurrences } from '@/domain/routines/occurrences';
import { useToday } from '@/hooks/useToday';
import type { Occurrence } from '@/types/plan';

export function TodayPlan(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const openRoutine = useOpenRoutine();
  const { data: records } = useUpcomingPlan();
  if (!records) return null;

  // A finished run that was never planned is listed under "Done today" only.
  const occurrences = getOccurrences(records, today).filter(({ hasEntry, isRepeat }) => hasEntry || isRepeat);
  if (occurrences.length === 0) return null;

  function openOccurrence({ checklist, refId }: Occurrence): void {
    if (checklist) navigation.navigate('Checklist', { checklistId: checklist.id });
    else void openRoutine(refId);
  }

  return (
    <>
      <SectionHeading title="Today’s plan" />
      <ListCard>
        {occurrences.map((occurrence) => (
          <OccurrenceRow
            key={occurrence.refId}
            occurrence={occurrence}
            icon="chevron-right"
            onPress={() => openOccurrence(occurrence)}
          />
        ))}
      </ListCard>
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { OccurrenceRow } from '@/components/plan/OccurrenceRow';
import { ListSection } from '@/components/ui/ListSection';
import { useOpenRoutine } from '@/hooks/useOpenRoutine';
import type { Occurrence } from '@/types/plan';

export const TodayPlan = memo(function TodayPlan({ occurrences }: { occurrences: Occurrence[] }): ReactNode {
  const navigation = useNavigation();
  const openRoutine = useOpenRoutine();

  function openOccurrence({ checklist, refId }: Occurrence): void {
    if (checklist) navigation.navigate('Checklist', { checklistId: checklist.id });
    else void openRoutine(refId);
  }

  return (
    <ListSection title="Today’s plan">
      {occurrences.map((occurrence) => (
        <OccurrenceRow
          key={occurrence.refId}
          occurrence={occurrence}
          icon="chevron-right"
          onPress={() => openOccurrence(occurrence)}
        />
      ))}
    </ListSection>
  );
});

import { useState, type ReactNode } from 'react';
import { RemindersOffBanner } from '@/app/screens/reminders/RemindersOffBanner';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCard } from '@/components/ui/ListCard';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { findRunChecklist } from '@/domain/routines/occurrences';
import { useToday } from '@/hooks/useToday';
import { useUpcomingPlan } from '@/hooks/useUpcomingPlan';
import { ReadyMadeRoutines } from './ReadyMadeRoutines';
import { RoutineRow } from './RoutineRow';

export function RoutineList(): ReactNode {
  const today = useToday();
  const query = useUpcomingPlan();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const records = query.data;
  if (!records) return <QueryPlaceholder query={query} />;
  const { routines } = records;

  return (
    <>
      <RemindersOffBanner hasReminders={routines.some((routine) => routine.reminderTime !== null)} />
      {routines.length === 0 ? (
        <>
          <EmptyState
            illustration="calendar"
            title="Start with a ready-made routine"
            message="Pick one, then change anything you like."
          />
          <ReadyMadeRoutines />
        </>
      ) : (
        <>
          <ListCard>
            {routines.map((routine) => (
              <RoutineRow
                key={routine.id}
                routine={routine}
                runChecklist={findRunChecklist(records, routine.id, today)}
              />
            ))}
          </ListCard>
          <Button
            label="Ready-made routines"
            icon="lightbulb-on-outline"
            variant="secondary"
            onPress={() => setIsSheetOpen(true)}
          />
        </>
      )}
      {isSheetOpen && (
        <BottomSheet title="Ready-made routines" onClose={closeSheet}>
          <ReadyMadeRoutines onOpenEditor={closeSheet} />
        </BottomSheet>
      )}
    </>
  );
}

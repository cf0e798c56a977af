import { useState, type ReactNode } from 'react';
import { RemindersOffBanner } from '@/app/screens/reminders/RemindersOffBanner';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { ScrollContent } from '@/components/ui/ScrollContent';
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
  if (!records) {
    return (
      <ScrollContent>
        <QueryPlaceholder query={query} />
      </ScrollContent>
    );
  }

  const { routines } = records;
  const banner = (
    <RemindersOffBanner hasReminders={routines.some(({ reminderTime }) => reminderTime !== null)} />
  );
  if (routines.length === 0) {
    return (
      <ScrollContent>
        {banner}
        <EmptyState
          illustration="calendar"
          title="Start with a ready-made routine"
          message="Pick one, then change anything you like."
        />
        <ReadyMadeRoutines />
      </ScrollContent>
    );
  }

  return (
    <>
      <CardList
        sections={[{ data: routines }]}
        renderRow={(routine) => (
          <RoutineRow routine={routine} runChecklist={findRunChecklist(records, routine.id, today)} />
        )}
        header={banner}
        footer={
          <Button
            label="Ready-made routines"
            icon="lightbulb-on-outline"
            variant="secondary"
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      {isSheetOpen && (
        <BottomSheet title="Ready-made routines" onClose={closeSheet}>
          <ReadyMadeRoutines onOpenEditor={closeSheet} />
        </BottomSheet>
      )}
    </>
  );
}

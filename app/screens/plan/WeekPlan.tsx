import { useState, type ReactNode } from 'react';
import { WeekStrip } from '@/components/plan/WeekStrip';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { useServices } from '@/context/ServicesContext';
import { getWeekDates, getWeekRange, getWeekStart } from '@/domain/calendar/week';
import { findPause } from '@/domain/routines/findPause';
import { getOccurrences } from '@/domain/routines/occurrences';
import { useToday } from '@/hooks/useToday';
import { useGetPlanRecordsQuery } from '@/store/plan/planEndpoints';
import type { IsoDate } from '@/types/calendar';
import type { Occurrence, PlanRecords } from '@/types/plan';
import { DaySection } from './DaySection';
import { MoveOccurrenceSheet } from './MoveOccurrenceSheet';
import { OccurrenceMenu } from './OccurrenceMenu';

interface WeekPlanProps {
  selectedDate: IsoDate;
  onSelectDate: (date: IsoDate) => void;
  onAdd: () => void;
}

/** The day strip, the selected day, and the later days of its week that have occurrences. */
export function WeekPlan({ selectedDate, onSelectDate, onAdd }: WeekPlanProps): ReactNode {
  const today = useToday();
  const firstWeekday = useServices().locale.getFirstWeekday();
  const query = useGetPlanRecordsQuery(getWeekRange(selectedDate, firstWeekday));
  const [menuOccurrence, setMenuOccurrence] = useState<Occurrence | null>(null);
  const [movedOccurrence, setMovedOccurrence] = useState<Occurrence | null>(null);

  function selectWeek(weekStart: IsoDate): void {
    onSelectDate(weekStart === getWeekStart(today, firstWeekday) ? today : weekStart);
  }

  function renderDays(records: PlanRecords): ReactNode {
    const days = getWeekDates(selectedDate, firstWeekday).map((date) => ({
      date,
      occurrences: getOccurrences(records, date),
      pause: findPause(records.pauses, date),
    }));
    if (days.every((day) => day.occurrences.length === 0 && !day.pause)) {
      return (
        <EmptyState
          illustration="calendar"
          title="A clear week"
          message="Put a routine or a checklist on a day, and it will be waiting on Today."
          action={{ label: 'Plan something', onPress: onAdd }}
        />
      );
    }
    return days
      .filter(
        ({ date, occurrences }) => date === selectedDate || (date > selectedDate && occurrences.length > 0),
      )
      .map((day) => <DaySection key={day.date} {...day} onPressOccurrence={setMenuOccurrence} />);
  }

  return (
    <>
      <WeekStrip
        label="Days of the week"
        weekDate={selectedDate}
        selectedDate={selectedDate}
        onSelectDate={onSelectDate}
        onChangeWeek={selectWeek}
      />
      {query.currentData ? renderDays(query.currentData) : <QueryPlaceholder query={query} />}
      {menuOccurrence && (
        <OccurrenceMenu
          occurrence={menuOccurrence}
          onMove={() => setMovedOccurrence(menuOccurrence)}
          onClose={() => setMenuOccurrence(null)}
        />
      )}
      {movedOccurrence && (
        <MoveOccurrenceSheet occurrence={movedOccurrence} onClose={() => setMovedOccurrence(null)} />
      )}
    </>
  );
}

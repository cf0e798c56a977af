import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { WeekStrip } from '@/components/plan/WeekStrip';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { useServices } from '@/context/ServicesContext';
import { getWeekDates, getWeekRange, getWeekStart } from '@/domain/calendar/week';
import { findPause } from '@/domain/routines/findPause';
import { getOccurrences } from '@/domain/routines/occurrences';
import { useToday } from '@/hooks/useToday';
import { useGetPlanRecordsQuery } from '@/store/plan/planEndpoints';
import { spacing } from '@/theme/layout';
import type { IsoDate } from '@/types/calendar';
import type { Occurrence, PlanRecords } from '@/types/plan';
import { DaySection, type PlanDay } from './DaySection';
import { MoveOccurrenceSheet } from './MoveOccurrenceSheet';
import { OccurrenceMenu } from './OccurrenceMenu';

/** About one screen. The other days render after it has been painted. */
const INITIAL_DAY_COUNT = 2;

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

  function getListedDays(records: PlanRecords): PlanDay[] {
    const days = getWeekDates(selectedDate, firstWeekday).map((date) => ({
      date,
      occurrences: getOccurrences(records, date),
      pause: findPause(records.pauses, date),
    }));
    if (days.every((day) => day.occurrences.length === 0 && !day.pause)) return [];
    return days.filter(
      ({ date, occurrences }) => date === selectedDate || (date > selectedDate && occurrences.length > 0),
    );
  }

  const emptyState = (
    <EmptyState
      illustration="calendar"
      title="A clear week"
      message="Put a routine or a checklist on a day, and it will be waiting on Today."
      action={{ label: 'Plan something', onPress: onAdd }}
    />
  );

  return (
    <>
      <FlatList
        data={query.currentData && getListedDays(query.currentData)}
        keyExtractor={(day) => day.date}
        renderItem={({ item: day }) => <DaySection {...day} onPressOccurrence={setMenuOccurrence} />}
        initialNumToRender={INITIAL_DAY_COUNT}
        ListHeaderComponent={
          <WeekStrip
            label="Days of the week"
            weekDate={selectedDate}
            selectedDate={selectedDate}
            onSelectDate={onSelectDate}
            onChangeWeek={selectWeek}
          />
        }
        ListEmptyComponent={
          query.currentData ? (
            emptyState
          ) : (
            <View style={styles.placeholder}>
              <QueryPlaceholder query={query} />
            </View>
          )
        }
        contentContainerStyle={styles.content}
      />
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

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.screen, paddingTop: spacing.xs },
  placeholder: { flexGrow: 1, paddingTop: spacing.md },
});

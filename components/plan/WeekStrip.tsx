import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/context/ServicesContext';
import { describeWeek } from '@/domain/calendar/describeDate';
import { addDaysToDate } from '@/domain/calendar/isoDate';
import { DAYS_PER_WEEK, getWeekDates, getWeekRange } from '@/domain/calendar/week';
import { findPause } from '@/domain/routines/findPause';
import { getOccurrences } from '@/domain/routines/occurrences';
import { useToday } from '@/hooks/useToday';
import { useGetPlanRecordsQuery } from '@/store/plan/planEndpoints';
import { spacing } from '@/theme/layout';
import type { IsoDate } from '@/types/calendar';
import { DayButton } from './DayButton';

interface WeekStripProps {
  /** Names the group of days for screen readers. */
  label: string;
  /** Any date of the week to show. */
  weekDate: IsoDate;
  selectedDate: IsoDate;
  /** Highlights the days from this date to `selectedDate`. */
  rangeStartDate?: IsoDate;
  isPastDisabled?: boolean;
  onSelectDate: (date: IsoDate) => void;
  onChangeWeek: (weekStart: IsoDate) => void;
}

/** Seven days with a dot for each occurrence, and buttons for the previous and next week. */
export function WeekStrip({
  label,
  weekDate,
  selectedDate,
  rangeStartDate = selectedDate,
  isPastDisabled = false,
  onSelectDate,
  onChangeWeek,
}: WeekStripProps): ReactNode {
  const today = useToday();
  const firstWeekday = useServices().locale.getFirstWeekday();
  const week = getWeekRange(weekDate, firstWeekday);
  const { currentData: records } = useGetPlanRecordsQuery(week);

  function stepWeek(weekOffset: number): void {
    const weekStart = addDaysToDate(week.startDate, weekOffset * DAYS_PER_WEEK);
    onChangeWeek(weekStart);
    AccessibilityInfo.announceForAccessibility(describeWeek(getWeekRange(weekStart, firstWeekday), today));
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          label="Previous week"
          isDisabled={isPastDisabled && week.startDate <= today}
          onPress={() => stepWeek(-1)}
        />
        <Text variant="rowTitle" isCentered style={styles.title}>
          {describeWeek(week, today)}
        </Text>
        <IconButton icon="chevron-right" label="Next week" onPress={() => stepWeek(1)} />
      </View>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {getWeekDates(weekDate, firstWeekday).map((date) => (
          <DayButton
            key={date}
            date={date}
            occurrences={records ? getOccurrences(records, date) : []}
            isPaused={findPause(records?.pauses ?? [], date) !== undefined}
            isSelected={date === selectedDate}
            isHighlighted={rangeStartDate <= date && date < selectedDate}
            isDisabled={isPastDisabled && date < today}
            onPress={() => onSelectDate(date)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.sm, paddingTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  title: { flex: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OccurrenceRow } from '@/components/plan/OccurrenceRow';
import { StartRoutineButton } from '@/components/plan/StartRoutineButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { describeDay, formatFullDate } from '@/domain/calendar/describeDate';
import { sumOccurrenceMinutes } from '@/domain/routines/occurrences';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme/layout';
import type { IsoDate } from '@/types/calendar';
import type { Pause } from '@/types/pause';
import type { Occurrence } from '@/types/plan';

export interface PlanDay {
  date: IsoDate;
  occurrences: Occurrence[];
  /** The pause that covers `date`. */
  pause: Pause | undefined;
}

interface DaySectionProps extends PlanDay {
  onPressOccurrence: (occurrence: Occurrence) => void;
}

export function DaySection({ date, occurrences, pause, onPressOccurrence }: DaySectionProps): ReactNode {
  const today = useToday();
  const isEmpty = occurrences.length === 0;

  function renderStartButton({ routine, checklist }: Occurrence): ReactNode {
    return date === today && routine && !checklist && <StartRoutineButton routine={routine} />;
  }

  return (
    <View style={styles.section}>
      <SectionHeading
        title={describeDay(date, today)}
        caption={isEmpty ? undefined : `${sumOccurrenceMinutes(occurrences)} min`}
      />
      <ListCard>
        {pause && (
          <ListRow
            title={`Paused until ${formatFullDate(pause.endDate)}`}
            caption="No reminders or repeating routines"
            leading={<IconTile icon="pause" tone="accent" />}
          />
        )}
        {isEmpty && !pause && (
          <ListRow title="Nothing planned" leading={<IconTile icon="coffee-outline" />} />
        )}
        {occurrences.map((occurrence) => (
          <OccurrenceRow
            key={occurrence.refId}
            occurrence={occurrence}
            icon="dots-horizontal"
            control={renderStartButton(occurrence)}
            onPress={() => onPressOccurrence(occurrence)}
          />
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md, paddingTop: spacing.md } });

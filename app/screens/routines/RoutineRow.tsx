import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { RoutineThumbnail } from '@/components/plan/RoutineThumbnail';
import { StartRoutineButton } from '@/components/plan/StartRoutineButton';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/context/ServicesContext';
import { formatTimeOfDay } from '@/domain/calendar/timeOfDay';
import { describeRemainingTime } from '@/domain/checklists/progress';
import { describeTasks } from '@/domain/routines/describeTasks';
import { describeRepeatRule } from '@/domain/routines/repeatRule';
import { joinCaption } from '@/domain/text';
import type { ChecklistWithTasks } from '@/types/checklist';
import type { Routine } from '@/types/routine';

interface RoutineRowProps {
  routine: Routine;
  /** The checklist of today's run. */
  runChecklist: ChecklistWithTasks | null;
}

function describeRun({ completedAt, tasks }: ChecklistWithTasks): string {
  return completedAt === null ? describeRemainingTime(tasks) : 'Done today';
}

/** Memoized, because each tick in a run renders the list again. */
export const RoutineRow = memo(function RoutineRow({ routine, runChecklist }: RoutineRowProps): ReactNode {
  const navigation = useNavigation();
  const { locale } = useServices();

  return (
    <ListRow
      title={routine.name}
      caption={joinCaption(
        describeRepeatRule(routine, locale.getFirstWeekday()),
        routine.reminderTime && formatTimeOfDay(routine.reminderTime, locale.is24HourClock()),
      )}
      leading={<RoutineThumbnail />}
      control={<StartRoutineButton routine={routine} isStarted={runChecklist !== null} />}
      onPress={() => navigation.navigate('RoutineEditor', { routineId: routine.id })}
    >
      <Text variant="caption" color={runChecklist ? 'success' : 'textMuted'}>
        {runChecklist ? describeRun(runChecklist) : describeTasks(routine.tasks)}
      </Text>
    </ListRow>
  );
});

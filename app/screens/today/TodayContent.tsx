import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, type ReactNode } from 'react';
import { ChecklistRow } from '@/components/checklists/ChecklistRow';
import { CompletionCard } from '@/components/checklists/CompletionCard';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { areAllTasksDone } from '@/domain/checklists/progress';
import { findUpNextTask, isPlannedForLater } from '@/domain/checklists/today';
import { getOccurrences, isOccurrenceDone, isOccurrencePlanned } from '@/domain/routines/occurrences';
import { formatCount } from '@/domain/text';
import { useToday } from '@/hooks/useToday';
import type { TodayChecklists } from '@/storage/todayQueries';
import type { PlanRecords } from '@/types/plan';
import { NewChecklistButton } from './NewChecklistButton';
import { OpenChecklistCard } from './OpenChecklistCard';
import { PauseBanner } from './PauseBanner';
import { PendingScans } from './PendingScans';
import { StartPrompts } from './StartPrompts';
import { TodayPlan } from './TodayPlan';
import { UpNextCard } from './UpNextCard';
import { useToggledTasks } from './useToggledTasks';

interface TodayContentProps extends TodayChecklists {
  records: PlanRecords;
}

/** Memoized, because each refetch renders the screen twice, even when its data is unchanged. */
export const TodayContent = memo(function TodayContent({
  checklists,
  earlierCount,
  records,
}: TodayContentProps): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const { toggledTaskIds, lastToggledChecklistId, toggleTask } = useToggledTasks();

  // A run that was never planned is listed with the other checklists only.
  const occurrences = useMemo(
    () => getOccurrences(records, today).filter(isOccurrencePlanned),
    [records, today],
  );
  const upNextTask = findUpNextTask(checklists.filter(({ id }) => !isPlannedForLater(id, records, today)));
  const openChecklists = checklists.filter(
    ({ completedAt, tasks }) => completedAt === null || tasks.some((task) => toggledTaskIds.has(task.id)),
  );
  const listedIds = [...openChecklists, ...occurrences.map(({ checklist }) => checklist)].map(
    (checklist) => checklist?.id,
  );
  const doneChecklists = checklists.filter(({ id }) => !listedIds.includes(id));
  const justCompleted = checklists.find(
    ({ id, tasks }) => id === lastToggledChecklistId && areAllTasksDone(tasks),
  );

  return (
    <>
      <PauseBanner />
      {/* One card replaces the other, so that the rows under it do not move after a tick. */}
      {justCompleted ? (
        <CompletionCard checklist={justCompleted} />
      ) : (
        upNextTask && <UpNextCard task={upNextTask} />
      )}
      <TodayPlan occurrences={occurrences} />
      <PendingScans />

      {openChecklists.length > 0 && <SectionHeading title="Open tasks" />}
      {openChecklists.map((checklist) => (
        <OpenChecklistCard
          key={checklist.id}
          checklist={checklist}
          toggledTaskIds={toggledTaskIds}
          onToggleTask={toggleTask}
        />
      ))}

      {earlierCount > 0 && (
        <ListCard>
          <ListRow
            title="Earlier"
            caption={`${formatCount(earlierCount, 'checklist')} for when you have time`}
            leading={<IconTile icon="archive-outline" />}
            onPress={() => navigation.navigate('EarlierChecklists')}
          />
        </ListCard>
      )}

      <ListSection title="Done today">
        {doneChecklists.map((checklist) => (
          <ChecklistRow key={checklist.id} checklist={checklist} />
        ))}
      </ListSection>

      {!justCompleted && !upNextTask && occurrences.every(isOccurrenceDone) && <StartPrompts />}
      <NewChecklistButton />
    </>
  );
});

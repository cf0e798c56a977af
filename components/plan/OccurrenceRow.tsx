import type { ReactNode } from 'react';
import { ChecklistRing } from '@/components/checklists/ChecklistRing';
import { ChecklistThumbnail } from '@/components/checklists/ChecklistThumbnail';
import { Badge } from '@/components/ui/Badge';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/context/ServicesContext';
import { formatTimeOfDay } from '@/domain/calendar/timeOfDay';
import { describeRemainingTime } from '@/domain/checklists/progress';
import { describeTasks } from '@/domain/routines/describeTasks';
import { getOccurrenceContent, isOccurrenceDone } from '@/domain/routines/occurrences';
import { joinCaption } from '@/domain/text';
import type { Occurrence } from '@/types/plan';
import { RoutineThumbnail } from './RoutineThumbnail';

interface OccurrenceRowProps {
  occurrence: Occurrence;
  /** Shown at the end of the row until the occurrence has progress. */
  icon: IconName;
  /** Replaces `icon`. */
  control?: ReactNode;
  onPress: () => void;
}

export function OccurrenceRow({ occurrence, icon, control, onPress }: OccurrenceRowProps): ReactNode {
  const { locale } = useServices();
  const { routine, checklist, note } = occurrence;
  const { title, tasks } = getOccurrenceContent(occurrence);
  const isDone = isOccurrenceDone(occurrence);
  const caption = joinCaption(
    checklist && !isDone ? describeRemainingTime(checklist.tasks) : describeTasks(tasks),
    !isDone && routine?.reminderTime && formatTimeOfDay(routine.reminderTime, locale.is24HourClock()),
  );

  function renderThumbnail(): ReactNode {
    if (isDone) return <IconTile icon="check-bold" tone="success" />;
    return checklist ? <ChecklistThumbnail checklist={checklist} /> : <RoutineThumbnail />;
  }

  function renderStatus(): ReactNode {
    if (isDone) return <Badge label="Done" tone="success" />;
    if (checklist?.tasks.length) return <ChecklistRing tasks={checklist.tasks} />;
    return !control && <Icon name={icon} color="textMuted" />;
  }

  return (
    <ListRow
      title={title}
      caption={caption}
      leading={renderThumbnail()}
      trailing={renderStatus()}
      control={control}
      onPress={onPress}
    >
      {note ? <Text variant="caption">{note}</Text> : null}
    </ListRow>
  );
}

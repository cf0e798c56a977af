import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { formatDate } from '@/domain/calendar/isoDate';
import { describeRemainingTime } from '@/domain/checklists/progress';
import { joinCaption } from '@/domain/text';
import type { ChecklistWithTasks } from '@/types/checklist';
import { ChecklistRing } from './ChecklistRing';
import { ChecklistThumbnail } from './ChecklistThumbnail';

interface ChecklistRowProps {
  checklist: ChecklistWithTasks;
  showsDate?: boolean;
}

/** Summarizes a checklist, and opens it. */
export const ChecklistRow = memo(function ChecklistRow({
  checklist,
  showsDate,
}: ChecklistRowProps): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      title={checklist.title}
      caption={joinCaption(
        showsDate && formatDate(checklist.lastActiveDate, 'd MMM yyyy'),
        describeRemainingTime(checklist.tasks),
      )}
      leading={<ChecklistThumbnail checklist={checklist} />}
      trailing={checklist.tasks.length > 0 ? <ChecklistRing tasks={checklist.tasks} /> : undefined}
      onPress={() => navigation.navigate('Checklist', { checklistId: checklist.id })}
    />
  );
});

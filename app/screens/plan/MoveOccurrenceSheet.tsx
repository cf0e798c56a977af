import type { ReactNode } from 'react';
import { useShowToast } from '@/context/ToastContext';
import { formatFullDate } from '@/domain/calendar/describeDate';
import { getOccurrenceContent } from '@/domain/routines/occurrences';
import { isSaved } from '@/store/isSaved';
import { useUpdateOccurrenceMutation } from '@/store/plan/planEndpoints';
import type { Occurrence } from '@/types/plan';
import { PlanEntrySheet, type PlanEntryValues } from './PlanEntrySheet';

interface MoveOccurrenceSheetProps {
  occurrence: Occurrence;
  onClose: () => void;
}

export function MoveOccurrenceSheet({ occurrence, onClose }: MoveOccurrenceSheetProps): ReactNode {
  const showToast = useShowToast();
  const [updateOccurrence] = useUpdateOccurrenceMutation();

  async function saveValues({ date, note }: PlanEntryValues): Promise<boolean> {
    if (!(await isSaved(updateOccurrence({ occurrence, date, note })))) return false;
    if (date !== occurrence.date) showToast({ message: `Moved to ${formatFullDate(date)}` });
    return true;
  }

  return (
    <PlanEntrySheet
      title={getOccurrenceContent(occurrence).title}
      submitLabel="Save changes"
      initialValues={{ date: occurrence.date, note: occurrence.note }}
      onSubmit={saveValues}
      onClose={onClose}
    />
  );
}

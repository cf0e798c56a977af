import { useState, type ReactNode } from 'react';
import { isSaved } from '@/store/isSaved';
import { useAddPlanEntryMutation } from '@/store/plan/planEndpoints';
import type { IsoDate } from '@/types/calendar';
import type { PlanEntry } from '@/types/plan';
import { PlanEntrySheet } from './PlanEntrySheet';
import { PlanTargetSheet, type PlanTarget } from './PlanTargetSheet';

interface AddToPlanSheetProps {
  initialDate: IsoDate;
  onAdded: (date: IsoDate) => void;
  onClose: () => void;
}

/** Asks for a routine or checklist, and then for its date and note. */
export function AddToPlanSheet({ initialDate, onAdded, onClose }: AddToPlanSheetProps): ReactNode {
  const [addPlanEntry] = useAddPlanEntryMutation();
  const [target, setTarget] = useState<PlanTarget | null>(null);

  async function saveEntry(entry: PlanEntry): Promise<boolean> {
    if (!(await isSaved(addPlanEntry(entry)))) return false;
    onAdded(entry.date);
    return true;
  }

  if (!target) return <PlanTargetSheet onSelect={setTarget} onClose={onClose} />;
  return (
    <PlanEntrySheet
      title={target.title}
      submitLabel="Add to plan"
      initialValues={{ date: initialDate, note: '' }}
      onSubmit={(values) => saveEntry({ ...values, kind: target.kind, refId: target.refId })}
      onClose={onClose}
    />
  );
}

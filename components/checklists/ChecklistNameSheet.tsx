import type { ReactNode } from 'react';
import { NameSheet } from '@/components/forms/NameSheet';
import { createLineSchema } from '@/domain/formSchemas';
import { MAX_LENGTH } from '@/domain/limits';

const titleSchema = createLineSchema(MAX_LENGTH.checklistTitle, 'Give the checklist a name.');

interface ChecklistNameSheetProps {
  /** The current title. Without it, the sheet creates a checklist. */
  initialName?: string;
  onSubmit: (title: string) => Promise<boolean>;
  onClose: () => void;
}

export function ChecklistNameSheet(props: ChecklistNameSheetProps): ReactNode {
  return (
    <NameSheet
      {...props}
      title={props.initialName ? 'Rename checklist' : 'New checklist'}
      submitLabel={props.initialName ? 'Save name' : 'Create checklist'}
      fieldLabel="Checklist name"
      placeholder="Before guests arrive"
      nameSchema={titleSchema}
    />
  );
}

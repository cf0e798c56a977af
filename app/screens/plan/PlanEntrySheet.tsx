import type { ReactNode } from 'react';
import { object } from 'yup';
import { FormSheet } from '@/components/forms/FormSheet';
import { FormTextField } from '@/components/forms/FormTextField';
import { DateField } from '@/components/plan/DateField';
import { createLineSchema } from '@/domain/formSchemas';
import { MAX_LENGTH } from '@/domain/limits';
import type { PlanEntry } from '@/types/plan';

const entrySchema = object({ note: createLineSchema(MAX_LENGTH.planNote) });

export type PlanEntryValues = Pick<PlanEntry, 'date' | 'note'>;

interface PlanEntrySheetProps {
  title: string;
  submitLabel: string;
  initialValues: PlanEntryValues;
  /** Resolves to whether the values were saved. */
  onSubmit: (values: PlanEntryValues) => Promise<boolean>;
  onClose: () => void;
}

/** Asks for the date and note of a plan entry. */
export function PlanEntrySheet({ onSubmit, ...sheetProps }: PlanEntrySheetProps): ReactNode {
  return (
    <FormSheet
      {...sheetProps}
      validationSchema={entrySchema}
      onSubmit={(values) => onSubmit({ ...values, ...entrySchema.cast(values) })}
    >
      {(form) => (
        <>
          <DateField name="date" label="Day" />
          <FormTextField
            name="note"
            label="Note (optional)"
            placeholder="Before lunch"
            enterKeyHint="done"
            onSubmitEditing={() => void form.submitForm()}
          />
        </>
      )}
    </FormSheet>
  );
}

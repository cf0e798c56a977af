import type { ReactNode } from 'react';
import { object } from 'yup';
import type { TextSchema } from '@/domain/formSchemas';
import { normalizeLine } from '@/domain/text';
import { FormSheet } from './FormSheet';
import { FormTextField } from './FormTextField';

interface NameSheetProps {
  title: string;
  fieldLabel: string;
  submitLabel: string;
  nameSchema: TextSchema;
  initialName?: string;
  placeholder?: string;
  /** Receives the normalized name, and resolves to whether it was saved. */
  onSubmit: (name: string) => Promise<boolean>;
  onClose: () => void;
}

/** A sheet that asks for one name. */
export function NameSheet({
  fieldLabel,
  nameSchema,
  initialName = '',
  placeholder,
  onSubmit,
  ...sheetProps
}: NameSheetProps): ReactNode {
  return (
    <FormSheet
      {...sheetProps}
      initialValues={{ name: initialName }}
      validationSchema={object({ name: nameSchema })}
      onSubmit={({ name }) => onSubmit(normalizeLine(name))}
    >
      {(form) => (
        <FormTextField
          name="name"
          label={fieldLabel}
          placeholder={placeholder}
          autoFocus
          enterKeyHint="done"
          onSubmitEditing={() => void form.submitForm()}
        />
      )}
    </FormSheet>
  );
}

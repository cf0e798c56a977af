import { Formik, type FormikConfig, type FormikProps, type FormikValues } from 'formik';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { SheetPanel } from '@/components/ui/SheetPanel';
import { Overlay } from '@/context/OverlayContext';
import { DiscardChangesSheet } from './DiscardChangesSheet';

interface FormSheetProps<Values> extends Pick<FormikConfig<Values>, 'initialValues' | 'validationSchema'> {
  title: string;
  submitLabel: string;
  /** Resolves to whether the values were saved. If not, the sheet stays open with them. */
  onSubmit: (values: Values) => Promise<boolean>;
  onClose: () => void;
  children: (form: FormikProps<Values>) => ReactNode;
}

/** A bottom sheet with a Formik form. Closing it with unsaved changes asks first. */
export function FormSheet<Values extends FormikValues>({
  title,
  submitLabel,
  onSubmit,
  onClose,
  children,
  ...formConfig
}: FormSheetProps<Values>): ReactNode {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  async function submitValues(values: Values): Promise<void> {
    if (await onSubmit(values)) onClose();
  }

  return (
    <>
      <Overlay>
        <Formik {...formConfig} onSubmit={submitValues}>
          {(form) => (
            <SheetPanel
              title={title}
              onClose={form.dirty ? () => setIsConfirmingDiscard(true) : onClose}
              footer={<Button label={submitLabel} isBusy={form.isSubmitting} onPress={form.submitForm} />}
            >
              {children(form)}
            </SheetPanel>
          )}
        </Formik>
      </Overlay>
      {isConfirmingDiscard && (
        <DiscardChangesSheet onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}

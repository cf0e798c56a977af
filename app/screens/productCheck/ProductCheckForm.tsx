import { FormikProvider } from 'formik';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FormTextField } from '@/components/forms/FormTextField';
import { ProductCheckRow } from '@/components/safety/ProductCheckRow';
import { Button } from '@/components/ui/Button';
import { FailureBanner } from '@/components/ui/FailureBanner';
import { ListCard } from '@/components/ui/ListCard';
import { Text } from '@/components/ui/Text';
import { useShowToast } from '@/context/ToastContext';
import type { LabelDraft } from '@/types/navigation';
import { LabelPhotoField } from './LabelPhotoField';
import { PartialCheckSection } from './PartialCheckSection';
import { useLabelReader } from './useLabelReader';
import { useProductCheckForm } from './useProductCheckForm';

interface ProductCheckFormProps {
  initialDraft?: LabelDraft;
  initialPhotoUri?: string;
}

/** The values stay after a check, so that the user can correct a misread word and check again. */
export function ProductCheckForm({ initialDraft, initialPhotoUri }: ProductCheckFormProps): ReactNode {
  const showToast = useShowToast();
  const { form, outcome, clearOutcome } = useProductCheckForm(initialDraft);
  const reader = useLabelReader(initialPhotoUri, appendLabelText);

  function appendLabelText(text: string): void {
    void form.setValues((values) => ({ ...values, labelText: `${values.labelText}\n${text}`.trim() }));
  }

  function clearWithUndo(): void {
    const { values } = form;
    form.resetForm();
    reader.resetStatus();
    showToast({
      message: 'Label cleared',
      action: { label: 'Undo', onPress: () => void form.setValues(values) },
    });
  }

  return (
    <FormikProvider value={form}>
      {!outcome && <LabelPhotoField reader={reader} draft={form.values} />}
      {outcome?.ok && (
        <ListCard>
          <ProductCheckRow check={outcome.check} />
        </ListCard>
      )}
      <FormTextField
        name="labelText"
        label="Label text"
        placeholder="Or type or paste the ingredients"
        multiline
        autoCorrect={false}
        style={styles.labelText}
      />
      <FormTextField
        name="productName"
        label="Product name (optional)"
        placeholder="Such as oven cleaner"
        enterKeyHint="done"
      />
      {outcome && !outcome.ok && (
        <>
          <FailureBanner failure={outcome.failure} />
          <PartialCheckSection partialCheck={outcome.partialCheck} onRetry={form.submitForm} />
        </>
      )}
      {outcome ? (
        <>
          <Button
            label="Check another product"
            variant={outcome.ok ? 'primary' : 'secondary'}
            onPress={clearWithUndo}
          />
          <Button label="Add more of this label" variant="text" onPress={clearOutcome} />
        </>
      ) : (
        <>
          <Button
            label="Check this product"
            icon="shield-search"
            isBusy={form.isSubmitting}
            onPress={form.submitForm}
          />
          {form.dirty && <Button label="Clear" variant="text" onPress={clearWithUndo} />}
        </>
      )}
      <Text variant="caption" color="textMuted" isCentered>
        Label photos are read on this phone and not kept. Only the text goes to our AI provider.
      </Text>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({ labelText: { minHeight: 112 } });

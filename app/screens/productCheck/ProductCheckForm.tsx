import { useNavigation } from '@react-navigation/native';
import { FormikProvider, useFormik } from 'formik';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { FormTextField } from '@/components/forms/FormTextField';
import { ProductCheckRow } from '@/components/safety/ProductCheckRow';
import { Button } from '@/components/ui/Button';
import { FailureBanner } from '@/components/ui/FailureBanner';
import { ListCard } from '@/components/ui/ListCard';
import { Text } from '@/components/ui/Text';
import { useShowToast } from '@/context/ToastContext';
import { labelFormSchema } from '@/domain/safety/labelFormSchema';
import { toProductLabel } from '@/domain/safety/productCheck';
import { useAppDispatch } from '@/hooks/useStore';
import { checkProduct, type ProductCheckOutcome } from '@/store/productChecks/checkProduct';
import type { ProductCheck } from '@/types/safety';
import { LabelPhotoField } from './LabelPhotoField';
import { PartialCheckSection } from './PartialCheckSection';
import { useLabelReader } from './useLabelReader';

const initialValues = { labelText: '', productName: '' };

type FormValues = typeof initialValues;

/** The values stay after a check, so that the user can correct a misread word and check again. */
export function ProductCheckForm({ initialPhotoUri }: { initialPhotoUri?: string }): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const [submission, setSubmission] = useState<{ values: FormValues; outcome: ProductCheckOutcome }>();
  const form = useFormik({ initialValues, validationSchema: labelFormSchema, onSubmit: submitLabel });
  const reader = useLabelReader(initialPhotoUri, appendLabelText);
  // An outcome describes the submitted values only, so any edit hides it.
  const outcome = submission?.values === form.values ? submission.outcome : null;

  function appendLabelText(text: string): void {
    void form.setValues((values) => ({ ...values, labelText: `${values.labelText}\n${text}`.trim() }));
  }

  function showResult(check: ProductCheck): void {
    const openResult = () => navigation.navigate('SafetyResult', { check });
    if (navigation.isFocused()) openResult();
    else
      showToast({ message: 'Your product check is ready', action: { label: 'Open', onPress: openResult } });
  }

  async function submitLabel(values: FormValues): Promise<void> {
    Keyboard.dismiss();
    const nextOutcome = await dispatch(checkProduct(toProductLabel(labelFormSchema.cast(values))));
    setSubmission({ values, outcome: nextOutcome });
    if (nextOutcome.ok) showResult(nextOutcome.check);
  }

  function clearForm(): void {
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
      {outcome?.ok ? (
        <ListCard>
          <ProductCheckRow check={outcome.check} />
        </ListCard>
      ) : (
        <LabelPhotoField reader={reader} />
      )}
      <FormTextField
        name="labelText"
        label="Label text"
        placeholder="Or type or paste the ingredients"
        multiline
        autoCorrect={false}
        style={styles.labelText}
      />
      <FormTextField name="productName" label="Product name (optional)" enterKeyHint="done" />
      {outcome?.ok === false && <FailureBanner failure={outcome.failure} />}
      {outcome?.ok === false && <PartialCheckSection partialCheck={outcome.partialCheck} />}
      {!outcome?.ok && (
        <Button
          label={outcome ? 'Try again' : 'Check this product'}
          icon={outcome ? 'refresh' : 'shield-search'}
          onPress={form.submitForm}
        />
      )}
      {form.dirty && (
        <Button
          label={outcome ? 'Check another product' : 'Clear'}
          variant={outcome?.ok ? 'primary' : 'text'}
          isDisabled={form.isSubmitting}
          onPress={clearForm}
        />
      )}
      <Text variant="caption" color="textMuted" isCentered>
        Photos are read on this phone, then deleted. Only the text goes to our AI provider.
      </Text>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({ labelText: { minHeight: 112 } });
